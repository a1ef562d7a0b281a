import { getNextInstant } from '../dates';
import type { Environment } from '../environment';
import { LIMITS } from '../limits';
import { collapseWhitespace, truncateText } from '../text';
import { getEvaluation } from './evaluateForm';
import { listBlockingFields } from './evaluation';
import type { Form, FormContent } from './form';
import { buildAutomaticTitle, getTitleSubject } from './formTitle';
import { markChangedSignatures } from './signatures';

export function createDraft(
  environment: Environment,
  properties: Pick<Form, 'template' | 'templateId' | 'content' | 'sequenceNumber'>
): Form {
  const createdAt = environment.getCurrentTime().toISOString();
  const form: Form = {
    ...properties,
    id: environment.createId(),
    title: '',
    isTitleCustom: false,
    status: 'draft',
    isImported: false,
    createdAt,
    updatedAt: createdAt,
    completedAt: null,
  };
  return { ...form, title: buildAutomaticTitle(form, environment.locale) };
}

/** `updatedAt` strictly increases, because PDF staleness compares it. */
function updateForm(environment: Environment, form: Form, changes: Partial<Form>): Form {
  return {
    ...form,
    ...changes,
    updatedAt: getNextInstant(form.updatedAt, environment.getCurrentTime()),
  };
}

/** Returns the form to Draft with new content, and updates its signatures and automatic title. */
export function replaceContent(environment: Environment, form: Form, content: FormContent): Form {
  return applyContent(environment, form, markChangedSignatures(form, content));
}

/** Like `replaceContent`, but marks no signature. Undo uses it to restore earlier content. */
export function applyContent(environment: Environment, form: Form, content: FormContent): Form {
  const { locale } = environment;
  const updatedForm = { ...reopenForm(environment, form), content };
  const isTitleCurrent =
    form.isTitleCustom || getTitleSubject(updatedForm, locale) === getTitleSubject(form, locale);
  return isTitleCurrent
    ? updatedForm
    : { ...updatedForm, title: buildAutomaticTitle(updatedForm, locale) };
}

/** A blank `title` restores the automatic one. */
export function renameForm(environment: Environment, form: Form, title: string): Form {
  const customTitle = truncateText(collapseWhitespace(title), LIMITS.formTitleLength);
  if (customTitle === form.title) return form;
  return updateForm(environment, form, {
    title: customTitle || buildAutomaticTitle(form, environment.locale),
    isTitleCustom: customTitle !== '',
  });
}

export function completeForm(environment: Environment, form: Form): Form {
  const blockingCount = listBlockingFields(getEvaluation(form)).length;
  if (blockingCount > 0) {
    throw new Error(`cannot complete form id=${form.id}: blockingCount=${blockingCount}`);
  }
  const completedAt = environment.getCurrentTime().toISOString();
  return updateForm(environment, form, { status: 'complete', completedAt });
}

export function reopenForm(environment: Environment, form: Form): Form {
  return updateForm(environment, form, { status: 'draft', completedAt: null });
}
