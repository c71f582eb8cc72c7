import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { joinDetails } from '~common/format/joinDetails';
import { formatNumber } from '~common/format/numbers';
import { selectDevicesByStatus } from '~features/Monitoring/equipmentSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { StatCard } from '~ui/presentation/StatCard';

export function FaultsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const devices = useAppSelector(state => selectDevicesByStatus(state, 'fault'), shallowEqual);
  const offlineCount = useAppSelector(state => selectDevicesByStatus(state, 'offline').length);
  const [firstDevice] = devices;
  // An offline device cannot report a fault, so "None reported" would suggest that all is well.
  const hasOnlyOfflineDevices = !firstDevice && offlineCount > 0;

  function describeFaults() {
    if (hasOnlyOfflineDevices)
      return t('monitoring.dashboard.offlineDevices', { count: offlineCount });
    if (!firstDevice) return t('monitoring.dashboard.noFaults');
    if (devices.length === 1) return joinDetails(firstDevice.name, firstDevice.faultCode);
    return t('monitoring.dashboard.moreFaults', {
      name: firstDevice.name,
      count: devices.length - 1,
    });
  }

  return (
    <StatCard
      icon="wrench"
      tone={firstDevice ? 'poor' : 'muted'}
      label={t('monitoring.dashboard.faults')}
      value={formatNumber(devices.length)}
      unit={t('monitoring.dashboard.devices', { count: devices.length })}
      detail={describeFaults()}
      onPress={() =>
        navigation.navigate('DeviceList', { filter: hasOnlyOfflineDevices ? 'offline' : 'fault' })
      }
    />
  );
}
