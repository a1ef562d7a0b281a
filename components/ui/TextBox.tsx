import { createContext, use, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { BORDER_WIDTH, RADIUS, SIZE, SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import type { ViewPorts } from '@/lib/ports/views';

import { useColors } from './theme';

/** A sheet provides its own input, which moves the sheet above the keyboard. */
export const InputComponentContext = createContext<{ Input: ViewPorts['SheetTextInput'] }>({
  Input: TextInput,
});

export type TextBoxProps = Omit<TextInputProps, 'style'> & {
  /** The accessible name. */
  label: string;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

type InputBoxState = { hasError?: boolean; isFocused?: boolean; isReadOnly?: boolean };

/** The outline that text inputs and the controls that resemble them share. */
export function useInputBoxStyle({
  hasError,
  isFocused,
  isReadOnly,
}: InputBoxState): StyleProp<ViewStyle> {
  const colors = useColors();
  const highlightColor = hasError ? colors.error : colors.accent;
  return [
    styles.box,
    {
      backgroundColor: colors.input,
      borderColor: hasError || isFocused ? highlightColor : colors.border,
    },
    isFocused && { boxShadow: `0 0 0 1px ${highlightColor}` },
    isReadOnly && { backgroundColor: colors.mutedSurface, borderColor: colors.divider },
  ];
}

/** An outlined text input without a visible label. TextField adds one. */
export function TextBox({
  label,
  hasError,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactElement {
  const colors = useColors();
  const { Input } = use(InputComponentContext);
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ hasError, isFocused, isReadOnly: inputProps.readOnly });
  return (
    <View style={[boxStyle, style]}>
      {leading}
      <Input
        aria-label={label}
        placeholderTextColor={colors.mutedText}
        cursorColor={colors.accent}
        {...inputProps}
        style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.touchTarget + 2,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.input,
    borderWidth: BORDER_WIDTH.control,
  },
  // No lineHeight: iOS draws a single-line input off center with one. The box shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touchTarget,
    padding: 0,
    fontFamily: TEXT_STYLES.input.fontFamily,
    fontSize: TEXT_STYLES.input.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 96,
    maxHeight: 240,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
});
