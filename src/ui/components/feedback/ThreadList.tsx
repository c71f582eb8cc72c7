import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useDispatch } from 'react-redux';

import type { ThreadFilter } from '~common/navigation/routes';
import { selectListedThreadIds, selectThreadList } from '~features/Feedback/feedbackSelectors';
import { type ListRequest, listRequested } from '~features/Feedback/threadsSlice';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { useNow } from '~ui/hooks/useNow';
import { scrollContentProps } from '~ui/layouts/scrollContentProps';
import { LoadErrorNotice } from '~ui/presentation/LoadErrorNotice';
import { PullToRefresh } from '~ui/presentation/PullToRefresh';
import { ListSkeleton } from '~ui/presentation/Skeleton';

import { ThreadListPlaceholder } from './ThreadListPlaceholder';
import { ThreadRow } from './ThreadRow';

export function ThreadList({ filter }: { filter: ThreadFilter }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const nowMs = useNow();
  const listRef = useRef<FlatList<string>>(null);
  const ids = useAppSelector(state => selectListedThreadIds(state, filter));
  const { nextCursor, pendingRequest, error } = useAppSelector(state =>
    selectThreadList(state, filter)
  );
  useScrollToTop(listRef);

  const requestList = useCallback(
    (request: ListRequest) => void dispatch(listRequested({ filter, request })),
    [dispatch, filter]
  );
  useEffect(() => requestList('load'), [requestList]);

  const renderFooter = () => {
    if (ids.length === 0) return null;
    if (!error) return nextCursor ? <ListSkeleton rowCount={1} rowHeight={124} /> : null;
    return (
      <LoadErrorNotice
        title={t('feedback.list.loadFailed')}
        errorCode={error.code}
        onRetry={() => requestList(nextCursor ? 'nextPage' : 'load')}
      />
    );
  };

  return (
    <FlatList
      ref={listRef}
      {...scrollContentProps}
      data={ids}
      keyExtractor={id => id}
      renderItem={({ item }) => <ThreadRow feedbackId={item} nowMs={nowMs} />}
      onEndReached={() => {
        if (nextCursor && !error && pendingRequest !== 'nextPage') requestList('nextPage');
      }}
      refreshControl={
        <PullToRefresh
          refreshing={pendingRequest === 'refresh'}
          onRefresh={() => requestList('refresh')}
        />
      }
      ListEmptyComponent={
        <ThreadListPlaceholder filter={filter} onRetry={() => requestList('load')} />
      }
      ListFooterComponent={renderFooter()}
    />
  );
}
