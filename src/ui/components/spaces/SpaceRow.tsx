import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '~common/theme/tokens';
import { getMetricValue } from '~features/Monitoring/airQuality';
import { useEffectiveWidth } from '~ui/hooks/useEffectiveWidth';
import { useSpace } from '~ui/hooks/useSpace';
import { AppText } from '~ui/presentation/AppText';
import { Card } from '~ui/presentation/Card';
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
    <Card onPress={() => navigation.navigate('SpaceDetail', { spaceId })} style={styles.card}>
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={2}>
          {space.name}
        </AppText>
        <SpaceStatus space={space} isLive={isLive} />
      </View>
      {trendWidth >= MIN_TREND_WIDTH && (
        <TrendLine values={space.tempTrend} width={trendWidth} height={30} muted={!isLive} />
      )}
      <Temperature valueC={getMetricValue(space, 'tempC')} color={isLive ? 'text' : 'muted'} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xs },
});
