import { completeForm, renameForm } from '@/lib/domain/form/formLifecycle';

import { buildField, buildTemplate, environment } from '../../support/builders';
import {
  buildAnsweredForm,
  createPrintContext,
  getTextBox,
  listNumberedWords,
  listTextBoxes,
  PAGE_SIZES,
  printForm,
} from '../../support/pdf';

const printPdf = async (form, settings) => printForm(await createPrintContext(), form, settings);

function buildTwoPageDraft(footerItems) {
  const field = buildField({ type: 'multiline' });
  const template = buildTemplate({ fields: [field], footerItems });
  return buildAnsweredForm(template, [[field, listNumberedWords('line', 50).join('\n')]]);
}

describe('a complete form without an author name', () => {
  let pdf;
  beforeAll(async () => {
    const draft = buildTwoPageDraft([
      { text: '{author}', align: 'left' },
      { text: 'On {date} {unknown}', align: 'center' },
      { text: '{title}', align: 'right' },
    ]);
    const completionEnvironment = { ...environment, getCurrentTime: () => new Date(2027, 1, 3) };
    pdf = await printPdf(
      completeForm(completionEnvironment, renameForm(environment, draft, 'Job {page}'))
    );
  });

  it('replaces known tokens once, with the completion date for {date}', () => {
    expect(pdf.pages[1].text).toMatch(/On 3 Feb 2027 \{unknown\} Job \{page\}$/);
  });

  it('keeps the center item centered beside the empty one', () => {
    const { left, right } = getTextBox(pdf.pages, 'On 3 Feb');
    expect(Math.abs((left + right) / 2 - pdf.pages[0].width / 2)).toBeLessThan(2);
  });

  it('is not marked Draft', () => {
    expect(pdf.text).not.toContain('Draft');
  });
});

it('marks every page of a draft that has no footer items', async () => {
  const { pages } = await printPdf(buildTwoPageDraft([]));
  expect(pages.map(({ text }) => text.endsWith('Draft'))).toEqual([true, true]);
});

describe.each(PAGE_SIZES)('three long items with one alignment on %s', (pageSize) => {
  const words = listNumberedWords('FOOTER', 30);
  const authorName = 'Example Heating and Plumbing Services, North Branch';
  let pdf;
  beforeAll(async () => {
    const footerItems = [0, 10, 20].map((start) => ({
      text: `${words.slice(start, start + 10).join(' ')} {author}`,
      align: 'right',
    }));
    pdf = await printPdf(buildTwoPageDraft(footerItems), { pageSize, authorName });
  });

  it('prints them whole on every page', () => {
    expect(pdf.pages.map(({ text }) => text.match(/FOOTER\d+/g))).toEqual([words, words]);
  });

  it('ends the body above them', () => {
    const lastLine = listTextBoxes([pdf.pages[0]]).findLast(({ text }) => text.startsWith('line'));
    expect(lastLine.baseline).toBeLessThan(getTextBox(pdf.pages, 'FOOTER').baseline - 20);
  });
});
