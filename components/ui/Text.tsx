import type { ReactElement, ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import type { ColorName } from '@/constants/colors';
import { TEXT_STYLES, type TextVariant } from '@/constants/typography';

import { useColors } from './theme';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  children: ReactNode;
};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <PaperText
      {...props}
      style={[TEXT_STYLES[variant], { color: colors[color] }, align && { textAlign: align }, style]}
    />
  );
}
