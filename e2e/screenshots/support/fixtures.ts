import type { Page } from '@playwright/test';

import { setFontScale } from './fontScale';
import { VARIANTS, type Variant } from './variants';
import { expect, test as appTest } from '../../support/fixtures';
import {
  listAxeViolations,
  listLayoutProblems,
  waitForStableLayout,
} from '../../support/screenChecks';

/** Waits for `expectedText`, then checks and saves the screen in every variant. */
type CaptureScreen = (
  name: string,
  expectedText: string | RegExp,
  options?: { isToastIncluded: boolean }
) => Promise<void>;

const AXE_DISPLAY_WIDTH = 390;
const HIDE_TOAST_CSS = '[role=alert] { display: none !important; }';

async function applyVariant(page: Page, { width, height, colorScheme, fontScale }: Variant) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await setFontScale(page, fontScale);
  await waitForStableLayout(page);
}

export const test = appTest.extend<{ captureScreen: CaptureScreen }>({
  captureScreen: async ({ app, page, viewport }, provide) => {
    await provide(async (name, expectedText, options) => {
      await expect(app.getText(expectedText).first()).toBeVisible();
      // A phone has no hover state.
      await page.mouse.move(0, 0);
      for (const variant of VARIANTS) {
        await applyVariant(page, variant);
        const path = `output/screenshots/${variant.name}/${name}.png`;
        await page.screenshot({ path, style: options?.isToastIncluded ? '' : HIDE_TOAST_CSS });
        expect.soft(await listLayoutProblems(page), path).toEqual([]);
        if (variant.width === AXE_DISPLAY_WIDTH)
          expect.soft(await listAxeViolations(page), path).toEqual([]);
      }
      // The tour continues in the wide window, which has the simulated device's controls.
      await setFontScale(page, 1);
      await page.setViewportSize(viewport);
    });
  },
});

export { expect };
