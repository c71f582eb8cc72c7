import { describe, expect, it } from 'vitest';

import { createOffice, createPreset } from '../support/factories.js';
import { connectSocket } from '../support/socketClient.js';
import { startAutoModeOffice } from './autoModeOffice.js';

describe('PUT /spaces/:id/auto-mode', () => {
  it('asks for a preset when the space has none', async () => {
    const { managerClient, autoModePath } = await startAutoModeOffice();
    const { body } = await managerClient.put(autoModePath).send({ enabled: true });
    expect(body).toMatchObject({ status: 409, code: 'preset_required' });
  });

  it('refuses a preset that neither cools nor heats', async () => {
    const { enableAutoMode } = await startAutoModeOffice({ preset: { mode: 'dry' } });
    expect((await enableAutoMode()).body.code).toBe('preset_required');
  });

  it('enables auto mode with the given preset', async () => {
    const { enableAutoMode, preset } = await startAutoModeOffice();
    expect((await enableAutoMode()).body).toMatchObject({ autoMode: true, presetId: preset.id });
  });

  it('uses the preset that was applied last', async () => {
    const { managerClient, autoModePath, sendCommand, preset } = await startAutoModeOffice();
    await sendCommand({ action: 'preset', presetId: preset.id });
    const { body } = await managerClient.put(autoModePath).send({ enabled: true });
    expect(body).toMatchObject({ autoMode: true, presetId: preset.id });
  });

  it('tells open apps to refetch', async () => {
    const { server, site, occupant, enableAutoMode } = await startAutoModeOffice();
    const client = await connectSocket(server, occupant);
    await enableAutoMode();
    expect(await client.waitForEvent('site')).toEqual({ siteId: site.id });
  });

  it('refuses an occupant', async () => {
    const { occupantClient, autoModePath } = await startAutoModeOffice();
    expect((await occupantClient.put(autoModePath).send({ enabled: false })).status).toBe(403);
  });

  it("answers 404 for another site's preset", async () => {
    const { server, managerClient, autoModePath } = await startAutoModeOffice();
    const presetId = createPreset(server, createOffice(server).site).id;
    const response = await managerClient.put(autoModePath).send({ enabled: true, presetId });
    expect(response.status).toBe(404);
  });
});

describe('GET /spaces/:id/auto-mode', () => {
  it('is off until a manager enables it', async () => {
    const { fetchStatus } = await startAutoModeOffice();
    expect(await fetchStatus()).toEqual({ state: 'off' });
  });

  it('shows an occupant the target and its reason', async () => {
    const office = await startAutoModeOffice();
    Object.assign(office.reading, { tempC: 25, humidityPct: 66 });
    await office.advanceMinutes(20);
    await office.sendVotes('hot', 2);
    await office.enableAutoMode();

    expect((await office.occupantClient.get(office.autoModePath)).body).toEqual({
      state: 'active',
      reason: {
        targetC: 23,
        hotPersonCount: 2,
        coldPersonCount: 0,
        humidity: 'humid',
        roomOffsetC: 2,
      },
      pausedUnits: [],
      presetAdvice: null,
    });
  });

  it("answers 404 for another site's space", async () => {
    const { server, autoModePath } = await startAutoModeOffice();
    const client = server.createClient(createOffice(server).manager);
    expect((await client.get(autoModePath)).status).toBe(404);
  });
});
