import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Feedback } from '~common/api/types';
import { spacing } from '~common/theme/tokens';
import { useAnnouncement } from '~ui/hooks/useAnnouncement';
import { useTimestampFormat } from '~ui/hooks/useTimestampFormat';
import { AppText } from '~ui/presentation/AppText';

/** Says when the thread was closed, or that it awaits the facility team. */
export function ThreadStatusLine({ thread }: { thread: Feedback }) {
  const { t } = useTranslation();
  const formatTimestamp = useTimestampFormat();
  const { state, resolvedAt, updatedAt } = thread;
  const text =
    state === 'resolved' || state === 'dismissed'
      ? t(`feedback.thread.closedAt.${state}`, { time: formatTimestamp(resolvedAt ?? updatedAt) })
      : t('feedback.thread.sentNote');
  useAnnouncement(text);

  return (
    <AppText
      variant="secondary"
      color={state === 'resolved' ? 'good' : 'muted'}
      centered
      style={styles.line}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
