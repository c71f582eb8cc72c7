import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { selectIsOffline } from '~features/Connectivity/connectivitySlice';
import { selectDevicesByStatus } from '~features/Monitoring/equipmentSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { Notice } from '~ui/presentation/Notice';

/** Names the one cause of many missing readings and disabled units. For managers only. */
export function HubOfflineNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  const hubs = useAppSelector(
    state => selectDevicesByStatus(state, 'offline').filter(device => device.kind === 'hub'),
    shallowEqual
  );
  const [firstHub] = hubs;
  if (!firstHub || isOffline) return null;

  return (
    <Notice
      icon="router-wireless-off"
      tone="fair"
      title={
        hubs.length === 1
          ? t('monitoring.hubOffline.singleTitle', { name: firstHub.name })
          : t('monitoring.hubOffline.multipleTitle', { count: hubs.length })
      }
      message={t('monitoring.hubOffline.message')}
      action={{
        label: t('monitoring.hubOffline.action'),
        onPress: () => navigation.navigate('DeviceList', { filter: 'offline' }),
      }}
    />
  );
}
