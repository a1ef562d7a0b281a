import { parsePastedList } from '@/lib/domain/editor/parsePastedList';

const CLEAN_LIST = [
  '# Arrival',
  '1. Gate code: ______ *',
  '2.1 Surface (Dry / Wet / Icy)',
  '- 12 V lamp works',
].join('\n');

function parseLine(line: string) {
  return parsePastedList(line)[0];
}

it('reads sections, required marks and options', () => {
  expect(parsePastedList(CLEAN_LIST)).toEqual([
    { type: 'section', text: 'Arrival', isRequired: false, options: [] },
    { type: 'text', text: 'Gate code', isRequired: true, options: [] },
    { type: 'singleChoice', text: 'Surface', isRequired: false, options: ['Dry', 'Wet', 'Icy'] },
    { type: 'text', text: '12 V lamp works', isRequired: false, options: [] },
  ]);
});

it.each([
  ['CRLF', CLEAN_LIST.replaceAll('\n', '\r\n')],
  ['CR', CLEAN_LIST.replaceAll('\n', '\r')],
  ['tabs', CLEAN_LIST.replaceAll(' ', '\t')],
  ['non-breaking spaces', CLEAN_LIST.replaceAll(' ', '\u00a0')],
  ['blank lines', CLEAN_LIST.replaceAll('\n', '\n \n\n')],
  ['empty spreadsheet cells', CLEAN_LIST.replaceAll('\n', '\t\t\n\t')],
  ['control characters', CLEAN_LIST.replaceAll('\n', '\0\x1b[0m\n\x1b[32m')],
  ['ruled lines', CLEAN_LIST.replaceAll('\n', '\n________\n')],
  [
    'a byte order mark and zero-width spaces',
    `\ufeff${CLEAN_LIST.replaceAll('\n', '\u200b\n\u200b')}`,
  ],
])('gives the same result with %s', (_name, text) => {
  expect(parsePastedList(text)).toEqual(parsePastedList(CLEAN_LIST));
});

it.each([
  '• ',
  '- ',
  '* ',
  '> ',
  '\uf0b7\t',
  'o\t',
  '☐ ',
  '[ ] ',
  '- [x] ',
  '1.',
  '2) ',
  '(3) ',
  'Q4: ',
  '5\t',
  '6 - ',
  '3.2\t',
  '3.2.1 ',
  'a) ',
  'B. ',
  'iv. ',
  '1. ☐ ',
])('removes the prefix %j', (prefix) => {
  expect(parseLine(`${prefix}Gate code`).text).toBe('Gate code');
});

it.each([':', ': ____', ' .......', '……', ' ☐', ': __/__/____'])(
  'removes the suffix %j',
  (suffix) => {
    expect(parseLine(`Gate code${suffix}`).text).toBe('Gate code');
  }
);

it.each([
  '24 V supply is isolated',
  '2.5 mm cable is used',
  '3.3 V rail is stable',
  '-18 °C or colder',
  '> 5 mm of tread',
  '10:30 reading',
  'E. coli sample taken',
  '# of workers',
  '#2 pump runs',
  'Speed (km/h)',
  'Date (DD/MM/YYYY)',
  'Date (day/month/year)',
  'Dose (mg/kg/day)',
  'Serial number (S/N)',
  'Trailer (or N/A)',
  'Notes (optional)',
  '检查 שלום',
])('keeps %j as the label of a text field', (line) => {
  expect(parseLine(line)).toMatchObject({ type: 'text', text: line });
});

it.each([
  ['Locked? (Yes/No)', ['Yes', 'No']],
  ['Locked (Y/N)?', ['Y', 'N']],
  ['Locked? (Yes / No / N/A)', ['Yes', 'No', 'N/A']],
  ['Locked? (Yes/No/N/A)', ['Yes', 'No', 'N/A']],
  ['Locked? (Yes / No / Yes)', ['Yes', 'No']],
  ['Locked? (1/2 turn / Full turn): ____', ['1/2 turn', 'Full turn']],
  ['Locked? (Day / Month / Year)', ['Day', 'Month', 'Year']],
  ['Locked? ☐ Yes ☐ No', ['Yes', 'No']],
])('reads the options of %j', (line, options) => {
  expect(parseLine(line)).toMatchObject({ text: 'Locked?', options });
});

it.each(['Gate*', 'Gate *: ____', 'Gate (A / B) *', 'Gate * (A / B)'])(
  'reads %j as required',
  (line) => {
    expect(parseLine(line)).toMatchObject({ text: 'Gate', isRequired: true });
  }
);

it('does not read Markdown bold as required', () => {
  expect(parseLine('**Gate**')).toMatchObject({ text: 'Gate', isRequired: false });
});

it('keeps more than 50 options in the text', () => {
  const line = `Bay (${Array.from({ length: 51 }, (_, index) => index).join(' / ')})`;
  expect(parseLine(line)).toMatchObject({ text: line, options: [] });
});

it.each(['1.5 Inch hose inspected', '+/- tolerance met', '2027: budget agreed', 'Speed (km / h)'])(
  'keeps all of %j in a list without numbering',
  (text) => {
    expect(parsePastedList(`${text}\n2.5 Gallon can is full`)[0]).toMatchObject({
      type: 'text',
      text,
    });
  }
);

it('removes decimal numbering that forms a sequence', () => {
  expect(parsePastedList('3.2 Exits\n3.3 Alarm').map(({ text }) => text)).toEqual([
    'Exits',
    'Alarm',
  ]);
});
