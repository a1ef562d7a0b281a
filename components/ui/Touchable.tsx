import type { ReactElement, ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

type TouchableProps = Omit<
  PressableProps,
  'children' | 'style' | 'disabled' | 'onPress' | 'onLongPress' | 'onPressIn' | 'onPressOut'
> & {
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A button by default. Its press feedback is clipped to its border radius. */
export function Touchable({ onPress, children, ...props }: TouchableProps): ReactElement {
  return (
    <TouchableRipple borderless role="button" {...props} onPress={() => onPress()}>
      <>{children}</>
    </TouchableRipple>
  );
}
