import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';

type InlineMessageProps = { message: string; tone?: Tone; icon?: IconName };

export function InlineMessage({
  message,
  tone = 'error',
  icon = 'alert-circle',
}: InlineMessageProps): ReactElement {
  const color = TONES[tone].foreground;
  return (
    <View style={styles.row}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color={color} style={layoutStyles.shrink}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
