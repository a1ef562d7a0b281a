import { duplicateRow } from '@/lib/domain/form/copyContent';
import { getEvaluation } from '@/lib/domain/form/evaluateForm';
import { moveRow, removeRow } from '@/lib/domain/form/rows';

import {
  answerField,
  appendRow,
  attachImage,
  buildField,
  buildForm,
  buildSection,
  buildTemplate,
  environment,
} from '../../../support/builders';

const item = buildField();
const signature = buildField({ type: 'signature' });
const section = buildSection([item, signature], { isRepeatable: true });
const oneRowForm = attachImage(
  answerField(buildForm(buildTemplate({ sections: [section] })), item, 'Pump'),
  signature
);
const form = answerField(appendRow(oneRowForm, section), item, 'Valve', { rowIndex: 1 });
const [firstRow] = form.content.rows;

const listItems = (content) =>
  getEvaluation({ ...form, content }).sections[0].rows.map((row) => row.fields[0].value);

it('inserts a duplicate below its source', () => {
  expect(listItems(duplicateRow(environment, form, firstRow).content)).toEqual([
    'Pump',
    'Pump',
    'Valve',
  ]);
});

it('gives a duplicated row no signature', () => {
  expect(duplicateRow(environment, form, firstRow).content.attachments).toEqual(
    form.content.attachments
  );
});

it('moves a row with its answers', () => {
  expect(listItems(moveRow(form.content, firstRow, 1))).toEqual(['Valve', 'Pump']);
});

it("removes a row's answers and attachments with it", () => {
  const content = removeRow(form.content, firstRow);
  expect(Object.values(content.answers)).toMatchObject([{ value: 'Valve' }]);
  expect(content.attachments).toEqual([]);
});

it('keeps the only row of a section', () => {
  expect(removeRow(oneRowForm.content, firstRow)).toBe(oneRowForm.content);
});

it('refuses a row whose signature would not fit', () => {
  const fullForm = Array.from({ length: 18 }).reduce(
    (current) => appendRow(current, section),
    form
  );
  expect(() => appendRow(fullForm, section)).toThrow('attachment freeCount=-1');
});

it('refuses row 201', () => {
  const textSection = buildSection([item], { isRepeatable: true });
  const fullForm = Array.from({ length: 199 }).reduce(
    (current) => appendRow(current, textSection),
    buildForm(buildTemplate({ sections: [textSection] }))
  );
  expect(() => appendRow(fullForm, textSection)).toThrow('rowCount=200');
});
