const COMBINING_MARKS = /[\u0300-\u036f]/g;

// Letters that Unicode normalization does not decompose, and the apostrophe that iOS substitutes.
const FOLDED_CHARACTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const FOLDED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(FOLDED_CHARACTERS).join('')}]`, 'g');

/** Removes case, accents and repeated whitespace. SQLite's own folding covers ASCII only. */
export function foldText(text: string): string {
  return collapseWhitespace(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(FOLDED_CHARACTER_PATTERN, (character) => FOLDED_CHARACTERS[character] ?? character);
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function isBlank(text: string | undefined): boolean {
  return text === undefined || !/\S/.test(text);
}

/** Returns at most `maxLength` UTF-16 units of `text`, without splitting a surrogate pair. */
export function sliceText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

/** Shortens `text` to `maxLength`, ellipsis included. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : `${sliceText(text, maxLength - 1).trimEnd()}…`;
}

/** Returns "1 field" or "3 fields". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinParts(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

const COPY_SUFFIX = ' (copy)';

/** Returns "<name> (copy)" within `maxLength`. */
export function buildCopyName(name: string, maxLength: number): string {
  return truncateText(name, maxLength - COPY_SUFFIX.length) + COPY_SUFFIX;
}
