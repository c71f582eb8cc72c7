import { object, string } from 'yup';

export const CODE_LENGTH = 6;

export const emailSchema = object({
  email: string()
    .trim()
    .lowercase()
    .required()
    .email()
    .matches(/@.+\..+/)
    .max(254),
});

export const codeSchema = object({ code: string().required().length(CODE_LENGTH) });

/** Keeps the digits of typed or pasted text, such as `123 456`. */
export const extractCode = (text: string) => text.replace(/\D/g, '').slice(0, CODE_LENGTH);
