import { getEvaluation } from '@/lib/domain/form/evaluateForm';
import type { EvaluatedField, EvaluatedSection } from '@/lib/domain/form/evaluation';
import type { Form } from '@/lib/domain/form/form';
import type { Locale } from '@/lib/domain/locale';
import { EMPTY_VALUE_TEXT, formatValue } from '@/lib/domain/template/formatValue';

import { buildHtmlDocument, html, type Html } from './html';
import { buildBaseCss, type FontData } from './styles';

const BODY_CSS = `
h1 { font-size: 28px; }
h2 { margin-top: 20px; font-size: 16px; color: #235ee0; border-bottom: 1.5px solid; break-after: avoid; }
h3 { margin-top: 12px; font-size: 14px; break-after: avoid; }
.row { display: flex; padding: 6px 0; border-bottom: 1px solid #d5dde9; }
.label { flex: none; width: 42%; padding-right: 12px; }`;

function renderField({ field, value, isMissing }: EvaluatedField, locale: Locale): Html {
  if (field.type === 'heading') return html`<h3 class="text">${field.label}</h3>`;
  const answer = isMissing
    ? html`<div class="alert">Missing</div>`
    : html`<div class="text">${formatValue(field, value, locale) || EMPTY_VALUE_TEXT}</div>`;
  return html`<div class="row"><div class="text muted label">${field.label}</div>${answer}</div>`;
}

function renderSection({ section, rows }: EvaluatedSection, locale: Locale): Html {
  return html`<h2 class="text">${section.title}</h2>${rows.map((row) => row.fields.map((field) => renderField(field, locale)))}`;
}

export function buildBodyHtml(form: Form, locale: Locale, fonts: FontData): string {
  const { header, name } = form.template;
  const sections = getEvaluation(form).sections.map((section) => renderSection(section, locale));
  return buildHtmlDocument(
    buildBaseCss(fonts) + BODY_CSS,
    html`<h1 class="text">${header.title || name}</h1><p class="text muted">${header.subtitle}</p>${sections}`
  );
}
