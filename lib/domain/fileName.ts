import { collapseWhitespace } from './text';

// File systems allow 255 bytes. The remainder is for the extension and a recipient's " (1)".
const MAX_BASE_NAME_BYTES = 200;
const DEFAULT_BASE_NAME = 'Untitled';

const PATH_SEPARATORS = /[/\\|]|(?<=\d):(?=\d)/g;
// Reserved on FAT and NTFS, or not allowed unescaped in the path of a file URI.
const RESERVED_CHARACTERS = /[:*?"<>#%^`[\]{}\p{Cc}]/gu;
// Unpaired surrogates, and the direction controls that can disguise an extension.
const INVISIBLE_CHARACTERS = /[\p{Cs}\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

function truncateToBytes(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  let prefix = '';
  let byteCount = 0;
  for (const character of text) {
    // iOS stores names decomposed, which triples the size of a Hangul syllable.
    byteCount += encoder.encode(character.normalize('NFD')).length;
    if (byteCount > maxByteCount) break;
    prefix += character;
  }
  return prefix;
}

/** Converts the user's text `name` to a readable file name that is valid on every common system. */
export function buildFileName(name: string, extension: string): string {
  const sanitizedName = collapseWhitespace(
    name
      .normalize('NFC')
      .replace(INVISIBLE_CHARACTERS, '')
      .replace(PATH_SEPARATORS, '-')
      .replace(RESERVED_CHARACTERS, ' ')
  ).replace(/^[. ]+/, '');
  const baseName = truncateToBytes(sanitizedName, MAX_BASE_NAME_BYTES)
    .replace(/[. ]+$/, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
  return `${baseName || DEFAULT_BASE_NAME}.${extension}`;
}
