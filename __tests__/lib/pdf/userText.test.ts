import { renameForm } from '@/lib/domain/form/formLifecycle';

import {
  buildField,
  buildForm,
  buildSection,
  buildTemplate,
  environment,
} from '../../support/builders';
import {
  buildAnsweredForm,
  createPrintContext,
  getTextBox,
  PAGE_SIZES,
  printForm,
} from '../../support/pdf';

const printPdf = async (form, settings) => printForm(await createPrintContext(), form, settings);

function countOccurrences(text, part) {
  return text.split(part).length - 1;
}

describe.each(PAGE_SIZES)('other scripts on %s', (pageSize) => {
  const words = ['Łódź', 'Проверка', '检查', 'שלום', 'भारत', '🚚'];
  const arabicWord = 'مرحبا';
  let pdf;
  beforeAll(async () => {
    const text = [...words, arabicWord].join(' ');
    const fields = [buildField({ label: text }), buildField()];
    const template = buildTemplate({ fields, footerItems: [{ text, align: 'left' }] });
    const form = buildAnsweredForm(template, [
      [fields[0], text],
      [fields[1], 'בדיקה Latin'],
    ]);
    pdf = await printPdf(form, { pageSize });
  });

  it.each(words)('prints %s in the label, the answer and the footer', (word) => {
    expect(countOccurrences(pdf.text.replaceAll(' ', ''), word)).toBe(3);
  });

  // pdf.js returns Chromium's Arabic as single presentation forms in visual order.
  it('prints each Arabic letter in the label, the answer and the footer', () => {
    const text = pdf.text.normalize('NFKC');
    expect([...arabicWord].map((letter) => countOccurrences(text, letter))).toEqual([
      3, 3, 3, 3, 3,
    ]);
  });

  it('lays out an answer that starts in Hebrew from right to left', () => {
    expect(getTextBox(pdf.pages, 'Latin').left).toBeLessThan(getTextBox(pdf.pages, 'בדיקה').left);
  });
});

it('prints markup as typed in every kind of user text', async () => {
  const text = `<b>"a"</b> &amp; $& </head><!--`;
  const answer = buildField({ label: text });
  const check = buildField({ type: 'passFail' });
  const cell = buildField({ label: text });
  const template = buildTemplate({
    header: { title: text, subtitle: text },
    footerItems: [{ text, align: 'left' }],
    sections: [
      buildSection([answer, check], { title: text }),
      buildSection([cell], { isRepeatable: true }),
    ],
  });
  const form = buildAnsweredForm(template, [
    [answer, text],
    [check, 'fail', { note: text }],
    [cell, text],
  ]);

  const pdf = await printPdf(renameForm(environment, form, text));

  // Ten texts, of which the note and the section title also print in the flagged item.
  expect(countOccurrences(pdf.text, text)).toBe(12);
});

it('ignores an accent color that is not a hex color', async () => {
  const template = { ...buildTemplate(), accentColor: 'red }</style>injected<style>' };

  const pdf = await printPdf(buildForm(template));

  expect(pdf.text).toMatch(/^Test template/);
  expect(pdf.text).not.toContain('injected');
});
