import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Metric } from '~common/api/types';
import { joinDetails } from '~common/format/joinDetails';
import { formatRelativeTime } from '~common/format/times';
import type { ScreenProps } from '~common/navigation/screenProps';
import { getMostRelevantMetric } from '~features/Monitoring/airQuality';
import { AutoModeCard } from '~ui/components/automation/AutoModeCard';
import { HistoryCard } from '~ui/components/chart/HistoryCard';
import { WeatherCard } from '~ui/components/site/WeatherCard';
import { MetricTiles } from '~ui/components/spaces/MetricTiles';
import { SensorNotice } from '~ui/components/spaces/SensorNotice';
import { SpaceUnits } from '~ui/components/spaces/SpaceUnits';
import { useNow } from '~ui/hooks/useNow';
import { useSiteRefreshControl } from '~ui/hooks/useSiteRefreshControl';
import { useSpace } from '~ui/hooks/useSpace';
import { DetailScreen } from '~ui/layouts/DetailScreen';
import { ScrollContent } from '~ui/layouts/ScrollContent';
import { BandPill } from '~ui/presentation/BandPill';
import { Button } from '~ui/presentation/Button';
import { RemovedRecordScreen } from '~ui/screens/RemovedRecordScreen';

export function SpaceDetailScreen({ navigation, route }: ScreenProps<'SpaceDetail'>) {
  const { t } = useTranslation();
  const { spaceId } = route.params;
  const nowMs = useNow();
  const refreshControl = useSiteRefreshControl();
  const { space, isLive } = useSpace(spaceId);
  const [metric, setMetric] = useState<Metric>(
    () => route.params.metric ?? getMostRelevantMetric(space)
  );

  if (!space) return <RemovedRecordScreen recordType="space" onBack={navigation.goBack} />;

  const readingAt = space.latestReading?.at;
  return (
    <DetailScreen
      title={space.name}
      subtitle={joinDetails(
        space.floor,
        readingAt &&
          t('monitoring.detail.updated', { time: formatRelativeTime(t, readingAt, nowMs) })
      )}
      onBack={navigation.goBack}
      trailing={isLive && space.airQuality && <BandPill band={space.airQuality} />}
      footer={
        <Button
          icon="message-plus-outline"
          label={t('monitoring.detail.sendFeedback')}
          onPress={() => navigation.navigate('ComposeFeedback', { spaceId })}
        />
      }
    >
      <ScrollContent refreshControl={refreshControl}>
        <SensorNotice spaceId={spaceId} readingAt={readingAt} />
        <MetricTiles spaceId={spaceId} selectedMetric={metric} onSelect={setMetric} />
        <HistoryCard spaceId={spaceId} metric={metric} />
        <WeatherCard />
        <SpaceUnits unitIds={space.unitIds} />
        <AutoModeCard spaceId={spaceId} />
      </ScrollContent>
    </DetailScreen>
  );
}
