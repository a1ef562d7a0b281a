import { useMemo, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { describeCalculation } from '@/lib/domain/editor/describeRules';
import { toggleItem } from '@/lib/domain/editor/lists';
import {
  listOperandSources,
  removeInvalidOperands,
  type RuleScope,
} from '@/lib/domain/editor/ruleScope';
import type { Calculation } from '@/lib/domain/template/field';
import { isAggregateOperation } from '@/lib/domain/template/references';

import { ChipGroup } from '../controls/ChipGroup';
import { FieldChips } from '../controls/FieldChips';

const OPERATIONS: { value: Calculation['operation']; label: string }[] = [
  { value: 'sum', label: 'Sum' },
  { value: 'average', label: 'Average' },
  { value: 'product', label: 'Multiply' },
  { value: 'difference', label: 'Subtract' },
  { value: 'percentage', label: 'Percentage' },
  { value: 'hoursBetween', label: 'Hours between' },
];

type CalculationEditorProps = {
  calculation: Calculation;
  scope: RuleScope;
  errorMessage?: string;
  onChange: (calculation: Calculation) => void;
};

function getOperandHint(operation: Calculation['operation'], sourceCount: number): string {
  if (sourceCount === 0) {
    return `First add the ${operation === 'hoursBetween' ? 'time' : 'number'} fields above this one.`;
  }
  return isAggregateOperation(operation)
    ? 'A field of another, repeating section counts with all its rows.'
    : 'Tap them in the order of the calculation.';
}

export function CalculationEditor({
  calculation,
  scope,
  errorMessage,
  onChange,
}: CalculationEditorProps): ReactElement {
  const { operation, operandFieldIds } = calculation;
  const nearestFields = useMemo(
    () => listOperandSources(scope, operation).reverse(),
    [scope, operation]
  );
  const updateCalculation = (changes: Partial<Calculation>): void =>
    onChange(removeInvalidOperands({ ...calculation, ...changes }, scope));
  return (
    <>
      <ChipGroup
        label="Calculate"
        options={OPERATIONS}
        value={operation}
        onChange={(value) => updateCalculation({ operation: value })}
      />
      <FieldChips
        label="With these fields"
        helpText={getOperandHint(operation, nearestFields.length)}
        errorMessage={errorMessage}
        fields={nearestFields}
        selectedFields={operandFieldIds.flatMap((id) => scope.sources.get(id)?.field ?? [])}
        onPressField={({ id }) =>
          updateCalculation({ operandFieldIds: toggleItem(operandFieldIds, id) })
        }
      />
      {operandFieldIds.length > 0 && (
        <Banner
          tone="template"
          icon="calculator-outline"
          title={describeCalculation(calculation, scope.sources)}
        />
      )}
    </>
  );
}
