import { describeFlag } from '@/lib/domain/form/describeEvaluation';
import type { EvaluatedField } from '@/lib/domain/form/evaluation';
import type { Locale } from '@/lib/domain/locale';
import { getStatementText } from '@/lib/domain/template/field';
import { isPassFailValue } from '@/lib/domain/template/fieldValue';
import { EMPTY_VALUE_TEXT, formatValue } from '@/lib/domain/template/formatValue';

import { html, type Html } from '../html';

/** Without trailing line breaks, which could add a blank page. */
export function getValueText({ field, value }: EvaluatedField, locale: Locale): string {
  return formatValue(field, value, locale).trim();
}

export function renderEmptyValue({ isMissing }: EvaluatedField): Html {
  return isMissing
    ? html`<div class="alert">Missing</div>`
    : html`<div class="muted">${EMPTY_VALUE_TEXT}</div>`;
}

export function renderValue(item: EvaluatedField, locale: Locale): Html {
  const text = getValueText(item, locale);
  if (text === '') return renderEmptyValue(item);
  if (item.field.type === 'passFail' && isPassFailValue(item.value)) {
    return html`<div><span class="pill ${item.value}">${text}</span></div>`;
  }
  return html`<div class="text ${item.flag && 'alert'}">${text}</div>`;
}

/** A Fail's note, or the reason for another flag. */
export function renderFlagNote(item: EvaluatedField, locale: Locale): Html | null {
  const text = describeFlag(item, locale);
  if (text === '') return null;
  return html`<div class="text ${item.flag === 'fail' ? 'fail-note' : 'flag-reason'}">${text}</div>`;
}

export function renderStatementText({ field }: EvaluatedField): Html | null {
  const text = getStatementText(field);
  return text === '' ? null : html`<div class="text muted">${text}</div>`;
}
