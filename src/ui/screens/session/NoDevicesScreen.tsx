import { useTranslation } from 'react-i18next';

import { selectSite } from '~features/Site/siteSelectors';
import { SignOutFooter } from '~ui/components/session/SignOutFooter';
import { SiteEmptyState } from '~ui/components/site/SiteEmptyState';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { Screen } from '~ui/layouts/Screen';
import { ScrollContent } from '~ui/layouts/ScrollContent';

export function NoDevicesScreen() {
  const { t } = useTranslation();
  const site = useAppSelector(selectSite);

  return (
    <Screen footer={<SignOutFooter />}>
      <ScrollContent>
        <SiteEmptyState
          icon="router-wireless-off"
          title={t('session.noDevices.title')}
          message={t('session.noDevices.message', { site: site?.name })}
        />
      </ScrollContent>
    </Screen>
  );
}
