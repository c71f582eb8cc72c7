import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import type { Metric } from '~common/api/types';
import { formatMetricValue, METRIC_UNITS } from '~common/format/metrics';
import { spacing } from '~common/theme/tokens';
import { getMetricBand, getMetricValue } from '~features/Monitoring/airQuality';
import { SensorStatusPill } from '~ui/components/spaces/SensorStatusPill';
import { useSpace } from '~ui/hooks/useSpace';
import { Row } from '~ui/layouts/Row';
import { AppText } from '~ui/presentation/AppText';
import { BandPill } from '~ui/presentation/BandPill';
import { MetricValue } from '~ui/presentation/MetricValue';
import { SpaceCard } from '~ui/presentation/SpaceCard';

interface RankingRowProps {
  spaceId: string;
  metric: Metric;
}

export const RankingRow = memo(function RankingRow({ spaceId, metric }: RankingRowProps) {
  const navigation = useNavigation();
  const { space, isLive } = useSpace(spaceId);
  if (!space) return null;
  const band = getMetricBand(space, metric);

  return (
    <SpaceCard
      name={space.name}
      status={
        <Row gap={spacing.sm} wrap>
          <AppText variant="secondary" color="muted">
            {space.floor}
          </AppText>
          {isLive ? band && <BandPill band={band} /> : <SensorStatusPill spaceId={spaceId} />}
        </Row>
      }
      onPress={() => navigation.navigate('SpaceDetail', { spaceId, metric })}
    >
      <MetricValue
        value={formatMetricValue(metric, getMetricValue(space, metric))}
        unit={METRIC_UNITS[metric]}
        size="smallValue"
        color={isLive ? 'text' : 'muted'}
      />
    </SpaceCard>
  );
});
