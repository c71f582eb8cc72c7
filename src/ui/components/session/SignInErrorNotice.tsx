import { useTranslation } from 'react-i18next';

import type { ApiError } from '~common/api/apiResult';
import { formatDuration } from '~common/format/times';
import { getErrorMessage } from '~common/translations/getErrorMessage';
import { Notice } from '~ui/presentation/Notice';

export function SignInErrorNotice({ error }: { error: ApiError }) {
  const { t } = useTranslation();

  if (error.code === 'rate_limited' && error.retryAfterSeconds) {
    // Rounded up, so that an attempt after the stated time succeeds.
    const duration = formatDuration(t, Math.ceil(error.retryAfterSeconds / 60) * 60_000);
    return (
      <Notice icon="timer-sand" tone="fair" message={t('session.rateLimited', { duration })} />
    );
  }
  return (
    <Notice
      icon={error.code === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={error.code === 'offline' ? 'fair' : 'poor'}
      message={getErrorMessage(t, error.code)}
    />
  );
}
