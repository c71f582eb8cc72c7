import { describe, expect, it } from 'vitest';

import { signInCodes } from '../../src/db/schema/accounts.js';
import { MINUTE_MS } from '../../src/durations.js';
import { createSite, createUser } from '../support/factories.js';
import { startTestServer } from '../support/testServer.js';

async function startSignIn(userOverrides = {}, serverOptions = {}) {
  const server = await startTestServer(serverOptions);
  const user = createUser(server, createSite(server), userOverrides);
  const client = server.createClient();
  const postCodeRequest = (body = {}) =>
    client.post('/auth/code').send({ email: user.email, ...body });
  return {
    server,
    user,
    postCodeRequest,
    async requestCode() {
      await postCodeRequest();
      return /\d{6}/.exec(server.sentMail.at(-1).text)[0];
    },
    verifyCode: code => client.post('/auth/verify').send({ email: user.email, code }),
  };
}

const createWrongCode = code => (code === '000000' ? '000001' : '000000');

describe('POST /auth/code', () => {
  it('mails a six-digit code to a known address', async () => {
    const { server, user, postCodeRequest } = await startSignIn();
    await postCodeRequest().expect(202);
    expect(server.sentMail).toMatchObject([
      { to: user.email, text: expect.stringMatching(/\b\d{6}\b/) },
    ]);
  });

  it('ignores case and surrounding spaces in the address', async () => {
    const { server, user, postCodeRequest } = await startSignIn();
    await postCodeRequest({ email: ` ${user.email.toUpperCase()} ` });
    expect(server.sentMail).toHaveLength(1);
  });

  it('writes the mail in the requested language', async () => {
    const { server, postCodeRequest } = await startSignIn();
    await postCodeRequest({ locale: 'ko' });
    expect(server.sentMail[0].subject).toBe('마일드에어 로그인 인증번호');
  });

  it('answers 202 and sends no mail for an unknown address', async () => {
    const { server, postCodeRequest } = await startSignIn();
    await postCodeRequest({ email: 'unknown@example.com' }).expect(202);
    expect(server.sentMail).toEqual([]);
  });

  it('stores the code only as a hash', async () => {
    const { server, requestCode } = await startSignIn();
    const code = await requestCode();
    expect(Object.values(server.db.select().from(signInCodes).get())).not.toContain(code);
  });

  it('answers 429 with Retry-After to the sixth request for one address', async () => {
    const { postCodeRequest } = await startSignIn();
    for (let count = 0; count < 5; count++) await postCodeRequest().expect(202);
    const response = await postCodeRequest().expect(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('serves 200 colleagues behind one IP address', async () => {
    const { postCodeRequest } = await startSignIn();
    const statuses = new Set();
    for (let index = 0; index < 200; index++) {
      statuses.add((await postCodeRequest({ email: `colleague${index}@example.com` })).status);
    }
    expect([...statuses]).toEqual([202]);
  });

  it('refuses the 1,001st request from one IP address', async () => {
    const { signInCodes: service } = (await startTestServer()).services;
    const requestCode = index =>
      service.requestCode({
        audience: 'app',
        email: `${index}@example.com`,
        ipAddress: '127.0.0.1',
      });
    for (let index = 0; index < 1000; index++) await requestCode(index);
    await expect(requestCode(1000)).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('gives known and unknown addresses the same 503 while SMTP is down', async () => {
    const rejectConnection = () => Promise.reject(new Error('ECONNREFUSED'));
    const mailer = { sendMail: rejectConnection, verifyConnection: rejectConnection };
    const { postCodeRequest } = await startSignIn({}, { mailer });
    const known = await postCodeRequest().expect(503);
    const unknown = await postCodeRequest({ email: 'unknown@example.com' });
    expect(unknown.body).toEqual(known.body);
  });
});

describe('POST /auth/verify', () => {
  it('returns a token, the role and the site id', async () => {
    const { user, requestCode, verifyCode } = await startSignIn({ role: 'manager' });
    const { body } = await verifyCode(await requestCode());
    expect(body).toEqual({ token: expect.any(String), role: 'manager', siteId: user.siteId });
  });

  it('refuses a wrong code', async () => {
    const { requestCode, verifyCode } = await startSignIn();
    const { body } = await verifyCode(createWrongCode(await requestCode()));
    expect(body).toMatchObject({ status: 400, code: 'invalid_code' });
  });

  it('accepts a code only once', async () => {
    const { requestCode, verifyCode } = await startSignIn();
    const code = await requestCode();
    await verifyCode(code).expect(200);
    expect((await verifyCode(code)).body.code).toBe('invalid_code');
  });

  it.each([
    { elapsedMs: 10 * MINUTE_MS - 1, expectedStatus: 200 },
    { elapsedMs: 10 * MINUTE_MS, expectedStatus: 400 },
  ])('answers $expectedStatus after $elapsedMs ms', async ({ elapsedMs, expectedStatus }) => {
    const { server, requestCode, verifyCode } = await startSignIn();
    const code = await requestCode();
    server.clock.jumpBy(elapsedMs);
    expect((await verifyCode(code)).status).toBe(expectedStatus);
  });

  it.each([
    { failureCount: 4, expectedStatus: 200 },
    { failureCount: 5, expectedStatus: 400 },
  ])(
    'answers $expectedStatus after $failureCount wrong attempts',
    async ({ failureCount, expectedStatus }) => {
      const { requestCode, verifyCode } = await startSignIn();
      const code = await requestCode();
      for (let count = 0; count < failureCount; count++) await verifyCode(createWrongCode(code));
      expect((await verifyCode(code)).status).toBe(expectedStatus);
    }
  );

  it('refuses a code that was mailed for the console', async () => {
    const { server, user, verifyCode } = await startSignIn();
    const request = { audience: 'console', email: user.email, ipAddress: '127.0.0.1' };
    await server.services.signInCodes.requestCode(request, { locale: 'en' });
    const [code] = /\d{6}/.exec(server.sentMail[0].text);
    expect((await verifyCode(code)).body.code).toBe('invalid_code');
  });

  it('refuses a code that a newer one replaced', async () => {
    const { requestCode, verifyCode } = await startSignIn();
    const firstCode = await requestCode();
    await requestCode();
    expect((await verifyCode(firstCode)).body.code).toBe('invalid_code');
  });

  it.each([
    ['a deleted account', { deletedAt: 1 }],
    ['an account without a site', { siteId: null }],
  ])('answers 403 for %s', async (_description, userOverrides) => {
    const { requestCode, verifyCode } = await startSignIn(userOverrides);
    const { body } = await verifyCode(await requestCode());
    expect(body).toMatchObject({ status: 403, code: 'account_unavailable' });
  });

  it('keeps the code and the token out of the log', async () => {
    const { server, requestCode, verifyCode } = await startSignIn();
    const code = await requestCode();
    const { token } = (await verifyCode(code)).body;
    await server.createClient({ token }).get('/me').expect(200);
    expect(server.logLines.join()).not.toMatch(new RegExp(`"${code}"|${token}`));
  });
});
