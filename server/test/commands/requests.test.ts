import { describe, expect, it } from 'vitest';

import { createOffice, createPreset, createUnit } from '../support/factories.js';
import { connectHub } from '../support/hubClient.js';
import { COOLING, startLiveOffice } from '../support/liveOffice.js';

const POWER_OFF = { action: 'power', power: false };

describe('POST /commands', () => {
  it('returns one result per unit', async () => {
    const office = await startLiveOffice();
    const offlineUnit = createUnit(office.server, office);
    const unitIds = [office.unit.id, offlineUnit.id];
    const { body } = await office.managerClient.post('/commands').send({ unitIds, ...POWER_OFF });
    expect(body.results).toEqual([
      { unitId: office.unit.id, result: 'pending', commandId: expect.any(String) },
      { unitId: offlineUnit.id, result: 'skipped', reason: 'controller_offline' },
    ]);
  });

  it('skips a unit whose controller is in fault', async () => {
    const { hubClient, unit, sendCommand } = await startLiveOffice();
    await hubClient.publishStatus(unit.controllerId, 'fault', 'E5');
    expect(await sendCommand(POWER_OFF)).toMatchObject({
      result: 'skipped',
      reason: 'controller_fault',
    });
  });

  it('skips a unit that has never reported, although its controller is online', async () => {
    const office = await startLiveOffice();
    const { id } = createUnit(office.server, office, { controllerId: office.unit.controllerId });
    expect(await office.sendCommand({ unitIds: [id], action: 'power', power: true })).toMatchObject(
      {
        result: 'skipped',
        reason: 'controller_offline',
      }
    );
  });

  it('skips a unit whose hub is disconnected', async () => {
    const { hubClient, sendCommand } = await startLiveOffice();
    await hubClient.disconnect();
    expect(await sendCommand(POWER_OFF)).toMatchObject({
      result: 'skipped',
      reason: 'hub_offline',
    });
  });

  it('logs a skipped unit with the reason', async () => {
    const { hubClient, sendCommand, fetchCommandLog } = await startLiveOffice();
    await hubClient.disconnect();
    await sendCommand(POWER_OFF);
    expect(await fetchCommandLog()).toMatchObject([
      { result: 'rejected', errorCode: 'hub_offline' },
    ]);
  });

  it('delivers no skipped command to a hub that asks for a persistent session', async () => {
    const { server, hub, hubClient, sendCommand } = await startLiveOffice();
    const persistentSession = { clientId: hub.id, clean: false };
    await hubClient.disconnect();
    await (await connectHub(server, hub, persistentSession)).disconnect();
    await sendCommand(POWER_OFF);

    const reconnected = await connectHub(server, hub, persistentSession);
    const { commandId } = await sendCommand({ action: 'set', fan: 'low' });
    expect((await reconnected.waitForCommand()).commandId).toBe(commandId);
  });

  it("rounds the setpoint to the unit's step before sending", async () => {
    const { hubClient, sendCommand } = await startLiveOffice({ unit: { setpointStepC: 1 } });
    await sendCommand({ action: 'set', setpointC: 22.5 });
    expect((await hubClient.waitForCommand()).state.setpointC).toBe(23);
  });

  it('turns a unit on with the values of a preset', async () => {
    const { server, site, hubClient, sendCommand } = await startLiveOffice({
      unitState: { power: false },
    });
    const preset = createPreset(server, site, { mode: 'heat', setpointC: 22, fan: 'low' });
    await sendCommand({ action: 'preset', presetId: preset.id });
    expect((await hubClient.waitForCommand()).state).toEqual({
      power: true,
      mode: 'heat',
      setpointC: 22,
      fan: 'low',
    });
  });

  it("makes an applied preset the space's preset", async () => {
    const { server, site, sendCommand, fetchSpace } = await startLiveOffice();
    const preset = createPreset(server, site);
    await sendCommand({ action: 'preset', presetId: preset.id });
    expect((await fetchSpace()).presetId).toBe(preset.id);
  });

  it.each([
    [
      '101 units',
      { unitIds: Array.from({ length: 101 }, (_, index) => `unit-${index}`), ...POWER_OFF },
      'unitIds',
    ],
    ['duplicate ids', { unitIds: ['unit-1', 'unit-1'], ...POWER_OFF }, 'unitIds'],
    ['setpoint 31', { action: 'set', setpointC: 31 }, 'setpointC'],
    ['setpoint 17.5', { action: 'set', setpointC: 17.5 }, 'setpointC'],
    ['setpoint 23.3', { action: 'set', setpointC: 23.3 }, 'setpointC'],
    ['an unknown action', { action: 'toggle' }, 'action'],
  ])('refuses %s, names the field and changes nothing', async (_description, request, field) => {
    const { managerClient, unit, fetchCommandLog } = await startLiveOffice();
    const { body } = await managerClient.post('/commands').send({ unitIds: [unit.id], ...request });
    expect(body).toMatchObject({ status: 400, errors: [{ field }] });
    expect(await fetchCommandLog()).toEqual([]);
  });

  it('sends nothing when one unit belongs to another site', async () => {
    const { server, managerClient, unit, fetchCommandLog } = await startLiveOffice();
    const unitIds = [unit.id, createOffice(server).unit.id];
    await managerClient
      .post('/commands')
      .send({ unitIds, ...POWER_OFF })
      .expect(404);
    expect(await fetchCommandLog()).toEqual([]);
  });
});

