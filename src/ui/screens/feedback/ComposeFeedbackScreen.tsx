import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type TextInput, View } from 'react-native';

import type { ScreenProps } from '~common/navigation/screenProps';
import { spacing } from '~common/theme/tokens';
import { countCharacters, MAX_COMMENT_LENGTH } from '~features/Feedback/feedbackSchemas';
import { selectComposer } from '~features/Feedback/feedbackSelectors';
import { AttachmentField } from '~ui/components/compose/AttachmentField';
import { DiscardDraftButton } from '~ui/components/compose/DiscardDraftButton';
import { KindPicker } from '~ui/components/compose/KindPicker';
import { SendFooter } from '~ui/components/compose/SendFooter';
import { SpaceField } from '~ui/components/compose/SpaceField';
import { useDraftForm } from '~ui/components/compose/useDraftForm';
import { FieldError } from '~ui/presentation/FieldError';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { DetailScreen } from '~ui/layouts/DetailScreen';
import { scrollContentProps } from '~ui/layouts/scrollContentProps';
import { AppText } from '~ui/presentation/AppText';
import { TextField } from '~ui/presentation/TextField';

export function ComposeFeedbackScreen({ navigation, route }: ScreenProps<'ComposeFeedback'>) {
  const { t } = useTranslation();
  const { values, errors, submitCount, setFieldValue, submitForm } = useDraftForm(route.params);
  const isSending = useAppSelector(state => selectComposer(state).isSending);
  const receipt = useAppSelector(state => selectComposer(state).receipt);
  const attachmentProblem = useAppSelector(state => selectComposer(state).attachmentProblem);
  const scrollRef = useRef<ScrollView>(null);
  const commentRef = useRef<TextInput>(null);
  const [commentOffset, setCommentOffset] = useState(0);
  const [earlierReceipt] = useState(receipt);
  const isSubmitted = submitCount > 0;

  useEffect(() => {
    if (receipt && receipt !== earlierReceipt) navigation.replace('FeedbackThread', receipt);
  }, [receipt, earlierReceipt, navigation]);

  // On a small screen, the explanation of a refused attachment would be out of view.
  function revealProblem() {
    if (attachmentProblem) scrollRef.current?.scrollToEnd({ animated: false });
  }

  // The keyboard shrinks the scroll view, and iOS then leaves a multiline field out of view.
  function revealComment() {
    if (!commentRef.current?.isFocused()) return;
    scrollRef.current?.scrollTo({ y: commentOffset, animated: false });
  }

  return (
    <DetailScreen
      title={t('feedback.compose.title')}
      onBack={navigation.goBack}
      trailing={<DiscardDraftButton onDiscarded={navigation.goBack} />}
      footer={<SendFooter onSend={submitForm} />}
    >
      <ScrollView
        ref={scrollRef}
        {...scrollContentProps}
        onLayout={revealComment}
        onContentSizeChange={revealProblem}
      >
        <SpaceField
          value={values.spaceId}
          onChange={spaceId => setFieldValue('spaceId', spaceId)}
          hasError={isSubmitted && Boolean(errors.spaceId)}
          disabled={isSending}
        />
        <AppText role="heading" variant="headline" style={styles.question}>
          {t('feedback.compose.question')}
        </AppText>
        <KindPicker
          value={values.kind}
          onChange={kind => setFieldValue('kind', kind)}
          disabled={isSending}
        />
        {isSubmitted && errors.kind && <FieldError message={t('feedback.compose.kindRequired')} />}
        <View onLayout={({ nativeEvent }) => setCommentOffset(nativeEvent.layout.y)}>
          <TextField
            ref={commentRef}
            label={t('feedback.compose.comment')}
            placeholder={t('feedback.compose.commentPlaceholder')}
            multiline
            readOnly={isSending}
            value={values.comment}
            onChangeText={comment => setFieldValue('comment', comment)}
            counter={`${countCharacters(values.comment)} / ${MAX_COMMENT_LENGTH}`}
            error={errors.comment && t('feedback.tooLong', { count: MAX_COMMENT_LENGTH })}
          />
        </View>
        <AttachmentField />
      </ScrollView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ question: { marginTop: spacing.sm } });
