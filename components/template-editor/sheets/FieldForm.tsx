import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '@/components/app/contexts';
import { useAction } from '@/components/app/useAction';
import { FIELD_TYPES } from '@/components/fields/fieldTypes';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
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

  return (
    <>
      <RowCard>
        <ListRow
          title={FIELD_TYPES[draft.type].label}
          icon={FIELD_TYPES[draft.type].icon}
          tone="template"
          trailing={
            <Text variant="label" color="accentText">
              Change type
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
      {form.isRejected && <InlineMessage message="Fix the marked items above first" />}
      <View style={layoutStyles.row}>
        {isNew && (
          <Button
            variant="tonal"
            label="Add another"
            style={layoutStyles.fill}
            onPress={() => submit.run(onAddAnother)}
          />
        )}
        <Button
          label={isNew ? 'Add' : 'Done'}
          style={layoutStyles.fill}
          onPress={() => submit.run(onDone)}
        />
      </View>
    </>
  );
}
