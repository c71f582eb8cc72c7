import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useAppTheme } from '~common/theme/useAppTheme';

import type { Appearance } from './appearances';
import { Icon } from './Icon';

const RING_RADII = [100, 75, 50];
const AIRFLOW_PATH =
  'M4 138c14-9 26 7 42-1M16 154c14-9 26 7 42-1M152 50c14-9 26 7 42-1M162 66c11-7 21 5 34-1';
const ICON_SIZE_RATIO = 0.29;

/** An icon inside concentric rings that are crossed by lines of moving air. */
export function Illustration({ icon, tone, size = 168 }: Appearance & { size?: number }) {
  const color = useAppTheme().colors[tone];

  return (
    <View aria-hidden style={[styles.illustration, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 200 200" style={StyleSheet.absoluteFill}>
        {RING_RADII.map(ringRadius => (
          <Circle key={ringRadius} cx={100} cy={100} r={ringRadius} fill={color} opacity={0.08} />
        ))}
        <Path
          d={AIRFLOW_PATH}
          fill="none"
          stroke={color}
          strokeWidth={3}
          strokeLinecap="round"
          opacity={0.5}
        />
      </Svg>
      <Icon name={icon} color={tone} size={Math.round(size * ICON_SIZE_RATIO)} />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', justifyContent: 'center' },
});
