import { useTranslation } from 'react-i18next';

import { selectIsOffline } from '~features/Connectivity/connectivitySlice';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { Notice } from '~ui/presentation/Notice';

export function OfflineNotice() {
  const { t } = useTranslation();
  if (!useAppSelector(selectIsOffline)) return null;

  return (
    <Notice
      icon="lock-outline"
      tone="muted"
      title={t('control.offline.title')}
      message={t('control.offline.message')}
    />
  );
}
