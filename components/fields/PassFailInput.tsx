import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SPACING } from '@/constants/layout';
import { PASS_FAIL_VALUES } from '@/lib/domain/template/fieldValue';

import type { InputProps } from './inputProps';
import { PASS_FAIL_STATUSES } from './passFailStatuses';

export function PassFailInput({
  field,
  answer,
  onChange,
  onLeave,
  isReadOnly,
}: InputProps<'passFail'>): ReactElement {
  return (
    <View role="radiogroup" aria-label={field.label} style={layoutStyles.row}>
      {PASS_FAIL_VALUES.map((value) => {
        const { label, icon, tone } = PASS_FAIL_STATUSES[value];
        const isSelected = answer?.value === value;
        return (
          <Chip
            key={value}
            role="radio"
            label={label}
            tone={tone}
            icon={isSelected ? icon : undefined}
            isSelected={isSelected}
            isDisabled={isReadOnly}
            style={styles.chip}
            onPress={() => {
              onChange({ value: isSelected && !field.required ? null : value });
              onLeave?.();
            }}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ chip: { flex: 1, paddingHorizontal: SPACING.xs } });
