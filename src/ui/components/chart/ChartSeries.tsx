import { area, curveMonotoneX, line } from 'd3-shape';
import { memo } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { useAppTheme } from '~common/theme/useAppTheme';
import type { ChartPoint } from '~features/Readings/chartSeries';

import type { ChartScales } from './ChartAxes';
import type { GradientStop } from './gradientStops';

interface ChartSeriesProps extends ChartScales {
  segments: ChartPoint[][];
  stops: GradientStop[];
  gradientId: string;
}

export const ChartSeries = memo(function ChartSeries({
  scaleX,
  scaleY,
  segments,
  stops,
  gradientId,
}: ChartSeriesProps) {
  const { colors } = useAppTheme();
  const [bottom = 0, top = 0] = scaleY.range();
  const getX = (point: ChartPoint) => scaleX(point.atMs);
  const getY = (point: ChartPoint) => scaleY(point.value);
  const createLinePath = line(getX, getY).curve(curveMonotoneX);
  const createAreaPath = area(getX, bottom, getY).curve(curveMonotoneX);
  const paint = `url(#${gradientId})`;

  return (
    <G>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={bottom}
          y2={top}
        >
          {stops.map(({ offset, tone }, index) => (
            <Stop key={index} offset={offset} stopColor={colors[tone]} />
          ))}
        </LinearGradient>
      </Defs>
      <Path
        d={segments.map(segment => createAreaPath(segment)).join('')}
        fill={paint}
        opacity={0.13}
      />
      <Path
        testID="chart-line"
        d={segments.map(segment => createLinePath(segment)).join('')}
        fill="none"
        stroke={paint}
        strokeWidth={2.25}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
});
