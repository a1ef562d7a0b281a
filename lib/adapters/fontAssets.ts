import { Asset } from 'expo-asset';

import type { PdfFontWeight } from '@/lib/ports/printing';

const FONT_MODULES: Record<PdfFontWeight, number> = {
  regular: require('@/assets/fonts/Nunito-Regular.ttf'),
  bold: require('@/assets/fonts/Nunito-Bold.ttf'),
};

/** In a release build, `downloadAsync` copies the font out of the app package and uses no network. */
export async function getFontUri(weight: PdfFontWeight): Promise<string> {
  const asset = await Asset.fromModule(FONT_MODULES[weight]).downloadAsync();
  return asset.localUri ?? asset.uri;
}
