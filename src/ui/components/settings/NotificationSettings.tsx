import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import type { NotificationKind, Role } from '~common/api/types';
import { getErrorMessage } from '~common/translations/getErrorMessage';
import { selectIsOffline } from '~features/Connectivity/connectivitySlice';
import {
  selectPendingToggles,
  selectToggleSaveError,
  toggleChanged,
} from '~features/Notifications/notificationsSlice';
import { selectPermissionStatus } from '~features/Permissions/permissionsSlice';
import { selectMe } from '~features/Site/siteSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import type { IconName } from '~ui/presentation/Icon';
import { IconCircle } from '~ui/presentation/IconCircle';
import { ListRow } from '~ui/presentation/ListRow';
import { Notice } from '~ui/presentation/Notice';
import { RowGroup } from '~ui/presentation/RowGroup';
import { Switch } from '~ui/presentation/Switch';

import { NotificationsOffRow } from './NotificationsOffRow';

const KINDS_BY_ROLE: Record<Role, NotificationKind[]> = {
  manager: ['feedback', 'reply', 'fault', 'hub', 'airQuality', 'schedule'],
  occupant: ['reply', 'resolution'],
};

const KIND_ICONS: Record<NotificationKind, IconName> = {
  feedback: 'message-text-outline',
  reply: 'reply-outline',
  resolution: 'check-circle-outline',
  fault: 'wrench-outline',
  hub: 'router-wireless-off',
  airQuality: 'air-filter',
  schedule: 'calendar-alert-outline',
};

export function NotificationSettings() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const me = useAppSelector(selectMe);
  const pendingToggles = useAppSelector(selectPendingToggles);
  const saveError = useAppSelector(selectToggleSaveError);
  const isOffline = useAppSelector(selectIsOffline);
  const status = useAppSelector(state => selectPermissionStatus(state, 'notifications'));
  if (!me) return null;

  return (
    <>
      <RowGroup
        label={t('notifications.title')}
        footnote={isOffline ? t('notifications.offlineFootnote') : undefined}
      >
        {status !== 'granted' && <NotificationsOffRow />}
        {KINDS_BY_ROLE[me.role].map(kind => (
          <ListRow
            key={kind}
            leading={<IconCircle icon={KIND_ICONS[kind]} tone="muted" />}
            title={t(`notifications.kinds.${kind}`)}
            control={
              <Switch
                label={t(`notifications.kinds.${kind}`)}
                value={pendingToggles[kind] ?? me.notificationToggles[kind]}
                disabled={isOffline}
                onValueChange={isEnabled => dispatch(toggleChanged({ kind, isEnabled }))}
              />
            }
          />
        ))}
      </RowGroup>
      {saveError && (
        <Notice
          icon="alert-circle-outline"
          tone="poor"
          title={t('notifications.saveFailed')}
          message={getErrorMessage(t, saveError.code)}
        />
      )}
    </>
  );
}
