import type { Locale } from '../locale';
import { parseNumberText } from '../numbers';
import type { TemplateIssue } from '../template/templateIssues';

/** The message to show at each invalid property of a draft. */
export type DraftErrors<Draft> = Partial<Record<keyof Draft, string>>;

/** Keeps the first message for each top-level property. */
export function indexIssues(issues: TemplateIssue[]): Record<string, string> {
  const messages: Record<string, string> = {};
  for (const { path, message } of issues) messages[String(path[0])] ??= message;
  return messages;
}

/** Returns the issue of number text that cannot be read. Blank text has none. */
export function findNumberIssues(property: string, text: string, locale: Locale): TemplateIssue[] {
  const { errorMessage } = parseNumberText(text, locale);
  return errorMessage ? [{ path: [property], message: errorMessage }] : [];
}

/** Returns the errors that `omittedErrors` does not have with the same message. */
export function omitErrors<Draft>(
  errors: DraftErrors<Draft>,
  omittedErrors: DraftErrors<Draft>
): DraftErrors<Draft> {
  const remainingErrors = { ...errors };
  for (const property in omittedErrors) {
    if (errors[property] === omittedErrors[property]) delete remainingErrors[property];
  }
  return remainingErrors;
}
