import { formatValue } from '@/lib/domain/template/formatValue';

import { buildField, environment } from '../../../support/builders';

it.each([
  [{ type: 'number' }, 0, '0'],
  [{ type: 'number', unit: 'km' }, 84210, '84,210 km'],
  [{ type: 'number', unit: '$', unitPosition: 'before', decimalPlaces: 2 }, -12.5, '-$12.50'],
  [{ type: 'number', unit: 'CHF', unitPosition: 'before' }, 5, 'CHF 5'],
  [{ type: 'date' }, '2026-03-01', '1 Mar 2026'],
  [{ type: 'checkbox' }, true, 'Yes'],
  [{ type: 'checkbox' }, false, ''],
  [{ type: 'multiChoice', options: ['A', 'B', 'C'] }, ['A', 'C'], 'A, C'],
  [{ type: 'passFail' }, 'notApplicable', 'N/A'],
  [{ type: 'text' }, 'fail', 'fail'],
])('formats %j with the value %j as %j', (properties, value, expected) => {
  expect(formatValue(buildField(properties), value, environment.locale)).toBe(expected);
});
