import { File } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import { addPageMarginRule, type PdfPrinter, type PrintRequest } from '@/lib/ports/printing';

import { throwWriteError } from './diskSpace';
import { consumeTemporaryFile } from './fileStore';
import { getFontUri } from './fontAssets';

function toPrintOptions(request: PrintRequest): FilePrintOptions {
  const { html, width, height, marginTop, marginBottom } = request;
  if (Platform.OS === 'ios') {
    return {
      html,
      width,
      height,
      margins: { top: marginTop, right: 0, bottom: marginBottom, left: 0 },
    };
  }
  // Android applies the system font scale unless textZoom is 100.
  return { html: addPageMarginRule(request), width, height, textZoom: 100 };
}

export const pdfPrinter: PdfPrinter = {
  async printHtml(request) {
    const { uri } = await printToFileAsync(toPrintOptions(request)).catch(throwWriteError);
    return consumeTemporaryFile(uri);
  },
  readFontBase64: async (weight) => new File(await getFontUri(weight)).base64(),
};
