import { memo, useMemo, type ReactElement } from 'react';

import { listTitleSources } from '@/lib/domain/editor/ruleScope';
import type { EditorSession } from '@/store/editorSession';

import { FieldChips } from '../controls/FieldChips';
import { useTemplateSelector } from '../useTemplateSelector';

export const TitleFieldPicker = memo(function TitleFieldPicker({
  session,
}: {
  session: EditorSession;
}): ReactElement {
  const sections = useTemplateSelector(session, (template) => template.sections);
  const titleFieldId = useTemplateSelector(session, (template) => template.titleFieldId);
  const fields = useMemo(() => listTitleSources(sections), [sections]);
  return (
    <FieldChips
      label="Name forms after"
      helpText="An answer such as the customer or the vehicle makes a form easy to find."
      fields={fields}
      selectedFields={fields.filter(({ id }) => id === titleFieldId)}
      emptyChoice={{
        label: 'The template',
        onPress: () => session.updateSettings({ titleFieldId: undefined }),
      }}
      onPressField={({ id }) => session.updateSettings({ titleFieldId: id })}
    />
  );
});
