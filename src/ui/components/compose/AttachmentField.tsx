import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import type { AttachmentSource } from '~common/services/pickerService';
import { spacing } from '~common/theme/tokens';
import { attachmentChanged, attachmentRequested } from '~features/Feedback/composerSlice';
import { selectComposer } from '~features/Feedback/feedbackSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { Row } from '~ui/layouts/Row';
import { Button } from '~ui/presentation/Button';
import type { IconName } from '~ui/presentation/Icon';

import { AttachmentPreview } from './AttachmentPreview';
import { AttachmentProblemNotice } from './AttachmentProblemNotice';

const SOURCES: { source: AttachmentSource; icon: IconName }[] = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'image-outline' },
  { source: 'file', icon: 'paperclip' },
];

export function AttachmentField() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { draft, openPicker, attachmentProblem, isSending } = useAppSelector(selectComposer);

  if (draft?.attachment) {
    return (
      <AttachmentPreview
        attachment={draft.attachment}
        disabled={isSending}
        onRemove={() => dispatch(attachmentChanged(null))}
      />
    );
  }
  return (
    <>
      <Row gap={spacing.sm} wrap>
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            variant="tonal"
            icon={icon}
            label={t(`feedback.attachment.sources.${source}`)}
            loading={openPicker === source}
            disabled={isSending || (openPicker !== null && openPicker !== source)}
            onPress={() => dispatch(attachmentRequested(source))}
            style={styles.button}
          />
        ))}
      </Row>
      {attachmentProblem && <AttachmentProblemNotice problem={attachmentProblem} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.sm },
});
