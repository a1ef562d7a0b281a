import { listHiddenAttachments } from '@/lib/domain/form/attachments';
import { getEvaluation } from '@/lib/domain/form/evaluateForm';
import { indexAnswers, type Answer, type Form } from '@/lib/domain/form/form';

/** Returns `form` without its hidden answers, notes, rows and attachments. */
export function omitHiddenContent(form: Form): Form {
  const { sections, fields } = getEvaluation(form);
  const visibleSectionIds = new Set(sections.map(({ section }) => section.id));
  const hiddenAttachments = listHiddenAttachments(form);
  // The source `copied` would mark the recipient's dates "From last form".
  const answers = fields.flatMap(({ answer, note }): Answer[] =>
    answer ? [{ ...answer, note: note || undefined, source: 'user' }] : []
  );
  return {
    ...form,
    content: {
      answers: indexAnswers(answers),
      rows: form.content.rows.filter((row) => visibleSectionIds.has(row.sectionId)),
      attachments: form.content.attachments.filter((item) => !hiddenAttachments.includes(item)),
    },
  };
}
