import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '@/lib/ports/views';

/** An untouched iOS picker emits no change, so the sheet's Done button confirms the value. */
function IosPicker({
  type,
  initialDate,
  onConfirm,
  renderSheet,
}: DateTimePickerProps): ReactElement {
  const [date, setDate] = useState(initialDate);
  return renderSheet(
    <NativePicker
      testID="date-time-picker"
      style={styles.picker}
      mode={type}
      display={type === 'time' ? 'spinner' : 'inline'}
      value={date}
      onValueChange={(_event, pickedDate) => setDate(pickedDate)}
    />,
    () => onConfirm(date)
  );
}

function openAndroidDialog(
  mode: 'date' | 'time',
  value: Date,
  is24Hour: boolean
): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no combined dialog, so a datetime opens the date dialog and then the time dialog. */
function AndroidPicker({
  type,
  initialDate,
  is24Hour,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const pickDate = useEffectEvent(async () => {
    let date: Date | null = initialDate;
    if (type !== 'time') date = await openAndroidDialog('date', date, is24Hour);
    if (type !== 'date' && date) date = await openAndroidDialog('time', date, is24Hour);
    if (date) onConfirm(date);
    else onCancel();
  });
  useEffect(() => {
    void pickDate();
  }, []);
  return null;
}

export const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
