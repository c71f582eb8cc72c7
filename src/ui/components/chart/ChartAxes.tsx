import type { ScaleLinear } from 'd3-scale';
import { G, Line, Text } from 'react-native-svg';

import { formatNumber } from '~common/format/numbers';
import { applyOpacity } from '~common/theme/colorMixing';
import { fontFamilies } from '~common/theme/typography';
import { useAppTheme } from '~common/theme/useAppTheme';
import type { TimeTick, ValueAxis } from '~features/Readings/chartAxes';

const LABEL_FONT_SIZE = 11;
const LABEL_GAP = 6;
const TIME_LABEL_HALF_WIDTH = 20;

export interface ChartScales {
  scaleX: ScaleLinear<number, number>;
  scaleY: ScaleLinear<number, number>;
}

interface ChartAxesProps extends ChartScales {
  gridLines: ValueAxis['gridLines'];
  timeTicks: TimeTick[];
  width: number;
  height: number;
}

export function ChartAxes({ scaleX, scaleY, gridLines, timeTicks, width, height }: ChartAxesProps) {
  const { colors } = useAppTheme();
  const [left = 0, right = 0] = scaleX.range();
  const visibleTimeTicks = timeTicks.filter(
    ({ atMs }) => scaleX(atMs) + TIME_LABEL_HALF_WIDTH <= width
  );
  const labelProps = {
    fill: colors.muted,
    fontFamily: fontFamilies.regular,
    fontSize: LABEL_FONT_SIZE,
  };

  return (
    <G>
      {gridLines.map(({ value, band }) => (
        <G key={value} transform={`translate(0 ${scaleY(value)})`}>
          <Line
            x1={left}
            x2={right}
            stroke={band ? applyOpacity(colors[band], 0.6) : colors.border}
            strokeDasharray={band && '3 4'}
          />
          <Text {...labelProps} x={left - LABEL_GAP} y={LABEL_FONT_SIZE / 3} textAnchor="end">
            {formatNumber(value)}
          </Text>
        </G>
      ))}
      {visibleTimeTicks.map(({ atMs, label }) => (
        <Text
          key={atMs}
          {...labelProps}
          x={scaleX(atMs)}
          y={height - LABEL_GAP / 2}
          textAnchor="middle"
        >
          {label}
        </Text>
      ))}
    </G>
  );
}
