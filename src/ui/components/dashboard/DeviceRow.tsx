import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '~common/format/joinDetails';
import { selectDeviceById, selectSpaceById } from '~features/Site/siteSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { useTimestampFormat } from '~ui/hooks/useTimestampFormat';
import { DEVICE_STATUS_APPEARANCES } from '~ui/presentation/appearances';
import { Card } from '~ui/presentation/Card';
import type { IconName } from '~ui/presentation/Icon';
import { IconCircle } from '~ui/presentation/IconCircle';
import { ListRow } from '~ui/presentation/ListRow';
import { Pill } from '~ui/presentation/Pill';

const KIND_ICONS = {
  hub: 'router-wireless',
  sensor: 'thermometer',
  controller: 'air-conditioner',
} satisfies Record<string, IconName>;

export const DeviceRow = memo(function DeviceRow({ deviceId }: { deviceId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatTimestamp = useTimestampFormat();
  const device = useAppSelector(state => selectDeviceById(state, deviceId));
  const space = useAppSelector(state =>
    device?.spaceId ? selectSpaceById(state, device.spaceId) : undefined
  );
  if (!device) return null;

  const { tone } = DEVICE_STATUS_APPEARANCES[device.status];
  const location = joinDetails(t(`common.deviceKinds.${device.kind}`), space?.floor, space?.name);
  const lastSeen = device.lastSeen
    ? t('monitoring.devices.lastSeen', { time: formatTimestamp(device.lastSeen) })
    : t('monitoring.devices.neverSeen');

  return (
    <Card padded={false}>
      <ListRow
        leading={<IconCircle icon={KIND_ICONS[device.kind]} tone={tone} />}
        title={device.name}
        subtitle={`${location}\n${lastSeen}`}
        trailing={device.faultCode && <Pill icon="wrench" tone={tone} label={device.faultCode} />}
        showChevron={space !== undefined && !device.faultCode}
        onPress={space && (() => navigation.navigate('SpaceDetail', { spaceId: space.id }))}
      />
    </Card>
  );
});
