import { describe, expect, it } from 'vitest';

import { SECOND_MS } from '../../src/durations.js';
import { createPreset } from '../support/factories.js';
import { COOLING } from '../support/liveOffice.js';
import { CLIMATE_ID, startBridgedOffice, waitUntil } from './support/bridgedOffice.js';
import { createBasicEntity, createDaikinEntity } from './support/entities.js';

const POWER_ON = { action: 'power', power: true };
const POWER_OFF = { action: 'power', power: false };

function issueRawCommand({ server, hub, unit, clock }, overrides) {
  server.context.events.publish('commandIssued', {
    hubId: hub.id,
    unitId: unit.id,
    commandId: 'raw-command',
    expiresAt: clock.now() + 15 * SECOND_MS,
    state: { ...COOLING, setpointC: 20 },
    ...overrides,
  });
}

describe('commands to a Daikin-style unit', () => {
  it('calls only the service for the setting that changed', async () => {
    const { runCommand, homeAssistant } = await startBridgedOffice();
    await runCommand({ action: 'set', setpointC: 22 });
    expect(homeAssistant.serviceCalls).toEqual([{ service: 'set_temperature', temperature: 22 }]);
  });

  it('applies a preset with one call for each setting, the mode first', async () => {
    const { server, site, runCommand, homeAssistant } = await startBridgedOffice({
      climate: createDaikinEntity('off'),
    });
    const preset = createPreset(server, site, { mode: 'auto', setpointC: 23, fan: 'high' });
    await runCommand({ action: 'preset', presetId: preset.id });
    expect(homeAssistant.serviceCalls).toEqual([
      { service: 'set_hvac_mode', hvac_mode: 'heat_cool' },
      { service: 'set_temperature', temperature: 23 },
      { service: 'set_fan_mode', fan_mode: '5' },
    ]);
  });

  it('confirms the whole degree that the unit applied', async () => {
    const { runCommand } = await startBridgedOffice();
    expect(await runCommand({ action: 'set', setpointC: 21.5 })).toMatchObject({
      state: 'confirmed',
      setpointC: 22,
    });
  });

  it('confirms without a call when the entity already matches', async () => {
    const { runCommand, homeAssistant } = await startBridgedOffice();
    expect((await runCommand(POWER_ON)).state).toBe('confirmed');
    expect(homeAssistant.serviceCalls).toEqual([]);
  });

  it('keeps a setpoint chosen while off until the unit is turned on', async () => {
    const { runCommand, homeAssistant, waitForPeriodicReport } = await startBridgedOffice({
      climate: createDaikinEntity('off'),
    });
    await runCommand({ action: 'set', setpointC: 21 });
    await waitForPeriodicReport();
    await runCommand(POWER_ON);
    expect(homeAssistant.serviceCalls).toEqual([
      { service: 'set_hvac_mode', hvac_mode: 'cool' },
      { service: 'set_temperature', temperature: 21 },
    ]);
  });

  it("replaces the setpoint that the unit remembers for a mode with the command's", async () => {
    const { runCommand, homeAssistant, fetchCommandLog } = await startBridgedOffice();
    homeAssistant.attributesByHvacMode = { heat: { temperature: 28 } };
    await runCommand({ action: 'set', mode: 'heat' });
    expect(homeAssistant.serviceCalls.at(-1)).toMatchObject({ temperature: 24 });
    expect(await fetchCommandLog()).toMatchObject([{ source: 'user', result: 'ok' }]);
  });
});

describe('commands that a unit cannot follow', () => {
  it.each([
    [{ mode: 'heat' }, 'unsupported_mode'],
    [{ fan: 'mid' }, 'unsupported_fan'],
    [{ setpointC: 18 }, 'unsupported_setpoint'],
    [{ setpointC: 22, fan: 'auto' }, 'unsupported_fan'],
  ])('rejects %o with %s before any call', async (change, errorCode) => {
    const { runCommand, homeAssistant } = await startBridgedOffice({
      climate: createBasicEntity(),
    });
    expect(await runCommand({ action: 'set', ...change })).toMatchObject({
      state: 'failed',
      lastCommand: { result: 'rejected', errorCode },
    });
    expect(homeAssistant.serviceCalls).toEqual([]);
  });

  it("turns on a unit that lacks the server's default fan speed", async () => {
    const { runCommand } = await startBridgedOffice({ climate: createBasicEntity('off') });
    expect(await runCommand(POWER_ON)).toMatchObject({
      state: 'confirmed',
      power: true,
      fan: 'low',
    });
  });

  it.each([
    ['home_assistant_error', 'unit_unavailable'],
    ['service_validation_error', 'unsupported_mode'],
  ])('reports a service call that fails with %s as %s', async (code, errorCode) => {
    const { runCommand, homeAssistant } = await startBridgedOffice();
    homeAssistant.serviceError = { code, message: 'Failed' };
    expect((await runCommand(POWER_OFF)).lastCommand).toMatchObject({ errorCode });
  });
});

