import type { TextBoxProps } from '@/components/ui/TextBox';
import type { AnswerInput } from '@/lib/domain/form/answers';
import type { FieldOfType, FieldType } from '@/lib/domain/template/field';

export type InputProps<Type extends FieldType = FieldType> = {
  field: FieldOfType<Type>;
  answer: AnswerInput | undefined;
  onChange: (answer: AnswerInput) => void;
  /** Called when the user has finished with the control, whether or not the answer changed. */
  onLeave?: () => void;
  hasError?: boolean;
  isReadOnly?: boolean;
  /** For the types that are typed into. */
  textBoxProps?: Pick<TextBoxProps, 'ref' | 'onFocus' | 'onSubmitEditing'>;
};
