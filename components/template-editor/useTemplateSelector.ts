import { useSelector } from '@tanstack/react-form';

import type { Template } from '@/lib/domain/template/template';
import type { EditorSession } from '@/store/editorSession';

/** Re-renders only when the selected part of the edited template changes. */
export function useTemplateSelector<Selected>(
  session: EditorSession,
  select: (template: Template) => Selected
): Selected {
  return useSelector(session.formApi.store, (state) => select(state.values.template));
}
