import { formatInstant } from '@/lib/domain/dates';
import {
  describeFieldLocation,
  describeFlag,
  describePassRate,
} from '@/lib/domain/form/describeEvaluation';
import { getEvaluation } from '@/lib/domain/form/evaluateForm';
import type { EvaluatedField } from '@/lib/domain/form/evaluation';
import { formatFormNumber } from '@/lib/domain/form/formTitle';
import { collapseWhitespace, formatCount, joinParts, truncateText } from '@/lib/domain/text';

import { html, type Html } from '../html';
import type { BodyContext } from './bodyContext';
import { renderPlaceholder } from './figures';
import { getValueText } from './values';

/** The whole note is printed with its field. */
const FLAG_NOTE_LENGTH = 200;

function renderLogo({ form, images }: BodyContext): Html | null {
  const { logoPath } = form.template.header;
  if (!logoPath) return null;
  const logo = images.get(logoPath);
  return logo ? html`<img src="${logo.uri}">` : renderPlaceholder('Logo');
}

function renderHeader(context: BodyContext): Html {
  const { header, name } = context.form.template;
  return html`<header>
    <div class="titles">
      <h1 class="text">${header.title.trim() || name}</h1>
      <div class="text muted subtitle">${header.subtitle.trim()}</div>
    </div>
    ${renderLogo(context)}
  </header>`;
}

function renderSummaryItem(label: string, value: string | null): Html | null {
  if (!value) return null;
  return html`<div><div class="small">${label}</div><div class="text strong">${value}</div></div>`;
}

function renderSummary({ form, locale }: BodyContext): Html {
  const evaluation = getEvaluation(form);
  const isDraft = form.status === 'draft';
  const missingCount = evaluation.missingFields.length;
  const draftStatus = joinParts(['Draft', missingCount > 0 && `${missingCount} missing`]);
  const time = formatInstant(form.completedAt ?? form.updatedAt, 'datetime', locale);
  return html`<div class="summary">
    ${renderSummaryItem('Form', form.title)}
    ${renderSummaryItem('Number', formatFormNumber(form))}
    ${renderSummaryItem(isDraft ? 'Last changed' : 'Completed', time)}
    ${renderSummaryItem('Result', describePassRate(evaluation))}
    ${isDraft && renderSummaryItem('Status', draftStatus)}
  </div>`;
}

function renderFlaggedItem({ form, locale }: BodyContext, item: EvaluatedField): Html {
  const location = describeFieldLocation(getEvaluation(form), item, locale);
  const reason = truncateText(collapseWhitespace(describeFlag(item, locale)), FLAG_NOTE_LENGTH);
  const value = getValueText(item, locale);
  const detail = item.flag === 'fail' ? reason || value : joinParts([value, reason]);
  return html`<div class="unbreakable flagged-item">
    <bdi class="strong">${item.field.label}</bdi>
    <span class="muted">· <bdi>${location}</bdi> ·</span>
    <bdi>${detail}</bdi>
  </div>`;
}

function renderFlaggedItems(context: BodyContext): Html | null {
  const { flaggedFields } = getEvaluation(context.form);
  if (flaggedFields.length === 0) return null;
  return html`<div class="flagged">
    <div class="alert">${formatCount(flaggedFields.length, 'flagged item')}</div>
    ${flaggedFields.map((item) => renderFlaggedItem(context, item))}
  </div>`;
}

/** The top of page 1. */
export function renderOverview(context: BodyContext): Html {
  return html`${renderHeader(context)}${renderSummary(context)}${renderFlaggedItems(context)}`;
}
