import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIELD_TYPES } from '@/components/fields/fieldTypes';
import { playHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import type { FieldType } from '@/lib/domain/template/field';

export const ALL_FIELD_TYPES = Object.keys(FIELD_TYPES) as FieldType[];

type FieldTypeGridProps<Type> = {
  types: Type[];
  selectedType?: string;
  onSelect: (type: Type) => void;
};

export function FieldTypeGrid<Type extends FieldType>({
  types,
  selectedType,
  onSelect,
}: FieldTypeGridProps<Type>): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.grid}>
      {types.map((type) => (
        <View key={type} style={styles.cell}>
          <Touchable
            aria-label={FIELD_TYPES[type].label}
            accessibilityHint={type === selectedType ? 'Current type' : undefined}
            style={[
              styles.tile,
              type === selectedType
                ? { backgroundColor: colors.templateContainer, borderColor: colors.template }
                : { backgroundColor: colors.card, borderColor: colors.outline },
            ]}
            onPress={() => {
              playHaptic('selection');
              onSelect(type);
            }}
          >
            <Icon name={FIELD_TYPES[type].icon} size={24} color="template" />
            <Text variant="captionBold" align="center">
              {FIELD_TYPES[type].label}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 74,
    padding: SPACING.xs,
    borderRadius: RADIUS.input,
    borderWidth: BORDER_WIDTH.control,
  },
});
