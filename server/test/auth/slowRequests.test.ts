import { once } from 'node:events';
import { request } from 'node:http';

import { describe, expect, it, vi } from 'vitest';

import { createAccountRegistry } from '../../src/modules/registration/accountRegistry.js';
import { WAIT_OPTIONS } from '../support/hubClient.js';
import { startLiveOffice } from '../support/liveOffice.js';

/** Sends the headers, deletes the manager's account, and only then sends the body. */
async function deleteAccountDuringRequest({ server, manager }, method, path, body) {
  const authenticateToken = vi.spyOn(server.services.sessions, 'authenticateToken');
  const slowRequest = request(`${server.url}${path}`, {
    method,
    headers: { authorization: `Bearer ${manager.token}`, 'content-type': 'application/json' },
  });
  slowRequest.flushHeaders();
  await vi.waitUntil(() => authenticateToken.mock.calls.length > 0, WAIT_OPTIONS);

  createAccountRegistry(server.context, server.services).deleteAccount(manager);
  const [response] = await once(slowRequest.end(JSON.stringify(body)), 'response');
  return response.resume().statusCode;
}

describe('an account that is deleted while its request body arrives', () => {
  it('cannot send a command', async () => {
    const office = await startLiveOffice();
    const body = { unitIds: [office.unit.id], action: 'power', power: false };
    expect(await deleteAccountDuringRequest(office, 'POST', '/commands', body)).toBe(401);
  });

  it('stores no push token', async () => {
    const office = await startLiveOffice();
    const body = { pushToken: 'device-token', pushPlatform: 'ios' };
    await deleteAccountDuringRequest(office, 'PATCH', '/me', body);
    expect(office.server.services.profiles.findUserByEmail(office.manager.email)).toMatchObject({
      pushToken: null,
    });
  });
});
