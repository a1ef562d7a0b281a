import type { Environment } from '../environment';
import { AppError } from '../errors';
import { LIMITS } from '../limits';
import type { EvaluatedField, EvaluatedRow } from './evaluation';
import {
  getFieldKey,
  indexAnswers,
  type Answer,
  type FieldAddress,
  type FormContent,
} from './form';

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
  content: FormContent,
  address: FieldAddress,
  input: AnswerInput
): FormContent {
  assertAnswerLength(input);
  return mergeAnswers(content, [createUserAnswer(environment, content, address, input)]);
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
