export const FOOTER_TOKENS = ['page', 'pages', 'date', 'author', 'title'] as const;

export type FooterTokenValues = Record<(typeof FOOTER_TOKENS)[number], string>;

const TOKEN_PATTERN = new RegExp(`\\{(${FOOTER_TOKENS.join('|')})\\}`, 'g');

/** Replaces in one pass, so a token inside a value is not expanded. An unknown token stays as typed. */
export function replaceFooterTokens(text: string, values: FooterTokenValues): string {
  return text.replace(TOKEN_PATTERN, (_match, token: keyof FooterTokenValues) => values[token]);
}
