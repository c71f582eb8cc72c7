import { expect, it } from 'vitest';

import { createPreset, createSite, createSpace, createUser } from '../support/factories.js';
import { startFeedbackOffice } from '../support/feedbackOffice.js';
import { signInAdministrator, startConsole } from './consoleClient.js';

it('names the records that keep a space from being deleted', async () => {
  const { browser, sitePath, space } = await startConsole();

  const page = await browser.openPage(`${sitePath}/spaces/${space.id}/delete`);

  expect(page.title).toBe('“Studio” is in use');
  expect(page.text).toMatch(/Studio sensor.*Studio controller.*Studio AC/s);
});

it.each([
  ['site', () => ''],
  ['space', ({ space }) => `/spaces/${space.id}`],
  ['hub', ({ hub }) => `/hubs/${hub.id}`],
  ['controller', ({ unit }) => `/controllers/${unit.controllerId}`],
])('refuses to delete a %s that is in use', async (_kind, getSubpath) => {
  const { browser, sitePath, ...office } = await startConsole();

  expect((await browser.post(`${sitePath}${getSubpath(office)}/delete`)).status).toBe(409);
});

it("warns that a sensor's readings are deleted with it", async () => {
  const { browser, sitePath, sensor } = await startConsole();

  const page = await browser.openPage(`${sitePath}/sensors/${sensor.id}/delete`);

  expect(page.text).toContain('readings are deleted with it');
});

it('clears the home space of accounts when that space is deleted', async () => {
  const { server, browser, sitePath, site } = await startConsole();
  const space = createSpace(server, site, { name: 'Lounge' });
  const user = createUser(server, site, { homeSpaceId: space.id });

  await browser.submit(`${sitePath}/spaces/${space.id}/delete`);

  expect((await server.createClient(user).get('/me')).body.homeSpaceId).toBeNull();
});

it('turns auto mode off in the spaces of a deleted preset', async () => {
  const { server, browser, sitePath, site, manager } = await startConsole();
  const preset = createPreset(server, site);
  const space = createSpace(server, site, { name: 'Lounge', presetId: preset.id, autoMode: true });

  await browser.submit(`${sitePath}/presets/${preset.id}/delete`);

  const { body } = await server.createClient(manager).get(`/spaces/${space.id}`);
  expect(body).toMatchObject({ autoMode: false, presetId: null });
});

it('withdraws a suggestion whose unit is deleted', async () => {
  const { server, site, unit, sendFeedback, fetchThread } = await startFeedbackOffice();
  const browser = await signInAdministrator(server);
  const thread = await sendFeedback();

  await browser.submit(`/admin/sites/${site.id}/units/${unit.id}/delete`);

  expect(await fetchThread(thread.id)).toMatchObject({ state: 'open', suggestion: null });
});

it('deletes a used site once everything in it is deleted', async () => {
  const office = await startFeedbackOffice();
  const { server, site, hub, space, sensor, unit, manager, occupant } = office;
  await office.applySuggestion(await office.sendFeedback());
  createSite(server, { name: 'Annex' });
  const browser = await signInAdministrator(server);

  for (const subpath of [
    `units/${unit.id}`,
    `controllers/${unit.controllerId}`,
    `sensors/${sensor.id}`,
    `hubs/${hub.id}`,
    `spaces/${space.id}`,
    `accounts/${manager.id}`,
    `accounts/${occupant.id}`,
  ]) {
    await browser.submit(`/admin/sites/${site.id}/${subpath}/delete`);
  }
  const page = await browser.submit(`/admin/sites/${site.id}/delete`);

  expect(page.listRows().map(([name]) => name)).toEqual(['Annex\nAsia/Seoul']);
});
