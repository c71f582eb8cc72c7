import { useTranslation } from 'react-i18next';

import { useChangePermission } from '~ui/hooks/useChangePermission';
import { IconCircle } from '~ui/presentation/IconCircle';
import { ListRow } from '~ui/presentation/ListRow';

export function NotificationsOffRow() {
  const { t } = useTranslation();
  const changePermission = useChangePermission('notifications');
  return (
    <ListRow
      leading={<IconCircle icon="bell-off-outline" tone="fair" />}
      title={t('notifications.offTitle')}
      subtitle={t('notifications.offMessage')}
      showChevron
      onPress={changePermission}
    />
  );
}
