import type { Environment } from '../environment';
import { ERROR_MESSAGES } from '../errorMessages';
import { LIMITS } from '../limits';
import type { Field } from '../template/field';
import type { Section, Template } from '../template/template';
import { formatCount, sliceText } from '../text';
import { isChoiceType } from './fieldDraft';
import type { PastedLine, PastedLineType } from './parsePastedList';
import { createSection, replaceSection } from './sectionOperations';

const DEFAULT_OPTIONS = ['Yes', 'No'];

/** Sections keep their type, and so do lines with options unless `type` also has options. */
export function setAllLineTypes(lines: PastedLine[], type: PastedLineType): PastedLine[] {
  return lines.map((line) => {
    const isKept = line.type === 'section' || (line.options.length > 0 && !isChoiceType(type));
    return isKept ? line : { ...line, type };
  });
}

/** Options that the line's type cannot have return to its text. */
function getLineText({ type, text, options }: PastedLine): string {
  return isChoiceType(type) || options.length === 0 ? text : `${text} (${options.join(' / ')})`;
}

/** The options of a line of a choice type. */
export function getLineOptions({ options }: PastedLine): string[] {
  return options.length > 0 ? options : DEFAULT_OPTIONS;
}

/** Splits within `maxLength`, at a space where one is near, and never inside a surrogate pair. */
function splitText(text: string, maxLength: number): [head: string, rest: string] {
  if (text.length <= maxLength) return [text, ''];
  const spaceIndex = text.lastIndexOf(' ', maxLength);
  const head = sliceText(text, spaceIndex > maxLength / 2 ? spaceIndex : maxLength);
  return [head, text.slice(head.length).trimStart()];
}

/** Returns the line's label or section title, and the text that does not fit in it. */
export function splitLineText(line: PastedLine): [head: string, rest: string] {
  return splitText(
    getLineText(line),
    line.type === 'section' ? LIMITS.sectionTitleLength : LIMITS.fieldLabelLength
  );
}

/** Text past the label's limit becomes help text, and text past that limit continues in headings. */
function buildHeadings(environment: Environment, text: string): Field[] {
  const headings: Field[] = [];
  let remainingText = text;
  while (remainingText !== '') {
    const [label, textAfterLabel] = splitText(remainingText, LIMITS.fieldLabelLength);
    const [helpText, textAfterHelp] = splitText(textAfterLabel, LIMITS.helpTextLength);
    headings.push({
      id: environment.createId(),
      type: 'heading',
      label,
      helpText: helpText || undefined,
      required: false,
      defaultRule: 'none',
    });
    remainingText = textAfterHelp;
  }
  return headings;
}

function buildLineFields(
  environment: Environment,
  line: PastedLine,
  type: Exclude<PastedLineType, 'section'>
): Field[] {
  return buildHeadings(environment, getLineText(line)).map((heading, index) => {
    if (index > 0 || type === 'heading') return heading;
    const base = { ...heading, required: line.isRequired };
    return isChoiceType(type)
      ? { ...base, type, options: getLineOptions(line) }
      : { ...base, type };
  });
}

function buildLineSection(environment: Environment, line: PastedLine): Section {
  const [title, rest] = splitLineText(line);
  return { ...createSection(environment, title), fields: buildHeadings(environment, rest) };
}

function isSectionUnused({ title, fields, isRepeatable, visibilityCondition }: Section): boolean {
  return title === '' && fields.length === 0 && !isRepeatable && !visibilityCondition;
}

/**
 * Appends the lines to the section `sectionId`. Sections of the list follow it, or replace it if
 * nothing has been entered in it.
 */
export function insertPastedLines(
  environment: Environment,
  template: Template,
  sectionId: string,
  lines: PastedLine[]
): Template {
  return replaceSection(template, sectionId, (section) => {
    const targetSection = { ...section, fields: [...section.fields] };
    const newSections: Section[] = [];
    for (const line of lines) {
      const currentSection = newSections.at(-1) ?? targetSection;
      if (line.type === 'section') newSections.push(buildLineSection(environment, line));
      else currentSection.fields.push(...buildLineFields(environment, line, line.type));
    }
    const isReplaced = newSections.length > 0 && isSectionUnused(targetSection);
    return isReplaced ? newSections : [targetSection, ...newSections];
  });
}

/** Returns "7 fields" or "7 fields and 2 sections". */
export function describeLineCounts(lines: PastedLine[]): string {
  const sectionCount = lines.filter(({ type }) => type === 'section').length;
  const fieldsText = formatCount(lines.length - sectionCount, 'field');
  return sectionCount === 0
    ? fieldsText
    : `${fieldsText} and ${formatCount(sectionCount, 'section')}`;
}

/** The message for a list that is empty, or longer than any template can be. */
export function findLineCountError(lines: PastedLine[]): string | undefined {
  if (lines.length === 0) return 'Paste or type at least one question';
  const fieldCount = lines.filter(({ type }) => type !== 'section').length;
  return fieldCount > LIMITS.fieldCount ? ERROR_MESSAGES.fieldLimit.title : undefined;
}
