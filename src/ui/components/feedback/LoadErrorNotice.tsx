import { useTranslation } from 'react-i18next';

import type { ApiError } from '~common/api/apiResult';
import { getErrorMessage } from '~common/translations/getErrorMessage';
import { Notice } from '~ui/presentation/Notice';

/** Follows content that loaded only in part. */
export function LoadErrorNotice({ error, onRetry }: { error: ApiError; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Notice
      icon="cloud-alert-outline"
      tone="fair"
      message={getErrorMessage(t, error.code)}
      action={{ label: t('common.actions.retry'), onPress: onRetry }}
    />
  );
}
