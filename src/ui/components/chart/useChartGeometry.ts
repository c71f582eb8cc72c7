import { scaleLinear } from 'd3-scale';
import { millisecondsInHour } from 'date-fns/constants';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Metric } from '~common/api/types';
import { spacing } from '~common/theme/tokens';
import { isAirQualityMetric } from '~features/Monitoring/airQuality';
import { createTimeTicks, createValueAxis } from '~features/Readings/chartAxes';
import { getValueRange, splitIntoSegments } from '~features/Readings/chartSeries';
import type { History, HistoryHours } from '~features/Readings/readingsSlice';
import { selectSite } from '~features/Site/siteSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { useTimeLocale } from '~ui/hooks/useTimeLocale';

import { createGradientStops } from './gradientStops';

export const CHART_HEIGHT = 156;
const PLOT_INSETS = { top: 8, right: 6, bottom: 22, left: 38 };
const CARD_INSET = spacing.screen + spacing.card + 1;

export interface ChartSource {
  history: History;
  hours: HistoryHours;
  metric: Metric;
}

/** Computes everything that a touch does not change, so that dragging redraws only the marker. */
export function useChartGeometry({ history, hours, metric }: ChartSource) {
  const locale = useTimeLocale();
  const width = useWindowDimensions().width - 2 * CARD_INSET;
  const thresholds = useAppSelector(state =>
    isAirQualityMetric(metric) ? selectSite(state)?.airQualityThresholds[metric] : undefined
  );

  return useMemo(() => {
    const segments = splitIntoSegments(history.readings, metric);
    const points = segments.flat();
    const valueRange = getValueRange(points);
    const valueAxis = createValueAxis(metric, valueRange, thresholds);
    const timeDomain = [history.endMs - hours * millisecondsInHour, history.endMs];
    return {
      width,
      segments,
      points,
      valueRange,
      gridLines: valueAxis.gridLines,
      stops: createGradientStops(metric, valueAxis),
      timeTicks: createTimeTicks(history.endMs, hours, locale),
      // Clamped because the phone's clock, which sets `endMs`, may differ from the server's.
      scaleX: scaleLinear(timeDomain, [PLOT_INSETS.left, width - PLOT_INSETS.right]).clamp(true),
      scaleY: scaleLinear(valueAxis.domain, [CHART_HEIGHT - PLOT_INSETS.bottom, PLOT_INSETS.top]),
    };
  }, [history, hours, locale, metric, thresholds, width]);
}
