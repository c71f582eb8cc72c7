import { execFile } from 'node:child_process';

import { describe, expect, it } from 'vitest';

import { runCheck } from '../../src/bridge/check/runCheck.js';
import { CO2_ID, prepareOffice } from './support/bridgedOffice.js';
import { writeConfigFile } from './support/configFile.js';
import { createSensorEntity } from './support/entities.js';

async function checkOffice(options) {
  const office = await prepareOffice(options);
  return { ...office, ...(await runCheck(office.loadConfig())) };
}

function runCommandLine({ configFile, environment }, command) {
  const entry = ['--import', 'tsx', 'src/bridge/main.ts'];
  const args = [...entry, command, '--config', writeConfigFile(configFile)];
  return new Promise(resolve => {
    execFile(process.execPath, args, { env: environment }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr })
    );
  });
}

describe('bridge check', () => {
  it('lists the candidates for a key with their current values', async () => {
    const { report } = await checkOffice();
    expect(report).toContain(`sensors.<id>.co2\n    ${CO2_ID}: 812 ppm\n`);
  });

  it("shows how a unit's fan speeds are mapped", async () => {
    const { report } = await checkOffice();
    expect(report).toContain('fan low=1, mid=3, high=5, auto=Auto');
  });

  it.each([
    ['humidity', undefined, 'unknown entity sensor.a'],
    ['humidity', createSensorEntity(80, 'battery', '%'), 'sensor.a has wrong device class battery'],
    [
      'pm25',
      createSensorEntity(3, 'pm25', 'ppm'),
      'sensor.a has unsupported unit of measurement "ppm"',
    ],
    ['tvoc', createSensorEntity(100), 'sensor.a has unsupported unit of measurement ""'],
  ])('reports a wrong %s mapping by its key (case %#)', async (key, entity, expectedProblem) => {
    const { report, isValid, sensor } = await checkOffice({
      entities: entity && { 'sensor.a': entity },
      sensorMapping: { [key]: 'sensor.a' },
    });
    expect(report).toContain(`sensors.${sensor.id}.${key}: ${expectedProblem}`);
    expect(isValid).toBe(false);
  });

  it('reports a fan mode that the entity does not have', async () => {
    const { report, unit } = await checkOffice({ unitMapping: { fanModes: { high: 'turbo' } } });
    expect(report).toContain(
      `units.${unit.id}.fanModes.high: climate.studio has no fan mode "turbo"`
    );
  });

  it('accepts an entity that is only unavailable for now', async () => {
    const { isValid } = await checkOffice({
      entities: { [CO2_ID]: createSensorEntity('unavailable', 'carbon_dioxide', 'ppm') },
    });
    expect(isValid).toBe(true);
  });
});

describe('bridge command line', () => {
  it('exits with 0 from a check without problems', async () => {
    expect(await runCommandLine(await prepareOffice(), 'check')).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining('No problems. Mapped entities: 4.'),
    });
  });

  it('exits with 1 from a check that names both wrong credentials', async () => {
    const environment = { MILDAIR_HUB_SECRET: 'wrong', HOME_ASSISTANT_TOKEN: 'wrong' };
    expect(
      await runCommandLine({ ...(await prepareOffice()), environment }, 'check')
    ).toMatchObject({
      exitCode: 1,
      stdout: expect.stringMatching(/rejected HOME_ASSISTANT_TOKEN.*rejected MILDAIR_HUB_SECRET/s),
    });
  });

  it('exits with 78 from a run with a wrong hub secret', async () => {
    const office = await prepareOffice();
    office.environment.MILDAIR_HUB_SECRET = 'wrong';
    expect(await runCommandLine(office, 'run')).toMatchObject({
      exitCode: 78,
      stderr: `Mildair rejected MILDAIR_HUB_SECRET for mildair.hubId ${office.hub.id}\n`,
    });
  });
});
