import type { ComponentChildren } from 'preact';

import { useTranslate } from './pageContext.js';
import { translateUi } from './translations.js';
import { type FieldProps, useField } from './useField.js';

export interface Option {
  value: string;
  label: string;
}

interface LabeledControlProps {
  field: ReturnType<typeof useField>;
  label: string;
  children: ComponentChildren;
}

function LabeledControl({ field, label, children }: LabeledControlProps) {
  return (
    <div class="field">
      <label for={field.id}>{label}</label>
      {children}
      {field.messages}
    </div>
  );
}

interface TextFieldProps extends FieldProps {
  type?: 'text' | 'email' | 'date' | 'time';
  inputMode?: 'numeric' | 'decimal';
  autocomplete?: 'off' | 'email' | 'one-time-code';
  hasInitialFocus?: boolean;
}

export function TextField(props: TextFieldProps) {
  const field = useField(props);
  // Preact types each input type as an element of its own, and accepts no union of them.
  const typeAttribute: object = { type: props.type ?? 'text' };
  return (
    <LabeledControl field={field} label={props.label}>
      <input
        {...field.controlProps}
        id={field.id}
        {...typeAttribute}
        value={field.text}
        inputMode={props.inputMode}
        autocomplete={props.autocomplete ?? 'off'}
        autofocus={props.hasInitialFocus ?? field.controlProps.autofocus}
      />
    </LabeledControl>
  );
}

export function NameField(props: Omit<FieldProps, 'name' | 'label'>) {
  const t = useTranslate(translateUi);
  return <TextField {...props} name="name" label={t('name')} />;
}

export function TextAreaField(props: FieldProps & { placeholder: string }) {
  const field = useField(props);
  return (
    <LabeledControl field={field} label={props.label}>
      <textarea
        {...field.controlProps}
        id={field.id}
        rows={8}
        placeholder={props.placeholder}
        spellcheck={false}
      >
        {/* The HTML parser drops one leading line break, which would shift the row numbers. */}
        {field.text && `\n${field.text}`}
      </textarea>
    </LabeledControl>
  );
}

export function FileField(props: FieldProps & { accept: string }) {
  const field = useField(props);
  return (
    <LabeledControl field={field} label={props.label}>
      <input {...field.controlProps} id={field.id} type="file" accept={props.accept} />
    </LabeledControl>
  );
}

/** `emptyLabel` names the empty choice of an optional field. */
export function SelectField(props: FieldProps & { options: Option[]; emptyLabel?: string }) {
  const field = useField(props);
  const t = useTranslate(translateUi);
  return (
    <LabeledControl field={field} label={props.label}>
      <select {...field.controlProps} id={field.id}>
        <option value="">{props.emptyLabel ?? t('choose')}</option>
        {props.options.map(({ value, label }) => (
          <option value={value} selected={value === field.text}>
            {label}
          </option>
        ))}
      </select>
    </LabeledControl>
  );
}

/** Radio buttons, or checkboxes with `isMultiple`. A long list scrolls. */
export function ChoiceField(props: FieldProps & { options: Option[]; isMultiple?: boolean }) {
  const field = useField(props);
  return (
    <fieldset class="field">
      <legend>{props.label}</legend>
      <div class="choices">
        {props.options.map(({ value, label }) => (
          <label class="choice">
            <input
              {...field.controlProps}
              type={props.isMultiple ? 'checkbox' : 'radio'}
              value={value}
              checked={field.selectedValues.has(value)}
            />
            {label}
          </label>
        ))}
      </div>
      {field.messages}
    </fieldset>
  );
}

/** Places short fields side by side where the screen is wide enough. */
export function FieldRow({ children }: { children: ComponentChildren }) {
  return <div class="field-row">{children}</div>;
}
