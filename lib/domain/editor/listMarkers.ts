export const CHECKBOX = /[☐☑☒□▢❏❑◻⬜]\ufe0f?|\[[ x✓]?\]|\( \)/gi;

const LIST_MARKERS = [
  // Word copies its bullets as private-use characters.
  /^[•◦▪▫■●○‣⁃·➢➤►→✓✔✅\uf000-\uf0ff]\ufe0f?/,
  // "-18 °C" and "> 5 mm" keep their sign.
  /^(?:[-–—+*](?![\d/])|>(?! ?\d))/,
  new RegExp(`^(?:${CHECKBOX.source})`, 'i'),
  // "1.", "2)", "(3)", "Q4:", "5.1." and "6 - ", but not the year of "2027:"
  /^[(Q]?(?:\d{1,3}(?:\.\d{1,3})*(?:[.):]| [-–] )|\d{4}[.)])(?!\d)/,
  // "a)", "(iv)", "b." and "C.", but not the "E." of "E. coli"
  /^\(?(?:[a-z]|[ivx]{2,4})\)/i,
  /^(?:(?:[a-z]|[ivx]{2,4})\. |(?:[A-Z]|[IVX]{2,4})\. (?![a-z]))/,
  // "3.2.1"
  /^\d{1,3}(?:\.\d{1,3}){2,} /,
];
const MAX_MARKER_COUNT = 4;

// A spreadsheet's number column and Word's second-level bullet, which only the tab tells from text.
export const MARKER_COLUMN = /^\s*(?:\d{1,4}(?:\.\d{1,3})*|o)\t(?=\s*\S)/;

const DECIMAL_PREFIX = /^\s*(\d{1,3})\.(\d{1,3})\s+/;
const UNIT_PREFIX = /^(?:[a-zµ°%]|(?:[AVWLCF]|[KMG]?(?:Hz|Pa|W|V)|Ah|Nm|HP|PSI|Ton(?:ne)?s?)\b)/;

/** "3.2" is a list number only in a numbered list. Elsewhere, and before a unit, it is a quantity. */
export function removeDecimalNumbering(lines: string[]): string[] {
  const hasIntegerNumbering = lines.some((line) => /^\s*\d+[.)]\s/.test(line));
  const prefixes = new Set(lines.map((line) => DECIMAL_PREFIX.exec(line)?.[0].trim()));
  return lines.map((line) => {
    const [prefix = '', major, minor] = DECIMAL_PREFIX.exec(line) ?? [];
    const text = line.slice(prefix.length);
    const hasNeighbor = [-1, 1].some(
      (offset) =>
        prefixes.has(`${major}.${Number(minor) + offset}`) ||
        prefixes.has(`${Number(major) + offset}.1`)
    );
    return (hasIntegerNumbering || hasNeighbor) && !UNIT_PREFIX.test(text) ? text : line;
  });
}

export function removeListMarkers(line: string): string {
  let text = line;
  for (let markerCount = 0; markerCount < MAX_MARKER_COUNT; markerCount += 1) {
    const marker = LIST_MARKERS.find((pattern) => pattern.test(text));
    if (!marker) break;
    text = text.replace(marker, '').trimStart();
  }
  return text;
}
