import { useId, useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line } from 'react-native-svg';

import { joinDetails } from '~common/format/joinDetails';
import { formatMetricValue, formatMetricWithUnit } from '~common/format/metrics';
import { useAppTheme } from '~common/theme/useAppTheme';
import { findNearestIndex } from '~features/Readings/chartSeries';
import { useTimestampFormat } from '~ui/hooks/useTimestampFormat';
import { ADJUSTABLE_ACTIONS } from '~ui/presentation/adjustableActions';

import { ChartAxes } from './ChartAxes';
import { ChartHeader } from './ChartHeader';
import { ChartSeries } from './ChartSeries';
import { createScrubGesture } from './createScrubGesture';
import { CHART_HEIGHT, useChartGeometry, type ChartSource } from './useChartGeometry';

const SCREEN_READER_STEP_COUNT = 24;

/** One metric's history. Touching it, or adjusting it with a screen reader, reads a value. */
export function HistoryChart({ title, ...source }: ChartSource & { title: string }) {
  const { metric } = source;
  const { colors } = useAppTheme();
  const formatTimestamp = useTimestampFormat();
  const gradientId = useId();
  const { width, segments, points, valueRange, stops, scaleX, scaleY, ...axes } =
    useChartGeometry(source);
  const [selectedAtMs, setSelectedAtMs] = useState<number | null>(null);

  const hasSelection = selectedAtMs !== null;
  const index = hasSelection ? findNearestIndex(points, selectedAtMs) : points.length - 1;
  const point = points[index];
  if (!point) return null;

  const [x, y] = [scaleX(point.atMs), scaleY(point.value)];
  const [plotBottom, plotTop] = scaleY.range();
  const pointText = joinDetails(
    formatTimestamp(point.atMs),
    formatMetricWithUnit(metric, point.value)
  );
  const rangeText = `${formatMetricValue(metric, valueRange[0])} – ${formatMetricWithUnit(metric, valueRange[1])}`;

  const scrubGesture = createScrubGesture(touchX => setSelectedAtMs(scaleX.invert(touchX)));

  function selectAdjacentPoint({ nativeEvent }: AccessibilityActionEvent) {
    const step = Math.ceil(points.length / SCREEN_READER_STEP_COUNT);
    const nextIndex =
      nativeEvent.actionName === 'increment'
        ? Math.min(index + step, points.length - 1)
        : Math.max(index - step, 0);
    setSelectedAtMs(points[nextIndex]?.atMs ?? null);
  }

  return (
    <>
      <ChartHeader
        title={title}
        detail={hasSelection ? pointText : rangeText}
        isDetailEmphasized={hasSelection}
      />
      <GestureDetector gesture={scrubGesture} touchAction="pan-y">
        <View
          accessible
          collapsable={false}
          accessibilityRole="adjustable"
          aria-label={title}
          aria-valuetext={pointText}
          accessibilityActions={ADJUSTABLE_ACTIONS}
          onAccessibilityAction={selectAdjacentPoint}
        >
          <Svg width={width} height={CHART_HEIGHT}>
            <ChartAxes
              {...axes}
              scaleX={scaleX}
              scaleY={scaleY}
              width={width}
              height={CHART_HEIGHT}
            />
            <ChartSeries
              scaleX={scaleX}
              scaleY={scaleY}
              segments={segments}
              stops={stops}
              gradientId={gradientId}
            />
            {hasSelection && (
              <Line x1={x} x2={x} y1={plotTop} y2={plotBottom} stroke={colors.muted} />
            )}
            <Circle
              cx={x}
              cy={y}
              r={5}
              fill={`url(#${gradientId})`}
              stroke={colors.surface}
              strokeWidth={2}
            />
          </Svg>
        </View>
      </GestureDetector>
    </>
  );
}
