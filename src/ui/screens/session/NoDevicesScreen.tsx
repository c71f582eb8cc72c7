import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { selectIsSiteRefreshing, selectSite } from '~features/Site/siteSelectors';
import { siteRefreshRequested } from '~features/Site/siteSlice';
import { SignOutFooter } from '~ui/components/session/SignOutFooter';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { Screen } from '~ui/layouts/Screen';
import { ScrollContent } from '~ui/layouts/ScrollContent';
import { EmptyState } from '~ui/presentation/EmptyState';

export function NoDevicesScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const site = useAppSelector(selectSite);
  const isRefreshing = useAppSelector(selectIsSiteRefreshing);

  return (
    <Screen footer={<SignOutFooter />}>
      <ScrollContent>
        <EmptyState
          icon="router-wireless-off"
          title={t('session.noDevices.title')}
          message={t('session.noDevices.message', { site: site?.name })}
          action={{
            label: t('session.noDevices.checkAgain'),
            icon: 'refresh',
            loading: isRefreshing,
            onPress: () => dispatch(siteRefreshRequested()),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}
