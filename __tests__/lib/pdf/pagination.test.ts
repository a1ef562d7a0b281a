import {
  answerField,
  appendRow,
  buildField,
  buildForm,
  buildSection,
  buildTemplate,
} from '../../support/builders';
import {
  buildAnsweredForm,
  createPrintContext,
  getTextBox,
  listNumberedWords,
  listTextBoxes,
  PAGE_SIZES,
  printForm,
} from '../../support/pdf';

const SIDE_MARGIN = 44;

function buildTextForm(...texts) {
  const answers = texts.map((text) => [buildField({ type: 'multiline' }), text]);
  return buildAnsweredForm(buildTemplate({ fields: answers.map(([field]) => field) }), answers);
}

function buildNumberedFieldsForm(fieldCount, trailingFields = []) {
  const fields = listNumberedWords('label', fieldCount).map((label) => buildField({ label }));
  const answers = fields.map((field) => [field, field.label.replace('label', 'value')]);
  return buildAnsweredForm(buildTemplate({ fields: [...fields, ...trailingFields] }), answers);
}

/** For each page, the numbers of the words that start with `prefix`. */
function listNumbersByPage({ pages }, prefix) {
  return pages.map(({ text }) => text.match(new RegExp(`(?<=${prefix})\\d+`, 'g')) ?? []);
}

function expectPageNumbers({ pages }) {
  expect(pages.length).toBeGreaterThan(1);
  expect(pages.map(({ text }) => text.match(/\d+\/\d+/g))).toEqual(
    pages.map((_, index) => [`${index + 1}/${pages.length}`])
  );
}

