import { describe, expect, it } from 'vitest';

import {
  createHub,
  createPreset,
  createSensor,
  createSite,
  createSpace,
  createUnit,
  createUser,
} from '../support/factories.js';
import { connectHub } from '../support/hubClient.js';
import { startTestServer } from '../support/testServer.js';
import { createBrowser, startConsole } from './consoleClient.js';

const REMOTE_CLIENT = { 'x-forwarded-for': '203.0.113.7' };
const BEHIND_PROXY = { variables: { TRUSTED_PROXIES: 'loopback' } };
const MARKUP = '"><script>alert(1)</script>';

async function openSignInPage(serverOptions, headers) {
  const server = await startTestServer(serverOptions);
  return createBrowser(server.url, headers).openPage('/admin/sign-in');
}

describe('transport', () => {
  it('refuses a remote client on plain HTTP, and sets no cookie', async () => {
    const page = await openSignInPage(BEHIND_PROXY, REMOTE_CLIENT);

    expect(page).toMatchObject({ status: 403, title: 'HTTPS is required' });
    expect(page.headers['set-cookie']).toBeUndefined();
  });

  it('does not believe a proxy that is not trusted', async () => {
    const page = await openSignInPage({}, { ...REMOTE_CLIENT, 'x-forwarded-proto': 'https' });

    expect(page.status).toBe(403);
  });

  it('sets a Secure, HttpOnly, SameSite cookie on HTTPS', async () => {
    const page = await openSignInPage(BEHIND_PROXY, {
      ...REMOTE_CLIENT,
      'x-forwarded-proto': 'https',
    });

    expect(page.headers['set-cookie'][0]).toMatch(/; HttpOnly; Secure; SameSite=Lax$/);
  });

  it('allows content from its own origin only, and nothing inline', async () => {
    const { headers } = await openSignInPage();

    const sources = headers['content-security-policy']
      .split(';')
      .flatMap(rule => rule.split(' ').slice(1));
    expect(new Set(sources)).toEqual(new Set(["'none'", "'self'"]));
  });
});

describe('forged forms', () => {
  it('changes nothing without the CSRF token', async () => {
    const { server, browser, sitePath, manager } = await startConsole();

    const page = await browser.submit(`${sitePath}/accounts/${manager.id}/delete`, {
      csrfToken: '',
    });

    expect(page.status).toBe(403);
    await server.createClient(manager).get('/me').expect(200);
  });

  it("refuses another visitor's CSRF token", async () => {
    const { server, browser, sitePath } = await startConsole();
    const { csrfToken } = (await createBrowser(server.url).openPage('/admin/sign-in')).getValues();

    const page = await browser.submit(`${sitePath}/hubs/new`, { name: 'Annex', csrfToken });

    expect(page.status).toBe(403);
  });

  it('refuses an upload without the CSRF token', async () => {
    const { browser, sitePath } = await startConsole();
    const file = Buffer.from('name,floor\nLounge,1F');

    const page = await browser.submit(`${sitePath}/spaces/import`, { file, csrfToken: '' });

    expect(page.status).toBe(403);
  });

  it('answers a malformed multipart body with 400', async () => {
    const { browser, sitePath } = await startConsole();

    const response = await browser.agent
      .post(`${sitePath}/spaces/import`)
      .type('multipart/form-data')
      .send('no boundary');

    expect(response.status).toBe(400);
  });
});

it('shows markup in names as text on every page of a site, with no broken link', async () => {
  const { server, browser } = await startConsole();
  const name = MARKUP;
  const site = createSite(server, { name });
  const hub = createHub(server, site, { name });
  const space = createSpace(server, site, { name, floor: name });
  createSensor(server, { hub, space }, { name });
  const unit = createUnit(server, { hub, space }, { name });
  createPreset(server, site, { name });
  const manager = createUser(server, site, { displayName: name, role: 'manager' });
  await server
    .createClient(manager)
    .post('/commands')
    .send({ unitIds: [unit.id], action: 'power', power: true });
  await (
    await connectHub(server, hub)
  ).client.publishAsync(`hubs/${hub.id}/weather`, MARKUP, { qos: 1 });

  const sitePath = `/admin/sites/${site.id}`;
  const paths = new Set([
    `${sitePath}/overview`,
    `${sitePath}/spaces?q=${encodeURIComponent(name)}`,
  ]);
  for (const path of paths) {
    const page = await browser.openPage(path);
    expect(page.status, path).toBe(200);
    expect(page.document.querySelectorAll('script:not([src])'), path).toEqual([]);
    expect(page.document.querySelector('.site-switch strong').text, path).toBe(name);
    for (const link of page.document.querySelectorAll(`a[href^="${sitePath}"]`)) {
      if (!/lang=|\.yaml$/.test(link.attributes.href)) paths.add(link.attributes.href);
    }
  }
  expect(paths.size).toBeGreaterThan(30);
});
