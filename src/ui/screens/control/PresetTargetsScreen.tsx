import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import type { ScreenProps } from '~common/navigation/screenProps';
import { createPresetChange } from '~features/Commands/commandChange';
import { commandRequested } from '~features/Commands/requestsSlice';
import { formatSettings } from '~features/Commands/settingsText';
import { selectSpacesWithUnits } from '~features/Commands/unitListSelectors';
import { selectIsOffline } from '~features/Connectivity/connectivitySlice';
import { selectPresetById } from '~features/Site/siteSelectors';
import { PresetTargetList } from '~ui/components/presets/PresetTargetList';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { useSelection } from '~ui/hooks/useSelection';
import { DetailScreen } from '~ui/layouts/DetailScreen';
import { MODE_APPEARANCES } from '~ui/presentation/appearances';
import { AppText } from '~ui/presentation/AppText';
import { Button } from '~ui/presentation/Button';
import { IconCircle } from '~ui/presentation/IconCircle';
import { RemovedRecordScreen } from '~ui/screens/RemovedRecordScreen';

export function PresetTargetsScreen({ navigation, route }: ScreenProps<'PresetTargets'>) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const preset = useAppSelector(state => selectPresetById(state, route.params.presetId));
  const spaces = useAppSelector(selectSpacesWithUnits);
  const isOffline = useAppSelector(selectIsOffline);
  const selection = useSelection();
  if (!preset) return <RemovedRecordScreen recordType="preset" onBack={navigation.goBack} />;

  const selectedSpaces = spaces.filter(space => selection.selectedIds.has(space.id));
  const unitIds = selectedSpaces.flatMap(space => space.unitIds);
  const hasTargets = unitIds.length > 0;

  const applyPreset = () => {
    // The button still takes a second tap while the screen slides out.
    if (!navigation.isFocused()) return;
    navigation.goBack();
    dispatch(commandRequested({ unitIds, change: createPresetChange(preset), isBulk: true }));
  };

  return (
    <DetailScreen
      title={t('control.presets.apply', { name: preset.name })}
      subtitle={formatSettings(t, preset)}
      onBack={navigation.goBack}
      trailing={<IconCircle {...MODE_APPEARANCES[preset.mode]} size={40} />}
      footer={
        <>
          <AppText variant="secondary" color="muted" centered>
            {hasTargets
              ? t('control.presets.effect', { count: unitIds.length })
              : t('control.presets.hint')}
          </AppText>
          <Button
            label={
              hasTargets
                ? t('control.presets.applyToSpaces', { count: selectedSpaces.length })
                : t('control.presets.chooseSpaces')
            }
            disabled={isOffline || !hasTargets}
            onPress={applyPreset}
          />
        </>
      }
    >
      <PresetTargetList spaces={spaces} selection={selection} />
    </DetailScreen>
  );
}
