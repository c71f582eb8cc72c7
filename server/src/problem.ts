import { z } from 'zod';

const STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  unauthorized: 401,
  account_unavailable: 403,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  preset_required: 409,
  feedback_closed: 409,
  suggestion_handled: 409,
  suggestion_outdated: 409,
  unit_unavailable: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  storage_unavailable: 503,
} as const;

type ProblemCode = keyof typeof STATUS_BY_CODE;

const fieldErrorSchema = z.object({ field: z.string(), message: z.string() });

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(STATUS_BY_CODE) as ProblemCode[]),
    detail: z.string(),
    errors: z.array(fieldErrorSchema).optional(),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({ id: 'Problem', description: 'RFC 9457 problem document. Clients translate `code`.' });

export type Problem = z.infer<typeof problemSchema>;

type ProblemExtensions = Pick<Problem, 'errors' | 'retryAfterSeconds'>;

/** An expected failure whose `code` and `message` may be shown to the caller. */
export class ProblemError extends Error {
  readonly status: number;

  constructor(
    readonly code: ProblemCode,
    message: string,
    readonly extensions: ProblemExtensions = {}
  ) {
    super(message);
    this.status = STATUS_BY_CODE[code];
  }
}

/** Returns `record`, or throws `not_found` when a site-scoped query matched nothing. */
export function requireRecord<Row>(record: Row | undefined, entityName: string, id: string): Row {
  if (record === undefined) throw new ProblemError('not_found', `${entityName} ${id} not found`);
  return record;
}
