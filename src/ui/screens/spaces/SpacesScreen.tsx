import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TabScreenProps } from '~common/navigation/screenProps';
import { spacing } from '~common/theme/tokens';
import { selectHomeSpaceId, selectSpaceCount } from '~features/Monitoring/spaceSelectors';
import { NoSpacesState } from '~ui/components/site/NoSpacesState';
import { HomeSpaceCard } from '~ui/components/spaces/HomeSpaceCard';
import { NoMatchingSpaces } from '~ui/components/spaces/NoMatchingSpaces';
import { SpaceFilterChips, type ChipFilter } from '~ui/components/spaces/SpaceFilterChips';
import { SpaceList } from '~ui/components/spaces/SpaceList';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { TabScreen } from '~ui/layouts/TabScreen';
import { SearchField } from '~ui/presentation/SearchField';

export function SpacesScreen({ navigation, route }: TabScreenProps<'Spaces'>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const homeSpaceId = useAppSelector(selectHomeSpaceId);
  const hasSpaces = useAppSelector(selectSpaceCount) > 0;
  const filter = { query, ...route.params };

  const setChipFilter = ({ floor, needsAttention }: ChipFilter) =>
    navigation.setParams({ floor, needsAttention });

  function resetFilter() {
    setQuery('');
    setChipFilter({});
  }

  const header = (
    <View style={styles.header}>
      {/* Hidden during a search, when it would push the results under the keyboard. */}
      {homeSpaceId && query === '' && (
        <View style={styles.homeSpace}>
          <HomeSpaceCard spaceId={homeSpaceId} />
        </View>
      )}
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('monitoring.spaces.search')}
      />
      <SpaceFilterChips {...route.params} onChange={setChipFilter} />
    </View>
  );

  return (
    <TabScreen title={t('monitoring.spaces.title')}>
      <SpaceList
        filter={filter}
        header={hasSpaces ? header : undefined}
        emptyState={
          hasSpaces ? <NoMatchingSpaces filter={filter} onReset={resetFilter} /> : <NoSpacesState />
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, marginBottom: -spacing.xs },
  homeSpace: { marginBottom: 6 },
});
