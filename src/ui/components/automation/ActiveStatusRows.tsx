import { useTranslation } from 'react-i18next';

import type { AutoModePause, AutoModeStatus } from '~common/api/types';
import { formatSetpoint } from '~common/format/numbers';
import { formatCurrentReason, formatPause } from '~features/Automation/autoModeText';
import { selectIsManager, selectUnitById } from '~features/Site/siteSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { useTimeLocale } from '~ui/hooks/useTimeLocale';
import { IconCircle } from '~ui/presentation/IconCircle';
import { ListRow } from '~ui/presentation/ListRow';

/** The unit list already shows a unit that is off or out of reach. */
const EXPLAINED_CAUSES: AutoModePause['cause'][] = ['manual_change', 'mode_mismatch'];

function PausedUnitRow({ unitId, pause }: { unitId: string; pause: AutoModePause }) {
  const { t } = useTranslation();
  const locale = useTimeLocale();
  const name = useAppSelector(state => selectUnitById(state, unitId)?.name);
  if (!name) return null;
  return (
    <ListRow
      leading={<IconCircle icon="pause" tone="fair" />}
      title={name}
      subtitle={formatPause(t, pause, locale)}
    />
  );
}

export function ActiveStatusRows({ status }: { status: AutoModeStatus & { state: 'active' } }) {
  const { t } = useTranslation();
  const isManager = useAppSelector(selectIsManager);
  const { reason, pausedUnits, presetAdvice } = status;

  return (
    <>
      <ListRow
        leading={<IconCircle icon="target" tone="good" />}
        title={t('automation.status.aiming', { target: formatSetpoint(reason.targetC) })}
        subtitle={formatCurrentReason(t, reason)}
      />
      {pausedUnits
        .filter(({ pause }) => EXPLAINED_CAUSES.includes(pause.cause))
        .map(pausedUnit => (
          <PausedUnitRow key={pausedUnit.unitId} {...pausedUnit} />
        ))}
      {isManager && presetAdvice && (
        <ListRow
          leading={<IconCircle icon="lightbulb-on-outline" tone="fair" />}
          title={t(`automation.advice.${presetAdvice}.title`)}
          subtitle={t(`automation.advice.${presetAdvice}.message`)}
        />
      )}
    </>
  );
}
