import type { UnavailableReason } from '~common/api/types';
import type { OutcomeCategory } from '~features/Commands/outcomes';
import { DEVICE_STATUS_APPEARANCES, type Appearance } from '~ui/presentation/appearances';

export const OUTCOME_APPEARANCES: Record<OutcomeCategory, Appearance> = {
  ok: { icon: 'check', tone: 'good' },
  pending: { icon: 'progress-clock', tone: 'primary' },
  skipped: { icon: 'debug-step-over', tone: 'fair' },
  failed: { icon: 'alert-circle-outline', tone: 'poor' },
  unknown: { icon: 'help-circle-outline', tone: 'fair' },
};

export const UNAVAILABLE_APPEARANCES: Record<UnavailableReason, Appearance> = {
  hub_offline: { icon: 'router-wireless-off', tone: 'muted' },
  controller_offline: DEVICE_STATUS_APPEARANCES.offline,
  controller_fault: DEVICE_STATUS_APPEARANCES.fault,
};

export const POWER_OFF_APPEARANCE: Appearance = { icon: 'power', tone: 'muted' };
