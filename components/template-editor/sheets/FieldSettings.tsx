import { useState, type ReactElement } from 'react';

import { useServices } from '@/components/app/contexts';
import { RowCard } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { buildDraftField, hasPlaceholder } from '@/lib/domain/editor/applyFieldDraft';
import type { FieldDraft } from '@/lib/domain/editor/fieldDraft';
import type { RuleScope } from '@/lib/domain/editor/ruleScope';
import { isInputField } from '@/lib/domain/template/field';

import { CalculationEditor } from './CalculationEditor';
import { DefaultEditor } from './DefaultEditor';
import { FieldMoreOptions } from './FieldMoreOptions';
import { OptionsEditor } from './OptionsEditor';
import { RangeEditor } from './RangeEditor';
import type { DraftForm } from './useDraftForm';
import { ChipGroup } from '../controls/ChipGroup';

const KEYBOARDS = [
  { value: 'text', label: 'Letters' },
  { value: 'email', label: 'Email' },
  { value: 'tel', label: 'Phone' },
  { value: 'numeric', label: 'Digits' },
] as const;

/** The settings below the label. Each is shown only for the types that have it. */
export function FieldSettings({
  form,
  scope,
}: {
  form: DraftForm<FieldDraft>;
  scope: RuleScope;
}): ReactElement {
  const { draft, errors, update } = form;
  const field = buildDraftField(draft, useServices().locale);
  // The input stays one line high until there is text to read, which keeps the sheet short.
  const [hasSavedHelpText] = useState(draft.helpText !== '');
  return (
    <>
      {'options' in field && (
        <OptionsEditor
          options={draft.options}
          errorMessage={errors.options}
          onChange={(options) => update({ options })}
        />
      )}
      {field.type === 'calculation' && (
        <CalculationEditor
          calculation={draft.calculation}
          scope={scope}
          errorMessage={errors.calculation}
          onChange={(calculation) => update({ calculation })}
        />
      )}
      {isInputField(field) && (
        <RowCard>
          <SwitchRow
            title="Required"
            isOn={draft.required}
            onChange={(required) => update({ required })}
          />
        </RowCard>
      )}
      {field.type === 'number' && <RangeEditor form={form} range="allowed" />}
      {hasPlaceholder(field.type) && (
        <TextField
          label="Placeholder"
          placeholder="Shown while it's empty"
          value={draft.placeholder}
          errorMessage={errors.placeholder}
          onChangeText={(placeholder) => update({ placeholder })}
        />
      )}
      <TextField
        label="Help text"
        placeholder="Shown under the label"
        value={draft.helpText}
        errorMessage={errors.helpText}
        multiline={hasSavedHelpText}
        onChangeText={(helpText) => update({ helpText })}
      />
      {field.type === 'text' && (
        <ChipGroup
          label="Keyboard"
          options={KEYBOARDS}
          value={draft.inputMode ?? 'text'}
          onChange={(inputMode) => update({ inputMode })}
        />
      )}
      <DefaultEditor form={form} field={field} />
      <FieldMoreOptions form={form} field={field} scope={scope} />
    </>
  );
}
