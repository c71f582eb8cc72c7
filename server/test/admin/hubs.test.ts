import { describe, expect, it } from 'vitest';
import { parse } from 'yaml';

import { createSite, createUser } from '../support/factories.js';
import { connectHub } from '../support/hubClient.js';
import { connectSocket } from '../support/socketClient.js';
import { readHubCredentials, startConsole } from './consoleClient.js';

describe('registering a hub', () => {
  it('shows a secret that connects', async () => {
    const { server, browser, sitePath } = await startConsole();

    const page = await browser.submit(`${sitePath}/hubs/new`, { name: 'Annex hub' });

    expect((await connectHub(server, readHubCredentials(page))).client.connected).toBe(true);
  });

  it('does not show the secret a second time', async () => {
    const { browser, sitePath } = await startConsole();
    const firstView = await browser.submit(`${sitePath}/hubs/new`, { name: 'Annex hub' });

    const secondView = await browser.openPage(firstView.path);

    expect(secondView.html).not.toContain(readHubCredentials(firstView).secret);
  });

  it('tells the open apps of a site that had none', async () => {
    const { server, browser } = await startConsole();
    const site = createSite(server, { name: 'Annex' });
    const user = createUser(server, site);
    const app = await connectSocket(server, user);

    await browser.submit(`/admin/sites/${site.id}/hubs/new`, { name: 'Annex hub' });

    await app.waitForEvent('site');
    expect((await server.createClient(user).get('/me')).body.site.hubIds).toHaveLength(1);
  });
});

describe('replacing a secret', () => {
  it('disconnects the hub and refuses the old secret', async () => {
    const { server, browser, sitePath, hub } = await startConsole();
    const { client } = await connectHub(server, hub);

    await browser.submit(`${sitePath}/hubs/${hub.id}/secret`);

    await expect.poll(() => client.connected).toBe(false);
    await expect(connectHub(server, hub)).rejects.toThrow(/Bad username or password/);
  });

  it('shows a new secret that connects', async () => {
    const { server, browser, sitePath, hub } = await startConsole();

    const page = await browser.submit(`${sitePath}/hubs/${hub.id}/secret`);

    expect((await connectHub(server, readHubCredentials(page))).client.connected).toBe(true);
  });
});

describe("a hub's page", () => {
  it("shows a sensor's topic and last message", async () => {
    const { server, browser, sitePath, hub, sensor } = await startConsole();
    await (await connectHub(server, hub)).publishReadings(sensor, { tempC: 21.5 });

    const [[, topics, lastMessage]] = (
      await browser.openPage(`${sitePath}/hubs/${hub.id}?q=sensor`)
    ).listRows();

    expect(topics).toContain(`hubs/${hub.id}/sensors/${sensor.id}/readings`);
    expect(lastMessage).toContain('{"readings":[{"tempC":21.5}]}');
  });

  it('shows a rejected payload with its cause', async () => {
    const { server, browser, sitePath, hub } = await startConsole();
    await (await connectHub(server, hub)).publishReadings({ id: 'typo' }, { tempC: 21.5 });

    const [[, cause, message]] = (await browser.openPage(`${sitePath}/hubs/${hub.id}`)).listRows();

    expect(cause).toBe('device typo not found');
    expect(message).toContain('"tempC":21.5');
  });

  it("offers the bridge's file with the hub's ids", async () => {
    const { browser, sitePath, hub, sensor, unit } = await startConsole();

    const response = await browser.agent.get(`${sitePath}/hubs/${hub.id}/bridge.yaml`).buffer();

    expect(parse(response.text)).toMatchObject({
      mildair: { hubId: hub.id },
      sensors: { [sensor.id]: { name: sensor.name } },
      units: { [unit.id]: { controllerId: unit.controllerId } },
    });
  });
});
