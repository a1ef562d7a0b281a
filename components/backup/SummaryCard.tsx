import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

export type SummaryCardProps = { icon: IconName; tone: Tone; title: string; message: string };

export function SummaryCard({ icon, tone, title, message }: SummaryCardProps): ReactElement {
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <IconBadge icon={icon} tone={tone} size={72} />
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="mutedText" align="center">
          {message}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACING.xl },
  text: { alignSelf: 'stretch', gap: SPACING.xs },
});
