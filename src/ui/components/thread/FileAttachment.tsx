import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import type { Attachment } from '~common/api/types';
import { formatFileSize } from '~common/format/fileSize';
import { radius, spacing } from '~common/theme/tokens';
import { useAppTheme } from '~common/theme/useAppTheme';
import { shareRequested } from '~features/Feedback/conversationsSlice';
import { selectConversation } from '~features/Feedback/feedbackSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { Icon } from '~ui/presentation/Icon';
import { ListRow } from '~ui/presentation/ListRow';
import { Spinner } from '~ui/presentation/Spinner';

export function FileAttachment({ feedbackId, file }: { feedbackId: string; file: Attachment }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const dispatch = useDispatch();
  const status = useAppSelector(state => selectConversation(state, feedbackId).shareStatus);
  const hasFailed = status === 'failed';

  return (
    <View style={[styles.frame, { backgroundColor: colors.raisedSurface }]}>
      <ListRow
        aria-label={t('feedback.attachment.shareFile', { name: file.name })}
        aria-busy={status === 'pending'}
        disabled={status === 'pending'}
        leading={<Icon name="file-document-outline" size={26} color="primary" />}
        title={file.name}
        subtitle={hasFailed ? t('feedback.attachment.shareFailed') : formatFileSize(file.sizeBytes)}
        subtitleColor={hasFailed ? 'poor' : 'muted'}
        trailing={
          status === 'pending' ? (
            <Spinner aria-hidden />
          ) : (
            <Icon name="export-variant" color="muted" />
          )
        }
        onPress={() => dispatch(shareRequested({ feedbackId }))}
        style={styles.row}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginTop: 6, marginBottom: 2, borderRadius: radius.tile, overflow: 'hidden' },
  row: { gap: spacing.sm, paddingHorizontal: spacing.gap, paddingVertical: spacing.sm },
});
