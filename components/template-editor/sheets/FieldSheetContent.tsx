import { useState, type ReactElement } from 'react';

import { useServices } from '@/components/app/contexts';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { createFieldDraft, toFieldDraft, type FieldDraft } from '@/lib/domain/editor/fieldDraft';
import type { Field } from '@/lib/domain/template/field';
import type { EditorSession } from '@/store/editorSession';

import { FieldForm } from './FieldForm';
import { ALL_FIELD_TYPES, FieldTypeGrid } from '../controls/FieldTypeGrid';

type FieldSheetContentProps = {
  session: EditorSession;
  sectionId: string;
  /** Absent for a new field, which starts with the choice of its type. */
  field?: Field;
  onPasteList: () => void;
  onDone: () => void;
};

export function FieldSheetContent({
  field,
  onPasteList,
  ...formProps
}: FieldSheetContentProps): ReactElement {
  const context = useServices();
  const [initialDraft, setInitialDraft] = useState(() => field && toFieldDraft(context, field));
  const [addedLabel, setAddedLabel] = useState<string | null>(null);

  function startNextField({ type, label }: FieldDraft): void {
    setAddedLabel(label.trim());
    setInitialDraft(createFieldDraft(context, type));
  }

  if (!initialDraft) {
    return (
      <>
        <FieldTypeGrid
          types={ALL_FIELD_TYPES}
          onSelect={(type) => setInitialDraft(createFieldDraft(context, type))}
        />
        <Button
          variant="tonal"
          icon="clipboard-outline"
          label="Paste a list of questions"
          onPress={onPasteList}
        />
      </>
    );
  }
  return (
    <>
      {addedLabel !== null && (
        <Banner tone="success" icon="checkmark-circle" title={`Added “${addedLabel}”`} />
      )}
      <FieldForm
        key={initialDraft.id}
        {...formProps}
        initialDraft={initialDraft}
        isNew={!field}
        onAddAnother={startNextField}
      />
    </>
  );
}
