import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ForegroundColor } from '~common/theme/palettes';
import { DISABLED_OPACITY, radius, sizes } from '~common/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ForegroundColor;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, onPress, color, disabled, style }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.round,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
