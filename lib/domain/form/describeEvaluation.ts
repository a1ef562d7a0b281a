import type { Locale } from '../locale';
import { isNumericField } from '../template/field';
import { formatRange, parseNumberInput } from '../template/fieldValue';
import { formatValue } from '../template/formatValue';
import { getSectionTitle } from '../template/template';
import { collapseWhitespace, joinParts, truncateText } from '../text';
import type { EvaluatedField, EvaluatedRow, FormEvaluation } from './evaluation';

const ROW_VALUE_LENGTH = 40;

/** The row's answers as short texts, for its name and its summary line. */
export function listRowValueTexts(row: EvaluatedRow, locale: Locale): string[] {
  return row.fields
    .filter(({ field }) => field.type !== 'checkbox' && field.type !== 'passFail')
    .map(({ field, value }) =>
      truncateText(collapseWhitespace(formatValue(field, value, locale)), ROW_VALUE_LENGTH)
    )
    .filter(Boolean);
}

/** Returns "Vehicle", or for a repeating section "Rooms · Row 2 · Kitchen". */
export function describeFieldLocation(
  evaluation: FormEvaluation,
  { section, sectionIndex, rowIndex }: EvaluatedField,
  locale: Locale
): string {
  const sectionTitle = getSectionTitle(section, sectionIndex);
  if (!section.isRepeatable) return sectionTitle;
  const row = evaluation.sections.find((item) => item.section === section)?.rows[rowIndex];
  return joinParts([sectionTitle, `Row ${rowIndex + 1}`, row && listRowValueTexts(row, locale)[0]]);
}

/** Why the field is flagged, or an empty string if it is not. A Fail gives its note. */
export function describeFlag(
  { field, flag, note }: Pick<EvaluatedField, 'field' | 'flag' | 'note'>,
  locale: Locale
): string {
  if (flag === 'fail') return note.trim();
  if (flag === 'incompleteCalculation') return 'Not calculated: a value is missing';
  if (flag === null || !isNumericField(field)) return '';
  return `Expected ${formatRange(field.expectedMin, field.expectedMax, locale)}`;
}

/** Why the field prevents Finish, or undefined if it does not. */
export function describeFieldError(
  { field, answer, isInvalid, isMissing }: EvaluatedField,
  locale: Locale
): string | undefined {
  if (isInvalid && field.type === 'number') {
    // Text that was ambiguous when typed can parse after a change of locale.
    return (
      parseNumberInput(field, answer?.inputText ?? '', locale).errorMessage ??
      'Type this number again'
    );
  }
  return isMissing ? 'Required' : undefined;
}

/** Returns "4 of 5 passed (80%)" with N/A excluded, or null when no item is Pass or Fail. */
export function describePassRate(evaluation: FormEvaluation): string | null {
  const values = evaluation.fields
    .filter(({ field }) => field.type === 'passFail')
    .map(({ value }) => value);
  const passCount = values.filter((value) => value === 'pass').length;
  const failCount = values.filter((value) => value === 'fail').length;
  const totalCount = passCount + failCount;
  if (totalCount === 0) return null;
  // Rounding must not report 100% for a form with a Fail.
  const percentage = Math.min(Math.round((passCount / totalCount) * 100), failCount > 0 ? 99 : 100);
  return `${passCount} of ${totalCount} passed (${percentage}%)`;
}
