const DISPLAYS = [
  { name: '360', width: 360, height: 720, fontScale: 1 },
  { name: 'tablet', width: 820, height: 1180, fontScale: 1 },
  { name: '390', width: 390, height: 844, fontScale: 1 },
];
const LARGE_TEXT_DISPLAY = { ...DISPLAYS[0], name: 'large-text', fontScale: 1.4 };

const ALL_VARIANTS = [
  ...DISPLAYS.map((display) => ({ ...display, colorScheme: 'dark' as const })),
  ...[LARGE_TEXT_DISPLAY, ...DISPLAYS].map((display) => ({
    ...display,
    colorScheme: 'light' as const,
  })),
].map((variant) => ({ ...variant, name: `${variant.colorScheme}-${variant.name}` }));

export type Variant = (typeof ALL_VARIANTS)[number];

/** For a quicker run, set SCREENSHOT_VARIANTS to a pattern such as `light-390|large-text`. */
export const VARIANTS = ALL_VARIANTS.filter(({ name }) =>
  new RegExp(process.env.SCREENSHOT_VARIANTS ?? '').test(name)
);