describe('state reports', () => {
  it('follows a change by the wall remote', async () => {
    const { hubClient, unit, fetchUnit } = await startLiveOffice();
    await hubClient.publishState(unit, { ...COOLING, setpointC: 21 });
    expect((await fetchUnit()).setpointC).toBe(21);
  });

  it('logs a change by the wall remote as external', async () => {
    const { hubClient, unit, fetchCommandLog } = await startLiveOffice();
    await hubClient.publishState(unit, { ...COOLING, setpointC: 21 });
    expect(await fetchCommandLog()).toMatchObject([
      { source: 'external', previous: { setpointC: 24 }, payload: { setpointC: 21 } },
    ]);
  });

  it("does not log a unit's first report", async () => {
    const { fetchCommandLog } = await startLiveOffice({ unitState: { power: true, mode: 'heat' } });
    expect(await fetchCommandLog()).toEqual([]);
  });

  it('keeps the last valid setpoint when a unit in fan mode reports 0', async () => {
    const { hubClient, unit, fetchUnit } = await startLiveOffice();
    await hubClient.publishState(unit, { power: true, mode: 'fan', setpointC: 0 });
    expect(await fetchUnit()).toMatchObject({ mode: 'fan', setpointC: 24 });
  });

  it('shows a wall-remote setpoint of 16 °C as the minimum', async () => {
    const { hubClient, unit, fetchUnit } = await startLiveOffice();
    await hubClient.publishState(unit, { power: true, setpointC: 16 });
    expect((await fetchUnit()).setpointC).toBe(18);
  });
});

describe('GET /commands', () => {
  it('names the manager and the preset', async () => {
    const { server, site, sendCommand, fetchCommandLog } = await startLiveOffice();
    await sendCommand({ action: 'preset', presetId: createPreset(server, site).id });
    expect(await fetchCommandLog()).toMatchObject([{ userName: 'Manager', presetName: 'Summer' }]);
  });

  it("pages through one unit's log, newest first", async () => {
    const { managerClient, unit, sendCommand } = await startLiveOffice();
    for (const setpointC of [20, 21, 22]) await sendCommand({ action: 'set', setpointC });
    const fetchPage = async cursor =>
      (await managerClient.get('/commands').query({ unitId: unit.id, limit: 2, cursor })).body;

    const firstPage = await fetchPage();
    const secondPage = await fetchPage(firstPage.nextCursor);
    const setpoints = [...firstPage.items, ...secondPage.items].map(
      ({ payload }) => payload.setpointC
    );
    expect([setpoints, secondPage.nextCursor]).toEqual([[22, 21, 20], null]);
  });

  it('filters by command ids', async () => {
    const { managerClient, sendCommand } = await startLiveOffice();
    const { commandId } = await sendCommand(POWER_OFF);
    await sendCommand(POWER_OFF);
    expect(
      (await managerClient.get('/commands').query({ ids: commandId })).body.items
    ).toMatchObject([{ id: commandId }]);
  });
});
