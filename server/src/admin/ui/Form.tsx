import { type ComponentChildren, createContext } from 'preact';

import type { FormState } from '../http/forms.js';
import { type ButtonProps, LinkButton, SubmitButton } from './Button.js';
import { usePage, useTranslate } from './pageContext.js';
import { translateUi } from './translations.js';

export const FormContext = createContext<FormState>({ values: {} });

export function CsrfInput() {
  return <input type="hidden" name="csrfToken" value={usePage().csrfToken} />;
}

interface FormProps {
  state: FormState;
  submitLabel: string;
  /** Defaults to the page's own path. */
  action?: string;
  cancelHref?: string;
  isMultipart?: boolean;
  children: ComponentChildren;
}

/** Fields inside it read their value and error from `state`. The server does all validation. */
export function Form(props: FormProps) {
  const { state, submitLabel, action, cancelHref, isMultipart, children } = props;
  const { path } = usePage();
  const t = useTranslate(translateUi);
  return (
    <form
      class="form"
      method="post"
      action={action ?? path}
      enctype={isMultipart ? 'multipart/form-data' : undefined}
      novalidate
    >
      <CsrfInput />
      <FormContext.Provider value={state}>{children}</FormContext.Provider>
      <div class="actions">
        <SubmitButton label={submitLabel} variant="primary" />
        {cancelHref && <LinkButton href={cancelHref} label={t('cancel')} />}
      </div>
    </form>
  );
}

interface PostButtonProps extends ButtonProps {
  action: string;
  hiddenValues?: Record<string, string>;
}

/** A form that is a single button. */
export function PostButton({ action, hiddenValues = {}, ...buttonProps }: PostButtonProps) {
  return (
    <form method="post" action={action}>
      <CsrfInput />
      {Object.entries(hiddenValues).map(([name, value]) => (
        <input type="hidden" name={name} value={value} />
      ))}
      <SubmitButton {...buttonProps} />
    </form>
  );
}
