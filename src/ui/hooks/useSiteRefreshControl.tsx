import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { selectIsSiteRefreshing } from '~features/Site/siteSelectors';
import { siteRefreshRequested } from '~features/Site/siteSlice';
import { PullToRefresh } from '~ui/presentation/PullToRefresh';

import { useAppSelector } from './useAppSelector';

export function useSiteRefreshControl() {
  const dispatch = useDispatch();
  const isRefreshing = useAppSelector(selectIsSiteRefreshing);
  // On iOS, a control that starts refreshing on a hidden screen leaves its list shifted down.
  const [isPulled, setIsPulled] = useState(false);
  if (isPulled && !isRefreshing) setIsPulled(false);

  function refreshSite() {
    dispatch(siteRefreshRequested());
    setIsPulled(true);
  }

  return <PullToRefresh refreshing={isPulled} onRefresh={refreshSite} />;
}
