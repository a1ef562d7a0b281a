import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACCENT_COLORS } from '@/constants/accentColors';
import { RADIUS, SIZE } from '@/constants/layout';

import { Swatch, SwatchGroup } from './Swatch';

type AccentColorPickerProps = { selectedColor: string; onChange: (color: string) => void };

export function AccentColorPicker({
  selectedColor,
  onChange,
}: AccentColorPickerProps): ReactElement {
  // A copied or imported template can have a color that is not among the offered ones.
  const [initialColor] = useState(selectedColor.toUpperCase());
  const choices = ACCENT_COLORS.some(({ color }) => color === initialColor)
    ? ACCENT_COLORS
    : [...ACCENT_COLORS, { label: 'Original color', color: initialColor }];
  return (
    <SwatchGroup label="Accent color">
      {choices.map(({ label, color }) => (
        <Swatch
          key={color}
          label={label}
          isSelected={color === selectedColor.toUpperCase()}
          onPress={() => onChange(color)}
        >
          <View style={[styles.color, { backgroundColor: color }]} />
        </Swatch>
      ))}
    </SwatchGroup>
  );
}

const styles = StyleSheet.create({
  color: { width: SIZE.iconBadge, height: SIZE.iconBadge, borderRadius: RADIUS.pill },
});
