import { type DeviceStatus, deviceStatusSchema } from '../../modules/devices/schemas.js';
import { STATUS_TONES } from '../devices/StatusPill.js';
import { useTranslate } from '../ui/pageContext.js';
import { Pill } from '../ui/Pill.js';
import { translateSites } from './translations.js';

export function StatusCounts({ counts }: { counts: Record<DeviceStatus, number> }) {
  const t = useTranslate(translateSites);
  return (
    <div class="actions">
      {deviceStatusSchema.options
        .filter(status => counts[status] > 0)
        .map(status => (
          <Pill tone={STATUS_TONES[status]} label={t(status, { count: counts[status] })} />
        ))}
    </div>
  );
}
