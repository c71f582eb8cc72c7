import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import type { ScreenProps } from '~common/navigation/screenProps';
import { threadClosed, threadOpened } from '~features/Feedback/conversationsSlice';
import { selectConversation, selectThreadById } from '~features/Feedback/feedbackSelectors';
import { ThreadStatePill } from '~ui/components/feedback/ThreadStatePill';
import { CurrentReadings } from '~ui/components/thread/CurrentReadings';
import { ReplyBar } from '~ui/components/thread/ReplyBar';
import { ThreadContent } from '~ui/components/thread/ThreadContent';
import { ThreadPlaceholder } from '~ui/components/thread/ThreadPlaceholder';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { useSpaceLabel } from '~ui/hooks/useSpaceLabel';
import { DetailScreen } from '~ui/layouts/DetailScreen';

export function FeedbackThreadScreen({ navigation, route }: ScreenProps<'FeedbackThread'>) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { feedbackId } = route.params;
  const thread = useAppSelector(state => selectThreadById(state, feedbackId));
  const loadError = useAppSelector(state => selectConversation(state, feedbackId).loadError);
  const spaceLabel = useSpaceLabel(thread?.spaceId ?? '');

  useFocusEffect(
    useCallback(() => {
      dispatch(threadOpened({ feedbackId }));
      return () => void dispatch(threadClosed({ feedbackId }));
    }, [dispatch, feedbackId])
  );
  const reloadThread = () => dispatch(threadOpened({ feedbackId }));

  if (!thread || loadError?.code === 'not_found') {
    return (
      <DetailScreen title={t('feedback.title')} onBack={navigation.goBack}>
        <ThreadPlaceholder error={loadError} onRetry={reloadThread} onBack={navigation.goBack} />
      </DetailScreen>
    );
  }
  return (
    <DetailScreen
      title={t(`common.feedbackKinds.${thread.kind}`)}
      subtitle={spaceLabel}
      onBack={navigation.goBack}
      trailing={<ThreadStatePill state={thread.state} />}
      footer={<ReplyBar feedbackId={feedbackId} />}
    >
      <CurrentReadings spaceId={thread.spaceId} />
      <ThreadContent thread={thread} onRetry={reloadThread} />
    </DetailScreen>
  );
}
