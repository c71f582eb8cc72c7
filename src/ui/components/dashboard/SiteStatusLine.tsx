import { useTranslation } from 'react-i18next';

import { selectIsLive, selectIsOffline } from '~features/Connectivity/connectivitySlice';
import { selectSpaceCount } from '~features/Monitoring/spaceSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { Icon } from '~ui/presentation/Icon';

/** The dashboard's subtitle, such as "12 spaces · Live". Renders inside a text element. */
export function SiteStatusLine() {
  const { t } = useTranslation();
  const spaceCount = useAppSelector(selectSpaceCount);
  const isLive = useAppSelector(selectIsLive);
  const inactiveStatus = useAppSelector(selectIsOffline) ? 'savedCopy' : 'connecting';

  return (
    <>
      {t('monitoring.spaceCount', { count: spaceCount })}{' '}
      {isLive ? <Icon name="circle-medium" color="good" size={13} /> : '· '}
      {t(`monitoring.dashboard.${isLive ? 'live' : inactiveStatus}`)}
    </>
  );
}
