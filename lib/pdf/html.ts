/** Markup that needs no further escaping. Only this module creates it. */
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

/** `base64` is an encoder's output, so its megabytes are not scanned for characters to escape. */
export function buildDataUri(format: 'jpeg' | 'png', base64: string): Html {
  return { markup: `data:image/${format};base64,${base64}` };
}

// The phone's print WebView has scripts and the network enabled.
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

/** `css` must not contain user text. */
export function buildHtmlDocument(css: string, body: Html): string {
  return `<!doctype html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<style>${css}</style></head><body>${body.markup}</body></html>`;
}
