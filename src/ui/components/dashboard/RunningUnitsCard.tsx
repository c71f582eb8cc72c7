import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { formatNumber } from '~common/format/numbers';
import { selectUnitCounts } from '~features/Monitoring/equipmentSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { StatCard } from '~ui/presentation/StatCard';

export function RunningUnitsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runningCount, totalCount, unavailableCount } = useAppSelector(
    selectUnitCounts,
    shallowEqual
  );

  return (
    <StatCard
      icon="fan"
      tone={runningCount > 0 ? 'primary' : 'muted'}
      label={t('monitoring.dashboard.running')}
      value={formatNumber(runningCount)}
      unit={t('monitoring.dashboard.ofTotal', { total: formatNumber(totalCount) })}
      detail={
        unavailableCount > 0
          ? t('monitoring.dashboard.unavailableUnits', { count: unavailableCount })
          : t('monitoring.dashboard.idleUnits', { count: totalCount - runningCount })
      }
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Control', params: { filter: 'running' } })
      }
    />
  );
}
