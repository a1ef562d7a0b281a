import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { playHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { RequiredMark } from '@/components/ui/Labeled';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { useInputBoxStyle } from '@/components/ui/TextBox';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';

import type { InputProps } from './inputProps';

/** Shows the field's label itself, beside the box. */
export function CheckboxInput({
  field,
  answer,
  onChange,
  onLeave,
  hasError,
  isReadOnly,
}: InputProps<'checkbox'>): ReactElement {
  const isChecked = answer?.value === true;
  return (
    <Touchable
      role="checkbox"
      aria-label={field.label}
      aria-checked={isChecked}
      disabled={isReadOnly}
      style={[useInputBoxStyle({ hasError, isReadOnly }), styles.box]}
      onPress={() => {
        playHaptic('selection');
        onChange({ value: !isChecked });
        onLeave?.();
      }}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={26}
        color={isChecked ? 'accentText' : 'border'}
      />
      <Text variant="label" color={hasError ? 'error' : 'text'} style={layoutStyles.fill}>
        {field.label}
        {field.required && <RequiredMark />}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ box: { paddingVertical: SPACING.sm } });
