import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import type { ScreenProps } from '~common/navigation/screenProps';
import { shareRequested } from '~features/Feedback/conversationsSlice';
import { selectConversation, selectThreadById } from '~features/Feedback/feedbackSelectors';
import { FieldError } from '~ui/presentation/FieldError';
import { RemotePhoto } from '~ui/components/thread/RemotePhoto';
import { ZoomableView } from '~ui/components/thread/ZoomableView';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { useSpaceLabel } from '~ui/hooks/useSpaceLabel';
import { DetailScreen } from '~ui/layouts/DetailScreen';
import { EmptyState } from '~ui/presentation/EmptyState';
import { IconButton } from '~ui/presentation/IconButton';
import { Spinner } from '~ui/presentation/Spinner';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { feedbackId } = route.params;
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const thread = useAppSelector(state => selectThreadById(state, feedbackId));
  const shareStatus = useAppSelector(state => selectConversation(state, feedbackId).shareStatus);
  const spaceLabel = useSpaceLabel(thread?.spaceId ?? '');

  return (
    <DetailScreen
      title={t('feedback.attachment.photo')}
      subtitle={spaceLabel}
      onBack={navigation.goBack}
      trailing={
        <IconButton
          icon="export-variant"
          label={t('feedback.attachment.share')}
          disabled={status !== 'loaded' || shareStatus === 'pending'}
          onPress={() => dispatch(shareRequested({ feedbackId }))}
        />
      }
      footer={
        shareStatus === 'failed' && <FieldError message={t('feedback.attachment.shareFailed')} />
      }
    >
      {thread?.attachmentUrl && status !== 'failed' ? (
        <ZoomableView>
          {status === 'loading' && <Spinner aria-label={t('common.loading')} />}
          <RemotePhoto
            path={thread.attachmentUrl}
            contentFit="contain"
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
          />
        </ZoomableView>
      ) : (
        <EmptyState
          icon="image-broken-variant"
          tone="fair"
          title={t('feedback.attachment.photoFailed')}
          action={{ label: t('common.actions.retry'), onPress: () => setStatus('loading') }}
        />
      )}
    </DetailScreen>
  );
}
