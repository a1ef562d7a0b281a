import { parsePastedList } from '@/lib/domain/editor/parsePastedList';
import {
  findLineCountError,
  insertPastedLines,
  setAllLineTypes,
} from '@/lib/domain/editor/pastedLines';
import { createBlankTemplate } from '@/lib/domain/editor/templateDraft';
import { listFields } from '@/lib/domain/template/template';
import { findTemplateIssues } from '@/lib/domain/template/templateIssues';

import { buildField, buildSection, buildTemplate, environment } from '../../../support/builders';

const blankTemplate = { ...createBlankTemplate(environment), name: 'Log' };

function pasteText(text: string, { template = blankTemplate, ...lineChanges } = {}) {
  const lines = parsePastedList(text).map((line) => ({ ...line, ...lineChanges }));
  return insertPastedLines(environment, template, template.sections[0].id, lines);
}

function listLabels({ sections }) {
  return sections.map(({ title, fields }) => [title, ...fields.map(({ label }) => label)]);
}

function buildSentence(wordCount: number) {
  return Array.from({ length: wordCount }, (_, index) => `word${index}`).join(' ');
}

it('appends to the target section and inserts new sections after it', () => {
  const template = buildTemplate({
    sections: [
      buildSection([buildField({ label: 'Old' })], { title: 'First' }),
      buildSection([], { title: 'Last' }),
    ],
  });
  expect(listLabels(pasteText('Gate\n# Pasted\nFence', { template }))).toEqual([
    ['First', 'Old', 'Gate'],
    ['Pasted', 'Fence'],
    ['Last'],
  ]);
});

it('replaces the empty section of a blank template when the list starts with a section', () => {
  expect(listLabels(pasteText('# Pasted\nFence'))).toEqual([['Pasted', 'Fence']]);
});

it('keeps the text past 120 characters as help text', () => {
  const [field] = listFields(pasteText(buildSentence(30)));
  expect(field.label).toBe(buildSentence(18));
  expect(`${field.label} ${field.helpText}`).toBe(buildSentence(30));
});

it.each(['', '# '])(
  'keeps every word of a very long line with the prefix %j, within the limits',
  (prefix) => {
    const template = pasteText(prefix + buildSentence(400));
    const texts = [
      template.sections[0].title,
      ...listFields(template).flatMap(({ label, helpText }) => [label, helpText]),
    ];
    expect(texts.filter(Boolean).join(' ')).toBe(buildSentence(400));
    expect(findTemplateIssues(template)).toEqual([]);
  }
);

it('does not split a surrogate pair', () => {
  const [field] = listFields(pasteText(`x${'🔧'.repeat(60)}`));
  expect(field.helpText).toBe('🔧');
});

it('returns options to the label of a line whose type has none', () => {
  expect(listFields(pasteText('Surface (Dry / Wet)', { type: 'text' }))[0].label).toBe(
    'Surface (Dry / Wet)'
  );
});

it('gives Yes and No to a choice without options', () => {
  expect(listFields(pasteText('Locked', { type: 'singleChoice' }))[0].options).toEqual([
    'Yes',
    'No',
  ]);
});

it('sets one type for all lines except sections and choices', () => {
  const lines = setAllLineTypes(parsePastedList('# Yard\nGate\nSurface (Dry / Wet)'), 'passFail');
  expect(lines.map(({ type }) => type)).toEqual(['section', 'passFail', 'singleChoice']);
});

it.each([
  [0, 'Paste or type at least one question'],
  [2000, undefined],
  [2001, 'A template holds up to 2,000 fields'],
])('for %i lines returns the error %j', (lineCount, expected) => {
  expect(findLineCountError(parsePastedList('Gate\n'.repeat(lineCount)))).toBe(expected);
});
