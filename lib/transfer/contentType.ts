const SIGNATURE_LENGTH = 16;

const SIGNATURES = [
  ['zip', /^PK/],
  ['pdf', /^%PDF-/],
  ['png', /^\x89PNG/],
  ['jpeg', /^\xff\xd8\xff/],
  ['otherImage', /^(GIF8|RIFF.{4}WEBP|.{4}ftyp(hei[cx]|mif1|avif))/s],
] as const;

type ContentType = (typeof SIGNATURES)[number][0] | 'unknown';

/** Identifies a file by its first bytes, because messengers change names and MIME types. */
export function detectContentType(bytes: Uint8Array): ContentType {
  const prefix = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  return SIGNATURES.find(([, pattern]) => pattern.test(prefix))?.[0] ?? 'unknown';
}

export function isSupportedImage(bytes: Uint8Array): boolean {
  return ['png', 'jpeg'].includes(detectContentType(bytes));
}
