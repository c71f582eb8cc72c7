import { useDispatch } from 'react-redux';

import { selectIsSiteRefreshing } from '~features/Site/siteSelectors';
import { siteRefreshRequested } from '~features/Site/siteSlice';
import { PullToRefresh } from '~ui/presentation/PullToRefresh';

import { useAppSelector } from './useAppSelector';

export function useSiteRefreshControl() {
  const dispatch = useDispatch();
  const isRefreshing = useAppSelector(selectIsSiteRefreshing);
  return (
    <PullToRefresh refreshing={isRefreshing} onRefresh={() => dispatch(siteRefreshRequested())} />
  );
}
