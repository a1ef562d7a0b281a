import type { Environment } from '../environment';
import { AppError } from '../errors';
import { LIMITS } from '../limits';
import { cacheEvaluation, getEvaluation } from './evaluateForm';
import type { EvaluatedField, EvaluatedRow } from './evaluation';
import {
  getFieldKey,
  indexAnswers,
  type Answer,
  type FieldAddress,
  type FormBody,
  type FormContent,
} from './form';
import { patchEvaluation } from './patchEvaluation';

export type AnswerInput = Pick<Answer, 'value' | 'note' | 'inputText'>;

export function mergeAnswers(content: FormContent, answers: Answer[]): FormContent {
  return { ...content, answers: { ...content.answers, ...indexAnswers(answers) } };
}

export function assertAnswerLength({ value, note, inputText }: AnswerInput): void {
  for (const text of [value, note, inputText]) {
    if (typeof text === 'string' && text.length > LIMITS.answerLength) {
      throw new AppError(
        'answerLimit',
        `answer length=${text.length} exceeds ${LIMITS.answerLength}`
      );
    }
  }
}

/** A note that `input` does not replace is kept, so it returns when the item is a Fail again. */
function createUserAnswer(
  environment: Environment,
  content: FormContent,
  { fieldId, rowId }: FieldAddress,
  input: AnswerInput
): Answer {
  const note = content.answers[getFieldKey(fieldId, rowId)]?.note;
  return {
    fieldId,
    rowId,
    note,
    ...input,
    source: 'user',
    updatedAt: environment.getCurrentTime().toISOString(),
  };
}

export function setAnswer(
  environment: Environment,
  form: FormBody,
  address: FieldAddress,
  input: AnswerInput
): FormContent {
  assertAnswerLength(input);
  const answer = createUserAnswer(environment, form.content, address, input);
  const content = mergeAnswers(form.content, [answer]);
  const evaluation = patchEvaluation(getEvaluation(form), answer);
  if (evaluation) cacheEvaluation({ template: form.template, content }, evaluation);
  return content;
}

export function listUnansweredChecks(rows: EvaluatedRow[]): EvaluatedField[] {
  return rows.flatMap((row) =>
    row.fields.filter(({ field, isAnswered }) => field.type === 'passFail' && !isAnswered)
  );
}

export function passChecks(
  environment: Environment,
  content: FormContent,
  checks: EvaluatedField[]
): FormContent {
  const answers = checks.map(({ field, rowId }) =>
    createUserAnswer(environment, content, { fieldId: field.id, rowId }, { value: 'pass' })
  );
  return mergeAnswers(content, answers);
}
