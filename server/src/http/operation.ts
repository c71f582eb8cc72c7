import type { z } from 'zod';

type Access = 'public' | 'user' | 'manager';

/** One REST operation. Its schemas validate requests and generate openapi.json. */
export interface Operation {
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch';
  /** OpenAPI syntax: `/spaces/{id}`. */
  path: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Documents the alternative `multipart/form-data` body; its text fields must satisfy `body`. */
  multipartBody?: z.ZodType;
  /** Success status; 200 by default. */
  status?: 201 | 202 | 204;
  response?: z.ZodType;
  /** The handler streams a file instead of returning JSON. */
  isDownload?: boolean;
}

export function defineOperation<const Definition extends Operation>(
  definition: Definition
): Definition {
  return definition;
}
