import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { TONES, type ColorName, type Tone } from '@/constants/colors';
import { BORDER_WIDTH, DISABLED_OPACITY, RADIUS, SIZE, SPACING } from '@/constants/layout';

import { playHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';
import { useColors } from './theme';
import { Touchable } from './Touchable';

const ICON_SIZE = 18;
const CONTENT_GAP = 6;
/** How much wider an icon makes a chip. */
export const CHIP_ICON_WIDTH = ICON_SIZE + CONTENT_GAP;

type ChipProps = {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  count?: number;
  /** The colors when selected. The default is the solid accent color. */
  tone?: Tone;
  /** For a chip in a fixed bar. */
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
};

function getChipColors(
  isSelected: boolean,
  tone: Tone | undefined
): Record<'background' | 'border' | 'foreground', ColorName> {
  if (!isSelected) return { background: 'input', border: 'border', foreground: 'text' };
  if (tone) return { ...TONES[tone], border: TONES[tone].foreground };
  return { background: 'accent', border: 'accent', foreground: 'onAccent' };
}

/** Built on Paper's ripple and not on its Chip, which cuts a long option off after one line. */
export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  isDisabled,
  icon,
  count,
  tone,
  maxFontScale,
  style,
}: ChipProps): ReactElement {
  const colors = useColors();
  const { background, border, foreground } = getChipColors(isSelected, tone);
  return (
    <Touchable
      role={role}
      aria-label={count === undefined ? label : `${label} ${count}`}
      aria-checked={role === 'radio' || role === 'checkbox' ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={[
        styles.chip,
        { backgroundColor: colors[background], borderColor: colors[border] },
        isDisabled && !isSelected && styles.disabled,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={ICON_SIZE} color={foreground} />}
      <Text
        variant="label"
        color={foreground}
        maxFontSizeMultiplier={maxFontScale}
        style={layoutStyles.shrink}
      >
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="caption" color={foreground}>
          {count}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: CONTENT_GAP,
    minWidth: SIZE.touchTarget,
    maxWidth: '100%',
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.bar,
    borderWidth: BORDER_WIDTH.chip,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
