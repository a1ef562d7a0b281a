import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { SPACING } from '@/constants/layout';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

// Most local reads end sooner, and a spinner for them would only flash.
const SPINNER_DELAY_MS = 200;

export function LoadingState({ message = 'Loading…' }: { message?: string }): ReactElement | null {
  const [isVisible, setIsVisible] = useState(false);
  useAnnouncement(isVisible ? message : undefined);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={message} size={36} />
      <Text color="mutedText" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
});
