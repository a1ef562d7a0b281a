import { LIGHT_COLORS as COLORS } from '@/constants/colors';
import { DEFAULT_ACCENT_COLOR, templateSchema } from '@/lib/domain/template/template';

const PAGINATION_CSS = `
.unbreakable, .reserve-room, .row, .figures, .signatures, tr { break-inside: avoid; }
.reserve-room { padding-bottom: var(--room); margin-bottom: calc(-1 * var(--room)); break-after: avoid; }
/* Padding or a rule after the last line could add a blank page. */
body > .long-text:last-child { padding-bottom: 0; border-bottom: 0; }`;

const OVERVIEW_CSS = `
header { display: flex; align-items: center; gap: 24px; }
header img { flex: none; max-width: 200px; max-height: 60px; }
.titles { flex: 1; min-width: 0; }
h1 { font-size: 28px; line-height: 1.3; }
.subtitle { font-size: 14px; }
.summary { display: flex; flex-wrap: wrap; gap: 6px 26px; margin-top: 16px; padding: 11px 16px; border-radius: 8px; background: var(--tint); }
.summary > * { flex: auto; }
.summary > :last-child { flex: none; }
.flagged { margin-top: 12px; padding: 8px 14px; border-left: 3px solid ${COLORS.error}; background: #fef3f3; }
.flagged-item { padding: 1px 0; overflow-wrap: anywhere; }`;

const FIELD_CSS = `
h2 { margin-top: 20px; padding-bottom: 3px; border-bottom: 1.5px solid; color: var(--accent); font-size: 16px; }
h3 { padding: 12px 0 4px; font-size: 13.5px; }
.ruled { border-bottom: 1px solid ${COLORS.divider}; }
.row { display: flex; align-items: baseline; padding: 5.5px 0; }
.label { flex: none; width: 42%; padding-right: 16px; }
.value { flex: 1; min-width: 0; }
.top-label { padding-top: 6px; }
.long-text { padding-bottom: 7px; text-align: start; }
.total { font-size: 16px; font-weight: 700; }
.pill { display: inline-block; padding: 0 11px; border-radius: 10px; font-size: 11.5px; font-weight: 700; line-height: 19px; }
.pass { background: ${COLORS.successContainer}; color: ${COLORS.success}; }
.fail { background: ${COLORS.errorContainer}; color: ${COLORS.error}; }
.notApplicable { background: ${COLORS.mutedSurface}; color: ${COLORS.mutedText}; }
.fail-note { margin-top: 3px; }
.flag-reason { color: ${COLORS.error}; font-size: 11px; }
.row-heading { display: flex; align-items: baseline; justify-content: space-between; margin-top: 12px; padding: 5px 10px; border-radius: 6px; background: var(--tint); }`;

const TABLE_CSS = `
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
thead { background: var(--tint); color: ${COLORS.mutedText}; font-size: 11px; font-weight: 700; }
td { padding: 6px 8px; vertical-align: top; }
.numeric { text-align: right; }
.numeric + td:not(.numeric) { padding-left: 16px; }
/* Matches WebKit only, which splits a table row between pages but keeps a flex row whole. */
@supports (-webkit-hyphens: none) {
  table, thead, tbody { display: block; }
  tr { display: flex; }
}`;

const FIGURE_CSS = `
.figures { display: flex; justify-content: space-between; padding: 6px 0; }
.scan { text-align: center; }
figure img { display: block; border-radius: 6px; }
.scan img { margin: 0 auto; border: 1px solid ${COLORS.divider}; }
figcaption { padding-top: 3px; }
.placeholder { padding: 14px; border: 1px dashed ${COLORS.border}; border-radius: 6px; text-align: center; }
figure .placeholder { padding: 12% 0; }
.signatures { display: flex; justify-content: space-between; padding: 10px 0 4px; }
.signature { width: 47%; }
.signature-line { display: flex; align-items: flex-end; height: 64px; margin-bottom: 4px; padding-bottom: 4px; border-bottom: 1px solid; }
.signature-line img { max-width: 100%; max-height: 58px; }`;

// The color is the only value of a template that reaches CSS.
const accentColorSchema = templateSchema.shape.accentColor.catch(DEFAULT_ACCENT_COLOR);
const TINT_ALPHA_HEX = '11';

export function buildBodyCss(accentColor: string): string {
  const accent = accentColorSchema.parse(accentColor);
  const variables = `:root { --accent: ${accent}; --tint: ${accent}${TINT_ALPHA_HEX}; }`;
  return [variables, PAGINATION_CSS, OVERVIEW_CSS, FIELD_CSS, TABLE_CSS, FIGURE_CSS].join('');
}
