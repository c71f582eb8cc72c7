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

interface BulkPowerActionsProps {
  /** Undefined for the whole site. */
  selectedUnitIds?: string[];
  onSend?: () => void;
}

/** "All on" and "All off". The whole site, also when it is selected, needs a confirmation. */
export function BulkPowerActions({ selectedUnitIds, onSend }: BulkPowerActionsProps) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const units = useAppSelector(selectListedUnits);
  const site = useAppSelector(state => selectSite(state)?.name);
  const unavailableCount = useAppSelector(state => selectUnitCounts(state).unavailableCount);
  // `power` outlives `isOpen`, so the dialog keeps its text while it fades out.
  const [{ isOpen, power }, setDialog] = useState({ isOpen: false, power: false });
  const action = power ? 'on' : 'off';

  const closeDialog = () => setDialog({ isOpen: false, power });

  function sendPower(nextPower: boolean) {
    const unitIds = selectedUnitIds ?? units.map(unit => unit.id);
    dispatch(
      commandRequested({ unitIds, change: { settings: { power: nextPower } }, isBulk: true })
    );
    onSend?.();
  }

  function requestPower(nextPower: boolean) {
    const isWholeSite = !selectedUnitIds || selectedUnitIds.length === units.length;
    if (isWholeSite) setDialog({ isOpen: true, power: nextPower });
    else sendPower(nextPower);
  }

  function confirmPower() {
    // The button still takes a second tap while the dialog fades out.
    if (!isOpen) return;
    closeDialog();
    sendPower(power);
  }

  const sentences = [t(`control.bulk.${action}.message`, { site })];
  if (unavailableCount > 0)
    sentences.push(t('control.bulk.unavailable', { count: unavailableCount }));

  return (
    <>
      <PowerButtons selectedCount={selectedUnitIds?.length} onPress={requestPower} />
      <ConfirmDialog
        visible={isOpen}
        title={t(`control.bulk.${action}.title`, { count: units.length })}
        message={sentences.join('\n\n')}
        confirmLabel={t(`control.bulk.${action}.confirm`)}
        onConfirm={confirmPower}
        onCancel={closeDialog}
      />
    </>
  );
}
