import { confirmDeletion } from '@/components/ui/confirmDeletion';
import { repairRules } from '@/lib/domain/editor/dependencies';
import { describeRepairs } from '@/lib/domain/editor/describeRules';
import type { Template } from '@/lib/domain/template/template';
import { assertTemplateLimits } from '@/lib/domain/template/templateIssues';
import type { EditorSession } from '@/store/editorSession';

export type Edit = {
  update: (template: Template) => Template;
  /** The button that accepts the edit when rules depend on what it changes. */
  confirmLabel?: string;
  /** The text of a toast that offers Undo. */
  undoMessage?: string;
};

/**
 * Every change to sections and fields passes through here, so none exceeds a limit or leaves a
 * dangling reference. Resolves with false if the user cancels.
 */
export async function applyEdit(
  session: EditorSession,
  { update, confirmLabel = 'Change anyway', undoMessage }: Edit
): Promise<boolean> {
  const editedTemplate = update(session.getTemplate());
  if (editedTemplate === session.getTemplate()) return true;
  assertTemplateLimits(editedTemplate);

  const { template, repairs } = repairRules(editedTemplate);
  if (repairs.length > 0) {
    const title =
      repairs.length === 1 ? 'A rule depends on this' : `${repairs.length} rules depend on this`;
    if (!(await confirmDeletion(title, describeRepairs(repairs), confirmLabel))) return false;
  }
  if (undoMessage) session.setTemplateWithUndo(template, undoMessage);
  else session.setTemplate(template);
  return true;
}
