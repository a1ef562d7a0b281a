import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/app/contexts';
import { reportError } from '@/components/app/useAction';
import { ValueInput } from '@/components/fields/ValueInput';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { TextBox, useInputBoxStyle } from '@/components/ui/TextBox';
import { useColors } from '@/components/ui/theme';
import { SPACING } from '@/constants/layout';
import { setAnswer, type AnswerInput } from '@/lib/domain/form/answers';
import type { EvaluatedField } from '@/lib/domain/form/evaluation';
import { EMPTY_VALUE_TEXT, formatValue } from '@/lib/domain/template/formatValue';

import { useIsLocked, useSession } from '../sessionContext';
import { PhotoControl } from './PhotoControl';
import { RecentAnswers } from './RecentAnswers';
import { SignatureControl } from './SignatureControl';
import type { FocusChain } from './useFocusChain';

type FieldControlProps = { item: EvaluatedField; hasError: boolean; focusChain: FocusChain };

function CalculatedValue({ item: { field, value } }: { item: EvaluatedField }): ReactElement {
  const text = formatValue(field, value, useServices().locale) || EMPTY_VALUE_TEXT;
  return (
    <View
      accessible
      role="status"
      aria-label={`${field.label}: ${text}`}
      style={useInputBoxStyle({ isReadOnly: true })}
    >
      <Icon name="calculator-outline" size={20} color="mutedText" />
      <Text variant="rowTitle" style={layoutStyles.shrink}>
        {text}
      </Text>
    </View>
  );
}

function ValueControl({ item, hasError, focusChain }: FieldControlProps): ReactElement {
  const context = useServices();
  const colors = useColors();
  const session = useSession();
  const isLocked = useIsLocked();
  const { key, field, rowId } = item;

  function changeAnswer(input: AnswerInput): void {
    try {
      void session.setContent(
        setAnswer(context, session.getForm(), { fieldId: field.id, rowId }, input)
      );
    } catch (error) {
      reportError(context, 'setAnswer', error);
    }
  }

  return (
    <>
      <ValueInput
        field={field}
        answer={item.answer}
        hasError={hasError}
        isReadOnly={isLocked}
        onChange={changeAnswer}
        onLeave={() => session.markVisited(key)}
        textBoxProps={{
          ref: (input) => focusChain.registerInput(key, input),
          onFocus: () => session.status.setState({ activeKey: key }),
          onSubmitEditing: () => focusChain.moveToNextField(key),
        }}
      />
      {!isLocked && (field.type === 'text' || field.type === 'multiline') && (
        <RecentAnswers item={item} onSelect={(value) => changeAnswer({ value })} />
      )}
      {item.flag === 'fail' && (
        <View style={[styles.failDetails, { borderColor: colors.error }]}>
          <TextBox
            multiline
            label={`${field.label}: note`}
            placeholder="What's wrong?"
            readOnly={isLocked}
            value={item.note}
            onChangeText={(note) => changeAnswer({ value: 'fail', note })}
          />
          <PhotoControl item={item} hasError={false} />
        </View>
      )}
    </>
  );
}

export function FieldControl(props: FieldControlProps): ReactElement {
  const { item, hasError } = props;
  if (item.field.type === 'photo') return <PhotoControl item={item} hasError={hasError} />;
  if (item.field.type === 'signature') return <SignatureControl item={item} hasError={hasError} />;
  if (item.field.type === 'calculation') return <CalculatedValue item={item} />;
  return <ValueControl {...props} />;
}

const styles = StyleSheet.create({
  failDetails: {
    gap: SPACING.sm,
    marginTop: SPACING.xs,
    paddingLeft: SPACING.md,
    borderLeftWidth: 2,
  },
});
