import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { sessions, users } from '../../src/db/schema/accounts.js';
import { DAY_MS } from '../../src/durations.js';
import { createSite, createUser } from '../support/factories.js';
import { startTestServer } from '../support/testServer.js';

const PUSH_REGISTRATION = { pushToken: 'device-token', pushPlatform: 'ios' };

async function startSession(userOverrides = {}) {
  const server = await startTestServer();
  const site = createSite(server);
  const user = createUser(server, site, userOverrides);
  const isUser = eq(users.id, user.id);
  return {
    server,
    site,
    user,
    client: server.createClient(user),
    readUser: () => server.db.select().from(users).where(isUser).get(),
    updateUser: change => server.db.update(users).set(change).where(isUser).run(),
  };
}

describe('sessions', () => {
  it('stores the token only as a hash', async () => {
    const { server, user } = await startSession();
    expect(JSON.stringify(server.db.select().from(sessions).all())).not.toContain(user.token);
  });

  it('answers 401 to an unknown token', async () => {
    const { server } = await startSession();
    const { body } = await server.createClient({ token: 'unknown' }).get('/me');
    expect(body).toMatchObject({ status: 401, code: 'unauthorized' });
  });

  it('expires after 90 days without use', async () => {
    const { server, client } = await startSession();
    server.clock.jumpBy(90 * DAY_MS + 1);
    expect((await client.get('/me')).status).toBe(401);
  });

  it('stays valid beyond 90 days while it is used', async () => {
    const { server, client } = await startSession();
    server.clock.jumpBy(60 * DAY_MS);
    await client.get('/me');
    server.clock.jumpBy(60 * DAY_MS);
    expect((await client.get('/me')).status).toBe(200);
  });

  it('refuses a deleted account at its next request', async () => {
    const { client, updateUser } = await startSession();
    updateUser({ deletedAt: 1 });
    expect((await client.get('/me')).body).toMatchObject({
      status: 403,
      code: 'account_unavailable',
    });
  });

  it('applies a role change at the next request', async () => {
    const { client, updateUser } = await startSession({ role: 'manager' });
    updateUser({ role: 'occupant' });
    expect((await client.get('/commands')).body).toMatchObject({ status: 403, code: 'forbidden' });
  });

  it('revokes the token at sign-out', async () => {
    const { client } = await startSession();
    await client.post('/auth/sign-out').expect(204);
    expect((await client.get('/me')).status).toBe(401);
  });

  it('clears the push token at sign-out', async () => {
    const { client, readUser } = await startSession(PUSH_REGISTRATION);
    await client.post('/auth/sign-out');
    expect(readUser().pushToken).toBeNull();
  });
});

describe('/me', () => {
  it('returns the user with their site', async () => {
    const { client, site, user } = await startSession();
    const { body } = await client.get('/me');
    expect(body).toMatchObject({
      id: user.id,
      role: 'occupant',
      site: { id: site.id, hubIds: [] },
    });
  });

  it('changes the language', async () => {
    const { client } = await startSession();
    await client.patch('/me').send({ locale: 'ko' });
    expect((await client.get('/me')).body.locale).toBe('ko');
  });

  it('changes one notification toggle and keeps the others', async () => {
    const { client } = await startSession({ notificationToggles: { hub: false } });
    const { body } = await client.patch('/me').send({ notificationToggles: { reply: false } });
    expect(body.notificationToggles).toMatchObject({ hub: false, reply: false, fault: true });
  });

  it('refuses a change of role', async () => {
    const { client } = await startSession();
    expect((await client.patch('/me').send({ role: 'manager' })).status).toBe(400);
  });

  it('moves a push token to the account that signs in on the same phone', async () => {
    const { server, site, readUser } = await startSession(PUSH_REGISTRATION);
    const { body } = await server
      .createClient(createUser(server, site))
      .patch('/me')
      .send(PUSH_REGISTRATION);
    expect([readUser().pushToken, body.pushToken]).toEqual([null, 'device-token']);
  });
});
