export const LIGHT_COLORS = {
  backdropTop: '#F7FAFF',
  backdrop: '#EEF3FC',
  backdropBottom: '#E4ECFB',
  card: '#FFFFFF',
  cardEnd: '#F3F6FD',
  bar: '#FEFEFF',
  input: '#FAFCFE',
  mutedSurface: '#E6EDF6',
  text: '#1B2432',
  mutedText: '#535D6B',
  border: '#5A6B84',
  outline: '#5A6B8480',
  divider: '#D5DDE9',
  accent: '#235EE0',
  onAccent: '#FFFFFF',
  accentText: '#235EE0',
  accentContainer: '#DCE8FC',
  accentOutline: '#235EE066',
  template: '#4F46E5',
  templateContainer: '#E4E2FC',
  success: '#146E4B',
  successContainer: '#C4EFDD',
  warning: '#7F5012',
  warningContainer: '#FBEBD3',
  error: '#B42F2F',
  errorContainer: '#FEE2E2',
  inverseSurface: '#1B2432',
  onInverseSurface: '#FFFFFF',
  inverseAccent: '#85B8FF',
  scrim: '#0B122080',
  transparent: 'transparent',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  backdropTop: '#000000',
  backdrop: '#000000',
  backdropBottom: '#000000',
  card: '#2F3247',
  cardEnd: '#202236',
  bar: '#26272E',
  input: '#16171F',
  mutedSurface: '#16171F',
  text: '#FFFFFF',
  mutedText: '#B0B0BA',
  border: '#9A9AA6',
  outline: '#9A9AA680',
  divider: '#3F4152',
  accent: '#298AFF',
  onAccent: '#0A0A0A',
  accentText: '#85B8FF',
  accentContainer: '#16305A',
  accentOutline: '#298AFF66',
  template: '#CB9BFF',
  templateContainer: '#33215A',
  success: '#3DE8A4',
  successContainer: '#0B3527',
  warning: '#FFC247',
  warningContainer: '#3A2B0B',
  error: '#FF96A5',
  errorContainer: '#431820',
  inverseSurface: '#EEF3FC',
  onInverseSurface: '#1B2432',
  inverseAccent: '#235EE0',
  scrim: '#000000B3',
  transparent: 'transparent',
};

/** Signatures, logos and PDF pages are dark on white in both themes. */
export const DOCUMENT_COLORS = { background: '#FFFFFF', foreground: '#1B2432', rule: '#D5DDE9' };

/** Pairs of a text or icon color and the surface that it is drawn on. */
export const TONES = {
  neutral: { foreground: 'mutedText', background: 'mutedSurface' },
  accent: { foreground: 'accentText', background: 'accentContainer' },
  template: { foreground: 'template', background: 'templateContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
