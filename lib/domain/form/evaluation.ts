import type { Answer, Attachment } from './form';
import type { Field } from '../template/field';
import type { FieldValue } from '../template/fieldValue';
import type { Section } from '../template/template';

export type Flag = 'fail' | 'outsideExpectedRange' | 'incompleteCalculation';

/** A visible field in one row, with everything that is derived for it. */
export type EvaluatedField = {
  key: string;
  field: Field;
  section: Section;
  /** The index of `section` in the template. */
  sectionIndex: number;
  rowId: string | null;
  rowIndex: number;
  answer: Answer | undefined;
  /** The stored value, or the result of a calculation. */
  value: FieldValue;
  /** Empty unless the value is a Fail. */
  note: string;
  attachments: Attachment[];
  isAnswered: boolean;
  isMissing: boolean;
  /** A number field whose text is not a number in its range. */
  isInvalid: boolean;
  flag: Flag | null;
};

/** A section that does not repeat has one row, with a null `id`. */
export type EvaluatedRow = { id: string | null; fields: EvaluatedField[] };

export type EvaluatedSection = { section: Section; sectionIndex: number; rows: EvaluatedRow[] };

/** Holds visible sections and fields only, so its readers cannot disclose a hidden answer. */
export type FormEvaluation = {
  sections: EvaluatedSection[];
  fields: EvaluatedField[];
  fieldsByKey: Map<string, EvaluatedField>;
  missingFields: EvaluatedField[];
  flaggedFields: EvaluatedField[];
  requiredCount: number;
};

/** The fields that prevent Finish, in display order. */
export function listBlockingFields(evaluation: FormEvaluation): EvaluatedField[] {
  return evaluation.fields.filter(({ isMissing, isInvalid }) => isMissing || isInvalid);
}
