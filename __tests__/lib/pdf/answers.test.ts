import { PDFDocument } from '@cantoo/pdf-lib';

import {
  answerField,
  appendRow,
  buildField,
  buildForm,
  buildSection,
  buildTemplate,
} from '../../support/builders';
import { buildAnsweredForm, createPrintContext, printForm } from '../../support/pdf';

const printPdf = async (form, settings) => printForm(await createPrintContext(), form, settings);

describe('a draft with each kind of answer', () => {
  let pdf;
  beforeAll(async () => {
    const optional = buildField({ label: 'Optional' });
    const visibilityCondition = { fieldId: optional.id, operator: 'isAnswered' };
    const answers = [
      [optional, ' '],
      [buildField({ label: 'Required', required: true }), ''],
      [buildField({ label: 'Count', type: 'number', required: true }), 0],
      [buildField({ label: 'Due', type: 'date' }), '2026-03-01'],
      [buildField({ label: 'Work', type: 'multiChoice', options: ['A', 'B', 'C'] }), ['A', 'C']],
      [buildField({ label: 'Hidden label', visibilityCondition }), 'Hidden answer'],
      [buildField({ label: 'Brakes', type: 'passFail' }), 'pass', { note: 'Hidden note' }],
      [buildField({ label: 'Wipers', type: 'passFail' }), 'fail', { note: 'Split blade' }],
      [buildField({ label: 'Coupling', type: 'passFail' }), 'notApplicable'],
      [buildField({ label: 'Reading', type: 'number', expectedMax: 5 }), 8],
      [buildField({ label: 'Accepted', helpText: 'except the pump', type: 'checkbox' }), true],
    ];
    const template = buildTemplate({
      fields: answers.map(([field]) => field),
      header: { title: 'Inspection', subtitle: 'Depot 3' },
      numberPrefix: 'WO-',
    });
    pdf = await printPdf(buildAnsweredForm(template, answers), { authorName: 'Équipe 检查' });
  });

  it.each([
    ['the header', 'Inspection Depot 3'],
    ['the form number', 'Number WO-0001'],
    ['a dash for an empty optional field', 'Optional —'],
    ['Missing for an empty required field', 'Required Missing'],
    ['0 for a required number', 'Count 0'],
    ['a date as it was entered', 'Due 1 Mar 2026'],
    ['the whole of a ticked statement', 'Accepted except the pump Yes'],
    ['the chosen options', 'Work A, C'],
    ['each check, with the note of a Fail', 'Brakes Pass Wipers Fail Split blade Coupling N/A'],
    ['the pass rate without N/A', '1 of 2 passed (50%)'],
    ['a Fail as a flagged item', '2 flagged items Wipers · Section · Split blade'],
    ['an unexpected number as a flagged item', 'Reading · Section · 8 · Expected 5 or less'],
  ])('prints %s', (_description, expectedText) => {
    expect(pdf.pages[0].text).toContain(expectedText);
  });

  it('prints no hidden field or note', () => {
    expect(pdf.text).not.toContain('Hidden');
  });

  it('sets the title and author in the metadata', async () => {
    const document = await PDFDocument.load(pdf.bytes);
    expect([document.getTitle(), document.getAuthor()]).toEqual([
      'WO-0001 · Test template',
      'Équipe 检查',
    ]);
  });

  it('embeds Nunito and no fallback font', () => {
    const fontNames = Buffer.from(pdf.bytes)
      .toString('latin1')
      .match(/(?<=\/FontName \/\w+\+)[\w-]+/g);
    expect(new Set(fontNames)).toEqual(new Set(['Nunito-Regular', 'Nunito-Bold']));
  });
});

it('prints a block for each row when an answer is too long for a table', async () => {
  const room = buildField({ label: 'Room' });
  const notes = buildField({ label: 'Notes', type: 'multiline' });
  const section = buildSection([room, notes], { isRepeatable: true });
  const longText = 'Worn paint. '.repeat(30).trim();
  let form = appendRow(buildForm(buildTemplate({ sections: [section] })), section);
  form = answerField(answerField(form, room, 'Kitchen'), notes, longText);

  const { text } = await printPdf(form);

  expect(text).toContain(
    `Kitchen 1 of 2 Room Kitchen Notes ${longText} Row 2 2 of 2 Room — Notes —`
  );
});
