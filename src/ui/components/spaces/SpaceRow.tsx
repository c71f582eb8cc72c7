import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { getMetricValue } from '~features/Monitoring/airQuality';
import { useEffectiveWidth } from '~ui/hooks/useEffectiveWidth';
import { useSpace } from '~ui/hooks/useSpace';
import { SpaceCard } from '~ui/presentation/SpaceCard';
import { Temperature } from '~ui/presentation/Temperature';
import { TrendLine } from '~ui/presentation/TrendLine';

import { SpaceStatus } from './SpaceStatus';

const WIDTH_WITHOUT_TREND = 276;
const MIN_TREND_WIDTH = 40;
const MAX_TREND_WIDTH = 72;

export const SpaceRow = memo(function SpaceRow({ spaceId }: { spaceId: string }) {
  const navigation = useNavigation();
  const trendWidth = Math.min(MAX_TREND_WIDTH, useEffectiveWidth() - WIDTH_WITHOUT_TREND);
  const { space, isLive } = useSpace(spaceId);
  if (!space) return null;

  return (
    <SpaceCard
      name={space.name}
      status={<SpaceStatus space={space} isLive={isLive} />}
      onPress={() => navigation.navigate('SpaceDetail', { spaceId })}
    >
      {trendWidth >= MIN_TREND_WIDTH && (
        <TrendLine values={space.tempTrend} width={trendWidth} height={30} muted={!isLive} />
      )}
      <Temperature valueC={getMetricValue(space, 'tempC')} color={isLive ? 'text' : 'muted'} />
    </SpaceCard>
  );
});
