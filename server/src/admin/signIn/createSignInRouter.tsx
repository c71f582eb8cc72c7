import { Router } from 'express';
import { z } from 'zod';

import { InvalidFieldsError, parseFields } from '../../fieldErrors.js';
import { emailSchema, signInCodeSchema } from '../../modules/auth/schemas.js';
import { ProblemError } from '../../problem.js';
import type { ConsoleServices } from '../createConsoleServices.js';
import { writeSessionCookie } from '../http/cookies.js';
import { type FormState, handleForm } from '../http/forms.js';
import { getPageState } from '../http/pageState.js';
import { sendPage } from '../http/sendPage.js';
import { CONSOLE_PATH } from '../paths.js';
import { CodePage, EmailPage } from './SignInPages.js';

const emailFormSchema = z.object({ email: emailSchema });
const codeFormSchema = emailFormSchema.extend({ code: signInCodeSchema });

const renderEmailPage = (form: FormState) => <EmailPage form={form} />;
const renderCodePage = (form: FormState) => <CodePage form={form} />;

const createRejectedCodeError = () => new InvalidFieldsError({ code: { code: 'conflict' } });

export function createSignInRouter(services: ConsoleServices): Router {
  const { administrators, administratorSessions, signInCodes } = services;
  const router = Router();

  async function verifyCode(email: string, code: string, ipAddress: string) {
    try {
      await signInCodes.redeemCode({ audience: 'console', email, ipAddress }, code);
    } catch (error) {
      const isRejected = error instanceof ProblemError && error.code === 'invalid_code';
      throw isRejected ? createRejectedCodeError() : error;
    }
    // The administrator may have been removed since the code was sent.
    const administrator = administrators.findAdministrator(email);
    if (!administrator) throw createRejectedCodeError();
    return administrator;
  }

  router.get('/', (_request, response) => {
    if (getPageState(response).administrator) response.redirect(303, CONSOLE_PATH);
    else sendPage(response, renderEmailPage({ values: {} }));
  });

  router.post('/', ({ ip: ipAddress = '' }, response) =>
    handleForm(response, renderEmailPage, async values => {
      const { email } = parseFields(emailFormSchema, values);
      const { locale } = getPageState(response);
      const recipient = administrators.findAdministrator(email) && { locale };
      await signInCodes.requestCode({ audience: 'console', email, ipAddress }, recipient);
      response.redirect(303, `${response.req.baseUrl}/code?email=${encodeURIComponent(email)}`);
    })
  );

  router.get('/code', ({ query, baseUrl }, response) => {
    const { data: values } = emailFormSchema.safeParse(query);
    if (values) sendPage(response, renderCodePage({ values }));
    else response.redirect(303, baseUrl);
  });

  router.post('/code', ({ ip: ipAddress = '' }, response) =>
    handleForm(response, renderCodePage, async values => {
      const { email, code } = parseFields(codeFormSchema, values);
      const administrator = await verifyCode(email, code, ipAddress);
      writeSessionCookie(response, administratorSessions.createSession(administrator.id));
      response.redirect(303, CONSOLE_PATH);
    })
  );

  return router;
}
