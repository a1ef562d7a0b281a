import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';

export function parsePdf(bytes: Uint8Array): Promise<PDFDocument> {
  return PDFDocument.load(bytes, { parseSpeed: ParseSpeeds.Fastest });
}

export function serializePdf(
  document: PDFDocument,
  { title, authorName }: { title: string; authorName: string }
): Promise<Uint8Array> {
  document.setTitle(title, { showInWindowTitleBar: true });
  document.setAuthor(authorName);
  document.setCreator('Fieldquill');
  // Object streams would be compressed in JavaScript, which is slow on Hermes.
  return document.save({ useObjectStreams: false, objectsPerTick: Infinity });
}
