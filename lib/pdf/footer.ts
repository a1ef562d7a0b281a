import { LIGHT_COLORS as COLORS } from '@/constants/colors';
import { formatInstant } from '@/lib/domain/dates';
import { replaceFooterTokens, type FooterTokenValues } from '@/lib/domain/footerTokens';
import type { Form } from '@/lib/domain/form/form';
import type { Locale } from '@/lib/domain/locale';
import type { FooterItem } from '@/lib/domain/template/template';
import { collapseWhitespace, truncateText } from '@/lib/domain/text';

import { buildHtmlDocument, html, type Html } from './html';
import { buildBaseCss, type FontData } from './styles';

type FooterInput = { form: Form; locale: Locale; authorName: string; fonts: FontData };

const ALIGNMENTS: FooterItem['align'][] = ['left', 'center', 'right'];

/** Holds the longest item with every token once. Repeating {title} could otherwise fill a page. */
const MAX_ITEM_LENGTH = 420;

const FOOTER_CSS = `
footer { line-height: 1.45; }
footer + footer { break-before: page; }
.rule { display: flex; align-items: center; }
.rule::before, .rule::after { content: ''; flex: 1; border-top: 1px solid ${COLORS.divider}; }
.draft { padding: 0 14px; border-radius: 9px; background: ${COLORS.warningContainer}; font-size: 11.5px; }
.columns { display: flex; gap: 20px; padding-top: 5px; }
.columns > * { flex: auto; min-width: 15%; }
/* Side columns of equal width keep the middle one centered. */
.three-columns > .left, .three-columns > .right { flex: 1; }
.three-columns > .center { flex: initial; max-width: 40%; }
.center { text-align: center; }
.right { text-align: right; }`;

export function hasFooter({ status, template }: Form): boolean {
  return status === 'draft' || template.footerItems.length > 0;
}

/** An alignment without items gives up its width, unless that would move a centered item. */
function listColumnAlignments(items: FooterItem[]): FooterItem['align'][] {
  const used = ALIGNMENTS.filter((alignment) => items.some(({ align }) => align === alignment));
  return used.length > 1 && used.includes('center') ? ALIGNMENTS : used;
}

function renderFooter({ status, template }: Form, tokenValues: FooterTokenValues): Html {
  const items = template.footerItems
    .map(({ text, align }) => ({
      align,
      text: truncateText(
        collapseWhitespace(replaceFooterTokens(text, tokenValues)),
        MAX_ITEM_LENGTH
      ),
    }))
    .filter(({ text }) => text !== '');
  const columns = listColumnAlignments(items).map((alignment) => {
    const lines = items
      .filter(({ align }) => align === alignment)
      .map(({ text }) => html`<div class="text">${text}</div>`);
    return html`<div class="${alignment}">${lines}</div>`;
  });
  return html`<footer class="small">
    <div class="rule">${status === 'draft' && html`<div class="draft warning">Draft</div>`}</div>
    <div class="columns ${columns.length === 3 && 'three-columns'}">${columns}</div>
  </footer>`;
}

/** A document of `pageCount` pages, each of which holds only that page's footer. */
export function buildFooterHtml(
  { form, locale, authorName, fonts }: FooterInput,
  pageCount: number
): string {
  const sharedValues = {
    pages: String(pageCount),
    date: formatInstant(form.completedAt ?? form.updatedAt, 'date', locale),
    author: authorName,
    title: form.title,
  };
  const footers = Array.from({ length: pageCount }, (_, index) =>
    renderFooter(form, { ...sharedValues, page: String(index + 1) })
  );
  return buildHtmlDocument(buildBaseCss(fonts) + FOOTER_CSS, html`${footers}`);
}