describe.each(PAGE_SIZES)('on %s', (pageSize) => {
  const printPdf = async (form) => printForm(await createPrintContext(), form, { pageSize });

  describe('5,000 words, 200 lines and a 300-character word', () => {
    const words = listNumberedWords('word', 5000);
    const lines = listNumberedWords('line', 200);
    const longWord = 'x'.repeat(300);
    let pdf;
    beforeAll(async () => {
      pdf = await printPdf(buildTextForm(words.join(' '), lines.join('\n'), longWord));
    });

    it('uses that page size', () => {
      const [width, height] = { A4: [595, 842], Letter: [612, 792] }[pageSize];
      expect(Math.abs(pdf.pages[0].width - width)).toBeLessThan(1.5);
      expect(Math.abs(pdf.pages[0].height - height)).toBeLessThan(1.5);
    });

    it('prints every word once, in order', () => {
      expect(pdf.text.match(/word\d+/g)).toEqual(words);
    });

    it('prints every line once, on its own line', () => {
      const texts = listTextBoxes(pdf.pages).map(({ text }) => text.trim());
      expect(texts.filter((text) => text.startsWith('line'))).toEqual(lines);
    });

    it('prints the whole long word', () => {
      expect(pdf.text.match(/x+/g).join('')).toBe(longWord);
    });

    it('keeps text out of the side margins', () => {
      const maxRight = pdf.pages[0].width - SIDE_MARGIN;
      expect(
        listTextBoxes(pdf.pages).filter(({ left, right }) => left < SIDE_MARGIN || right > maxRight)
      ).toEqual([]);
    });

    it('keeps answers above the footer', () => {
      const footerTop = getTextBox(pdf.pages.slice(1), 'Draft').baseline - 10;
      const answers = listTextBoxes(pdf.pages).filter(({ text }) => /word|line|xx/.test(text));
      expect(Math.max(...answers.map(({ baseline }) => baseline))).toBeLessThan(footerTop);
    });

    it('prints n/total on every page', () => expectPageNumbers(pdf));
  });

  describe('500 fields', () => {
    let pdf;
    beforeAll(async () => {
      pdf = await printPdf(buildNumberedFieldsForm(500));
    });

    it('prints every label once, in order', () => {
      expect(pdf.text.match(/label\d+/g)).toEqual(listNumberedWords('label', 500));
    });

    it('prints every value once, on the page of its label', () => {
      expect(listNumbersByPage(pdf, 'value')).toEqual(listNumbersByPage(pdf, 'label'));
    });

    it('prints n/total on every page', () => expectPageNumbers(pdf));

    it('adds no page after the rows that fill page 1', async () => {
      const rowCount = listNumbersByPage(pdf, 'label')[0].length;
      expect((await printPdf(buildNumberedFieldsForm(rowCount))).pages).toHaveLength(1);
    });

    it('moves the last row to the page of a signature that would be alone', async () => {
      const firstPageNumbers = listNumbersByPage(pdf, 'label')[0];
      const form = buildNumberedFieldsForm(firstPageNumbers.length, [
        buildField({ type: 'signature' }),
      ]);
      expect(listNumbersByPage(await printPdf(form), 'label')[1]).toEqual(
        firstPageNumbers.slice(-1)
      );
    });
  });

  describe('text that ends at a page boundary', () => {
    const lines = listNumberedWords('line', 100);
    const printLines = (count) =>
      printPdf(buildTextForm(`${lines.slice(0, count).join('\n')}\n\n`));
    let fullPageLineCount;
    beforeAll(async () => {
      fullPageLineCount = listNumbersByPage(await printLines(100), 'line')[0].length;
    });

    it('adds no blank page', async () => {
      const pdf = await printLines(fullPageLineCount);
      expect(pdf.pages.map(({ text }) => text.match(/line\d+|\d+\/\d+/g))).toEqual([
        [...lines.slice(0, fullPageLineCount), '1/1'],
      ]);
    });

    it('continues on page 2 with one more line', async () => {
      const pdf = await printLines(fullPageLineCount + 1);
      expect(pdf.text.match(/line\d+/g)).toEqual(lines.slice(0, fullPageLineCount + 1));
      expectPageNumbers(pdf);
    });
  });

  it('prints each heading on the page where its content starts', async () => {
    const answers = listNumberedWords('start', 60).map((word, index) => [
      buildField({ type: 'multiline' }),
      word + '\ntext'.repeat(index % 13),
    ]);
    const sections = listNumberedWords('heading', 60).map((title, index) =>
      buildSection([answers[index][0]], { title, isRepeatable: index % 2 === 0 })
    );

    const pdf = await printPdf(buildAnsweredForm(buildTemplate({ sections }), answers));

    expect(listNumbersByPage(pdf, 'heading').flat()).toHaveLength(60);
    expect(listNumbersByPage(pdf, 'heading')).toEqual(
      listNumbersByPage(pdf, 'start').map((numbers) => [...new Set(numbers)])
    );
  });

  it('keeps each short section on one page', async () => {
    const sections = listNumberedWords('heading', 12).map((title) => {
      const signature = buildField({ type: 'signature', label: title.replace('heading', 'end') });
      return buildSection([buildField(), buildField(), buildField(), signature], { title });
    });

    const pdf = await printPdf(buildForm(buildTemplate({ sections })));

    expect(listNumbersByPage(pdf, 'end')).toEqual(listNumbersByPage(pdf, 'heading'));
  });

  describe('a table of 80 three-line rows', () => {
    const words = listNumberedWords('top', 80);
    let pdf;
    beforeAll(async () => {
      const field = buildField({ type: 'multiline', label: 'Description' });
      const section = buildSection([field, buildField()], { isRepeatable: true });
      let form = buildForm(buildTemplate({ sections: [section] }));
      words.forEach((word, rowIndex) => {
        if (rowIndex > 0) form = appendRow(form, section);
        form = answerField(form, field, `${word}\ntext\n${word.replace('top', 'bottom')}`, {
          rowIndex,
        });
      });
      pdf = await printPdf(form);
    });

    it('prints every row once, in order', () => {
      expect(pdf.text.match(/top\d+/g)).toEqual(words);
    });

    it('splits no row between pages', () => {
      expect(listNumbersByPage(pdf, 'bottom')).toEqual(listNumbersByPage(pdf, 'top'));
    });

    it('repeats the header on each page, except on WebKit, which cannot', () => {
      const expectedCount = process.env.PDF_ENGINE === 'webkit' ? 1 : pdf.pages.length;
      expect(pdf.text.match(/Description/g)).toHaveLength(expectedCount);
    });
  });
});
