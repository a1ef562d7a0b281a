import { getBillingPeriod, parsePeriodDays } from '@/lib/domain/billing/subscription';

const parseDay = (day) => new Date(`${day}T12:00`);

it.each([
  ['2027-01-08', 7, '2027-01-14', 'trial', '2027-01-15'],
  ['2027-01-08', 7, '2027-01-15', 'normal', '2027-02-15'],
  ['2027-01-08', 7, '2028-06-20', 'normal', '2028-07-15'],
  ['2027-01-08', 0, '2027-01-07', 'normal', '2027-02-08'],
  ['2027-01-31', 0, '2027-02-10', 'normal', '2027-02-28'],
  ['2027-01-31', 0, '2027-02-28', 'normal', '2027-03-31'],
])(
  'start=%s trialDayCount=%i now=%s is %s until %s',
  (start, trialDayCount, now, periodType, end) => {
    expect(getBillingPeriod(parseDay(start).getTime(), trialDayCount, parseDay(now))).toEqual({
      periodType,
      expiresAt: parseDay(end).toISOString(),
    });
  }
);

it.each([
  ['P1W', 7],
  ['P7D', 7],
  ['P1W3D', 10],
])('parses %s as %i days', (period, expected) => {
  expect(parsePeriodDays(period)).toBe(expected);
});
