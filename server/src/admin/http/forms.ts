import type { Request, Response } from 'express';
import type { VNode } from 'preact';

import { type FieldErrors, InvalidFieldsError } from '../../fieldErrors.js';
import { sendPage } from './sendPage.js';

export type FormValues = Record<string, unknown>;

export interface FormState {
  values: FormValues;
  errors?: FieldErrors;
}

export function getFormValues(request: Request): FormValues {
  return (request.body ?? {}) as FormValues;
}

/** Returns a value as an input shows it. A missing or repeated field is empty. */
export function toText(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
}

export function getText(values: FormValues, name: string): string {
  return toText(values[name]);
}

/** Runs `submit`. If it rejects a field, the form is sent again with the typed values. */
export async function handleForm(
  response: Response,
  renderForm: (form: FormState) => VNode,
  submit: (values: FormValues) => void | Promise<void>
): Promise<void> {
  const values = getFormValues(response.req);
  try {
    await submit(values);
  } catch (error) {
    if (!(error instanceof InvalidFieldsError)) throw error;
    sendPage(response.status(422), renderForm({ values, errors: error.errors }));
  }
}
