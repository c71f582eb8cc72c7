import { type FormState, getText } from '../http/forms.js';
import { SIGN_IN_PATH } from '../paths.js';
import { LinkButton } from '../ui/Button.js';
import { CenteredLayout } from '../ui/CenteredLayout.js';
import { TextField } from '../ui/fields.js';
import { Form, PostButton } from '../ui/Form.js';
import { useTranslate } from '../ui/pageContext.js';
import { translateSignIn } from './translations.js';

export function EmailPage({ form }: { form: FormState }) {
  const t = useTranslate(translateSignIn);
  return (
    <CenteredLayout title={t('title')} description={t('description')}>
      <Form state={form} submitLabel={t('sendCode')}>
        <TextField
          name="email"
          label={t('email')}
          type="email"
          autocomplete="email"
          hasInitialFocus
        />
      </Form>
    </CenteredLayout>
  );
}

export function CodePage({ form }: { form: FormState }) {
  const t = useTranslate(translateSignIn);
  const email = getText(form.values, 'email');
  return (
    <CenteredLayout title={t('codeTitle')} description={t('codeDescription', { email })}>
      <Form state={form} action={`${SIGN_IN_PATH}/code`} submitLabel={t('title')}>
        <input type="hidden" name="email" value={email} />
        <TextField
          name="code"
          label={t('code')}
          inputMode="numeric"
          autocomplete="one-time-code"
          errorMessages={{ invalid_format: t('codeFormat'), conflict: t('codeRejected') }}
          hasInitialFocus
        />
      </Form>
      <div class="actions">
        <PostButton action={SIGN_IN_PATH} hiddenValues={{ email }} label={t('resendCode')} />
        <LinkButton href={SIGN_IN_PATH} label={t('changeEmail')} />
      </div>
    </CenteredLayout>
  );
}
