import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { InlineMessage } from './InlineMessage';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export type LabelProps = {
  label?: string;
  isRequired?: boolean;
  helpText?: string;
  errorMessage?: string;
};

export function RequiredMark(): ReactElement {
  return (
    <Text variant="label" color="error">
      {'\u00a0*'}
    </Text>
  );
}

/** Puts a label and help text above a control, and its error below it. */
export function Labeled({
  label,
  isRequired,
  helpText,
  errorMessage,
  children,
}: LabelProps & { children: ReactNode }): ReactElement {
  useAnnouncement(errorMessage && `${label ?? ''} ${errorMessage}`);
  return (
    <View style={styles.container}>
      {label !== undefined && (
        <Text
          variant="label"
          color={errorMessage ? 'error' : 'text'}
          accessibilityHint={isRequired ? 'Required' : undefined}
        >
          {label}
          {isRequired && <RequiredMark />}
        </Text>
      )}
      {helpText ? (
        <Text variant="caption" color="mutedText">
          {helpText}
        </Text>
      ) : null}
      {children}
      {errorMessage ? <InlineMessage message={errorMessage} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 6 } });
