import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatMetricValue, METRIC_UNITS } from '~common/format/metrics';
import { radius, spacing } from '~common/theme/tokens';
import { selectAverage } from '~features/Monitoring/climateSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { Row } from '~ui/layouts/Row';
import { AppText } from '~ui/presentation/AppText';
import { MetricValue } from '~ui/presentation/MetricValue';
import { Temperature } from '~ui/presentation/Temperature';
import { Touchable } from '~ui/presentation/Touchable';

export function SiteAverages() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tempC = useAppSelector(state => selectAverage(state, 'tempC'));
  const humidityPct = useAppSelector(state => selectAverage(state, 'humidityPct'));

  return (
    <Row align="flex-end" justify="space-between" gap={0} wrap style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('SpaceRanking', { metric: 'tempC' })}
        style={styles.temperature}
      >
        <AppText variant="secondary" color="muted">
          {t('monitoring.dashboard.averageTemperature')}
        </AppText>
        <Temperature valueC={tempC} size="large" />
      </Touchable>
      <Touchable
        onPress={() => navigation.navigate('SpaceRanking', { metric: 'humidityPct' })}
        style={styles.humidity}
      >
        <AppText variant="secondary" color="muted">
          {t('common.metrics.humidityPct')}
        </AppText>
        <MetricValue
          value={formatMetricValue('humidityPct', humidityPct)}
          unit={METRIC_UNITS.humidityPct}
        />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.sm, marginVertical: -spacing.xs },
  temperature: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    borderRadius: radius.tile,
  },
  humidity: { alignItems: 'flex-end', padding: spacing.sm, borderRadius: radius.tile },
});
