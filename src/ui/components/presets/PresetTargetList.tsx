import type { TFunction } from 'i18next';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { groupByFloor } from '~common/format/floors';
import { filterBySearch } from '~common/format/search';
import { spacing } from '~common/theme/tokens';
import type { SpaceWithUnits } from '~features/Commands/unitListSelectors';
import { OfflineNotice } from '~ui/components/control/OfflineNotice';
import { NoMatchingSpaces } from '~ui/components/spaces/NoMatchingSpaces';
import type { Selection } from '~ui/hooks/useSelection';
import { GroupedList } from '~ui/presentation/GroupedList';
import { SearchField } from '~ui/presentation/SearchField';

import { PresetTargetRow, type PresetTarget } from './PresetTargetRow';

function createSections(t: TFunction, allSpaces: SpaceWithUnits[], query: string) {
  const spaces = filterBySearch(allSpaces, query, ({ floor, name }) => ({ floor, names: [name] }));
  if (spaces.length === 0) return [];
  const isFiltered = spaces.length < allSpaces.length;

  const siteTarget: PresetTarget = {
    key: 'site',
    title: t(isFiltered ? 'control.presets.matchingSpaces' : 'control.presets.allSpaces'),
    icon: 'office-building-outline',
    spaces,
  };
  const floorSections = groupByFloor(spaces).map(({ floor, items }) => {
    const key = `floor/${floor}`;
    const floorTarget: PresetTarget = { key, title: floor, icon: 'layers-outline', spaces: items };
    const spaceTargets = items.map(space => ({
      key: space.id,
      title: space.name,
      spaces: [space],
    }));
    return { key, data: [floorTarget, ...spaceTargets] };
  });
  return [{ key: 'site', data: [siteTarget] }, ...floorSections];
}

interface PresetTargetListProps {
  spaces: SpaceWithUnits[];
  selection: Selection;
}

export function PresetTargetList({ spaces, selection }: PresetTargetListProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const sections = useMemo(() => createSections(t, spaces, query), [t, spaces, query]);

  return (
    <GroupedList<PresetTarget>
      sections={sections}
      renderRow={target => <PresetTargetRow target={target} selection={selection} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineNotice />
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t('monitoring.spaces.search')}
          />
        </View>
      }
      ListEmptyComponent={<NoMatchingSpaces filter={{ query }} onReset={() => setQuery('')} />}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.gap } });
