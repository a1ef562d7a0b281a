import type { Page } from '@playwright/test';

/** Runs in the page. react-native-web sets a size either inline or in a class of its own. */
function overrideTextSizes(fontScale: number) {
  const maxInlineSize = 40;
  const classRules = Array.from(document.styleSheets)
    .flatMap(({ cssRules }) => Array.from(cssRules))
    .filter((rule) => rule instanceof CSSStyleRule);
  const overrides = new CSSStyleSheet();
  for (const property of ['font-size', 'line-height']) {
    const addOverride = (selector: string, size: string) =>
      overrides.insertRule(
        `main ${selector}:not([style*=ionicons]) { ${property}: calc(${size} * ${fontScale}) !important }`,
        overrides.cssRules.length
      );
    for (const { selectorText, style } of classRules) {
      if (selectorText.startsWith('.r-') && style[property]) {
        addOverride(selectorText, style[property]);
      }
    }
    for (let size = 1; size <= maxInlineSize; size += 1) {
      addOverride(`[style*="${property}: ${size}px"]`, `${size}px`);
    }
  }
  document.adoptedStyleSheets = fontScale === 1 ? [] : [overrides];
}

/** Approximates the system's font scale, which a browser lacks. Icons and spacing do not grow. */
export async function setFontScale(page: Page, fontScale: number) {
  await page.evaluate(overrideTextSizes, fontScale);
}
