import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '~common/translations/getErrorMessage';
import { selectIsOffline } from '~features/Connectivity/connectivitySlice';
import type { StoredSpace } from '~features/Site/siteRecords';
import { selectIsManager, selectSpaceById } from '~features/Site/siteSelectors';
import { useAnnouncement } from '~ui/hooks/useAnnouncement';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { IconCircle } from '~ui/presentation/IconCircle';
import { ListRow } from '~ui/presentation/ListRow';
import { RowGroup } from '~ui/presentation/RowGroup';
import { Switch } from '~ui/presentation/Switch';

import { AutoModePresetRow } from './AutoModePresetRow';
import { AutoModePresetSheet } from './AutoModePresetSheet';
import { AutoModeStatusRows } from './AutoModeStatusRows';
import { useAutoModeSwitch } from './useAutoModeSwitch';

function ManagerCard({ space }: { space: StoredSpace }) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const control = useAutoModeSwitch(space);
  const isDisabled = isOffline || control.isPending;
  const description = t(isOffline ? 'automation.switch.offline' : 'automation.switch.description');
  const errorText =
    control.errorCode &&
    t('automation.switch.failed', { cause: getErrorMessage(t, control.errorCode) });
  useAnnouncement(errorText);

  return (
    <>
      <RowGroup label={t('automation.title')}>
        <ListRow
          leading={<IconCircle icon="auto-fix" tone={space.autoMode ? 'primary' : 'muted'} />}
          title={t('automation.switch.title')}
          subtitle={errorText ?? description}
          subtitleColor={errorText ? 'poor' : 'muted'}
          control={
            <Switch
              label={t('automation.title')}
              value={control.isEnabled}
              onValueChange={control.setEnabled}
              pending={control.isPending}
              disabled={isDisabled}
            />
          }
        />
        {space.autoMode && <AutoModeStatusRows space={space} />}
        {space.autoMode && (
          <AutoModePresetRow
            presetId={space.presetId}
            onPress={isDisabled ? undefined : control.openPicker}
          />
        )}
      </RowGroup>
      <AutoModePresetSheet
        visible={control.isPickerOpen && !isOffline}
        selectedId={space.presetId}
        onSelect={control.selectPreset}
        onDismiss={control.closePicker}
      />
    </>
  );
}

/** Managers switch auto mode here. Occupants see what it is doing while it is on. */
export function AutoModeCard({ spaceId }: { spaceId: string }) {
  const { t } = useTranslation();
  const isManager = useAppSelector(selectIsManager);
  const space = useAppSelector(state => selectSpaceById(state, spaceId));

  if (!space || (!space.autoMode && space.unitIds.length === 0)) return null;
  if (isManager) return <ManagerCard space={space} />;
  if (!space.autoMode) return null;
  return (
    <RowGroup label={t('automation.title')}>
      <AutoModeStatusRows space={space} />
    </RowGroup>
  );
}
