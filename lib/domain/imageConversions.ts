import type { Attachment } from './form/form';

export type ImageKind = Attachment['kind'] | 'logo';

export type ImageConversion = {
  maxLongEdge: number;
  format: 'jpeg' | 'png';
  /** From 0 to 1. Ignored for PNG. */
  quality: number;
};

const PHOTO_CONVERSION: ImageConversion = { maxLongEdge: 2000, format: 'jpeg', quality: 0.8 };

// Signatures and logos are PNG because Android encodes transparency as black in a JPEG.
export const STORAGE_CONVERSIONS: Record<ImageKind, ImageConversion> = {
  photo: PHOTO_CONVERSION,
  scan: PHOTO_CONVERSION,
  signature: { maxLongEdge: 1000, format: 'png', quality: 1 },
  logo: { maxLongEdge: 600, format: 'png', quality: 1 },
};

export const PRINT_CONVERSIONS: Record<ImageKind, ImageConversion> = {
  ...STORAGE_CONVERSIONS,
  // A photo's long edge prints at 3.5 inches at most, where 840 px is about 240 ppi.
  photo: { maxLongEdge: 840, format: 'jpeg', quality: 0.75 },
};
