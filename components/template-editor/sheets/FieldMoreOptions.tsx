import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import type { FieldDraft } from '@/lib/domain/editor/fieldDraft';
import type { RuleScope } from '@/lib/domain/editor/ruleScope';
import { LIMITS } from '@/lib/domain/limits';
import { isNumericField, type Field } from '@/lib/domain/template/field';
import { getDecimalPlaces } from '@/lib/domain/template/formatValue';

import { ConditionEditor } from './ConditionEditor';
import { RangeEditor } from './RangeEditor';
import type { DraftForm } from './useDraftForm';
import { ChipGroup } from '../controls/ChipGroup';
import { MoreOptions } from '../controls/MoreOptions';

const PROPERTIES = ['unit', 'expectedMin', 'expectedMax', 'visibilityCondition'] as const;
const UNIT_POSITIONS = [
  { value: 'before', label: 'Before the number' },
  { value: 'after', label: 'After the number' },
] as const;
const DECIMAL_PLACES = Array.from({ length: LIMITS.decimalPlaces + 1 }, (_, count) => ({
  value: count,
  label: String(count),
}));

type FieldMoreOptionsProps = { form: DraftForm<FieldDraft>; field: Field; scope: RuleScope };

export function FieldMoreOptions({ form, field, scope }: FieldMoreOptionsProps): ReactElement {
  const { draft, errors, update } = form;
  return (
    <MoreOptions
      summary={isNumericField(field) ? 'Unit, decimals, expected range, Show if' : 'Show if'}
      isInitiallyExpanded={PROPERTIES.some((property) => draft[property])}
      hasError={PROPERTIES.some((property) => errors[property])}
    >
      {isNumericField(field) && (
        <>
          <TextField
            label="Unit"
            placeholder="kg, °C, $"
            value={draft.unit}
            errorMessage={errors.unit}
            autoCapitalize="none"
            autoCorrect={false}
            onChangeText={(unit) => update({ unit })}
          />
          {field.unit !== undefined && (
            <SegmentedControl
              label="Unit position"
              options={UNIT_POSITIONS}
              value={draft.unitPosition ?? 'after'}
              onChange={(unitPosition) => update({ unitPosition })}
            />
          )}
          <ChipGroup
            label="Decimal places"
            options={DECIMAL_PLACES}
            value={getDecimalPlaces(field)}
            onChange={(decimalPlaces) => update({ decimalPlaces })}
          />
          <RangeEditor form={form} range="expected" />
        </>
      )}
      <ConditionEditor
        draft={draft.visibilityCondition}
        scope={scope}
        errorMessage={errors.visibilityCondition}
        onChange={(visibilityCondition) => update({ visibilityCondition })}
      />
    </MoreOptions>
  );
}
