import { useTranslation } from 'react-i18next';

import type { Metric } from '~common/api/types';
import { getMetricBand, getMetricValue, METRICS } from '~features/Monitoring/airQuality';
import { useColumnCount } from '~ui/hooks/useColumnCount';
import { useSpace } from '~ui/hooks/useSpace';
import { Grid } from '~ui/layouts/Grid';

import { MetricTile } from './MetricTile';

const WIDTH_PER_COLUMN = 118;
const MAX_COLUMN_COUNT = 3;

interface MetricTilesProps {
  spaceId: string;
  selectedMetric: Metric;
  onSelect: (metric: Metric) => void;
}

export function MetricTiles({ spaceId, selectedMetric, onSelect }: MetricTilesProps) {
  const { t } = useTranslation();
  const columnCount = Math.min(MAX_COLUMN_COUNT, useColumnCount(WIDTH_PER_COLUMN));
  const { space, isLive } = useSpace(spaceId);
  if (!space) return null;

  return (
    <Grid role="radiogroup" aria-label={t('monitoring.detail.readings')} columnCount={columnCount}>
      {METRICS.map(metric => (
        <MetricTile
          key={metric}
          metric={metric}
          value={getMetricValue(space, metric)}
          band={getMetricBand(space, metric)}
          isLive={isLive}
          selected={metric === selectedMetric}
          onPress={() => onSelect(metric)}
        />
      ))}
    </Grid>
  );
}
