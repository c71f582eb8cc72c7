import { useTranslation } from 'react-i18next';

import type { UnavailableReason } from '~common/api/types';
import { selectDeviceById, selectUnitById } from '~features/Site/siteSelectors';

import { useAppSelector } from './useAppSelector';
import { useTimestampFormat } from './useTimestampFormat';

/** Returns `Offline since 13:41`, `Fault E5` or `Hub offline`, and undefined without a `reason`. */
export function useUnavailableText(unitId: string, reason: UnavailableReason | null | undefined) {
  const { t } = useTranslation();
  const formatTimestamp = useTimestampFormat();
  const controller = useAppSelector(state => {
    const unit = reason && selectUnitById(state, unitId);
    return unit ? selectDeviceById(state, unit.controllerId) : undefined;
  });

  if (!reason) return undefined;
  if (reason === 'controller_fault' && controller?.faultCode) {
    return t('common.faultWithCode', { code: controller.faultCode });
  }
  if (reason === 'controller_offline' && controller?.status === 'offline' && controller.lastSeen) {
    return t('common.offlineSince', { time: formatTimestamp(controller.lastSeen) });
  }
  return t(`control.unavailable.${reason}.title`);
}
