import type { ReactElement } from 'react';

import { TextBox } from '@/components/ui/TextBox';

import type { InputProps } from './inputProps';

export function TextValueInput({
  field,
  answer,
  onChange,
  onLeave,
  hasError,
  isReadOnly,
  textBoxProps,
}: InputProps<'text' | 'multiline'>): ReactElement {
  const isMultiline = field.type === 'multiline';
  const inputMode = isMultiline ? undefined : field.inputMode;
  const onSubmitEditing = isMultiline ? undefined : textBoxProps?.onSubmitEditing;
  return (
    <TextBox
      {...textBoxProps}
      label={field.label}
      placeholder={isReadOnly ? undefined : field.placeholder}
      value={String(answer?.value ?? '')}
      onChangeText={(value) => onChange({ value })}
      onBlur={onLeave}
      hasError={hasError}
      readOnly={isReadOnly}
      multiline={isMultiline}
      inputMode={inputMode}
      autoCapitalize={inputMode === 'email' ? 'none' : 'sentences'}
      // Autocorrection would rewrite names, codes and serial numbers.
      autoCorrect={isMultiline}
      onSubmitEditing={onSubmitEditing}
      enterKeyHint={onSubmitEditing && 'next'}
      submitBehavior={onSubmitEditing && 'submit'}
    />
  );
}
