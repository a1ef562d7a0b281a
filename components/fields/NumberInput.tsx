import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/app/contexts';
import { Button } from '@/components/ui/Button';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { TextBox } from '@/components/ui/TextBox';
import { formatNumberInput } from '@/lib/domain/numbers';
import { parseNumberInput } from '@/lib/domain/template/fieldValue';

import type { InputProps } from './inputProps';

export function NumberInput({
  field,
  answer,
  onChange,
  onLeave,
  hasError,
  isReadOnly,
  textBoxProps,
}: InputProps<'number'>): ReactElement {
  const { locale } = useServices();
  const text =
    answer?.inputText ??
    (typeof answer?.value === 'number' ? formatNumberInput(answer.value, locale) : '');
  const unit = field.unit ? (
    <Text color="mutedText" style={styles.unit}>
      {field.unit}
    </Text>
  ) : null;
  // The decimal keypad has no minus key.
  const hasSignButton = !isReadOnly && (field.min ?? -Infinity) < 0;

  function changeText(inputText: string): void {
    onChange({ value: parseNumberInput(field, inputText, locale).value, inputText });
  }

  return (
    <View style={layoutStyles.row}>
      <TextBox
        {...textBoxProps}
        label={field.label}
        placeholder={isReadOnly ? undefined : field.placeholder}
        value={text}
        onChangeText={changeText}
        onBlur={onLeave}
        hasError={hasError}
        readOnly={isReadOnly}
        inputMode="decimal"
        enterKeyHint={textBoxProps?.onSubmitEditing ? 'next' : 'done'}
        submitBehavior={textBoxProps?.onSubmitEditing && 'submit'}
        leading={field.unitPosition === 'before' && unit}
        trailing={field.unitPosition !== 'before' && unit}
        style={layoutStyles.fill}
      />
      {hasSignButton && (
        <Button
          variant="tonal"
          label="±"
          accessibilityLabel={`Change the sign of ${field.label}`}
          onPress={() => changeText(text.startsWith('-') ? text.slice(1) : `-${text}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ unit: { maxWidth: '60%' } });
