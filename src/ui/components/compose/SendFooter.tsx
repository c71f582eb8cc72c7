import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { formatPercent } from '~common/format/numbers';
import { radius } from '~common/theme/tokens';
import { getErrorMessage } from '~common/translations/getErrorMessage';
import { selectIsOffline } from '~features/Connectivity/connectivitySlice';
import { selectComposer } from '~features/Feedback/feedbackSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { AppText } from '~ui/presentation/AppText';
import { Button } from '~ui/presentation/Button';
import { Notice } from '~ui/presentation/Notice';

export function SendFooter({ onSend }: { onSend: () => void }) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const { draft, openPicker, isSending, uploadFraction, sendError } =
    useAppSelector(selectComposer);
  const isUploading = isSending && Boolean(draft?.attachment);
  const uploadLabel = t('feedback.compose.uploading', {
    percent: formatPercent(uploadFraction * 100),
  });

  return (
    <>
      {sendError && (
        <Notice
          icon="alert-circle-outline"
          tone="poor"
          title={t('feedback.compose.sendFailed')}
          message={getErrorMessage(t, sendError.code)}
        />
      )}
      {isOffline && !sendError && (
        <AppText variant="secondary" color="muted" centered>
          {t('feedback.compose.offline')}
        </AppText>
      )}
      {isUploading && (
        <View style={styles.progress}>
          <ProgressBar aria-label={uploadLabel} animatedValue={uploadFraction} />
        </View>
      )}
      <Button
        label={isUploading ? uploadLabel : t('common.actions.send')}
        loading={isSending}
        // A photo that is still being resized would be left out.
        disabled={isOffline || openPicker !== null}
        onPress={onSend}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { height: 4, borderRadius: radius.round, overflow: 'hidden' },
});
