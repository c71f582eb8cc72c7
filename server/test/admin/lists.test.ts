import { expect, it } from 'vitest';

import { createOffice, createSpace } from '../support/factories.js';
import { startConsole } from './consoleClient.js';

const listNames = page => page.listRows().map(([name]) => name.split('\n')[0]);

function createRooms(server, site, roomCount) {
  server.context.runTransaction(() => {
    for (let index = 0; index < roomCount; index += 1) {
      createSpace(server, site, { name: `Room ${100 + index}`, floor: '9F' });
    }
  });
}

it('orders spaces from the lowest floor up', async () => {
  const { server, browser, sitePath, site } = await startConsole();
  for (const floor of ['10F', 'B1', '2F', '지하 2층']) createSpace(server, site, { floor });

  const page = await browser.openPage(`${sitePath}/spaces`);

  expect(page.listRows().map(([, floor]) => floor)).toEqual(['지하 2층', 'B1', '2F', '3F', '10F']);
});

it('keeps the search on the next page', async () => {
  const { server, browser, sitePath, site } = await startConsole();
  createRooms(server, site, 52);

  const page = await (await browser.openPage(`${sitePath}/spaces?q=9f+room`)).followLink('Next');

  expect(listNames(page)).toEqual(['Room 150', 'Room 151']);
});

it('shows the last page for a page number past the end', async () => {
  const { browser, sitePath } = await startConsole();

  expect(listNames(await browser.openPage(`${sitePath}/spaces?page=7`))).toEqual(['Studio']);
});

it('searches for % as a character', async () => {
  const { server, browser, sitePath, site } = await startConsole();
  createSpace(server, site, { name: '100% quiet' });

  expect(listNames(await browser.openPage(`${sitePath}/spaces?q=%25`))).toEqual(['100% quiet']);
});

it("lists only the site's own accounts under a site", async () => {
  const { server, browser, sitePath } = await startConsole();
  createOffice(server);

  expect((await browser.openPage(`${sitePath}/accounts`)).listRows()).toHaveLength(2);
});

async function logCommands(commandCount) {
  const office = await startConsole();
  const { server, site, unit, manager } = office;
  for (let index = 0; index < commandCount; index += 1) {
    server.services.commands.sendCommands(
      site.id,
      { unitIds: [unit.id], action: 'power', power: index > 0 },
      { source: 'user', userId: manager.id }
    );
  }
  return office;
}

it("shows who sent a command, in the site's time zone", async () => {
  const { browser, sitePath } = await logCommands(1);

  expect((await browser.openPage(`${sitePath}/commands?q=studio`)).listRows()).toEqual([
    [
      'Studio AC\n3F · Studio',
      '2027-07-14 14:20:00',
      'Off',
      'App\nManager',
      'Rejected\nHub offline',
    ],
  ]);
});

it('pages the command log back to its oldest entry', async () => {
  const { browser, sitePath } = await logCommands(51);

  const page = await (await browser.openPage(`${sitePath}/commands`)).followLink('Older');

  expect(page.listRows().map(([, , change]) => change)).toEqual(['Off']);
});
