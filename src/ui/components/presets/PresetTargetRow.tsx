import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '~common/format/joinDetails';
import type { SpaceWithUnits } from '~features/Commands/unitListSelectors';
import { selectPresetById, selectSpaceById } from '~features/Site/siteSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import type { Selection } from '~ui/hooks/useSelection';
import { CheckboxRow } from '~ui/presentation/CheckboxRow';
import type { IconName } from '~ui/presentation/Icon';
import { ICON_CIRCLE_SIZE, IconCircle } from '~ui/presentation/IconCircle';

/** One space or, with an `icon`, a floor or the whole site. */
export interface PresetTarget {
  key: string;
  title: string;
  spaces: SpaceWithUnits[];
  icon?: IconName;
}

interface PresetTargetRowProps {
  target: PresetTarget;
  selection: Selection;
}

export function PresetTargetRow({ target, selection }: PresetTargetRowProps) {
  const { t } = useTranslation();
  const { key, title, spaces, icon } = target;
  const spaceIds = spaces.map(space => space.id);
  const unitCount = spaces.reduce((sum, space) => sum + space.unitIds.length, 0);
  const presetName = useAppSelector(state => {
    const presetId = selectSpaceById(state, key)?.presetId;
    return presetId && selectPresetById(state, presetId)?.name;
  });

  return (
    <CheckboxRow
      leading={icon ? <IconCircle icon={icon} tone="primary" /> : <View style={styles.indent} />}
      title={title}
      subtitle={joinDetails(
        t('control.unitCount', { count: unitCount }),
        presetName && t('control.presets.current', { name: presetName })
      )}
      checked={selection.getCheckState(spaceIds)}
      onPress={() => selection.toggleIds(spaceIds)}
    />
  );
}

const styles = StyleSheet.create({ indent: { width: ICON_CIRCLE_SIZE } });
