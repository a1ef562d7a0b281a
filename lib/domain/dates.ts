import { differenceInCalendarDays, format, isExists, isSameYear, parse } from 'date-fns';

import type { Locale } from './locale';

/** Answers of these types are wall-clock text, so no time zone or daylight change moves them. */
export type TemporalType = 'date' | 'time' | 'datetime';

const STORAGE_PATTERNS: Record<TemporalType, string> = {
  date: 'yyyy-MM-dd',
  time: 'HH:mm',
  datetime: "yyyy-MM-dd'T'HH:mm",
};

export function toWallClock(date: Date, type: TemporalType): string {
  return format(date, STORAGE_PATTERNS[type]);
}

/** Returns a local Date for a picker. `referenceDate` supplies the day of a time. */
export function parseWallClock(text: string, type: TemporalType, referenceDate: Date): Date {
  return parse(text, STORAGE_PATTERNS[type], referenceDate);
}

function splitDateTime(text: string): { dateText: string; timeText: string } {
  return { dateText: text.slice(0, 10), timeText: text.slice(11) };
}

export function isWallClock(text: string, type: TemporalType): boolean {
  switch (type) {
    case 'date': {
      const match = /^(\d{4})-(\d{2})-(\d{2})$/.exec(text);
      return match !== null && isExists(Number(match[1]), Number(match[2]) - 1, Number(match[3]));
    }
    case 'time':
      return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
    case 'datetime': {
      const { dateText, timeText } = splitDateTime(text);
      return text[10] === 'T' && isWallClock(dateText, 'date') && isWallClock(timeText, 'time');
    }
  }
}

// Times are formatted on a day without a daylight change, on which every wall-clock time exists.
const FORMAT_REFERENCE_DATE = new Date(2001, 0, 10);

export function formatWallClock(text: string, type: TemporalType, locale: Locale): string {
  if (type === 'datetime') {
    const { dateText, timeText } = splitDateTime(text);
    return `${formatWallClock(dateText, 'date', locale)}, ${formatWallClock(timeText, 'time', locale)}`;
  }
  const timePattern = locale.is24Hour ? 'HH:mm' : 'h:mm a';
  return format(
    parseWallClock(text, type, FORMAT_REFERENCE_DATE),
    type === 'date' ? 'd MMM yyyy' : timePattern
  );
}

/** Formats an ISO instant in the device's time zone. */
export function formatInstant(instant: string, type: TemporalType, locale: Locale): string {
  return formatWallClock(toWallClock(new Date(instant), type), type, locale);
}

/** Returns the time for today, "Yesterday", or the date with the year only where it differs. */
export function formatRecentInstant(instant: string, now: Date, locale: Locale): string {
  const dayCount = differenceInCalendarDays(now, instant);
  if (dayCount === 0) return formatInstant(instant, 'time', locale);
  if (dayCount === 1) return 'Yesterday';
  return isSameYear(now, instant)
    ? format(instant, 'd MMM')
    : formatInstant(instant, 'date', locale);
}

/** Returns `now`, or 1 ms after `previousInstant` if the clock has not advanced past it. */
export function getNextInstant(previousInstant: string, now: Date): string {
  return new Date(Math.max(now.getTime(), Date.parse(previousInstant) + 1)).toISOString();
}
