import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { presets } from '../../src/db/schema/sites.js';
import { HOUR_MS, MINUTE_MS } from '../../src/durations.js';
import { formatTimestamp } from '../../src/validation.js';
import { createUnit } from '../support/factories.js';
import { COOLING } from '../support/liveOffice.js';
import { startAutoModeOffice } from './autoModeOffice.js';

/** Unless it pauses, auto mode lowers the setpoint to 22 °C 15 minutes from now. */
async function startHotOffice() {
  const office = await startAutoModeOffice();
  await office.enableAutoMode();
  return { ...office, threads: await office.sendVotes('hot', 7) };
}

const MANUAL_CHANGES = {
  'the app': office => office.sendCommand({ action: 'set', setpointC: 25 }),
  'the wall remote': office =>
    office.hubClient.publishState(office.unit, { ...COOLING, setpointC: 25 }),
  'an applied suggestion': async ({ managerClient, threads }) => {
    const { suggestion } = (await managerClient.get(`/feedback/${threads[0].id}`)).body;
    await managerClient.post(`/suggestions/${suggestion.id}/apply`);
  },
};

describe('pause after a manual change', () => {
  it.each(Object.entries(MANUAL_CHANGES))('lasts two hours after %s', async (_, makeChange) => {
    const office = await startHotOffice();
    await makeChange(office);
    await office.advanceMinutes(119);
    expect(office.listAutoCommands()).toEqual([]);
    await office.advanceMinutes(1);
    expect(office.listAutoCommands()).toHaveLength(1);
  });

  it('says when it ends', async () => {
    const office = await startHotOffice();
    await office.sendCommand({ action: 'set', setpointC: 25 });
    expect(await office.fetchStatus()).toEqual({
      state: 'paused',
      pause: { cause: 'manual_change', until: formatTimestamp(office.clock.now() + 2 * HOUR_MS) },
    });
  });

  it('survives a restart', async () => {
    const office = await startHotOffice();
    await office.sendCommand({ action: 'set', setpointC: 25 });
    await office.restartServer();
    await office.advanceMinutes(30);
    expect(office.listAutoCommands()).toEqual([]);
  });

  it('ends when a preset is applied', async () => {
    const office = await startHotOffice();
    await MANUAL_CHANGES['the wall remote'](office);
    await office.sendCommand({ action: 'preset', presetId: office.preset.id });
    await office.advanceMinutes(15);
    expect(office.listAutoCommands()).toHaveLength(1);
  });

  it('does not start for a command that the unit rejected', async () => {
    const office = await startHotOffice();
    const command = await office.sendCommand({ action: 'set', setpointC: 25 });
    await office.hubClient.publishAck(command, { result: 'rejected' });
    expect((await office.fetchStatus()).state).toBe('active');
  });

  it("leaves the space's other unit active", async () => {
    const office = await startHotOffice();
    await office.hubClient.publishState(createUnit(office.server, office), COOLING);
    await office.sendCommand({ action: 'set', setpointC: 25 });
    expect(await office.fetchStatus()).toMatchObject({
      state: 'active',
      pausedUnits: [{ unitId: office.unit.id, pause: { cause: 'manual_change' } }],
    });
  });
});

const changePreset = ({ server, preset }, values) =>
  server.db.update(presets).set(values).where(eq(presets.id, preset.id)).run();

const PAUSE_TRIGGERS = {
  sensor_fault: ({ hubClient, sensor }) => hubClient.publishStatus(sensor.id, 'fault', 'E5'),
  unit_unavailable: ({ hubClient, unit }) =>
    hubClient.publishStatus(unit.controllerId, 'fault', 'E1'),
  unit_off: ({ hubClient, unit }) => hubClient.publishState(unit, { power: false }),
  mode_mismatch: office => changePreset(office, { mode: 'heat' }),
  unsupported_preset: office => changePreset(office, { mode: 'fan' }),
  no_preset: ({ server }) => server.db.delete(presets).run(),
  no_temperature: ({ reading }) => delete reading.tempC,
};

describe('other pauses', () => {
  it.each(Object.entries(PAUSE_TRIGGERS))('sends nothing during %s', async (cause, trigger) => {
    const office = await startHotOffice();
    await trigger(office);
    await office.advanceMinutes(135);
    expect(office.listAutoCommands()).toEqual([]);
    expect(await office.fetchStatus()).toEqual({ state: 'paused', pause: { cause } });
  });

  it('sends nothing while the sensor is offline', async () => {
    const office = await startHotOffice();
    for (let index = 0; index < 4; index++) {
      await office.hubClient.publishState(office.unit, COOLING);
      office.clock.advanceBy(5 * MINUTE_MS);
    }
    expect(office.listAutoCommands()).toEqual([]);
    expect((await office.fetchStatus()).pause).toEqual({ cause: 'sensor_offline' });
  });

  it('resumes when a sensor fault clears', async () => {
    const office = await startHotOffice();
    await PAUSE_TRIGGERS.sensor_fault(office);
    await office.advanceMinutes(20);
    await office.hubClient.publishStatus(office.sensor.id, 'online');
    await office.advanceMinutes(1);
    expect(office.getUnit().setpointC).toBe(22);
  });
});
