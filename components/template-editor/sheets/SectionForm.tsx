import { useState, type ReactElement } from 'react';

import { useServices } from '@/components/app/contexts';
import { useAction } from '@/components/app/useAction';
import { RowCard } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { useSheetAction } from '@/components/ui/useSheetAction';
import { getRuleScope } from '@/lib/domain/editor/ruleScope';
import {
  buildSectionSettings,
  findSectionErrors,
  toSectionDraft,
} from '@/lib/domain/editor/sectionDraft';
import { createSection, upsertSection } from '@/lib/domain/editor/sectionOperations';
import type { Section } from '@/lib/domain/template/template';
import type { EditorSession } from '@/store/editorSession';

import { applyEdit } from '../applyEdit';
import { ConditionEditor } from './ConditionEditor';
import { useDraftForm } from './useDraftForm';
import { MoreOptions } from '../controls/MoreOptions';

type SectionFormProps = {
  session: EditorSession;
  /** Absent for a new section. */
  savedSection?: Section;
  onDone: () => void;
};

export function SectionForm({ session, savedSection, onDone }: SectionFormProps): ReactElement {
  const context = useServices();
  const { locale } = context;
  const [section] = useState(() => savedSection ?? createSection(context));
  const [initialDraft] = useState(() => toSectionDraft(section, locale));
  const [scope] = useState(() =>
    getRuleScope(session.getTemplate().sections, section.id, section.id)
  );
  const { draft, errors, update, validate } = useDraftForm({
    initialDraft,
    isNew: !savedSection,
    findErrors: (sectionDraft) => findSectionErrors(sectionDraft, locale),
  });

  const submit = useAction('editTemplate', async () => {
    if (!(await validate())) return;
    const editedSection = { ...section, ...buildSectionSettings(draft, locale) };
    if (
      await applyEdit(session, { update: (template) => upsertSection(template, editedSection) })
    ) {
      onDone();
    }
  });
  useSheetAction({ label: savedSection ? 'Done' : 'Add', onPress: submit.run });

  return (
    <>
      <TextField
        label="Section title"
        value={draft.title}
        errorMessage={errors.title}
        autoFocus={section.title === ''}
        enterKeyHint="done"
        onChangeText={(title) => update({ title })}
        onSubmitEditing={() => submit.run()}
      />
      <MoreOptions
        summary="Repeating section, Show if"
        isInitiallyExpanded={section.isRepeatable || Boolean(section.visibilityCondition)}
        hasError={Boolean(errors.visibilityCondition)}
      >
        <RowCard>
          <SwitchRow
            title="Repeating section"
            subtitle="Fill it in once for each room, item or person"
            isOn={draft.isRepeatable}
            onChange={(isRepeatable) => update({ isRepeatable })}
          />
        </RowCard>
        <ConditionEditor
          draft={draft.visibilityCondition}
          scope={scope}
          errorMessage={errors.visibilityCondition}
          onChange={(visibilityCondition) => update({ visibilityCondition })}
        />
      </MoreOptions>
    </>
  );
}
