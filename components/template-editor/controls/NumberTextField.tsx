import type { ReactElement } from 'react';

import { NumberInput } from '@/components/fields/NumberInput';
import { Labeled } from '@/components/ui/Labeled';

type NumberTextFieldProps = {
  label: string;
  text: string;
  errorMessage?: string;
  onChangeText: (text: string) => void;
};

/** The number control of a form, with its keypad and sign key, for a setting that is held as text. */
export function NumberTextField({
  label,
  text,
  errorMessage,
  onChangeText,
}: NumberTextFieldProps): ReactElement {
  return (
    <Labeled label={label} errorMessage={errorMessage}>
      <NumberInput
        field={{ id: label, type: 'number', label, required: false, defaultRule: 'none' }}
        answer={{ value: null, inputText: text }}
        hasError={Boolean(errorMessage)}
        onChange={({ inputText = '' }) => onChangeText(inputText)}
      />
    </Labeled>
  );
}
