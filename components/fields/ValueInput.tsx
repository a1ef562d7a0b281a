import type { ReactElement } from 'react';

import { CheckboxInput } from './CheckboxInput';
import { ChoiceInput } from './ChoiceInput';
import { DateTimeInput } from './DateTimeInput';
import type { InputProps } from './inputProps';
import { NumberInput } from './NumberInput';
import { PassFailInput } from './PassFailInput';
import { TextValueInput } from './TextValueInput';

/** The control of a field that stores a value. It needs no form, so the editor uses it as well. */
export function ValueInput({ field, ...props }: InputProps): ReactElement | null {
  switch (field.type) {
    case 'text':
    case 'multiline':
      return <TextValueInput field={field} {...props} />;
    case 'number':
      return <NumberInput field={field} {...props} />;
    case 'date':
    case 'time':
    case 'datetime':
      return <DateTimeInput field={field} {...props} />;
    case 'checkbox':
      return <CheckboxInput field={field} {...props} />;
    case 'singleChoice':
    case 'multiChoice':
      return <ChoiceInput field={field} {...props} />;
    case 'passFail':
      return <PassFailInput field={field} {...props} />;
    case 'photo':
    case 'signature':
    case 'calculation':
    case 'heading':
      return null;
  }
}
