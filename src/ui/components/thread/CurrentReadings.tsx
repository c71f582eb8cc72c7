import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Metric } from '~common/api/types';
import { joinDetails } from '~common/format/joinDetails';
import { formatMetricWithUnit } from '~common/format/metrics';
import { sizes, spacing } from '~common/theme/tokens';
import { useSpace } from '~ui/hooks/useSpace';
import { AppText } from '~ui/presentation/AppText';
import { Card } from '~ui/presentation/Card';
import { Icon } from '~ui/presentation/Icon';

const METRICS: Metric[] = ['tempC', 'humidityPct', 'co2Ppm'];

export function CurrentReadings({ spaceId }: { spaceId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { space, isLive } = useSpace(spaceId);
  if (!space) return null;

  const reading = isLive ? space.latestReading : null;
  const summary = joinDetails(
    ...METRICS.map(metric => {
      const value = reading?.[metric] ?? null;
      return value !== null && formatMetricWithUnit(metric, value);
    })
  );

  return (
    <Card onPress={() => navigation.navigate('SpaceDetail', { spaceId })} style={styles.card}>
      <View style={styles.text}>
        <AppText variant="secondary" color="muted">
          {t('feedback.thread.now')}
        </AppText>
        <AppText variant="label" color={summary ? 'text' : 'muted'}>
          {summary || t('feedback.thread.noLiveReading')}
        </AppText>
      </View>
      <Icon name="chevron-right" size={22} color="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.screen,
    marginBottom: spacing.gap,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
  },
});
