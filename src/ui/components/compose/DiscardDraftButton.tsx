import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { draftDiscarded, hasContent } from '~features/Feedback/composerSlice';
import { selectComposer } from '~features/Feedback/feedbackSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { ConfirmDialog } from '~ui/presentation/ConfirmDialog';
import { IconButton } from '~ui/presentation/IconButton';

export function DiscardDraftButton({ onDiscarded }: { onDiscarded: () => void }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const { draft, isSending } = useAppSelector(selectComposer);
  if (!draft || !hasContent(draft)) return null;

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        color="muted"
        label={t('feedback.compose.discard')}
        disabled={isSending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title={t('feedback.compose.discardConfirmation.title')}
        message={t('feedback.compose.discardConfirmation.message')}
        confirmLabel={t('feedback.compose.discardConfirmation.confirm')}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          dispatch(draftDiscarded());
          onDiscarded();
        }}
      />
    </>
  );
}
