import type { DeviceRow } from '../../db/schema/devices.js';
import { getDeviceStatus } from '../../modules/devices/deviceView.js';
import { useTranslate } from '../ui/pageContext.js';
import { Pill } from '../ui/Pill.js';
import { translateDevices } from './translations.js';

export const STATUS_TONES = { online: 'good', offline: 'fair', fault: 'poor' } as const;

export function StatusPill({ device }: { device: DeviceRow }) {
  const t = useTranslate(translateDevices);
  const status = getDeviceStatus(device);
  if (status === 'offline' && device.lastSeen === null) {
    return <Pill tone="neutral" label={t('neverSeen')} />;
  }
  const label = device.faultCode ? `${t(status)} ${device.faultCode}` : t(status);
  return <Pill tone={STATUS_TONES[status]} label={label} />;
}
