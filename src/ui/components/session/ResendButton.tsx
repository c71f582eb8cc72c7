import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '~common/theme/tokens';
import { useCountdown } from '~ui/hooks/useCountdown';
import { AppText } from '~ui/presentation/AppText';
import { Button } from '~ui/presentation/Button';

/** A new code invalidates the previous one, so that mail gets time to arrive first. */
const RESEND_DELAY_SECONDS = 30;

export function ResendButton({ loading, onPress }: { loading: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const count = useCountdown(RESEND_DELAY_SECONDS);
  if (count > 0) {
    return (
      <AppText variant="label" color="muted" centered style={styles.countdown}>
        {t('session.code.resendLater', { count })}
      </AppText>
    );
  }
  return (
    <Button variant="text" label={t('session.code.resend')} loading={loading} onPress={onPress} />
  );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: spacing.card } });
