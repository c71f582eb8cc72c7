import { describe, expect, it } from 'vitest';

import { controllerStates } from '../../src/db/schema/automation.js';
import { createUnitRegistry } from '../../src/modules/registration/unitRegistry.js';
import { createPreset, createSpace } from '../support/factories.js';
import { COOLING } from '../support/liveOffice.js';
import { startAutoModeOffice } from './autoModeOffice.js';

async function startEnabledOffice(options) {
  const office = await startAutoModeOffice(options);
  await office.enableAutoMode();
  return office;
}

describe('auto mode', () => {
  it('sends the hub a lower setpoint, and nothing else, after people felt hot', async () => {
    const office = await startEnabledOffice();
    await office.sendVotes('hot', 3);
    await office.advanceMinutes(15);
    expect((await office.hubClient.waitForCommand()).state).toEqual({ ...COOLING, setpointC: 23 });
  });

  it('logs each change with its reason', async () => {
    const office = await startEnabledOffice();
    await office.sendVotes('cold', 2);
    await office.advanceMinutes(15);
    expect(await office.fetchCommandLog()).toMatchObject([
      { source: 'auto', result: 'ok', autoModeReason: { targetC: 24.6, coldPersonCount: 2 } },
    ]);
  });

  it('sends nothing while the room is right', async () => {
    const office = await startEnabledOffice();
    await office.advanceMinutes(60);
    expect(office.listAutoCommands()).toEqual([]);
  });

  it('sends nothing after it is switched off', async () => {
    const office = await startEnabledOffice();
    await office.managerClient.put(office.autoModePath).send({ enabled: false });
    await office.sendVotes('hot', 3);
    await office.advanceMinutes(30);
    expect(office.listAutoCommands()).toEqual([]);
  });

  it('discards what it learned about a unit that moves to another space', async () => {
    const { server, site, unit, advanceMinutes } = await startEnabledOffice();
    await advanceMinutes(15);
    const spaceId = createSpace(server, site, { name: 'Lounge' }).id;
    createUnitRegistry(server.context).updateUnit(site.id, unit.id, { ...unit, spaceId });
    expect(server.db.select().from(controllerStates).all()).toEqual([]);
  });

  it('ignores dismissed feedback', async () => {
    const office = await startEnabledOffice();
    const [{ id }] = await office.sendVotes('hot', 1);
    const { suggestion } = (await office.managerClient.get(`/feedback/${id}`)).body;
    await office.managerClient.post(`/suggestions/${suggestion.id}/dismiss`);
    expect((await office.fetchStatus()).reason).toMatchObject({ targetC: 24, hotPersonCount: 0 });
  });

  it('does not carry votes from cooling over to heating', async () => {
    const office = await startEnabledOffice();
    await office.sendVotes('hot', 3);
    const winter = createPreset(office.server, office.site, { mode: 'heat', setpointC: 22 });
    await office.sendCommand({ action: 'preset', presetId: winter.id });
    await office.confirmPendingCommand();
    expect((await office.fetchStatus()).reason.hotPersonCount).toBe(0);
  });

  it('keeps the 15-minute limit across a restart', async () => {
    const office = await startAutoModeOffice();
    await office.sendVotes('hot', 2);
    await office.enableAutoMode();
    await office.confirmPendingCommand();
    await office.sendVotes('hot', 4);
    await office.restartServer();

    await office.advanceMinutes(14);
    expect(office.listAutoCommands()).toHaveLength(1);
    await office.advanceMinutes(1);
    expect(office.listAutoCommands()).toHaveLength(2);
  });

  it('leaves a newly applied preset alone for 15 minutes', async () => {
    const office = await startEnabledOffice();
    await office.advanceMinutes(10);
    await office.sendVotes('hot', 3);
    await office.sendCommand({ action: 'preset', presetId: office.preset.id });
    await office.advanceMinutes(14);
    expect(office.listAutoCommands()).toEqual([]);
  });

  it.each([
    [29, 'lower'],
    [19, 'raise'],
  ])(
    'after two hours at its limit in a room at %s °C, advises to %s the preset',
    async (tempC, advice) => {
      const office = await startEnabledOffice();
      office.reading.tempC = tempC;
      await office.advanceMinutes(150);
      expect((await office.fetchStatus()).presetAdvice).toBeNull();
      await office.advanceMinutes(90);
      expect((await office.fetchStatus()).presetAdvice).toBe(advice);
    }
  );
});
