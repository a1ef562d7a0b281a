import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from 'react-native-paper';

import { TONES, type Tone } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';

import { Icon, type IconName } from './Icon';
import { useColors } from './theme';

export type StatusChipProps = { label: string; icon: IconName; tone: Tone };

/** A status as an icon and a word, so that it never depends on color alone. */
export function StatusChip({ label, icon, tone }: StatusChipProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <Chip
      compact
      accessibilityRole="text"
      icon={() => <Icon name={icon} size={14} color={foreground} />}
      style={[styles.chip, { backgroundColor: colors[background] }]}
      textStyle={[styles.label, { color: colors[foreground] }]}
    >
      {label}
    </Chip>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: RADIUS.pill, pointerEvents: 'none' },
  label: {
    ...TEXT_STYLES.captionBold,
    minHeight: 0,
    marginVertical: 3,
    marginLeft: 4,
    marginRight: 10,
  },
});
