import type { TFunction } from 'i18next';

import { formatSetpoint } from '~common/format/numbers';
import { getErrorMessage } from '~common/translations/getErrorMessage';

import { type CommandChange, getPowerOnlyValue } from './commandChange';
import { findUnavailableReason, type Outcome, type OutcomeCounts } from './outcomes';
import { formatUnitSummary } from './settingsText';
import type { UnitStatus } from './unitStatus';

const REJECTION_CODES = [
  'unsupported_mode',
  'unsupported_fan',
  'unsupported_setpoint',
  'unit_unavailable',
] as const;

function formatRejection(t: TFunction, errorCode: Outcome['errorCode']): string {
  const knownCode = REJECTION_CODES.find(code => code === errorCode);
  if (knownCode) return t(`control.rejections.${knownCode}`);
  // An installer can look up a manufacturer's own code.
  return errorCode
    ? t('control.rejections.otherCode', { code: errorCode })
    : t('control.rejections.noCode');
}

/** Explains why a command that has ended was not confirmed. */
export function formatProblem(t: TFunction, outcome: Outcome): string {
  const { status, errorCode } = outcome;
  const unavailableReason = findUnavailableReason(outcome);
  if (unavailableReason) return t(`control.unavailable.${unavailableReason}.title`);
  if (status === 'rejected') return formatRejection(t, errorCode);
  if (status === 'timeout') return t('control.problems.timeout');
  if (status !== 'unsent') return t('control.problems.unknown');
  if (errorCode === 'offline') return t('control.problems.offline');
  return t('control.problems.refused', { reason: getErrorMessage(t, errorCode ?? 'unknown') });
}

/** Like `formatProblem`, and without an answer also gives the unit's last confirmed state. */
export function formatUnitProblem(t: TFunction, { unit, change }: UnitStatus, outcome: Outcome) {
  if (outcome.status === 'unknown') {
    return t('control.problems.unknownWithState', { state: formatUnitSummary(t, unit) });
  }
  if (outcome.status !== 'timeout') return formatProblem(t, outcome);
  if (!unit.power) return t('control.timeouts.stillOff');
  const { power, setpointC = unit.setpointC } = change?.settings ?? {};
  if (power === false) return t('control.timeouts.stillOn');
  if (setpointC === unit.setpointC || unit.mode === 'fan') return t('control.timeouts.unchanged');
  return t('control.timeouts.stillAt', { setpoint: formatSetpoint(unit.setpointC) });
}

/** A bulk request either switches the power or applies a preset. */
export function getBulkAction(change: CommandChange) {
  const power = getPowerOnlyValue(change);
  if (power === undefined) return 'preset';
  return power ? 'on' : 'off';
}

/** Formats `18 turned off, 2 skipped`. */
export function formatOutcomeCounts(t: TFunction, change: CommandChange, counts: OutcomeCounts) {
  const preset = change.preset?.name;
  const okText = t(`control.results.ok.${getBulkAction(change)}`, { count: counts.ok, preset });
  const problemTexts = (['failed', 'unknown', 'skipped'] as const)
    .filter(category => counts[category] > 0)
    .map(category => t(`control.results.${category}`, { count: counts[category] }));
  return (counts.ok > 0 ? [okText, ...problemTexts] : problemTexts).join(', ');
}
