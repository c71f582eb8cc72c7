import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { sizes, spacing } from '~common/theme/tokens';
import { fontFamilies } from '~common/theme/typography';
import { useAppTheme } from '~common/theme/useAppTheme';
import { getErrorMessage } from '~common/translations/getErrorMessage';
import { selectIsOffline } from '~features/Connectivity/connectivitySlice';
import { replyEdited, replySubmitted } from '~features/Feedback/conversationsSlice';
import { countCharacters, MAX_REPLY_LENGTH } from '~features/Feedback/feedbackSchemas';
import { selectConversation } from '~features/Feedback/feedbackSelectors';
import { FieldError } from '~ui/presentation/FieldError';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { AppText } from '~ui/presentation/AppText';
import { IconButton } from '~ui/presentation/IconButton';
import { Spinner } from '~ui/presentation/Spinner';

export function ReplyBar({ feedbackId }: { feedbackId: string }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const dispatch = useDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const { body, isSending, error } = useAppSelector(
    state => selectConversation(state, feedbackId).reply
  );
  const characterCount = countCharacters(body);
  const isTooLong = characterCount > MAX_REPLY_LENGTH;
  const canSend = characterCount > 0 && !isTooLong && !isOffline;

  return (
    <>
      {isTooLong && <FieldError message={t('feedback.tooLong', { count: MAX_REPLY_LENGTH })} />}
      {error && <FieldError message={getErrorMessage(t, error.code)} />}
      {isOffline && !error && characterCount > 0 && (
        <AppText variant="secondary" color="muted" centered>
          {t('feedback.compose.offline')}
        </AppText>
      )}
      <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }]}>
        <TextInput
          aria-label={t('feedback.thread.reply')}
          multiline
          numberOfLines={body === '' ? 1 : undefined}
          value={body}
          onChangeText={text => dispatch(replyEdited({ feedbackId, body: text }))}
          placeholder={t('feedback.thread.replyPlaceholder')}
          placeholderTextColor={colors.muted}
          selectionColor={colors.primary}
          style={[styles.input, { color: colors.text }]}
        />
        {isSending ? (
          <Spinner aria-label={t('common.loading')} style={styles.spinner} />
        ) : (
          <IconButton
            icon="send"
            color={canSend ? 'primary' : 'muted'}
            label={t('feedback.thread.sendReply')}
            disabled={!canSend}
            onPress={() => dispatch(replySubmitted({ feedbackId }))}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingVertical: 1,
    paddingLeft: spacing.screen,
    paddingRight: spacing.xs,
    borderRadius: sizes.button / 2,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 128,
    paddingHorizontal: 0,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
