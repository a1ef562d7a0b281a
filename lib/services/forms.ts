import { listTextAnswers } from '@/lib/database/answerRepository';
import { listFormFilePaths } from '@/lib/database/fileReferenceRepository';
import { takeNextFormNumber } from '@/lib/database/formCounterRepository';
import {
  deleteFormsByIds,
  findLastForm,
  getForm,
  insertForm,
  listRecentFormIds,
  writeFormChanges,
} from '@/lib/database/formRepository';
import { getTemplate } from '@/lib/database/templateRepository';
import { duplicateContent } from '@/lib/domain/form/copyContent';
import { createInitialContent } from '@/lib/domain/form/defaults';
import type { Form } from '@/lib/domain/form/form';
import { createDraft } from '@/lib/domain/form/formLifecycle';
import type { SqlConnection } from '@/lib/ports/database';

import type { ServiceContext } from './context';
import { copyAttachmentFiles } from './images';
import { deleteUnreferencedFiles, runWithFileRollback } from './storedFiles';

const RECENT_ANSWER_FORM_COUNT = 30;

async function insertDraft(
  context: ServiceContext,
  connection: SqlConnection,
  properties: Pick<Form, 'template' | 'templateId' | 'content'>
): Promise<Form> {
  const { numberPrefix } = properties.template;
  const sequenceNumber =
    numberPrefix === undefined ? null : await takeNextFormNumber(connection, numberPrefix);
  const form = createDraft(context, { ...properties, sequenceNumber });
  await insertForm(connection, form);
  return form;
}

/** Creates a Draft with a snapshot of the template and its default values. */
export function createForm(context: ServiceContext, templateId: string): Promise<Form> {
  return context.database.write(async (connection) => {
    const template = await getTemplate(connection, templateId);
    const lastForm = await findLastForm(connection, templateId, null);
    const content = createInitialContent(context, template, lastForm);
    return insertDraft(context, connection, { template, templateId, content });
  });
}

export function loadForm(context: ServiceContext, formId: string): Promise<Form> {
  return context.database.read((connection) => getForm(connection, formId));
}

/** Applies `update` to a form that is not open in Form fill, and returns the stored result. */
export function updateStoredForm(
  context: ServiceContext,
  formId: string,
  update: (form: Form) => Form
): Promise<Form> {
  return context.database.write(async (connection) => {
    const savedForm = await getForm(connection, formId);
    const form = update(savedForm);
    await writeFormChanges(connection, savedForm, form);
    return form;
  });
}

/** Creates a Draft with the same snapshot, answers and photos, and without signatures or a PDF. */
export async function duplicateForm(
  context: ServiceContext,
  formId: string
): Promise<{ form: Form; skippedCount: number }> {
  const sourceForm = await loadForm(context, formId);
  const { template, templateId } = sourceForm;
  const copyResult = duplicateContent(context, sourceForm);
  return runWithFileRollback(context, async (writeFile) => {
    const content = await copyAttachmentFiles(context, copyResult, writeFile);
    const form = await context.database.write((connection) =>
      insertDraft(context, connection, { template, templateId, content })
    );
    return { form, skippedCount: copyResult.skippedCount };
  });
}

/** Deletes forms with their attachments and PDFs, and each logo that nothing else uses. */
export async function deleteForms(context: ServiceContext, formIds: string[]): Promise<void> {
  const filePaths = await context.database.write(async (connection) => {
    const paths = await listFormFilePaths(connection, formIds);
    await deleteFormsByIds(connection, formIds);
    return paths;
  });
  await deleteUnreferencedFiles(context, filePaths);
}

/** The distinct answers to a text field in the user's other recent forms, newest first. */
export function listRecentAnswers(
  context: ServiceContext,
  form: Pick<Form, 'id' | 'templateId'>,
  fieldId: string
): Promise<string[]> {
  return context.database.read(async (connection) => {
    const formIds = await listRecentFormIds(connection, {
      templateId: form.templateId,
      excludedFormId: form.id,
      limit: RECENT_ANSWER_FORM_COUNT,
    });
    const answers = await listTextAnswers(connection, formIds, fieldId);
    return Array.from(new Set(answers.map((answer) => answer.trim())));
  });
}
