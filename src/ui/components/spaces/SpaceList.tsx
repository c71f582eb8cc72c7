import { useMemo, type ReactElement } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import { shallowEqual } from 'react-redux';

import { groupByFloor } from '~common/format/floors';
import {
  selectFilteredSpaces,
  type SpaceFilter,
  type SpaceLabel,
} from '~features/Monitoring/spaceSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { useSiteRefreshControl } from '~ui/hooks/useSiteRefreshControl';
import { scrollContentProps } from '~ui/layouts/scrollContentProps';
import { SectionLabel } from '~ui/presentation/SectionLabel';

import { SpaceRow } from './SpaceRow';

/** A floor heading, or a space. */
type ListItem = string | SpaceLabel;

const getItemKey = (item: ListItem) => (typeof item === 'string' ? `floor/${item}` : item.id);

const renderItem = ({ item }: ListRenderItemInfo<ListItem>) =>
  typeof item === 'string' ? <SectionLabel>{item}</SectionLabel> : <SpaceRow spaceId={item.id} />;

interface SpaceListProps {
  filter: SpaceFilter;
  header?: ReactElement;
  emptyState: ReactElement;
}

export function SpaceList({ filter, header, emptyState }: SpaceListProps) {
  const refreshControl = useSiteRefreshControl();
  const spaces = useAppSelector(state => selectFilteredSpaces(state, filter), shallowEqual);
  const items = useMemo(
    () => groupByFloor(spaces).flatMap(group => [group.floor, ...group.items]),
    [spaces]
  );

  return (
    <FlatList
      {...scrollContentProps}
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      initialNumToRender={12}
      windowSize={7}
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}
