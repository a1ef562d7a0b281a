import { collapseWhitespace } from './text';

// File systems allow 255 bytes. The remainder is for the extension and a recipient's " (1)".
const MAX_BASE_NAME_BYTES = 200;
const DEFAULT_BASE_NAME = 'Untitled';

const PATH_SEPARATORS = /[/\\|]|(?<=\d):(?=\d)/g;
// Reserved on FAT and NTFS, or not allowed unescaped in the path of a file URI.
const RESERVED_CHARACTERS = /[:*?"<>#%^`[\]{}\p{Cc}]/gu;
// These can disguise an extension.
const DIRECTION_CONTROLS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;
const UNPAIRED_SURROGATE = /^[\ud800-\udfff]$/;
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
    Array.from(name)
      .filter((character) => !UNPAIRED_SURROGATE.test(character))
      .join('')
      .normalize('NFC')
      .replace(DIRECTION_CONTROLS, '')
      .replace(PATH_SEPARATORS, '-')
      .replace(RESERVED_CHARACTERS, ' ')
  ).replace(/^[. ]+/, '');
  const baseName = truncateToBytes(sanitizedName, MAX_BASE_NAME_BYTES)
    .replace(/[. ]+$/, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
  return `${baseName || DEFAULT_BASE_NAME}.${extension}`;
}
