import { useFormik } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { spacing } from '~common/theme/tokens';
import { CODE_LENGTH, codeSchema, extractCode } from '~features/Session/signInSchemas';
import {
  codeRequested,
  codeSubmitted,
  emailStepReopened,
  selectSignIn,
  signInErrorDismissed,
} from '~features/Session/signInSlice';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { useBackButton } from '~ui/hooks/useBackButton';
import { DetailScreen } from '~ui/layouts/DetailScreen';
import { ScrollContent } from '~ui/layouts/ScrollContent';
import { AppText } from '~ui/presentation/AppText';
import { Button } from '~ui/presentation/Button';
import { Notice } from '~ui/presentation/Notice';

import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';
import { SignInErrorNotice } from './SignInErrorNotice';

export function CodeStep() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { email, sentCodeCount, pendingRequest, error } = useAppSelector(selectSignIn);
  const isCodeRefused = error?.code === 'invalid_code';
  const { values, errors, submitForm, resetForm } = useFormik({
    initialValues: { code: '' },
    validationSchema: codeSchema,
    onSubmit: async ({ code }) => {
      // A code works once, so a second request would fail after the first has succeeded.
      if (!pendingRequest) dispatch(codeSubmitted(code));
    },
  });
  const reopenEmailStep = () => dispatch(emailStepReopened());
  useBackButton(reopenEmailStep);

  function changeCode(text: string) {
    const code = extractCode(text);
    if (code === values.code) return;
    if (error) dispatch(signInErrorDismissed());
    resetForm({ values: { code } });
  }

  useEffect(() => {
    if (values.code.length === CODE_LENGTH) void submitForm();
  }, [submitForm, values.code]);

  // A full field takes no more digits, so a refused code is cleared for the next attempt.
  useEffect(() => {
    if (isCodeRefused) resetForm({ values: { code: '' } });
  }, [isCodeRefused, resetForm]);

  const validationMessage = errors.code && t('session.code.invalid');

  return (
    <DetailScreen
      title={t('session.code.title')}
      onBack={reopenEmailStep}
      footer={
        <Button
          label={t('session.code.submit')}
          loading={pendingRequest === 'verification'}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent>
        <AppText color="muted" style={styles.introduction}>
          {t('session.code.sent', { email })}
        </AppText>
        <CodeField
          label={t('session.code.label')}
          value={values.code}
          error={isCodeRefused ? t('common.errors.invalid_code') : validationMessage}
          onChangeText={changeCode}
        />
        {error && !isCodeRefused && <SignInErrorNotice error={error} />}
        {sentCodeCount > 1 && !error && (
          <Notice icon="email-check-outline" tone="good" message={t('session.code.resent')} />
        )}
        <ResendButton
          loading={pendingRequest === 'code'}
          onPress={() => dispatch(codeRequested(email))}
        />
        <AppText variant="secondary" color="muted" centered>
          {t('session.code.help')}
        </AppText>
      </ScrollContent>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ introduction: { marginBottom: spacing.sm } });
