import type { ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

export interface TouchableProps extends Omit<PressableProps, 'children' | 'style'> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  disabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  onPressIn?: () => void;
  onPressOut?: () => void;
}

/** The base of every control: a button role by default, with the platform's pressed feedback. */
export function Touchable({ children, onPress, onLongPress, ...pressableProps }: TouchableProps) {
  return (
    <TouchableRipple
      borderless
      role="button"
      {...pressableProps}
      // The press event is dropped so that an action creator never receives it as its payload.
      onPress={onPress && (() => onPress())}
      onLongPress={onLongPress && (() => onLongPress())}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
