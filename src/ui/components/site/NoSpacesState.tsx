import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { selectIsSiteRefreshing } from '~features/Site/siteSelectors';
import { siteRefreshRequested } from '~features/Site/siteSlice';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { EmptyState } from '~ui/presentation/EmptyState';

export function NoSpacesState() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isRefreshing = useAppSelector(selectIsSiteRefreshing);

  return (
    <EmptyState
      icon="floor-plan"
      title={t('monitoring.noSpaces.title')}
      message={t('monitoring.noSpaces.message')}
      action={{
        label: t('monitoring.noSpaces.action'),
        icon: 'refresh',
        loading: isRefreshing,
        onPress: () => dispatch(siteRefreshRequested()),
      }}
    />
  );
}
