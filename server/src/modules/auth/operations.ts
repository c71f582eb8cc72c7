import { z } from 'zod';

import { defineOperation } from '../../http/operation.js';
import { localeSchema } from '../../translations/locale.js';
import {
  emailSchema,
  profileSchema,
  profileUpdateSchema,
  signInCodeSchema,
  signInResultSchema,
} from './schemas.js';

export const authOperations = {
  requestCode: defineOperation({
    summary: 'Mail a sign-in code; the response is the same for an unknown address',
    method: 'post',
    path: '/auth/code',
    access: 'public',
    body: z.object({
      email: emailSchema,
      locale: localeSchema.optional().describe("The mail's language; the account's by default"),
    }),
    status: 202,
  }),
  verifyCode: defineOperation({
    summary: 'Exchange a sign-in code for a session token',
    method: 'post',
    path: '/auth/verify',
    access: 'public',
    body: z.object({ email: emailSchema, code: signInCodeSchema }),
    response: signInResultSchema,
  }),
  signOut: defineOperation({
    summary: 'Revoke the session token and clear the push token',
    method: 'post',
    path: '/auth/sign-out',
    access: 'user',
    status: 204,
  }),
  getMe: defineOperation({
    summary: 'The signed-in user and their site',
    method: 'get',
    path: '/me',
    access: 'user',
    response: profileSchema,
  }),
  updateMe: defineOperation({
    summary: 'Change the language, push token or notification toggles',
    method: 'patch',
    path: '/me',
    access: 'user',
    body: profileUpdateSchema,
    response: profileSchema,
  }),
};
