import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { SIZE } from '../../constants/layout';

const TARGET_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];
const TARGET_SELECTOR = [
  ...TARGET_ROLES.map((role) => `[role=${role}]`),
  'input',
  'textarea',
].join();
// react-native-web sets `dir` on each outermost Text.
const TEXT_SELECTOR = '[dir=auto]';
const STABLE_FRAME_COUNT = 6;

/** Skips the screens that are covered by another screen or by an overlay. */
function locateUncovered(page: Page, selector: string) {
  return page.locator(`main :is(${selector}):visible:not([aria-hidden=true] *)`);
}

/** Resolves once nothing but a spinner has changed for several frames. */
export async function waitForStableLayout(page: Page) {
  await page.evaluate(async (stableFrameCount) => {
    let frameCount = 0;
    const observer = new MutationObserver((mutations) => {
      if (mutations.some(({ target }) => !target.parentElement?.closest('[role=progressbar]'))) {
        frameCount = 0;
      }
    });
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    for (; frameCount < stableFrameCount; frameCount += 1) await new Promise(requestAnimationFrame);
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

export async function listAxeViolations(page: Page) {
  // The legacy mode analyzes in the page itself, and the default opens a second page for each run.
  const { violations } = await new AxeBuilder({ page }).include('main').setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `axe rule=${id}: ${html}`));
}

function listSmallTargets(page: Page) {
  return locateUncovered(page, TARGET_SELECTOR).evaluateAll(
    (targets: HTMLElement[], minSize) =>
      targets
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `target "${ariaLabel ?? textContent}" has width=${offsetWidth} height=${offsetHeight}`
        ),
    SIZE.touchTarget
  );
}

/** The texts and targets that extend sideways past an ancestor which does not scroll that way. */
function listOverflows(page: Page) {
  return locateUncovered(page, `${TARGET_SELECTOR},${TEXT_SELECTOR}`).evaluateAll((elements) => {
    function isOverflowing(element: Element) {
      const { left, right } = element.getBoundingClientRect();
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        if (['auto', 'scroll'].includes(getComputedStyle(parent).overflowX)) return false;
        const bounds = parent.getBoundingClientRect();
        if (bounds.width > 0 && (left < bounds.left - 1 || right > bounds.right + 1)) return true;
      }
      return false;
    }
    return elements
      .filter(isOverflowing)
      .map(({ ariaLabel, textContent }) => `"${ariaLabel ?? textContent}" overflows horizontally`);
  });
}

export async function listLayoutProblems(page: Page) {
  return [...(await listSmallTargets(page)), ...(await listOverflows(page))];
}
