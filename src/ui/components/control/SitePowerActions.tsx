import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { commandRequested } from '~features/Commands/requestsSlice';
import { selectListedUnits } from '~features/Commands/unitListSelectors';
import { selectUnitCounts } from '~features/Monitoring/equipmentSelectors';
import { selectSite } from '~features/Site/siteSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { ConfirmDialog } from '~ui/presentation/ConfirmDialog';

import { PowerButtons } from './PowerButtons';

/** "All on" and "All off" for the whole site, each behind a confirmation. */
export function SitePowerActions() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const units = useAppSelector(selectListedUnits);
  const site = useAppSelector(state => selectSite(state)?.name);
  const unavailableCount = useAppSelector(state => selectUnitCounts(state).unavailableCount);
  // `power` outlives `isOpen`, so the dialog keeps its text while it fades out.
  const [{ isOpen, power }, setDialog] = useState({ isOpen: false, power: false });
  const action = power ? 'on' : 'off';

  const closeDialog = () => setDialog({ isOpen: false, power });

  function sendPower() {
    // The button still takes a second tap while the dialog fades out.
    if (!isOpen) return;
    closeDialog();
    const unitIds = units.map(unit => unit.id);
    dispatch(commandRequested({ unitIds, change: { settings: { power } }, isBulk: true }));
  }

  const sentences = [t(`control.bulk.${action}.message`, { site })];
  if (unavailableCount > 0)
    sentences.push(t('control.bulk.unavailable', { count: unavailableCount }));

  return (
    <>
      <PowerButtons onPress={nextPower => setDialog({ isOpen: true, power: nextPower })} />
      <ConfirmDialog
        visible={isOpen}
        title={t(`control.bulk.${action}.title`, { count: units.length })}
        message={sentences.join('\n')}
        confirmLabel={t(`control.bulk.${action}.confirm`)}
        onConfirm={sendPower}
        onCancel={closeDialog}
      />
    </>
  );
}
