import { useFormik } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { spacing } from '~common/theme/tokens';
import { selectSignOutReason } from '~features/Session/sessionSlice';
import { emailSchema } from '~features/Session/signInSchemas';
import { codeRequested, selectSignIn } from '~features/Session/signInSlice';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { Screen } from '~ui/layouts/Screen';
import { scrollContentProps } from '~ui/layouts/scrollContentProps';
import { AppText } from '~ui/presentation/AppText';
import { Button } from '~ui/presentation/Button';
import { LogoMark } from '~ui/presentation/LogoMark';
import { Notice } from '~ui/presentation/Notice';
import { TextField } from '~ui/presentation/TextField';

import { SignInErrorNotice } from './SignInErrorNotice';

export function EmailStep() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { email, pendingRequest, error } = useAppSelector(selectSignIn);
  const hasSessionExpired = useAppSelector(selectSignOutReason) === 'expired';
  const form = useFormik({
    initialValues: { email },
    validationSchema: emailSchema,
    onSubmit: async values => {
      if (!pendingRequest) dispatch(codeRequested(emailSchema.cast(values).email));
    },
  });
  const validationMessage = form.values.email.trim()
    ? t('session.email.invalid')
    : t('session.email.required');

  // On a small phone, the keyboard would otherwise cover the field and its error.
  const scrollViewRef = useRef<ScrollView>(null);
  const revealForm = () => scrollViewRef.current?.scrollToEnd({ animated: false });

  return (
    <Screen
      footer={
        <Button
          label={t('session.email.submit')}
          loading={pendingRequest !== null}
          onPress={form.submitForm}
        />
      }
    >
      <ScrollView
        {...scrollContentProps}
        ref={scrollViewRef}
        onLayout={revealForm}
        onContentSizeChange={revealForm}
      >
        <View style={styles.brand}>
          <LogoMark />
          <AppText variant="title">{t('common.appName')}</AppText>
          <AppText color="muted" centered>
            {t('session.tagline')}
          </AppText>
        </View>
        <View style={styles.form}>
          <View style={styles.heading}>
            <AppText role="heading" variant="headline">
              {t('session.email.title')}
            </AppText>
            <AppText color="muted">{t('session.email.hint')}</AppText>
          </View>
          <TextField
            label={t('session.email.label')}
            placeholder={t('session.email.placeholder')}
            value={form.values.email}
            onChangeText={form.handleChange('email')}
            onSubmitEditing={form.submitForm}
            error={form.submitCount > 0 && form.errors.email ? validationMessage : undefined}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
          />
          {error && <SignInErrorNotice error={error} />}
          {hasSessionExpired && !error && (
            <Notice icon="account-clock" tone="primary" message={t('common.errors.unauthorized')} />
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.lg,
  },
  heading: { gap: spacing.xs, marginBottom: spacing.sm },
  form: { gap: spacing.gap },
});
