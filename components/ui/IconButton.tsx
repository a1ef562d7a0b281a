import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { BORDER_WIDTH, DISABLED_OPACITY, RADIUS, SIZE } from '@/constants/layout';

import { Icon, type IconName } from './Icon';
import { useColors } from './theme';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isOutlined?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  isOutlined,
  isDisabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const outlineStyle = {
    backgroundColor: colors.mutedSurface,
    borderColor: colors.outline,
    borderWidth: BORDER_WIDTH.control,
  };
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isOutlined && outlineStyle, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
