import { StyleSheet, View } from 'react-native';

import { getTintColor } from '~common/theme/colorMixing';
import { radius } from '~common/theme/tokens';
import { useAppTheme } from '~common/theme/useAppTheme';

import type { Appearance } from './appearances';
import { Icon } from './Icon';

export const ICON_CIRCLE_SIZE = 36;
const ICON_SIZE_RATIO = 0.56;

export function IconCircle({
  icon,
  tone,
  size = ICON_CIRCLE_SIZE,
}: Appearance & { size?: number }) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: getTintColor(colors, tone) },
      ]}
    >
      <Icon name={icon} color={tone} size={Math.round(size * ICON_SIZE_RATIO)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
