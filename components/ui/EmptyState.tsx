import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/constants/layout';

import { Button, type ButtonProps } from './Button';
import { CenteredMessage } from './CenteredMessage';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Illustration } from './Illustration';
import { useColors } from './theme';

type EmptyStateProps = {
  title: string;
  /** Names the next step. */
  message: string;
  /** Replaces the illustration. */
  icon?: IconName;
  tone?: Tone;
  action?: ButtonProps;
};

export function EmptyState({ title, message, icon, tone, action }: EmptyStateProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.frame, { borderColor: colors.outline }]}>
        {icon ? <IconBadge icon={icon} tone={tone} size={72} /> : <Illustration />}
        <CenteredMessage title={title} message={message} />
        {action && <Button {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  action: { minWidth: 140 },
  frame: {
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
    borderRadius: RADIUS.card,
    borderStyle: 'dashed',
    borderWidth: BORDER_WIDTH.chip,
  },
});
