import {
  formatRecentInstant,
  formatWallClock,
  getNextInstant,
  isWallClock,
} from '@/lib/domain/dates';
import { createLocale } from '@/lib/domain/locale';

import { TEST_TIME } from '../../support/builders';

it.each([
  ['en-GB', '8 Jan 2027, 15:05'],
  ['en-US', '8 Jan 2027, 3:05 PM'],
])('formats a datetime in the hour style of %s', (tag, expected) => {
  expect(formatWallClock('2027-01-08T15:05', 'datetime', createLocale(tag))).toBe(expected);
});

it.each([
  ['2028-02-29', 'date', true],
  ['2027-02-29', 'date', false],
  ['8/1/2027', 'date', false],
  ['23:59', 'time', true],
  ['24:00', 'time', false],
  ['2027-01-08T09:41', 'datetime', true],
  ['2027-01-08T09:41Z', 'datetime', false],
])('isWallClock(%j, %j) is %j', (text, type, expected) => {
  expect(isWallClock(text, type)).toBe(expected);
});

it.each([
  [new Date(2027, 0, 8, 7, 30), '07:30'],
  [new Date(2027, 0, 7, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 5), '5 Jan'],
  [new Date(2026, 11, 24), '24 Dec 2026'],
])('formats the recent instant %s as %s', (date, expected) => {
  expect(formatRecentInstant(date.toISOString(), TEST_TIME, createLocale('en-GB'))).toBe(expected);
});

it('advances an instant even when the clock has gone back', () => {
  expect(getNextInstant('2027-01-08T10:00:00.000Z', new Date('2027-01-01'))).toBe(
    '2027-01-08T10:00:00.001Z'
  );
});
