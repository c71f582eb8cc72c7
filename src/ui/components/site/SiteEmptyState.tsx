import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { selectIsSiteRefreshing } from '~features/Site/siteSelectors';
import { siteRefreshRequested } from '~features/Site/siteSlice';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { EmptyState, type EmptyStateProps } from '~ui/presentation/EmptyState';

/** An empty state that only an administrator can end, so its action reloads the site. */
export function SiteEmptyState(props: Omit<EmptyStateProps, 'action'>) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isRefreshing = useAppSelector(selectIsSiteRefreshing);

  return (
    <EmptyState
      {...props}
      action={{
        label: t('common.actions.checkAgain'),
        icon: 'refresh',
        loading: isRefreshing,
        onPress: () => dispatch(siteRefreshRequested()),
      }}
    />
  );
}
