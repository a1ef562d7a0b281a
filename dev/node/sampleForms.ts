import { z } from 'zod';

import { BUILT_IN_TEMPLATES } from '@/assets/templates';
import { listUnansweredChecks, passChecks, setAnswer } from '@/lib/domain/form/answers';
import { addAttachment, setCaption } from '@/lib/domain/form/attachments';
import { getEvaluation, listRowIds } from '@/lib/domain/form/evaluateForm';
import type { Attachment, FieldAddress, Form, FormBody, FormContent } from '@/lib/domain/form/form';
import { completeForm, replaceContent } from '@/lib/domain/form/formLifecycle';
import { addRow } from '@/lib/domain/form/rows';
import type { ServiceContext } from '@/lib/services/context';
import { createForm, updateStoredForm } from '@/lib/services/forms';
import { storeImage } from '@/lib/services/images';

import { createSamplePhotoUri, createSampleScanUri } from '../sampleImages';
import sampleAnswers from './sampleAnswers.json';

const captionsSchema = z.array(z.string()).default([]);
const answerSchema = z.union([
  z.union([z.string(), z.number(), z.boolean(), z.array(z.string())]),
  z.object({ failNote: z.string().optional(), photos: captionsSchema, scans: captionsSchema }),
]);
const rowsSchema = z.array(z.record(z.string(), answerSchema));

/** By template name, section title, row index and field label. */
const SAMPLE_ANSWERS = z.record(z.string(), z.record(z.string(), rowsSchema)).parse(sampleAnswers);

const SIGNATURE_PATHS = [
  'M12 96C40 20 62 6 56 44S34 112 70 62s30-10 26 14 22-34 34-20-4 34 22 10 20 12 44-2c20-12 30-58 14-50s-14 96 12 62 24-16 30-4 40-8 100-16',
  'M70 22C30 4 2 70 30 92s70-50 56-62-14 82 16 50 22-14 24-2 24-26 32-12 6 22 30-4 8 26 34 8 30-10 44-8M60 104c80-12 170-16 250-12',
];

function createSignatureUri(variantIndex: number): string {
  const path = SIGNATURE_PATHS[variantIndex % SIGNATURE_PATHS.length];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="730" height="230" viewBox="0 0 365 115"><path d="${path}" fill="none" stroke="#1b2432" stroke-width="3.5" stroke-linecap="round"/></svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

const IMAGE_URI_FACTORIES = {
  photo: createSamplePhotoUri,
  scan: createSampleScanUri,
  signature: createSignatureUri,
};

async function attachSampleImage(
  context: ServiceContext,
  form: FormBody,
  { caption, ...properties }: FieldAddress & Pick<Attachment, 'kind' | 'caption'>
): Promise<FormContent> {
  const sourceUri = IMAGE_URI_FACTORIES[properties.kind](form.content.attachments.length);
  const image = await storeImage(context, sourceUri, properties.kind);
  const content = addAttachment(context, form, { ...properties, ...image });
  return setCaption(content, content.attachments.at(-1)?.id ?? '', caption);
}

async function applyAnswer(
  context: ServiceContext,
  { template, content }: FormBody,
  address: FieldAddress,
  answer: z.infer<typeof answerSchema>
): Promise<FormContent> {
  if (typeof answer !== 'object' || Array.isArray(answer)) {
    return setAnswer(context, { template, content }, address, { value: answer });
  }
  const { failNote: note, photos, scans } = answer;
  if (note) content = setAnswer(context, { template, content }, address, { value: 'fail', note });
  const images = [
    ...photos.map((caption) => ({ ...address, caption, kind: 'photo' as const })),
    ...scans.map((caption) => ({ ...address, caption, kind: 'scan' as const })),
  ];
  for (const image of images) {
    content = await attachSampleImage(context, { template, content }, image);
  }
  return content;
}

async function applySampleAnswers(
  context: ServiceContext,
  { template, content }: FormBody
): Promise<FormContent> {
  for (const section of template.sections) {
    const rows = SAMPLE_ANSWERS[template.name]?.[section.title] ?? [];
    for (const [rowIndex, answers] of rows.entries()) {
      if (rowIndex > 0) content = addRow(context, { template, content }, section, null);
      const rowId = listRowIds(content, section)[rowIndex] ?? null;
      for (const { id: fieldId, label } of section.fields) {
        const answer = answers[label];
        if (answer === undefined) continue;
        content = await applyAnswer(context, { template, content }, { fieldId, rowId }, answer);
      }
    }
  }
  return content;
}

/** Passes each check that has no answer, then signs every visible signature field. */
async function passAndSign(
  context: ServiceContext,
  { template, content }: FormBody
): Promise<FormContent> {
  const { sections, fields } = getEvaluation({ template, content });
  content = passChecks(
    context,
    content,
    listUnansweredChecks(sections.flatMap(({ rows }) => rows))
  );
  for (const { field, rowId } of fields.filter((item) => item.field.type === 'signature')) {
    const signature = { fieldId: field.id, rowId, kind: 'signature' as const, caption: '' };
    content = await attachSampleImage(context, { template, content }, signature);
  }
  return content;
}

/** Stores a Complete form of a ready-made template, with sample answers and images. */
export async function createSampleForm(
  context: ServiceContext,
  templateName: string
): Promise<Form> {
  const definition = BUILT_IN_TEMPLATES.find(({ name }) => name === templateName);
  if (!definition) throw new Error(`templateName=${templateName} is not a ready-made template`);
  const draft = await createForm(context, definition.id);
  const answeredDraft = { ...draft, content: await applySampleAnswers(context, draft) };
  const content = await passAndSign(context, answeredDraft);
  return updateStoredForm(context, draft.id, (form) =>
    completeForm(context, replaceContent(context, form, content))
  );
}
