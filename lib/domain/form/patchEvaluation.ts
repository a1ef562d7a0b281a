import type { FormEvaluation } from './evaluation';
import { getAddressKey, type Answer } from './form';
import { isValueEmpty } from '../template/fieldValue';

function replaceItem<Item>(items: Item[], item: Item, replacement: Item): Item[] {
  return items.with(items.indexOf(item), replacement);
}

/**
 * Returns `evaluation` with `answer` in it, or null if `answer` can affect anything else. Rules see
 * only whether a text is empty, so most keystrokes need no pass over the other fields.
 */
export function patchEvaluation(evaluation: FormEvaluation, answer: Answer): FormEvaluation | null {
  const item = evaluation.fieldsByKey.get(getAddressKey(answer));
  const section = evaluation.sections.find((candidate) => candidate.section === item?.section);
  const row = item && section?.rows[item.rowIndex];
  if (!item || !section || !row) return null;
  const isText = item.field.type === 'text' || item.field.type === 'multiline';
  if (!isText || !item.isAnswered || isValueEmpty(answer.value)) return null;

  const patchedItem = { ...item, answer, value: answer.value };
  const patchedRow = { ...row, fields: replaceItem(row.fields, item, patchedItem) };
  const patchedSection = { ...section, rows: replaceItem(section.rows, row, patchedRow) };
  return {
    ...evaluation,
    sections: replaceItem(evaluation.sections, section, patchedSection),
    fields: replaceItem(evaluation.fields, item, patchedItem),
    fieldsByKey: new Map(evaluation.fieldsByKey).set(item.key, patchedItem),
  };
}
