import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '@/components/app/contexts';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { Labeled } from '@/components/ui/Labeled';
import { layoutStyles } from '@/components/ui/layoutStyles';
import {
  buildCondition,
  createConditionDraft,
  type ConditionDraft,
} from '@/lib/domain/editor/conditionDraft';
import { describeCondition, describeOperator } from '@/lib/domain/editor/describeRules';
import { toggleItem } from '@/lib/domain/editor/lists';
import { listConditionSources, type RuleScope } from '@/lib/domain/editor/ruleScope';
import type { Field } from '@/lib/domain/template/field';
import { formatValue } from '@/lib/domain/template/formatValue';
import { listConditionOperators, listConditionValues } from '@/lib/domain/template/references';

import { ChipGroup } from '../controls/ChipGroup';
import { FieldChips } from '../controls/FieldChips';
import { NumberTextField } from '../controls/NumberTextField';

type ConditionEditorProps = {
  draft: ConditionDraft | undefined;
  scope: RuleScope;
  errorMessage?: string;
  onChange: (draft: ConditionDraft | undefined) => void;
};

function ComparisonEditor({
  draft,
  sourceField,
  scope,
  errorMessage,
  onChange,
}: ConditionEditorProps & { draft: ConditionDraft; sourceField: Field }): ReactElement {
  const { locale } = useServices();
  const condition = buildCondition(draft, locale);
  return (
    <>
      <ChipGroup
        label="Its answer"
        options={listConditionOperators(sourceField).map((value) => ({
          value,
          label: describeOperator(value, sourceField),
        }))}
        value={draft.operator}
        onChange={(operator) => onChange({ ...draft, operator })}
      />
      {'values' in condition && (
        <Labeled label="Any of" errorMessage={errorMessage}>
          <View role="group" aria-label="Any of" style={layoutStyles.wrap}>
            {listConditionValues(sourceField).map((value) => (
              <Chip
                key={value}
                role="checkbox"
                label={formatValue(sourceField, value, locale)}
                icon={draft.values.includes(value) ? 'checkmark' : undefined}
                isSelected={draft.values.includes(value)}
                onPress={() => onChange({ ...draft, values: toggleItem(draft.values, value) })}
              />
            ))}
          </View>
        </Labeled>
      )}
      {'value' in condition && (
        <NumberTextField
          label="This number"
          text={draft.numberText}
          errorMessage={errorMessage}
          onChangeText={(numberText) => onChange({ ...draft, numberText })}
        />
      )}
      {!errorMessage && (
        <Banner
          tone="template"
          icon="eye-outline"
          title={`Shown if ${describeCondition(condition, scope.sources, locale)}`}
        />
      )}
    </>
  );
}

/** Builds a "Show if" rule from chips and reads it back as a sentence. */
export function ConditionEditor(props: ConditionEditorProps): ReactElement {
  const { draft, scope, onChange } = props;
  const nearestFields = useMemo(() => listConditionSources(scope).reverse(), [scope]);
  const sourceField = draft && scope.sources.get(draft.fieldId)?.field;
  return (
    <>
      <FieldChips
        label="Show if"
        helpText={
          nearestFields.length > 0
            ? 'Choose the earlier field that decides whether this shows.'
            : 'Add a field above this one, and its answer can decide whether this shows.'
        }
        fields={nearestFields}
        selectedFields={sourceField ? [sourceField] : []}
        emptyChoice={{ label: 'Always show', onPress: () => onChange(undefined) }}
        onPressField={(field) =>
          onChange(field === sourceField ? draft : createConditionDraft(field))
        }
      />
      {draft && sourceField && (
        <ComparisonEditor {...props} draft={draft} sourceField={sourceField} />
      )}
    </>
  );
}
