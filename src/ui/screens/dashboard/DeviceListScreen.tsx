import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { DeviceFilter } from '~common/navigation/routes';
import type { ScreenProps } from '~common/navigation/screenProps';
import { selectDevicesByStatus } from '~features/Monitoring/equipmentSelectors';
import { DeviceRow } from '~ui/components/dashboard/DeviceRow';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { useSiteRefreshControl } from '~ui/hooks/useSiteRefreshControl';
import { DetailScreen } from '~ui/layouts/DetailScreen';
import { scrollContentProps } from '~ui/layouts/scrollContentProps';
import { EmptyState } from '~ui/presentation/EmptyState';
import { SegmentedControl } from '~ui/presentation/SegmentedControl';

const FILTERS: DeviceFilter[] = ['fault', 'offline'];

export function DeviceListScreen({ navigation, route }: ScreenProps<'DeviceList'>) {
  const { t } = useTranslation();
  const { filter } = route.params;
  const refreshControl = useSiteRefreshControl();
  const devices = {
    fault: useAppSelector(state => selectDevicesByStatus(state, 'fault')),
    offline: useAppSelector(state => selectDevicesByStatus(state, 'offline')),
  };

  return (
    <DetailScreen title={t('monitoring.devices.title')} onBack={navigation.goBack}>
      <FlatList
        {...scrollContentProps}
        data={devices[filter]}
        renderItem={({ item }) => <DeviceRow deviceId={item.id} />}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <SegmentedControl
            label={t('monitoring.devices.status')}
            options={FILTERS.map(value => ({
              value,
              label: t(`monitoring.devices.${value}.filter`, { count: devices[value].length }),
            }))}
            value={filter}
            onChange={value => navigation.setParams({ filter: value })}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon="check-circle-outline"
            tone="good"
            title={t(`monitoring.devices.${filter}.emptyTitle`)}
            message={t(`monitoring.devices.${filter}.emptyMessage`)}
            action={{
              label: t('common.actions.goBack'),
              variant: 'tonal',
              onPress: navigation.goBack,
            }}
          />
        }
      />
    </DetailScreen>
  );
}
