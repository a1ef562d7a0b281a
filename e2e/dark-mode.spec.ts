import type { Locator } from '@playwright/test';
import sharp from 'sharp';

import { EditorPage } from './support/EditorPage';
import { expect, test } from './support/fixtures';

const WHITE = [255, 255, 255];
const CORNER_INSET = 8;

test.use({ colorScheme: 'dark' });

/** The color that is drawn near the top right corner, where both images are transparent. */
async function readCornerColor(image: Locator) {
  const pixels = sharp(await image.screenshot()).removeAlpha();
  const { width } = await pixels.metadata();
  const region = { left: width - CORNER_INSET, top: CORNER_INSET, width: 1, height: 1 };
  return Array.from(await pixels.extract(region).raw().toBuffer());
}

test('a signature is shown on white in dark mode', async ({ app }) => {
  await app.startForm('Vehicle inspection');
  await app.pressButton(/^Section 1 of/);
  await app.pressButton(/^Sign-off/);

  await app.signField('Driver’s signature');

  expect(await readCornerColor(app.getControl('Driver’s signature', 'img'))).toEqual(WHITE);
});

test('a transparent logo is shown on white in dark mode', async ({ app }) => {
  const editor = new EditorPage(app);
  await editor.startBlank('Site check');

  await editor.chooseLogo('assets/icons/adaptive-foreground.png');

  expect(await readCornerColor(app.getControl('Logo', 'img'))).toEqual(WHITE);
});
