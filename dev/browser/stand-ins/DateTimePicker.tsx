import { useState, type CSSProperties, type ReactElement } from 'react';

import { isWallClock, parseWallClock, toWallClock } from '@/lib/domain/dates';
import type { DateTimePickerProps } from '@/lib/ports/views';

const INPUT_STYLE: CSSProperties = {
  padding: 14,
  border: '1px solid gray',
  borderRadius: 12,
  font: '17px Nunito-Regular',
  colorScheme: 'light dark',
};

export function DateTimePicker({
  type,
  initialDate,
  onConfirm,
  onCancel,
  renderSheet,
}: DateTimePickerProps): ReactElement {
  const [text, setText] = useState(toWallClock(initialDate, type));
  return renderSheet(
    <input
      aria-label="Picker value"
      type={type === 'datetime' ? 'datetime-local' : type}
      style={INPUT_STYLE}
      defaultValue={text}
      onChange={(event) => setText(event.target.value)}
    />,
    () =>
      isWallClock(text, type) ? onConfirm(parseWallClock(text, type, initialDate)) : onCancel()
  );
}
