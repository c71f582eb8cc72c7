import { useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useAppTheme } from '~common/theme/useAppTheme';

/** The mark of assets/source/mark.svg in the current theme's colours. */
export function LogoMark({ size = 88 }: { size?: number }) {
  const { colors } = useAppTheme();
  const gradientId = useId();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" fill="none">
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
          <Stop offset={0.45} stopColor={colors.primary} />
          <Stop offset={0.95} stopColor={colors.heat} />
        </LinearGradient>
      </Defs>
      <Path
        d="M20.3 84.7a42 42 0 1 1 59.4 0"
        stroke={`url(#${gradientId})`}
        strokeWidth={12}
        strokeLinecap="round"
      />
      <Circle cx={50} cy={13} r={3.6} fill={colors.gradientStart} />
      <Path
        d="M30 49c13-13 27 11 40-2M30 66c13-13 27 11 40-2"
        stroke={colors.text}
        strokeWidth={7}
        strokeLinecap="round"
      />
    </Svg>
  );
}
