import { z } from 'zod';

import { ProblemError } from './problem.js';

const MAX_REPORTED_ISSUE_COUNT = 10;

export const idSchema = z.string().min(1).max(64);
export const idParamsSchema = z.object({ id: idSchema });
export const timestampSchema = z.iso.datetime();

/** `.nullable()` on a named schema would make the shared OpenAPI component itself nullable. */
export function allowNull<Schema extends z.ZodType>(schema: Schema) {
  return z.union([schema, z.null()]);
}

export function formatTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

export function formatNullableTimestamp(epochMs: number | null): string | null {
  return epochMs === null ? null : formatTimestamp(epochMs);
}

/** Parses untrusted `input`, or throws `invalid_request` naming each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const errors = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(issue => ({ field: issue.path.join('.') || 'body', message: issue.message }));
  const detail = errors.map(({ field, message }) => `${field}: ${message}`).join('; ');
  throw new ProblemError('invalid_request', detail, { errors });
}
