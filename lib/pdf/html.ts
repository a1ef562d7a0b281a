/** Markup that needs no further escaping. Only `html` creates it. */
export type Html = { readonly markup: string };

type Interpolation = Html | string | number | false | null | undefined | Interpolation[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function toMarkup(value: Interpolation): string {
  if (value === false || value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** Template tag that escapes every interpolated string. All user text reaches a PDF through it. */
export function html(literals: TemplateStringsArray, ...values: Interpolation[]): Html {
  return { markup: literals.map((literal, index) => literal + toMarkup(values[index])).join('') };
}

/** `css` must not contain user text. */
export function buildHtmlDocument(css: string, body: Html): string {
  return `<!doctype html><html><head><meta charset="utf-8"><style>${css}</style></head><body>${body.markup}</body></html>`;
}
