import { once } from 'node:events';
import { readdirSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { getDataPaths } from '../../src/db/dataDirectory.js';
import { createSite } from '../support/factories.js';
import { startFeedbackOffice } from '../support/feedbackOffice.js';
import { connectSocket } from '../support/socketClient.js';
import { readCode, signInAdministrator } from './consoleClient.js';

async function startAccountConsole() {
  const office = await startFeedbackOffice();
  const { server, site, occupant } = office;
  const browser = await signInAdministrator(server);
  const accountsPath = `/admin/sites/${site.id}/accounts`;
  return {
    ...office,
    addAccount: values => browser.submit(`${accountsPath}/new`, values),
    submitOccupantForm: (pageName, values) =>
      browser.submit(`${accountsPath}/${occupant.id}/${pageName}`, values),
    async signInToApp(email) {
      await server.createClient().post('/auth/code').send({ email });
      const code = readCode(server.sentMail.at(-1));
      return server.createClient().post('/auth/verify').send({ email, code });
    },
  };
}

describe('adding an account', () => {
  it('lets it sign in to the app with its role', async () => {
    const { site, addAccount, signInToApp } = await startAccountConsole();

    await addAccount({ email: 'New@Example.com', displayName: 'Facilities', role: 'manager' });

    expect((await signInToApp('new@example.com')).body).toMatchObject({
      role: 'manager',
      siteId: site.id,
    });
  });

  it('rejects an address that is in use', async () => {
    const { manager, addAccount } = await startAccountConsole();

    const page = await addAccount({ email: manager.email, displayName: 'Facilities' });

    expect(page.getFieldError('email')).toBe('Another account has this address.');
  });

  it('keeps its name out of the sign-in mail', async () => {
    const { server, addAccount, signInToApp } = await startAccountConsole();
    await addAccount({ email: 'new@example.com', displayName: '<script>=1+1' });

    await signInToApp('new@example.com');

    expect(server.sentMail.at(-1).to).toBe('new@example.com');
    expect(JSON.stringify(server.sentMail)).not.toContain('<script>');
  });
});

describe('editing an account', () => {
  it('applies a new role at once', async () => {
    const { occupantClient, submitOccupantForm } = await startAccountConsole();

    await submitOccupantForm('edit', { role: 'manager' });

    expect((await occupantClient.get('/commands')).status).toBe(200);
  });

  it('clears the home space on a move to another site', async () => {
    const { server, occupantClient, submitOccupantForm } = await startAccountConsole();
    const siteId = createSite(server, { name: 'Annex' }).id;

    await submitOccupantForm('edit', { siteId });

    expect((await occupantClient.get('/me')).body).toMatchObject({ siteId, homeSpaceId: null });
  });

  it('signs it out when its address changes', async () => {
    const { occupantClient, submitOccupantForm } = await startAccountConsole();

    await submitOccupantForm('edit', { email: 'successor@example.com' });

    expect((await occupantClient.get('/me')).status).toBe(401);
  });
});

describe('deleting an account', () => {
  it('closes its open socket', async () => {
    const { server, occupant, submitOccupantForm } = await startAccountConsole();
    const disconnection = once((await connectSocket(server, occupant)).socket, 'disconnect');

    await submitOccupantForm('delete');

    expect((await disconnection)[0]).toBe('io server disconnect');
  });

  it('erases its name and push token', async () => {
    const { server, occupant, occupantClient, submitOccupantForm } = await startAccountConsole();
    await occupantClient
      .patch('/me')
      .send({ pushToken: 'device-token', pushPlatform: 'ios' })
      .expect(200);

    await submitOccupantForm('delete');

    expect(server.services.profiles.findUserByEmail(occupant.email)).toMatchObject({
      displayName: null,
      pushToken: null,
    });
  });

  it('erases its attachments', async () => {
    const { server, uploadAttachment, submitOccupantForm } = await startAccountConsole();
    await uploadAttachment(Buffer.from('draught by the window'), 'note.txt').expect(200);

    await submitOccupantForm('delete');

    expect(readdirSync(getDataPaths(server.config.dataDirectory).attachmentDirectory)).toEqual([]);
  });

  it('keeps its threads, without a name', async () => {
    const { sendFeedback, fetchThread, submitOccupantForm } = await startAccountConsole();
    const { id } = await sendFeedback({ comment: 'Warm by the window' });

    await submitOccupantForm('delete');

    expect(await fetchThread(id)).toMatchObject({
      comment: 'Warm by the window',
      authorName: null,
    });
  });

  it('keeps its address from being added again', async () => {
    const { occupant, addAccount, submitOccupantForm } = await startAccountConsole();
    await submitOccupantForm('delete');

    const page = await addAccount({ email: occupant.email, displayName: 'Occupant' });

    expect(page.getFieldError('email')).toMatch(/deleted account/);
  });
});

describe('restoring an account', () => {
  it('requires a name', async () => {
    const { submitOccupantForm } = await startAccountConsole();
    await submitOccupantForm('delete');

    const page = await submitOccupantForm('restore');

    expect(page.getFieldError('displayName')).toBe('This is required.');
  });

  it('lets its address sign in again', async () => {
    const { occupant, signInToApp, submitOccupantForm } = await startAccountConsole();
    await submitOccupantForm('delete');

    await submitOccupantForm('restore', { displayName: 'Occupant' });

    expect((await signInToApp(occupant.email)).status).toBe(200);
  });

  it('does not revive its old sessions', async () => {
    const { occupantClient, submitOccupantForm } = await startAccountConsole();
    await submitOccupantForm('delete');

    await submitOccupantForm('restore', { displayName: 'Occupant' });

    expect((await occupantClient.get('/me')).status).toBe(401);
  });
});
