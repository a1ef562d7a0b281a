import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/constants/layout';

import { THUMBNAIL_SIZE } from './PhotoGallery';

type AddTileProps = {
  fieldLabel: string;
  label: string;
  icon: IconName;
  hasError?: boolean;
  isBusy?: boolean;
  onPress: () => void;
};

export function AddTile({
  fieldLabel,
  label,
  icon,
  hasError,
  isBusy,
  onPress,
}: AddTileProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={`${fieldLabel}: ${label}`}
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.tile, { borderColor: hasError ? colors.error : colors.border }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size={24} />
      ) : (
        <Icon name={icon} size={24} color="accentText" />
      )}
      <Text variant="captionBold" color="accentText">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: THUMBNAIL_SIZE,
    minHeight: THUMBNAIL_SIZE,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.input,
    borderStyle: 'dashed',
    borderWidth: BORDER_WIDTH.control,
  },
});
