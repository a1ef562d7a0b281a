const MEGABYTE = 1024 * 1024;

/** Shared by the editor, the filler and the importer, so the app can read whatever it writes. */
export const LIMITS = {
  templateNameLength: 80,
  templateDescriptionLength: 300,
  headerTextLength: 120,
  footerItemCount: 3,
  footerTextLength: 120,
  numberPrefixLength: 12,
  sectionCount: 100,
  sectionTitleLength: 80,
  fieldCount: 2000,
  fieldLabelLength: 120,
  placeholderLength: 120,
  helpTextLength: 500,
  minOptionCount: 2,
  optionCount: 50,
  optionLength: 120,
  unitLength: 20,
  decimalPlaces: 6,
  rowCount: 200,
  answerLength: 50_000,
  formTitleLength: 200,
  captionLength: 300,
  attachmentCount: 20,
  authorNameLength: 80,
  combinedPdfBytes: 100 * MEGABYTE,
  importedFileBytes: 100 * MEGABYTE,
  importedJsonBytes: 20 * MEGABYTE,
} as const;

export function convertToMegabytes(byteCount: number): number {
  return byteCount / MEGABYTE;
}
