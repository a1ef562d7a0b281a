import { useState, type ReactElement } from 'react';

import { useServices } from '@/components/app/contexts';
import { useAction } from '@/components/app/useAction';
import { FIELD_TYPES } from '@/components/fields/fieldTypes';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useSheetAction } from '@/components/ui/useSheetAction';
import { applyFieldDraft, findFieldErrors } from '@/lib/domain/editor/applyFieldDraft';
import { changeDraftType, type FieldDraft } from '@/lib/domain/editor/fieldDraft';
import { getRuleScope } from '@/lib/domain/editor/ruleScope';
import type { EditorSession } from '@/store/editorSession';

import { applyEdit } from '../applyEdit';
import { FieldSettings } from './FieldSettings';
import { useDraftForm } from './useDraftForm';
import { ALL_FIELD_TYPES, FieldTypeGrid } from '../controls/FieldTypeGrid';

type FieldFormProps = {
  session: EditorSession;
  sectionId: string;
  initialDraft: FieldDraft;
  isNew: boolean;
  onAddAnother: (addedDraft: FieldDraft) => void;
  onDone: () => void;
};

export function FieldForm({
  session,
  sectionId,
  initialDraft,
  isNew,
  onAddAnother,
  onDone,
}: FieldFormProps): ReactElement {
  const { locale } = useServices();
  const [isChoosingType, setIsChoosingType] = useState(false);
  const [scope] = useState(() =>
    getRuleScope(session.getTemplate().sections, sectionId, initialDraft.id)
  );
  const form = useDraftForm({
    initialDraft,
    isNew,
    findErrors: (fieldDraft) => findFieldErrors(fieldDraft, scope, locale),
  });
  const { draft, errors, update } = form;

  const submit = useAction('editTemplate', async (onApplied: (draft: FieldDraft) => void) => {
    const isApplied =
      (await form.validate()) &&
      (await applyEdit(session, {
        update: (template) => applyFieldDraft(template, sectionId, draft, locale),
      }));
    if (isApplied) onApplied(draft);
  });
  useSheetAction({ label: isNew ? 'Add' : 'Done', onPress: () => submit.run(onDone) });

  return (
    <>
      <RowCard>
        <ListRow
          title={FIELD_TYPES[draft.type].label}
          icon={FIELD_TYPES[draft.type].icon}
          tone="template"
          trailing={
            <Text variant="label" color="accentText">
              Change
            </Text>
          }
          isExpanded={isChoosingType}
          onPress={() => setIsChoosingType(!isChoosingType)}
        />
      </RowCard>
      {isChoosingType && (
        <FieldTypeGrid
          types={ALL_FIELD_TYPES}
          selectedType={draft.type}
          onSelect={(type) => {
            update(changeDraftType(draft, type));
            setIsChoosingType(false);
          }}
        />
      )}
      <TextField
        isRequired
        label="Label"
        value={draft.label}
        errorMessage={errors.label}
        autoFocus={isNew}
        enterKeyHint={isNew ? 'next' : 'done'}
        submitBehavior="submit"
        onChangeText={(label) => update({ label })}
        onSubmitEditing={() => submit.run(isNew ? onAddAnother : onDone)}
      />
      <FieldSettings form={form} scope={scope} />
      {isNew && (
        <Button
          variant="tonal"
          icon="add"
          label="Add another"
          onPress={() => submit.run(onAddAnother)}
        />
      )}
    </>
  );
}
