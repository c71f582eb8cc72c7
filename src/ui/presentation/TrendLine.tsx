import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import { memo, useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { applyOpacity } from '~common/theme/colorMixing';
import { useAppTheme } from '~common/theme/useAppTheme';

const STROKE_WIDTH = 2;
// A narrower range would magnify sensor noise into large swings.
const MIN_RANGE_C = 2;

interface TrendLineProps {
  /** Temperatures, oldest first. Null leaves a gap. */
  values: (number | null)[];
  width: number;
  height: number;
  muted?: boolean;
}

function createTrendPath({ values, width, height }: TrendLineProps): string | null {
  const knownValues = values.filter(value => value !== null);
  if (knownValues.length === 0) return null;

  const [min, max] = [Math.min(...knownValues), Math.max(...knownValues)];
  const padding = Math.max(0, MIN_RANGE_C - (max - min)) / 2;
  const scaleX = scaleLinear([0, values.length - 1], [STROKE_WIDTH, width - STROKE_WIDTH]);
  const scaleY = scaleLinear([min - padding, max + padding], [height - STROKE_WIDTH, STROKE_WIDTH]);

  return line<number | null>()
    .defined(value => value !== null)
    .x((_, index) => scaleX(index))
    .y(value => scaleY(value ?? min))
    .curve(curveMonotoneX)(values);
}

/** A temperature sparkline, shaded from cool at the bottom to warm at the top. */
export const TrendLine = memo(function TrendLine(props: TrendLineProps) {
  const { width, height, muted } = props;
  const { colors } = useAppTheme();
  const gradientId = useId();
  const path = createTrendPath(props);

  return (
    <Svg aria-hidden width={width} height={height}>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={0}
          y2={height}
        >
          <Stop offset={0.15} stopColor={colors.heat} />
          <Stop offset={0.85} stopColor={colors.primary} />
        </LinearGradient>
      </Defs>
      {path && (
        <Path
          d={path}
          fill="none"
          stroke={muted ? applyOpacity(colors.muted, 0.6) : `url(#${gradientId})`}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
});
