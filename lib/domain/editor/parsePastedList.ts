import { LIMITS } from '../limits';
import type { FieldType } from '../template/field';
import { collapseWhitespace } from '../text';
import { CHECKBOX, MARKER_COLUMN, removeDecimalNumbering, removeListMarkers } from './listMarkers';

export type PastedLineType = 'section' | Exclude<FieldType, 'calculation'>;

export type PastedLine = {
  type: PastedLineType;
  text: string;
  isRequired: boolean;
  options: string[];
};

const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;
// Terminal color codes, control characters that are not whitespace, and zero-width characters.
const INVISIBLE_CHARACTERS = /\x1b\[[\d;]*m|[\0-\x08\x0e-\x1f\x7f\u00ad\u200b\u2060\ufeff]/g;
const MARKDOWN_BOLD = /\*\*([^*]+)\*\*/g;
const WRITING_LINE = /_{2,}(?: ?[/:-] ?_+)*|\.{3,}|…[….]*|-{3,}/g;
const TRAILING_MARKS = /[ :*]{1,8}$/;

// "# of workers" and "#2 pump" are questions.
const SECTION_MARKER = /^#+(?![#\d]| of )/;

const DATE_PART = /^(?: ?[dmy]{2,4} ?|day|month|year)$/i;
const UNIT_SYMBOL = /^[a-z]{1,2}\d?$/;
const RATE_UNIT = /^[a-z]{1,3}\d? ?\/ ?(?:h|s|min|day)$/;
const SLASH_OUTSIDE_NA = /(?<!\bN)\/|\/(?!A\b)/i;

/** Returns no options for text such as "km/h" or "DD/MM/YYYY", whose slashes do not separate any. */
function splitOptions(text: string): string[] {
  const parts = text.split(SLASH_OUTSIDE_NA);
  if (parts.every((part) => DATE_PART.test(part))) return [];
  if (RATE_UNIT.test(text)) return [];
  if (text.includes(' / ')) return text.split(/ \/ ?|\/ /);
  const hasSpacedSlash = / \/|\/ /.test(text);
  const isCommonPair = /^(?:y\/n|yes\/no|pass\/fail)\b/i.test(text);
  const isWordList =
    parts.length > 2
      ? !parts.some((part) => UNIT_SYMBOL.test(part))
      : parts.every((part) => /^\p{Lu}./u.test(part));
  return hasSpacedSlash || isCommonPair || isWordList ? parts : [];
}

/** Reads "Weather (Dry / Rain)" and "Weather ☐ Dry ☐ Rain". Options past a limit stay in the text. */
function extractOptions(line: string): Pick<PastedLine, 'text' | 'options'> {
  const match = /\(([^()]+)\)([?.]?)$/.exec(line);
  const [text = '', ...parts] = match
    ? [line.slice(0, match.index).trimEnd() + match[2], ...splitOptions(match[1] ?? '')]
    : line.split(CHECKBOX);
  const options = Array.from(new Set(parts.map(collapseWhitespace).filter(Boolean)));
  const isValid =
    text !== '' &&
    options.length >= LIMITS.minOptionCount &&
    options.length <= LIMITS.optionCount &&
    options.every((option) => option.length <= LIMITS.optionLength);
  return isValid
    ? { text, options }
    : { text: collapseWhitespace(line.replace(CHECKBOX, ' ')), options: [] };
}

function hasRequiredMark(text: string): boolean {
  return TRAILING_MARKS.exec(text)?.[0].includes('*') ?? false;
}

function parseLine(rawLine: string): PastedLine {
  const line = collapseWhitespace(
    rawLine.replace(MARKER_COLUMN, '').replace(MARKDOWN_BOLD, '$1').replace(WRITING_LINE, ' ')
  );
  if (SECTION_MARKER.test(line)) {
    const title = removeListMarkers(line.replace(SECTION_MARKER, '').trimStart());
    return {
      type: 'section',
      text: title.replace(TRAILING_MARKS, ''),
      isRequired: false,
      options: [],
    };
  }
  const question = removeListMarkers(line);
  const { text, options } = extractOptions(question.replace(TRAILING_MARKS, ''));
  return {
    type: options.length > 0 ? 'singleChoice' : 'text',
    text: text.replace(TRAILING_MARKS, ''),
    // The asterisk can follow the options or precede them.
    isRequired: hasRequiredMark(question) || hasRequiredMark(text),
    options,
  };
}

/** Reads a list of questions as it is copied from a document, a spreadsheet or an email. */
export function parsePastedList(text: string): PastedLine[] {
  const lines = text.normalize().replace(INVISIBLE_CHARACTERS, '').split(LINE_BREAK);
  return removeDecimalNumbering(lines)
    .map(parseLine)
    .filter((line) => line.type === 'section' || line.text !== '');
}
