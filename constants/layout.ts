export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const RADIUS = { input: 12, card: 16, bar: 24, pill: 999 } as const;

export const BORDER_WIDTH = { card: 1.5, control: 1.25, chip: 1 } as const;

export const SIZE = {
  touchTarget: 48,
  largeButton: 56,
  header: 62,
  tabBar: 60,
  iconBadge: 38,
  contentMaxWidth: 640,
} as const;

export const SHADOW = {
  card: '0 2px 8px rgba(38, 58, 92, 0.12)',
  cardBottom: '0 6px 8px -4px rgba(38, 58, 92, 0.12)',
  bar: '0 5px 14px rgba(38, 58, 92, 0.12)',
  primaryButton: '0 4px 12px rgba(35, 94, 224, 0.3)',
} as const;

export const DURATION_MS = { sheetEnter: 320, sheetExit: 220 } as const;

export const DISABLED_OPACITY = 0.45;
