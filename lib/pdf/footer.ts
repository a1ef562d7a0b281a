import { formatInstant } from '@/lib/domain/dates';
import { replaceFooterTokens } from '@/lib/domain/footerTokens';
import type { Form } from '@/lib/domain/form/form';
import type { Locale } from '@/lib/domain/locale';

import { buildHtmlDocument, html, type Html } from './html';
import { buildBaseCss, type FontData } from './styles';

type FooterInput = { form: Form; locale: Locale; authorName: string; fonts: FontData };

const FOOTER_CSS = `
.footer { display: flex; padding-top: 6px; border-top: 1px solid #d5dde9; font-size: 10.5px; }
.footer + .footer { break-before: page; }
.column { flex: 1; }`;

function renderFooter(
  { form, locale, authorName }: FooterInput,
  pageNumber: number,
  pageCount: number
): Html {
  const tokenValues = {
    page: String(pageNumber),
    pages: String(pageCount),
    date: formatInstant(form.completedAt ?? form.updatedAt, 'date', locale),
    author: authorName,
    title: form.title,
  };
  const columns = ['left', 'center', 'right'].map((alignment) => {
    const items = form.template.footerItems
      .filter(({ align }) => align === alignment)
      .map(({ text }) => html`<div class="text">${replaceFooterTokens(text, tokenValues)}</div>`);
    return html`<div class="column" style="text-align: ${alignment}">${items}</div>`;
  });
  return html`<div class="footer muted">${columns}</div>`;
}

/** A document of `pageCount` pages, each of which holds only that page's footer. */
export function buildFooterHtml(input: FooterInput, pageCount: number): string {
  const footers = Array.from({ length: pageCount }, (_, index) =>
    renderFooter(input, index + 1, pageCount)
  );
  return buildHtmlDocument(buildBaseCss(input.fonts) + FOOTER_CSS, html`${footers}`);
}