describe('commands to a slow unit', () => {
  async function startSlowCommand() {
    const office = await startBridgedOffice();
    office.homeAssistant.isSlow = true;
    await office.sendCommand(POWER_OFF);
    await waitUntil(() => office.homeAssistant.serviceCalls.length > 0);
    return office;
  }

  it('times out when the call succeeds but the state does not follow', async () => {
    const { fetchUnit, waitForPeriodicReport } = await startSlowCommand();
    await waitForPeriodicReport();
    expect(await fetchUnit()).toMatchObject({ power: true, lastCommand: { result: 'timeout' } });
  });

  it('confirms once the state matches', async () => {
    const { clock, homeAssistant, waitForOutcome } = await startSlowCommand();
    clock.advanceBy(10 * SECOND_MS);
    homeAssistant.applyHeldEffects();
    expect(await waitForOutcome()).toMatchObject({ state: 'confirmed', power: false });
  });

  it('acknowledges late when the state matches after the timeout', async () => {
    const { clock, homeAssistant, fetchUnit, fetchCommandLog } = await startSlowCommand();
    clock.advanceBy(20 * SECOND_MS);
    homeAssistant.applyHeldEffects();
    await expect.poll(fetchUnit).toMatchObject({ state: 'idle', power: false });
    expect(await fetchCommandLog()).toMatchObject([{ source: 'user', result: 'timeout' }]);
  });

  it('does not confirm a second command from the state before the first', async () => {
    const { homeAssistant, sendCommand, waitForOutcome } = await startSlowCommand();
    await sendCommand(POWER_ON);
    homeAssistant.isSlow = false;
    homeAssistant.applyHeldEffects();
    await waitForOutcome();
    expect(homeAssistant.serviceCalls.map(call => call.hvac_mode)).toEqual(['off', 'cool']);
  });

  it('does not refuse a setpoint over a fan speed inherited from a pending command', async () => {
    const office = await startBridgedOffice({ climate: createBasicEntity('off') });
    office.homeAssistant.isSlow = true;
    await office.sendCommand(POWER_ON);
    await office.sendCommand({ action: 'set', setpointC: 22 });
    // Commands arrive in order, so this log line shows that the second is queued.
    issueRawCommand(office, { expiresAt: 0 });
    await office.bridge.waitForLog('expired command dropped');
    office.homeAssistant.isSlow = false;
    office.homeAssistant.applyHeldEffects();
    expect(await office.waitForOutcome()).toMatchObject({ state: 'confirmed', setpointC: 22 });
  });

  it('runs a retry although the first command was never confirmed', async () => {
    const { clock, homeAssistant, runCommand } = await startSlowCommand();
    clock.advanceBy(16 * SECOND_MS);
    homeAssistant.isSlow = false;
    expect(await runCommand(POWER_OFF)).toMatchObject({ state: 'confirmed', power: false });
  });

  it('does not undo a wall-remote change for a command that has expired', async () => {
    const { clock, homeAssistant, sendCommand, fetchUnit } = await startBridgedOffice();
    homeAssistant.isSlow = true;
    await sendCommand({ action: 'set', fan: 'high' });
    await waitUntil(() => homeAssistant.serviceCalls.length > 0);
    clock.advanceBy(20 * SECOND_MS);
    homeAssistant.updateEntity(CLIMATE_ID, { state: 'off' });
    await expect.poll(fetchUnit).toMatchObject({ power: false });
    expect(homeAssistant.serviceCalls).toEqual([{ service: 'set_fan_mode', fan_mode: '5' }]);
  });

  it('rejects with unit_unavailable when the entity drops out', async () => {
    const { homeAssistant, waitForOutcome } = await startSlowCommand();
    homeAssistant.updateEntity(CLIMATE_ID, { state: 'unavailable' });
    expect((await waitForOutcome()).lastCommand.errorCode).toBe('unit_unavailable');
  });
});

describe('commands that the bridge drops', () => {
  it('drops an expired command', async () => {
    const office = await startBridgedOffice();
    issueRawCommand(office, { expiresAt: office.clock.now() - 1 });
    await office.bridge.waitForLog('expired command dropped');
    expect(office.homeAssistant.serviceCalls).toEqual([]);
  });

  it('drops a repeated command', async () => {
    const office = await startBridgedOffice();
    issueRawCommand(office);
    await office.bridge.waitForLog('command finished');
    await office.runCommand({ action: 'set', setpointC: 26 });
    issueRawCommand(office);
    await office.runCommand(POWER_OFF);
    const temperatures = office.homeAssistant.serviceCalls.flatMap(call => call.temperature ?? []);
    expect(temperatures).toEqual([20, 26]);
  });

  it('keeps working after a malformed command', async () => {
    const office = await startBridgedOffice();
    issueRawCommand(office, { state: { power: 'toggle' } });
    expect((await office.runCommand(POWER_OFF)).state).toBe('confirmed');
  });
});
