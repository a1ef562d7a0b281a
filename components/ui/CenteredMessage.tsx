import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type CenteredMessageProps = { title: string; message: string };

/** A heading, which screen readers announce, above a line of explanation. */
export function CenteredMessage({ title, message }: CenteredMessageProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="mutedText" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch', gap: SPACING.xs } });
