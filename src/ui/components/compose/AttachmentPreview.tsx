import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatFileSize } from '~common/format/fileSize';
import type { LocalAttachment } from '~common/services/attachmentFileService';
import { radius } from '~common/theme/tokens';
import { Card } from '~ui/presentation/Card';
import { IconButton } from '~ui/presentation/IconButton';
import { IconCircle } from '~ui/presentation/IconCircle';
import { ListRow } from '~ui/presentation/ListRow';

interface AttachmentPreviewProps {
  attachment: LocalAttachment;
  onRemove: () => void;
  disabled: boolean;
}

export function AttachmentPreview({ attachment, onRemove, disabled }: AttachmentPreviewProps) {
  const { t } = useTranslation();
  const isPhoto = attachment.kind === 'photo';
  const thumbnail = isPhoto ? (
    <Image
      accessibilityLabel={t('feedback.attachment.attachedPhoto')}
      source={attachment.uri}
      cachePolicy="memory"
      style={styles.thumbnail}
    />
  ) : (
    <IconCircle icon="file-document-outline" tone="primary" />
  );

  return (
    <Card padded={false}>
      <ListRow
        leading={thumbnail}
        title={isPhoto ? t('feedback.attachment.photo') : attachment.name}
        subtitle={formatFileSize(attachment.sizeBytes)}
        control={
          <IconButton
            icon="close"
            color="muted"
            label={t('feedback.attachment.remove')}
            disabled={disabled}
            onPress={onRemove}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 96, height: 72, borderRadius: radius.tile },
});
