import { writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parse } from 'yaml';

import { loadBridgeConfig } from '../../src/bridge/config.js';
import { createBridgeConfigTemplate } from '../../src/bridge/configTemplate.js';
import { writeConfigFile } from './support/configFile.js';

const ENVIRONMENT = { MILDAIR_HUB_SECRET: 'secret', HOME_ASSISTANT_TOKEN: 'token' };
const MILDAIR = { url: 'mqtts://mildair.example.com:8883', hubId: 'hub' };
const VALID_FILE = { mildair: MILDAIR, homeAssistant: { url: 'http://localhost:8123' } };

const loadFile = overrides =>
  loadBridgeConfig(writeConfigFile({ ...VALID_FILE, ...overrides }), ENVIRONMENT);

function createTemplate(name, id = '12e4') {
  return createBridgeConfigTemplate({
    hubId: id,
    mqttUrl: MILDAIR.url,
    sensors: [{ id, name }],
    units: [{ id, name, controllerId: id }],
  });
}

describe('bridge configuration', () => {
  it.each([
    [{ mildair: { ...MILDAIR, url: 'mqtt://mildair.example.com' } }, 'mildair.url: must use mqtts'],
    [{ mildair: { ...MILDAIR, url: 'mqtts://a:b@example.com' } }, 'mildair.url: must not contain'],
    [{ mildair: { ...MILDAIR, caFile: 'missing.pem' } }, 'mildair.caFile: ENOENT'],
    [{ homeAssistant: { url: 'http://ha.example.com' } }, 'homeAssistant.url: must use https'],
    [{ homeAssistant: { url: 'ha.example.com' } }, 'homeAssistant.url: must be a URL'],
    [{ sensors: { a: { co2: 'climate.studio' } } }, 'sensors.a.co2: must be an entity id'],
    [{ sensors: { a: { c02: 'sensor.studio' } } }, 'sensors.a: Unrecognized key: "c02"'],
    [{ sensors: { 'a/#': {} } }, 'sensors.a/#: must be an id'],
    [{ units: { a: { entity: 'climate.studio' } } }, 'units.a.controllerId: must be an id'],
  ])('refuses %j by its key', (overrides, expectedMessage) => {
    expect(() => loadFile(overrides)).toThrow(expectedMessage);
  });

  it('accepts http for a remote Home Assistant only when the file says so', () => {
    const homeAssistant = { url: 'http://ha.example.com', allowCleartextToken: true };
    expect(loadFile({ homeAssistant }).homeAssistant.url).toBe(homeAssistant.url);
  });

  it('names a secret that is missing from the environment', () => {
    const filePath = writeConfigFile(VALID_FILE);
    expect(() => loadBridgeConfig(filePath, { MILDAIR_HUB_SECRET: 'secret' })).toThrow(
      'HOME_ASSISTANT_TOKEN: must be set in the environment'
    );
  });

  it('gives the line of a syntax error', () => {
    const filePath = writeConfigFile('sensors: {}\nweather: a: b\n');
    expect(() => loadBridgeConfig(filePath, ENVIRONMENT)).toThrow(/not valid YAML.*line 2/);
  });

  it("reads a certificate authority from the file's own directory", () => {
    const filePath = writeConfigFile({ ...VALID_FILE, mildair: { ...MILDAIR, caFile: 'ca.pem' } });
    writeFileSync(join(dirname(filePath), 'ca.pem'), 'certificate');
    expect(loadBridgeConfig(filePath, ENVIRONMENT).mildair.ca).toBe('certificate');
  });
});

describe('bridge configuration template', () => {
  it.each(['12e4', '0123', 'null'])('loads as offered, with the id %s intact', id => {
    const config = loadBridgeConfig(writeConfigFile(createTemplate('Studio', id)), ENVIRONMENT);
    expect(config).toMatchObject({
      mildair: { hubId: id },
      sensors: { [id]: { co2: null } },
      units: { [id]: { controllerId: id, entity: null } },
    });
  });

  it('keeps any name as text', () => {
    const fragments = fc.constantFrom(
      '\n',
      ': ',
      ' #',
      '"',
      '- ',
      '&a',
      '*a',
      '1',
      '회의실',
      'null'
    );
    fc.assert(
      fc.property(fc.string({ unit: fragments, minLength: 1 }), name => {
        expect(parse(createTemplate(name)).units['12e4'].name).toBe(name);
      })
    );
  });
});
