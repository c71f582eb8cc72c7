import { useTranslation } from 'react-i18next';

import { useCountdown } from '~ui/hooks/useCountdown';
import { Button } from '~ui/presentation/Button';

/** A new code invalidates the previous one, so that mail gets time to arrive first. */
const RESEND_DELAY_SECONDS = 30;

export function ResendButton({ loading, onPress }: { loading: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const count = useCountdown(RESEND_DELAY_SECONDS);
  return (
    <Button
      variant="text"
      label={count > 0 ? t('session.code.resendLater', { count }) : t('session.code.resend')}
      disabled={count > 0}
      loading={loading}
      onPress={onPress}
    />
  );
}
