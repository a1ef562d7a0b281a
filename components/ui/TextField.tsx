import type { ReactElement } from 'react';

import { Labeled, type LabelProps } from './Labeled';
import { TextBox, type TextBoxProps } from './TextBox';

export function TextField({
  isRequired,
  helpText,
  errorMessage,
  ...boxProps
}: TextBoxProps & LabelProps): ReactElement {
  return (
    <Labeled
      label={boxProps.label}
      isRequired={isRequired}
      helpText={helpText}
      errorMessage={errorMessage}
    >
      <TextBox {...boxProps} hasError={Boolean(errorMessage)} />
    </Labeled>
  );
}
