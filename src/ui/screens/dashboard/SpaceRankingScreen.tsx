import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { ScreenProps } from '~common/navigation/screenProps';
import { selectRankedSpaceIds } from '~features/Monitoring/climateSelectors';
import { RankingRow } from '~ui/components/dashboard/RankingRow';
import { NoSpacesState } from '~ui/components/site/NoSpacesState';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { useSiteRefreshControl } from '~ui/hooks/useSiteRefreshControl';
import { DetailScreen } from '~ui/layouts/DetailScreen';
import { scrollContentProps } from '~ui/layouts/scrollContentProps';

export function SpaceRankingScreen({ navigation, route }: ScreenProps<'SpaceRanking'>) {
  const { t } = useTranslation();
  const { metric } = route.params;
  const spaceIds = useAppSelector(state => selectRankedSpaceIds(state, metric), shallowEqual);
  const refreshControl = useSiteRefreshControl();

  return (
    <DetailScreen
      title={t('monitoring.ranking.title', { metric: t(`common.metrics.${metric}`) })}
      subtitle={t('monitoring.ranking.subtitle')}
      onBack={navigation.goBack}
    >
      <FlatList
        {...scrollContentProps}
        data={spaceIds}
        keyExtractor={spaceId => spaceId}
        renderItem={({ item }) => <RankingRow spaceId={item} metric={metric} />}
        initialNumToRender={12}
        windowSize={7}
        refreshControl={refreshControl}
        ListEmptyComponent={NoSpacesState}
      />
    </DetailScreen>
  );
}
