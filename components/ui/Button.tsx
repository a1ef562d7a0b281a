import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { ColorName } from '@/constants/colors';
import { BORDER_WIDTH, DISABLED_OPACITY, RADIUS, SHADOW, SIZE, SPACING } from '@/constants/layout';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';

import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';
import { useColors } from './theme';
import { Touchable } from './Touchable';

const BUTTON_VARIANTS = {
  primary: { background: 'accent', border: 'accent', foreground: 'onAccent' },
  tonal: { background: 'accentContainer', border: 'accentOutline', foreground: 'text' },
  neutral: { background: 'mutedSurface', border: 'outline', foreground: 'text' },
  danger: { background: 'errorContainer', border: 'error', foreground: 'error' },
  text: { background: 'transparent', border: 'transparent', foreground: 'accentText' },
} as const satisfies Record<string, Record<string, ColorName>>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
  isLarge?: boolean;
  /** Shares the free width of a row. Less padding keeps a large font's label on one line. */
  isFlexible?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
  /** For a label that is ambiguous without its surroundings. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isLarge,
  isFlexible,
  isDisabled,
  isBusy,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, border, foreground } = BUTTON_VARIANTS[variant];
  return (
    <View
      style={[
        styles.container,
        variant === 'primary' && styles.shadow,
        isFlexible && styles.flexibleContainer,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Touchable
        aria-label={accessibilityLabel}
        aria-busy={isBusy}
        disabled={isDisabled || isBusy}
        onPress={onPress}
        style={[
          styles.button,
          isLarge && styles.large,
          isFlexible && styles.flexible,
          { backgroundColor: colors[background], borderColor: colors[border] },
        ]}
      >
        {isBusy ? (
          <ActivityIndicator aria-hidden size={20} color={colors[foreground]} />
        ) : (
          icon && <Icon name={icon} size={20} color={foreground} />
        )}
        <Text
          variant="rowTitle"
          color={foreground}
          align="center"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={layoutStyles.shrink}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={20} color={foreground} />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADIUS.pill },
  flexibleContainer: { flexGrow: 1, flexShrink: 1 },
  shadow: { boxShadow: SHADOW.primaryButton },
  disabled: { opacity: DISABLED_OPACITY },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: BORDER_WIDTH.control,
  },
  large: { minHeight: SIZE.largeButton, paddingHorizontal: SPACING.xl },
  flexible: { paddingHorizontal: 6 },
});
