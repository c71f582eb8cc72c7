import type { ComponentChildren } from 'preact';
import { useContext, useId } from 'preact/hooks';

import type { FieldErrorCode } from '../../fieldErrors.js';
import { toText } from '../http/forms.js';
import { FormContext } from './Form.js';
import { useTranslate } from './pageContext.js';
import { translateUi } from './translations.js';

export interface FieldProps {
  name: string;
  label: string;
  hint?: ComponentChildren;
  /** Replaces the general wording of an error with one that fits this field. */
  errorMessages?: Partial<Record<FieldErrorCode, string>>;
}

/** Connects a control to its form's state, and to its hint and error for assistive technology. */
export function useField({ name, hint, errorMessages }: FieldProps) {
  const { values, errors = {} } = useContext(FormContext);
  const t = useTranslate(translateUi);
  const id = useId();
  const error = errors[name];
  const messagesId = `${id}-messages`;

  return {
    id,
    text: toText(values[name]),
    selectedValues: new Set([values[name]].flat().map(toText)),
    controlProps: {
      name,
      'aria-invalid': error ? true : undefined,
      'aria-describedby': messagesId,
      autofocus: Object.keys(errors)[0] === name,
    },
    messages: (
      <div id={messagesId} class="field-messages">
        {error && (
          <p class="field-error">
            {errorMessages?.[error.code] ?? t(`error.${error.code}`, { limit: error.limit ?? 0 })}
          </p>
        )}
        {hint && <p class="muted">{hint}</p>}
      </div>
    ),
  };
}
