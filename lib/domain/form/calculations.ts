import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { Decimal as DefaultDecimal } from 'decimal.js';

import type { Calculation, FieldOfType } from '../template/field';
import { isValueEmpty, type FieldValue } from '../template/fieldValue';
import { getDecimalPlaces } from '../template/formatValue';
import { isAggregateOperation } from '../template/references';

// The default precision of 20 digits would round the product of two 15-digit operands.
const Decimal = DefaultDecimal.clone({ precision: 40 });

/** `isIncomplete` means that the result is empty although some operands are answered. */
export type CalculationResult = { value: number | null; isIncomplete: boolean };

const TIME_TEXT_LENGTH = 'HH:mm'.length;

/** Reads wall-clock text as UTC, so the result is the same in every time zone. */
function getMillisecondsBetween(start: string, end: string): number {
  if (start.length > TIME_TEXT_LENGTH && end.length > TIME_TEXT_LENGTH) {
    return Date.parse(`${end}Z`) - Date.parse(`${start}Z`);
  }
  const parseTime = (text: string): number =>
    Date.parse(`1970-01-01T${text.slice(-TIME_TEXT_LENGTH)}Z`);
  // Without dates, an end before the start is on the next day.
  return (parseTime(end) - parseTime(start) + millisecondsInDay) % millisecondsInDay;
}

function applyOperation(
  operation: Calculation['operation'],
  operands: FieldValue[]
): DefaultDecimal {
  const numbers = operands.map(Number);
  const [first = 0, second = 0] = numbers;
  const getSum = (): DefaultDecimal =>
    numbers.reduce((sum, addend) => sum.plus(addend), new Decimal(0));
  switch (operation) {
    case 'sum':
      return getSum();
    case 'average':
      return getSum().dividedBy(numbers.length);
    case 'product':
      return numbers.reduce((product, factor) => product.times(factor), new Decimal(1));
    case 'difference':
      return new Decimal(first).minus(second);
    case 'percentage':
      return new Decimal(first).times(second).dividedBy(100);
    case 'hoursBetween':
      return Decimal.div(
        getMillisecondsBetween(String(operands[0]), String(operands[1])),
        millisecondsInHour
      );
  }
}

/** Rounds half up at each calculated field, so that printed lines add up to the printed total. */
export function calculateValue(
  field: FieldOfType<'calculation'>,
  operands: FieldValue[]
): CalculationResult {
  const { operation } = field.calculation;
  const answeredOperands = operands.filter((operand) => !isValueEmpty(operand));
  if (answeredOperands.length === 0) return { value: null, isIncomplete: false };
  if (answeredOperands.length < operands.length && !isAggregateOperation(operation)) {
    return { value: null, isIncomplete: true };
  }
  const result = applyOperation(operation, answeredOperands).toDecimalPlaces(
    getDecimalPlaces(field),
    Decimal.ROUND_HALF_UP
  );
  // isZero also covers -0, which would print with a sign.
  const value = result.isZero() ? 0 : result.toNumber();
  return Number.isFinite(value)
    ? { value, isIncomplete: false }
    : { value: null, isIncomplete: true };
}
