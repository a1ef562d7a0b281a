import { listHiddenAttachments } from '@/lib/domain/form/attachments';
import { getEvaluation } from '@/lib/domain/form/evaluateForm';
import { indexAnswers, type Answer, type Form } from '@/lib/domain/form/form';

function toSharedAnswer(answer: Answer, visibleNote: string): Answer {
  return {
    ...answer,
    note: visibleNote || undefined,
    // The typed "1,250" is 1.25 in German, and a recipient in English would read it as 1250.
    inputText: answer.value === null ? answer.inputText : undefined,
    // The source `copied` would mark the recipient's dates "From last form".
    source: 'user',
  };
}

/** Returns `form` without its hidden answers, notes, rows and attachments. */
export function omitHiddenContent(form: Form): Form {
  const { sections, fields } = getEvaluation(form);
  const visibleSectionIds = new Set(sections.map(({ section }) => section.id));
  const hiddenAttachments = listHiddenAttachments(form);
  const answers = fields.flatMap(({ answer, note }) =>
    answer ? [toSharedAnswer(answer, note)] : []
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
