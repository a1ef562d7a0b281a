import fc from 'fast-check';

import { createLocale } from '@/lib/domain/locale';
import { formatNumber, formatNumberInput, parseNumberText } from '@/lib/domain/numbers';

const ENGLISH = createLocale('en-US');
const GERMAN = createLocale('de-DE');

describe('parseNumberText', () => {
  it.each([
    ['2.5', 2.5],
    ['2,5', 2.5],
    ['١٢٫٥', 12.5],
    ['۱۲', 12],
    ['１２', 12],
    ['-18', -18],
    ['−18', -18],
    ['+7', 7],
    [' 42 ', 42],
    ['.5', 0.5],
    ['5.', 5],
    ['-0', 0],
    ['007', 7],
    ['0,125', 0.125],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1,234,567.8', 1234567.8],
    ['12,34,567.8', 1234567.8],
    ['84\u00a0210', 84210],
    ['1’250', 1250],
  ])('parses %j as %d in English and in German', (text, expected) => {
    expect(parseNumberText(text, ENGLISH)).toEqual({ value: expected });
    expect(parseNumberText(text, GERMAN)).toEqual({ value: expected });
  });

  it.each([
    ['1.234', ENGLISH],
    ['1,234', GERMAN],
  ])("reads the locale's separator in %s as decimal", (text, locale) => {
    expect(parseNumberText(text, locale).value).toBe(1.234);
  });

  it.each([
    ['1,234', ENGLISH, '1,234 can be read two ways. Type 1234 or 1.234'],
    ['1.234', GERMAN, '1.234 can be read two ways. Type 1234 or 1,234'],
  ])('names both readings of the ambiguous %s', (text, locale, errorMessage) => {
    expect(parseNumberText(text, locale)).toEqual({ value: null, errorMessage });
  });

  it.each([
    'abc',
    '12km',
    '1e5',
    '0x10',
    '1.2.3',
    '1.250,',
    '12.50.000',
    '1,,2',
    '-',
    '.',
    '--1',
    '1 2',
    '2²',
    'Infinity',
  ])('rejects %j', (text) => {
    expect(parseNumberText(text, ENGLISH)).toEqual({ value: null, errorMessage: 'Enter a number' });
  });

  it('rejects a number that would lose digits', () => {
    expect(parseNumberText('1234567890123456789', ENGLISH).errorMessage).toBe(
      'Use at most 15 digits'
    );
  });

  it('returns null without an error for blank text', () => {
    expect(parseNumberText('  ', ENGLISH)).toEqual({ value: null });
  });

  it('reads back any number that formatNumberInput writes', () => {
    const values = fc
      .tuple(fc.integer(), fc.nat(8))
      .map(([digits, scale]) => Number(`${digits}e-${scale}`));
    fc.assert(
      fc.property(values, fc.constantFrom(ENGLISH, GERMAN), (value, locale) => {
        expect(parseNumberText(formatNumberInput(value, locale), locale).value).toBe(value);
      }),
      { seed: 1 }
    );
  });
});

describe('formatNumber', () => {
  it("uses the locale's separators", () => {
    expect(formatNumber(1234.5, GERMAN, 2)).toBe('1.234,50');
  });

  it('keeps digits beyond minDecimalPlaces', () => {
    expect(formatNumber(0.655, ENGLISH, 2)).toBe('0.655');
  });
});
