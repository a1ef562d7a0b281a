import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useServices, useViews } from '@/components/app/contexts';
import { Button } from '@/components/ui/Button';
import { playHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useInputBoxStyle } from '@/components/ui/TextBox';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { formatWallClock, parseWallClock, toWallClock } from '@/lib/domain/dates';
import { EMPTY_VALUE_TEXT } from '@/lib/domain/template/formatValue';

import type { InputProps } from './inputProps';

const PROMPTS = { date: 'Choose a date', time: 'Choose a time', datetime: 'Choose date and time' };

export function DateTimeInput({
  field,
  answer,
  onChange,
  onLeave,
  hasError,
  isReadOnly,
}: InputProps<'date' | 'time' | 'datetime'>): ReactElement {
  const { locale, getCurrentTime } = useServices();
  const { DateTimePicker } = useViews();
  const boxStyle = useInputBoxStyle({ hasError, isReadOnly });
  const [pickerDate, setPickerDate] = useState<Date | null>(null);
  const { type, label } = field;
  const value = String(answer?.value ?? '');
  const emptyText = isReadOnly ? EMPTY_VALUE_TEXT : field.placeholder || PROMPTS[type];
  const text = value ? formatWallClock(value, type, locale) : emptyText;

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerDate(value ? parseWallClock(value, type, getCurrentTime()) : getCurrentTime());
  }

  function closePicker(): void {
    setPickerDate(null);
    onLeave?.();
  }

  function setDate(date: Date | null): void {
    playHaptic('selection');
    onChange({ value: date && toWallClock(date, type) });
    closePicker();
  }

  return (
    <View style={layoutStyles.row}>
      <View style={[boxStyle, styles.box]}>
        <Touchable
          aria-label={`${label}: ${text}`}
          disabled={isReadOnly}
          onPress={openPicker}
          style={[layoutStyles.row, styles.value]}
        >
          <Icon
            name={type === 'time' ? 'time-outline' : 'calendar-outline'}
            size={20}
            color="mutedText"
          />
          <Text variant="input" color={value ? 'text' : 'mutedText'} style={layoutStyles.shrink}>
            {text}
          </Text>
        </Touchable>
        {value !== '' && !field.required && !isReadOnly && (
          <IconButton
            icon="close-circle"
            color="mutedText"
            label={`Clear ${label}`}
            onPress={() => setDate(null)}
          />
        )}
      </View>
      {!isReadOnly && (
        <Button
          variant="tonal"
          label="Now"
          accessibilityLabel={`Set ${label} to now`}
          onPress={() => setDate(getCurrentTime())}
        />
      )}
      {pickerDate && (
        <DateTimePicker
          type={type}
          initialDate={pickerDate}
          is24Hour={locale.is24Hour}
          onConfirm={setDate}
          onCancel={closePicker}
          renderSheet={(picker, onDone) => (
            <Sheet isVisible isSwipeDisabled title={label} onClose={closePicker}>
              {picker}
              <Button label="Done" onPress={onDone} />
            </Sheet>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, gap: 0, paddingHorizontal: 0 },
  value: {
    flex: 1,
    minHeight: SIZE.touchTarget,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.input,
  },
});
