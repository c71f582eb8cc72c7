import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Feedback } from '~common/api/types';
import { joinDetails } from '~common/format/joinDetails';
import { formatRelativeTime } from '~common/format/times';
import { radius, spacing } from '~common/theme/tokens';
import { useAppTheme } from '~common/theme/useAppTheme';
import { selectThreadById } from '~features/Feedback/feedbackSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { useAuthor } from '~ui/hooks/useAuthor';
import { useSpaceLabel } from '~ui/hooks/useSpaceLabel';
import { Row } from '~ui/layouts/Row';
import { FEEDBACK_KIND_APPEARANCES } from '~ui/presentation/appearances';
import { AppText } from '~ui/presentation/AppText';
import { Card } from '~ui/presentation/Card';
import { Icon } from '~ui/presentation/Icon';
import { IconCircle } from '~ui/presentation/IconCircle';

import { ThreadStatePill } from './ThreadStatePill';

function ThreadCard({ thread, nowMs }: { thread: Feedback; nowMs: number }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const spaceLabel = useSpaceLabel(thread.spaceId);
  const author = useAuthor(thread);
  const { isUnread, comment, attachment } = thread;

  return (
    <Card
      onPress={() => navigation.navigate('FeedbackThread', { feedbackId: thread.id })}
      style={styles.card}
    >
      <IconCircle {...FEEDBACK_KIND_APPEARANCES[thread.kind]} size={40} />
      <View style={styles.content}>
        <Row gap={spacing.sm}>
          <AppText variant="label" style={styles.fill}>
            {t(`common.feedbackKinds.${thread.kind}`)}
          </AppText>
          <AppText
            variant={isUnread ? 'captionLabel' : 'caption'}
            color={isUnread ? 'primary' : 'muted'}
          >
            {formatRelativeTime(t, thread.updatedAt, nowMs)}
          </AppText>
          {isUnread && (
            <View
              accessible
              role="img"
              aria-label={t('feedback.list.unread')}
              style={[styles.unreadDot, { backgroundColor: colors.primary }]}
            />
          )}
        </Row>
        <AppText variant="secondary" color="muted" numberOfLines={2}>
          {joinDetails(spaceLabel, author.type === 'other' && author.name)}
        </AppText>
        {comment ? (
          <AppText numberOfLines={2} style={styles.comment}>
            {comment}
          </AppText>
        ) : null}
        <Row gap={spacing.sm} style={styles.footer}>
          <ThreadStatePill state={thread.state} />
          {attachment && (
            <Row gap={spacing.xs} style={styles.fill}>
              <Icon
                name={attachment.kind === 'photo' ? 'image-outline' : 'paperclip'}
                size={15}
                color="muted"
              />
              <AppText variant="caption" color="muted" numberOfLines={1} style={styles.fill}>
                {attachment.kind === 'photo' ? t('feedback.attachment.photo') : attachment.name}
              </AppText>
            </Row>
          )}
        </Row>
      </View>
    </Card>
  );
}

export const ThreadRow = memo(function ThreadRow(props: { feedbackId: string; nowMs: number }) {
  const thread = useAppSelector(state => selectThreadById(state, props.feedbackId));
  return thread && <ThreadCard thread={thread} nowMs={props.nowMs} />;
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1, gap: 1 },
  fill: { flex: 1 },
  unreadDot: { width: 9, height: 9, borderRadius: radius.round },
  comment: { marginTop: spacing.xs },
  footer: { marginTop: spacing.sm },
});
