import type { Locator, Page } from '@playwright/test';

import { setFontScale } from './fontScale';
import { VARIANTS, type Variant } from './variants';
import { expect, test as appTest } from '../../support/fixtures';
import {
  listAxeViolations,
  listLayoutProblems,
  waitForStableLayout,
} from '../../support/screenChecks';

/** Waits for `expectedText`, scrolls to it, then checks and saves the screen in every variant. */
type CaptureScreen = (
  name: string,
  expectedText: string | RegExp,
  options?: { isToastIncluded: boolean }
) => Promise<void>;

const AXE_DISPLAY_WIDTH = 390;
const MIN_TOAST_DURATION_MS = 4000;
const HIDE_TOAST_CSS = '[role=alert] { display: none !important; }';

/** Runs in the page. A toast must stay open until its last variant is saved. */
function disableToastTimeout(minDurationMs: number) {
  const { setTimeout } = window;
  window.setTimeout = (callback, delayMs, ...parameters) =>
    delayMs >= minDurationMs ? 0 : setTimeout(callback, delayMs, ...parameters);
}

async function applyVariant(page: Page, { width, height, colorScheme, fontScale }: Variant) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await setFontScale(page, fontScale);
  await waitForStableLayout(page);
}

/** The floating bars cover both ends of the viewport, so being inside it is not enough. */
async function scrollToCenter(subject: Locator) {
  await subject.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await waitForStableLayout(subject.page());
}

export const test = appTest.extend<{ captureScreen: CaptureScreen }>({
  captureScreen: async ({ app, page, viewport }, provide) => {
    await page.evaluate(disableToastTimeout, MIN_TOAST_DURATION_MS);
    await provide(async (name, expectedText, options) => {
      const subject = app.getText(expectedText).first();
      await expect(subject).toBeVisible();
      // A phone has no hover state.
      await page.mouse.move(0, 0);
      for (const variant of VARIANTS) {
        await applyVariant(page, variant);
        await scrollToCenter(subject);
        const path = `output/screenshots/${variant.name}/${name}.png`;
        await page.screenshot({ path, style: options?.isToastIncluded ? '' : HIDE_TOAST_CSS });
        expect.soft(await listLayoutProblems(page), path).toEqual([]);
        if (variant.width === AXE_DISPLAY_WIDTH) {
          expect.soft(await listAxeViolations(page), path).toEqual([]);
        }
      }
      // The tour continues in the wide window, which has the simulated device's controls.
      await setFontScale(page, 1);
      await page.setViewportSize(viewport);
    });
  },
});

export { expect };
