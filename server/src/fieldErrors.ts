import type { z } from 'zod';

export type FieldErrorCode =
  | 'required'
  | 'too_long'
  | 'too_small'
  | 'too_large'
  | 'invalid_step'
  | 'invalid_number'
  | 'invalid_email'
  | 'invalid_format'
  | 'invalid_choice'
  | 'duplicate'
  | 'conflict';

/** A cause that the console words in the reader's language. */
export interface FieldError {
  code: FieldErrorCode;
  /** The bound or step that the value violates. */
  limit?: number;
}

export type FieldErrors = Record<string, FieldError>;

export class InvalidFieldsError extends Error {
  constructor(readonly errors: FieldErrors) {
    const causes = Object.entries(errors).map(([field, { code }]) => `${field}: ${code}`);
    super(causes.join('; '));
  }
}

function toFieldError(issue: z.core.$ZodIssue): FieldError {
  if (issue.input === undefined || issue.input === '') return { code: 'required' };
  switch (issue.code) {
    case 'too_small':
      return issue.origin === 'number'
        ? { code: 'too_small', limit: Number(issue.minimum) }
        : { code: 'required' };
    case 'too_big':
      return {
        code: issue.origin === 'string' ? 'too_long' : 'too_large',
        limit: Number(issue.maximum),
      };
    case 'not_multiple_of':
      return { code: 'invalid_step', limit: issue.divisor };
    case 'invalid_type':
      return { code: issue.expected === 'number' ? 'invalid_number' : 'invalid_format' };
    case 'invalid_format':
      return { code: issue.format === 'email' ? 'invalid_email' : 'invalid_format' };
    case 'invalid_value':
      return { code: 'invalid_choice' };
    default:
      return { code: 'invalid_format' };
  }
}

/** Returns the parsed values, or the first error of each invalid field. */
export function validateFields<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { values: result.data };

  const errors: FieldErrors = {};
  for (const issue of result.error.issues) errors[String(issue.path[0])] ??= toFieldError(issue);
  return { errors };
}

/** Parses a submitted form, or throws `InvalidFieldsError`. */
export function parseFields<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown
): z.output<Schema> {
  const result = validateFields(schema, input);
  if (result.errors) throw new InvalidFieldsError(result.errors);
  return result.values;
}
