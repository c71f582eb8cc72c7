import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '~common/translations/getErrorMessage';

import { EmptyState } from './EmptyState';

export function ErrorState({ errorCode, onRetry }: { errorCode: string; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="fair"
      title={t('common.errorTitle')}
      message={getErrorMessage(t, errorCode)}
      action={{ label: t('common.actions.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
