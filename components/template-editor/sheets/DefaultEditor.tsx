import type { ReactElement } from 'react';

import { ValueInput } from '@/components/fields/ValueInput';
import { Labeled } from '@/components/ui/Labeled';
import {
  getDefaultAnswer,
  setDefaultAnswer,
  type FieldDraft,
} from '@/lib/domain/editor/fieldDraft';
import { listDefaultRules } from '@/lib/domain/template/defaultValue';
import type { DefaultRule, Field } from '@/lib/domain/template/field';

import type { DraftForm } from './useDraftForm';
import { ChipGroup } from '../controls/ChipGroup';

const RULE_LABELS: Record<DefaultRule, string> = {
  none: 'Empty',
  now: 'Now',
  lastValue: 'Last answer',
  fixed: 'Fixed answer',
};

/** The default rules that suit `field`. A fixed default is entered with the field's own control. */
export function DefaultEditor({
  form,
  field,
}: {
  form: DraftForm<FieldDraft>;
  field: Field;
}): ReactElement | null {
  const { draft, errors, update } = form;
  const rules = listDefaultRules(field.type);
  if (rules.length === 1) return null;
  const lacksOptions =
    'options' in field && (field.options.length === 0 || Boolean(errors.options));
  return (
    <>
      <ChipGroup
        label="Starts as"
        options={rules.map((rule) => ({
          value: rule,
          label: rule === 'now' && field.type === 'date' ? 'Today' : RULE_LABELS[rule],
        }))}
        value={draft.defaultRule}
        onChange={(defaultRule) => update({ defaultRule })}
      />
      {draft.defaultRule === 'fixed' && (
        <Labeled
          label="Fixed answer"
          helpText={lacksOptions ? 'Finish the options first.' : undefined}
          errorMessage={errors.defaultValue}
        >
          {!lacksOptions && (
            <ValueInput
              field={{
                ...field,
                label: field.type === 'checkbox' ? 'Checked' : 'Fixed answer',
                required: false,
              }}
              answer={getDefaultAnswer(draft)}
              hasError={Boolean(errors.defaultValue)}
              onChange={(answer) => update(setDefaultAnswer(draft, answer))}
            />
          )}
        </Labeled>
      )}
    </>
  );
}
