import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Metric } from '~common/api/types';
import { spacing } from '~common/theme/tokens';
import { HISTORY_RANGES_HOURS, type HistoryHours } from '~features/Readings/readingsSlice';
import { useHistory } from '~ui/hooks/useHistory';
import { Row } from '~ui/layouts/Row';
import { Card } from '~ui/presentation/Card';
import { Chip } from '~ui/presentation/Chip';

import { ChartHeader } from './ChartHeader';
import { ChartPlaceholder } from './ChartPlaceholder';
import { HistoryChart } from './HistoryChart';

interface HistoryCardProps {
  spaceId: string;
  metric: Metric;
}

export const HistoryCard = memo(function HistoryCard({ spaceId, metric }: HistoryCardProps) {
  const { t } = useTranslation();
  const [hours, setHours] = useState<HistoryHours>(24);
  const { history, error, loadHistory } = useHistory(spaceId, hours);
  const title = t(`common.metrics.${metric}`);

  return (
    <Card style={styles.card}>
      {history?.readings.some(reading => reading[metric] !== null) ? (
        <HistoryChart
          key={`${metric}/${hours}`}
          title={title}
          history={history}
          hours={hours}
          metric={metric}
        />
      ) : (
        <>
          <ChartHeader title={title} />
          <ChartPlaceholder isLoaded={history !== undefined} error={error} onRetry={loadHistory} />
        </>
      )}
      <Row
        role="radiogroup"
        aria-label={t('monitoring.chart.range')}
        justify="center"
        gap={spacing.sm}
        wrap
      >
        {HISTORY_RANGES_HOURS.map(rangeHours => (
          <Chip
            key={rangeHours}
            label={t(`monitoring.chart.ranges.${rangeHours}`)}
            selected={rangeHours === hours}
            onPress={() => setHours(rangeHours)}
          />
        ))}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 6, paddingBottom: 6 },
});
