import { describe, expect, it } from 'vitest';

import { HOUR_MS } from '../../src/durations.js';
import { createAdministratorService } from '../../src/modules/administrators/administratorService.js';
import { createOffice } from '../support/factories.js';
import { startTestServer } from '../support/testServer.js';
import { ADMINISTRATOR_EMAIL, createBrowser, readCode, startConsole } from './consoleClient.js';

async function openSignIn(serverOptions) {
  const server = await startTestServer(serverOptions);
  const administrators = createAdministratorService(server.db);
  administrators.createAdministrator(ADMINISTRATOR_EMAIL);
  const browser = createBrowser(server.url);
  const requestCode = (email = ADMINISTRATOR_EMAIL) => browser.submit('/admin/sign-in', { email });
  return { server, administrators, browser, requestCode };
}

describe('signing in', () => {
  it('sends a visitor to the sign-in page', async () => {
    const { browser } = await openSignIn();

    expect((await browser.openPage('/admin/sites')).path).toBe('/admin/sign-in');
  });

  it('opens the site list after the mailed code is entered', async () => {
    const { server, requestCode } = await openSignIn();
    const codePage = await requestCode(' Administrator@Example.com ');

    const page = await codePage.submit({ code: readCode(server.sentMail[0]) });

    expect(page.title).toBe('Sites');
  });

  it('shows a wrong code as an error of its field', async () => {
    const { server, requestCode } = await openSignIn();
    const codePage = await requestCode();
    const wrongCode = readCode(server.sentMail[0]) === '000000' ? '000001' : '000000';

    const page = await codePage.submit({ code: wrongCode });

    expect(page.getFieldError('code')).toMatch(/wrong or has expired/);
  });

  it("gives a manager's address the usual page and no mail", async () => {
    const { server, requestCode } = await openSignIn();

    const page = await requestCode(createOffice(server).manager.email);

    expect(page.title).toBe('Check your e-mail');
    expect(server.sentMail).toEqual([]);
  });

  it('refuses the code of an administrator who was removed meanwhile', async () => {
    const { server, administrators, requestCode } = await openSignIn();
    const codePage = await requestCode();
    administrators.removeAdministrator(ADMINISTRATOR_EMAIL);

    const page = await codePage.submit({ code: readCode(server.sentMail[0]) });

    expect(page.status).toBe(422);
  });

  it('says so when the mail server refuses the code', async () => {
    const mailer = { sendMail: () => Promise.reject(new Error('connection refused')) };
    const { requestCode } = await openSignIn({ mailer });

    expect(await requestCode()).toMatchObject({ status: 503, title: 'The code could not be sent' });
  });

  it("does not turn a visitor's cookie into a session", async () => {
    const { server, browser, requestCode } = await openSignIn();
    const [visitorCookie] = (await browser.openPage('/admin/sign-in')).headers['set-cookie'];
    await (await requestCode()).submit({ code: readCode(server.sentMail[0]) });

    const page = await createBrowser(server.url, { cookie: visitorCookie }).openPage(
      '/admin/sites'
    );

    expect(page.path).toBe('/admin/sign-in');
  });
});

describe('a session', () => {
  it('ends on signing out', async () => {
    const { browser } = await startConsole();

    await (await browser.openPage('/admin/sites')).pressButton('Sign out');

    expect((await browser.openPage('/admin/sites')).path).toBe('/admin/sign-in');
  });

  it('ends after 12 hours', async () => {
    const { server, browser } = await startConsole();

    server.clock.jumpBy(12 * HOUR_MS);

    expect((await browser.openPage('/admin/sites')).path).toBe('/admin/sign-in');
  });

  it('ends when its administrator is removed', async () => {
    const { server, browser } = await startConsole();

    createAdministratorService(server.db).removeAdministrator(ADMINISTRATOR_EMAIL);

    expect((await browser.openPage('/admin/sites')).path).toBe('/admin/sign-in');
  });
});

describe('the language', () => {
  it("follows the browser's preference", async () => {
    const server = await startTestServer();
    const browser = createBrowser(server.url, { 'accept-language': 'ko-KR,ko;q=0.9,en;q=0.8' });

    expect((await browser.openPage('/admin/sign-in')).title).toBe('로그인');
  });

  it('stays as chosen on later pages', async () => {
    const { browser } = await openSignIn();

    await (await browser.openPage('/admin/sign-in')).followLink('한국어');

    expect((await browser.openPage('/admin/sign-in')).title).toBe('로그인');
  });
});
