import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { Feedback } from '~common/api/types';
import { getErrorMessage } from '~common/translations/getErrorMessage';
import { isThreadOpen, selectConversation } from '~features/Feedback/feedbackSelectors';
import { selectIsManager } from '~features/Site/siteSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { useTimestampFormat } from '~ui/hooks/useTimestampFormat';
import { scrollContentProps } from '~ui/layouts/scrollContentProps';
import { LoadErrorNotice } from '~ui/presentation/LoadErrorNotice';
import { Notice } from '~ui/presentation/Notice';
import { Skeleton, SkeletonBlock } from '~ui/presentation/Skeleton';

import { FileAttachment } from './FileAttachment';
import { ManagerActions } from './ManagerActions';
import { MessageBubble } from './MessageBubble';
import { PhotoAttachment } from './PhotoAttachment';
import { ThreadStatusLine } from './ThreadStatusLine';

function renderAttachment({ id, attachment, attachmentUrl }: Feedback) {
  if (!attachment || !attachmentUrl) return null;
  return attachment.kind === 'photo' ? (
    <PhotoAttachment key={attachmentUrl} feedbackId={id} path={attachmentUrl} />
  ) : (
    <FileAttachment feedbackId={id} file={attachment} />
  );
}

export function ThreadContent({ thread, onRetry }: { thread: Feedback; onRetry: () => void }) {
  const { t } = useTranslation();
  const formatTimestamp = useTimestampFormat();
  const scrollRef = useRef<ScrollView>(null);
  const isManager = useAppSelector(selectIsManager);
  const { messages, isLoaded, loadError, decisionError } = useAppSelector(state =>
    selectConversation(state, thread.id)
  );
  const isOpen = isThreadOpen(thread);
  const isAwaitingAnswer = !isManager && isLoaded && messages.length === 0;

  // The newest message and the actions stay in view as content arrives or the keyboard opens.
  const scrollToEnd = () => scrollRef.current?.scrollToEnd({ animated: false });

  return (
    <ScrollView
      ref={scrollRef}
      {...scrollContentProps}
      onLayout={scrollToEnd}
      onContentSizeChange={scrollToEnd}
    >
      <MessageBubble
        author={thread}
        timestamp={formatTimestamp(thread.createdAt)}
        body={thread.comment || t(`feedback.thread.noComment.${thread.kind}`)}
        attachment={renderAttachment(thread)}
      />
      {messages.map(message => (
        <MessageBubble
          key={message.id}
          author={message}
          timestamp={formatTimestamp(message.at)}
          body={message.body}
        />
      ))}
      {!isLoaded && loadError && (
        <LoadErrorNotice
          title={t('feedback.thread.loadFailed')}
          errorCode={loadError.code}
          onRetry={onRetry}
        />
      )}
      {!isLoaded && !loadError && (
        <Skeleton>
          <SkeletonBlock height={64} width="60%" />
        </Skeleton>
      )}
      {decisionError && (
        <Notice
          icon="alert-circle-outline"
          tone="poor"
          message={getErrorMessage(t, decisionError.code)}
        />
      )}
      {isOpen && isManager && <ManagerActions thread={thread} />}
      {(!isOpen || isAwaitingAnswer) && <ThreadStatusLine thread={thread} />}
    </ScrollView>
  );
}
