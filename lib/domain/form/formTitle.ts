import { formatInstant } from '../dates';
import { LIMITS } from '../limits';
import type { Locale } from '../locale';
import { formatValue } from '../template/formatValue';
import { collapseWhitespace, joinParts, truncateText } from '../text';
import { getEvaluation } from './evaluateForm';
import type { Form } from './form';

const FORM_NUMBER_DIGIT_COUNT = 4;

/** Returns "WO-0042", or null for a form without a number. */
export function formatFormNumber({ template, sequenceNumber }: Form): string | null {
  if (sequenceNumber === null) return null;
  return `${template.numberPrefix ?? ''}${String(sequenceNumber).padStart(FORM_NUMBER_DIGIT_COUNT, '0')}`;
}

/** The answer that names the form, or the template's name while that answer is empty or hidden. */
export function getTitleSubject(form: Form, locale: Locale): string {
  const { titleFieldId, name } = form.template;
  const source = titleFieldId && getEvaluation(form).fieldsByKey.get(titleFieldId);
  const answerText = source
    ? collapseWhitespace(formatValue(source.field, source.value, locale))
    : '';
  return truncateText(answerText, LIMITS.templateNameLength) || name;
}

/** Returns "Van 12 · 8 Jan 2027", or with a number prefix "WO-0042 · Harbor Café". */
export function buildAutomaticTitle(form: Form, locale: Locale): string {
  const subject = getTitleSubject(form, locale);
  return form.template.numberPrefix
    ? joinParts([formatFormNumber(form), subject])
    : joinParts([subject, formatInstant(form.createdAt, 'date', locale)]);
}
