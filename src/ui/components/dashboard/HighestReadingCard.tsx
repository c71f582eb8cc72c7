import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { joinDetails } from '~common/format/joinDetails';
import { formatMetricValue, METRIC_UNITS } from '~common/format/metrics';
import { selectHighestReading } from '~features/Monitoring/climateSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { StatCard } from '~ui/presentation/StatCard';

const METRIC_ICONS = { co2Ppm: 'molecule-co2', pm25: 'blur' } as const;

export function HighestReadingCard({ metric }: { metric: keyof typeof METRIC_ICONS }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const highest = useAppSelector(state => selectHighestReading(state, metric), shallowEqual);

  return (
    <StatCard
      icon={METRIC_ICONS[metric]}
      tone={highest?.band ?? 'muted'}
      label={t('monitoring.dashboard.highest', { metric: t(`common.metrics.${metric}`) })}
      value={formatMetricValue(metric, highest?.value ?? null)}
      unit={METRIC_UNITS[metric]}
      detail={
        highest
          ? joinDetails(highest.spaceName, highest.band && t(`common.bands.${highest.band}`))
          : t('common.noValue')
      }
      onPress={() => navigation.navigate('SpaceRanking', { metric })}
    />
  );
}
