/** Each weight is its own family, because Android does not select a custom font by `fontWeight`. */
export const FONT_ASSETS: Record<string, number> = {
  'Nunito-Regular': require('@/assets/fonts/Nunito-Regular.ttf'),
  'Nunito-Medium': require('@/assets/fonts/Nunito-Medium.ttf'),
  'Nunito-Bold': require('@/assets/fonts/Nunito-Bold.ttf'),
  'Nunito-ExtraBold': require('@/assets/fonts/Nunito-ExtraBold.ttf'),
};

export const TEXT_STYLES = {
  screenTitle: { fontFamily: 'Nunito-ExtraBold', fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: 'Nunito-Bold', fontSize: 20, lineHeight: 27 },
  rowTitle: { fontFamily: 'Nunito-Bold', fontSize: 17, lineHeight: 23 },
  input: { fontFamily: 'Nunito-Regular', fontSize: 17, lineHeight: 23 },
  label: { fontFamily: 'Nunito-Bold', fontSize: 15, lineHeight: 20 },
  body: { fontFamily: 'Nunito-Regular', fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: 'Nunito-Medium', fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: 'Nunito-Bold', fontSize: 13, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The font scale limit of text in the fixed bars. Scrolling content has no limit. */
export const BAR_MAX_FONT_SCALE = 1.4;
