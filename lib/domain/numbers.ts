import { Decimal } from 'decimal.js';

import type { Locale } from './locale';

export type NumberParseResult = { value: number | null; errorMessage?: string };

// A double represents every decimal of up to 15 significant digits exactly when printed.
const MAX_DIGIT_COUNT = 15;

// Code points of zero in Arabic-Indic, Persian, Devanagari, Bengali, Thai and full-width digits.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0xff10];

const INVALID_NUMBER: NumberParseResult = { value: null, errorMessage: 'Enter a number' };

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Maps digits and signs to ASCII, and unambiguous group separators to a space. */
function normalizeNumberText(text: string, locale: Locale): string {
  return Array.from(text, toAsciiDigit)
    .join('')
    .replace(/[\u200e\u200f\u061c]/g, '')
    .trim()
    .replace(/[−–]/g, '-')
    .replace(/٫/g, locale.decimalSeparator)
    .replace(/[٬'’\s]/g, ' ');
}

/** Returns the index of the decimal separator in `digits`, or its length if there is none. */
function findDecimalIndex(digits: string): number {
  const index = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  const isUniqueSeparator = index >= 0 && digits.indexOf(digits.charAt(index)) === index;
  return isUniqueSeparator ? index : digits.length;
}

function findAmbiguity(digits: string, { decimalSeparator }: Locale): string | undefined {
  const match = /^([1-9]\d*)([.,])(\d{3})$/.exec(digits);
  if (!match || match[2] === decimalSeparator) return undefined;
  const [, whole, , fraction] = match;
  return `${digits} can be read two ways. Type ${whole}${fraction} or ${whole}${decimalSeparator}${fraction}`;
}

/** Parses a number as people type it. Blank text gives a null value and no error. */
export function parseNumberText(text: string, locale: Locale): NumberParseResult {
  const normalizedText = normalizeNumberText(text, locale);
  if (normalizedText === '') return { value: null };
  const digits = normalizedText.replace(/^[+-] ?/, '');
  const ambiguityMessage = findAmbiguity(digits, locale);
  if (ambiguityMessage) return { value: null, errorMessage: ambiguityMessage };

  const decimalIndex = findDecimalIndex(digits);
  const whole = digits.slice(0, decimalIndex);
  const fraction = digits.slice(decimalIndex + 1);
  const isWholeValid = /^(\d*|[1-9]\d{0,2}([ .,])(\d{2,3}\2)*\d{3})$/.test(whole);
  if (!isWholeValid || !/^\d*$/.test(fraction) || whole + fraction === '') return INVALID_NUMBER;
  // The locale's decimal separator groups digits only where another separator starts a fraction.
  if (fraction === '' && whole.includes(locale.decimalSeparator)) return INVALID_NUMBER;

  const magnitude = new Decimal(`0${whole.replace(/\D/g, '')}.${fraction}0`);
  if (Math.max(magnitude.precision(true), magnitude.decimalPlaces()) > MAX_DIGIT_COUNT) {
    return { value: null, errorMessage: `Use at most ${MAX_DIGIT_COUNT} digits` };
  }
  const isNegative = normalizedText.startsWith('-') && !magnitude.isZero();
  return { value: (isNegative ? magnitude.negated() : magnitude).toNumber() };
}

/** Returns text that `parseNumberText` reads back as `value`. */
export function formatNumberInput(value: number, locale: Locale): string {
  return new Decimal(value).toFixed().replace('.', locale.decimalSeparator);
}

// Constructing an Intl.NumberFormat costs far more than using one.
const numberFormats = new Map<string, Intl.NumberFormat>();

/** Formats with group separators. Pads to `minDecimalPlaces` and never drops a digit. */
export function formatNumber(value: number, locale: Locale, minDecimalPlaces = 0): string {
  const cacheKey = `${locale.tag}:${minDecimalPlaces}`;
  const numberFormat =
    numberFormats.get(cacheKey) ??
    new Intl.NumberFormat(locale.tag, {
      minimumFractionDigits: minDecimalPlaces,
      maximumFractionDigits: MAX_DIGIT_COUNT,
    });
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat.format(value);
}
