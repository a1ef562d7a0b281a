import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardSegment } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE, SPACING } from '@/constants/layout';

type AddFieldRowProps = { sectionTitle: string; onPress: () => void };

/** The last row of a section's card. */
export function AddFieldRow({ sectionTitle, onPress }: AddFieldRowProps): ReactElement {
  return (
    <CardSegment isFirst={false} isLast style={styles.segment}>
      <Touchable aria-label={`Add field to ${sectionTitle}`} style={styles.row} onPress={onPress}>
        <Icon name="add-circle-outline" color="accentText" />
        <Text variant="rowTitle" color="accentText">
          Add field
        </Text>
      </Touchable>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  segment: { marginBottom: SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.touchTarget + SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
});
