import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CenteredMessage } from '@/components/ui/CenteredMessage';
import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

export type SummaryCardProps = { icon: IconName; tone: Tone; title: string; message: string };

export function SummaryCard({ icon, tone, title, message }: SummaryCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconBadge icon={icon} tone={tone} size={72} />
      <CenteredMessage title={title} message={message} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACING.xl },
});
