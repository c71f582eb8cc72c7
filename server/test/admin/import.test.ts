import { describe, expect, it } from 'vitest';

import { createSite, createSpace, createUser } from '../support/factories.js';
import { connectSocket } from '../support/socketClient.js';
import { startConsole } from './consoleClient.js';

async function startImport(kind) {
  const office = await startConsole();
  const { browser, sitePath } = office;
  return {
    ...office,
    preview: values => browser.submit(`${sitePath}/${kind}/import`, values),
    countRecords: async () => (await browser.openPage(`${sitePath}/${kind}`)).listRows().length,
  };
}

describe('importing spaces', () => {
  const text = 'Name\tFloor\nLounge\t1F\nArchive\tB1';

  it('saves nothing at the preview', async () => {
    const { preview, countRecords } = await startImport('spaces');

    const page = await preview({ text });

    expect(page.listRows()).toEqual([
      ['Lounge', '1F', 'New'],
      ['Archive', 'B1', 'New'],
    ]);
    expect(await countRecords()).toBe(1);
  });

  it("adds a file's rows once the preview is confirmed", async () => {
    const { preview } = await startImport('spaces');

    const page = await (await preview({ file: Buffer.from(text) })).submit();

    expect(page.listRows().map(([name]) => name)).toEqual(['Archive', 'Lounge', 'Studio']);
  });

  it('tells open apps once', async () => {
    const { server, manager, preview } = await startImport('spaces');
    const app = await connectSocket(server, manager);

    await (await preview({ text })).submit();

    await app.flushEvents();
    expect(app.listPayloads('site')).toHaveLength(1);
  });

  it('adds nothing twice when the confirmation is repeated', async () => {
    const { preview, countRecords } = await startImport('spaces');
    const previewPage = await preview({ text });
    await previewPage.submit();

    await previewPage.submit();

    expect(await countRecords()).toBe(3);
  });

  it('lists errors by row and keeps the pasted cells', async () => {
    const { preview } = await startImport('spaces');
    const invalidText = '\nName,Floor\nLounge,1F\nArchive,\nlounge,1f';

    const page = await preview({ text: invalidText });

    expect(page.listRows()).toEqual([
      ['Row 4', 'Floor', '–', 'This is required.'],
      ['Row 5', 'Name', 'lounge', 'An earlier row has the same value.'],
    ]);
    expect(page.getValues().text).toBe(invalidText);
  });

  it('says how to save a file that has another encoding', async () => {
    const { preview } = await startImport('spaces');

    const page = await preview({ file: Buffer.from('Name,Floor\nCafé,1F', 'latin1') });

    expect(page.getFieldError('file')).toContain('CSV UTF-8');
  });

  it('refuses a file above 5 MB', async () => {
    const { preview } = await startImport('spaces');

    expect((await preview({ file: Buffer.alloc(5 * 1024 * 1024 + 1, 'a') })).status).toBe(413);
  });
});

describe('importing accounts', () => {
  const header = 'E-mail,Name,Role,Home space,Floor';

  it('stores the role and home space', async () => {
    const { server, space, preview } = await startImport('accounts');

    await (
      await preview({ text: `${header}\nNew@Example.com,Facilities,Manager,studio,` })
    ).submit();

    expect(server.services.profiles.findUserByEmail('new@example.com')).toMatchObject({
      displayName: 'Facilities',
      role: 'manager',
      homeSpaceId: space.id,
    });
  });

  it('makes an account without a role an occupant', async () => {
    const { server, preview } = await startImport('accounts');

    await (await preview({ text: 'Email,Name\nnew@example.com,Reception' })).submit();

    expect(server.services.profiles.findUserByEmail('new@example.com').role).toBe('occupant');
  });

  it('leaves an existing account as it is', async () => {
    const { server, manager, preview } = await startImport('accounts');

    await (
      await preview({ text: `${header}\n${manager.email},Renamed\nnew@example.com,New` })
    ).submit();

    const { body } = await server.createClient(manager).get('/me');
    expect(body).toMatchObject({ displayName: 'Manager', role: 'manager' });
  });

  it.each([
    ['an invalid address', 'new@,Reception,,,', /Enter an e-mail address/],
    ['an unknown role', 'new@example.com,Reception,boss,,', /occupant or manager/],
    ['an unknown space', 'new@example.com,Reception,,Studio,9F', /no such space/],
    ['a space on two floors', 'new@example.com,Reception,,Studio,', /Fill in the Floor/],
    ['a deleted account', 'deleted@example.com,Reception,,,', /is deleted/],
  ])('reports a row with %s', async (_description, row, expectedProblem) => {
    const { server, site, preview } = await startImport('accounts');
    createSpace(server, site, { floor: '4F' });
    createUser(server, site, { email: 'deleted@example.com', displayName: null, deletedAt: 1 });

    const [[, , , problem]] = (await preview({ text: `${header}\n${row}` })).listRows();

    expect(problem).toMatch(expectedProblem);
  });

  it('adds no row when one became invalid after the preview', async () => {
    const { server, preview, countRecords } = await startImport('accounts');
    const previewPage = await preview({ text: `${header}\na@example.com,A\nb@example.com,B` });
    createUser(server, createSite(server), { email: 'b@example.com' });

    const page = await previewPage.submit();

    expect(page.status).toBe(422);
    expect(await countRecords()).toBe(2);
  });
});
