import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { selectDraftSetpoint } from '~features/Commands/commandSelectors';
import { getOutcomeCategory } from '~features/Commands/outcomes';
import { setpointEdited } from '~features/Commands/requestsSlice';
import type { UnitStatus } from '~features/Commands/unitStatus';
import { OUTCOME_APPEARANCES } from '~ui/components/control/controlAppearances';
import { useUnitControls } from '~ui/components/control/useUnitControls';
import { SetpointDial } from '~ui/components/dial/SetpointDial';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { useSpace } from '~ui/hooks/useSpace';
import { MODE_APPEARANCES } from '~ui/presentation/appearances';
import { Pill } from '~ui/presentation/Pill';

export function UnitDial({ status: { unit, settings, outcome } }: { status: UnitStatus }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isDisabled } = useUnitControls(unit);
  const { space, isLive } = useSpace(unit.spaceId);
  const draftC = useAppSelector(state => selectDraftSetpoint(state, unit.id));
  const { power, mode } = settings;

  // The last command's outcome says nothing about a draft, or about a unit that is out of reach.
  const isOutcomeCurrent = draftC === undefined && !isDisabled;
  const category = outcome && isOutcomeCurrent ? getOutcomeCategory(outcome) : undefined;
  const runningCaption = t(
    isDisabled ? 'control.dial.lastKnown' : `control.dial.activities.${mode}`
  );

  return (
    <SetpointDial
      setpointC={draftC ?? settings.setpointC}
      stepC={unit.setpointStepC}
      roomC={isLive ? (space?.latestReading?.tempC ?? null) : null}
      mode={mode}
      tone={power && !isDisabled ? MODE_APPEARANCES[mode].tone : 'muted'}
      caption={power ? runningCaption : t('common.power.off')}
      badge={
        category && (
          <Pill {...OUTCOME_APPEARANCES[category]} label={t(`control.outcomes.${category}`)} />
        )
      }
      disabled={isDisabled}
      onChange={(setpointC, isFinal) =>
        dispatch(setpointEdited({ unitId: unit.id, setpointC, isFinal }))
      }
    />
  );
}
