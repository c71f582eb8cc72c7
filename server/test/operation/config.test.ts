import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { describe, expect, it } from 'vitest';

import { CONFIG_VARIABLE_NAMES, parseConfig } from '../../src/config.js';
import { spawnServer } from '../support/serverProcess.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';
import { REQUIRED_VARIABLES } from '../support/testServer.js';

const exampleVariables = parseEnv(
  readFileSync(new URL('../../.env.example', import.meta.url), 'utf8')
);

describe('configuration', () => {
  it('binds to loopback, without metrics or a push relay, by default', () => {
    expect(parseConfig(REQUIRED_VARIABLES)).toMatchObject({
      host: '127.0.0.1',
      mqttHost: '127.0.0.1',
      metricsPort: undefined,
      pushRelayUrl: undefined,
    });
  });

  it.each([
    ['SMTP_URL', { SMTP_URL: '' }],
    ['SMTP_URL', { SMTP_URL: 'mail.example.com' }],
    ['SMTP_URL', { SMTP_URL: 'smtps://mildair:100%@mail.example.com' }],
    ['PORT', { PORT: 'eighty' }],
    ['READING_RETENTION_DAYS', { READING_RETENTION_DAYS: '0' }],
    ['TRUSTED_PROXIES', { TRUSTED_PROXIES: 'true' }],
    ['TLS_KEY_FILE', { TLS_CERT_FILE: 'cert.pem' }],
    ['HOST', { HOST: '0.0.0.0' }],
    ['MQTT_HOST', { MQTT_HOST: '0.0.0.0', TRUSTED_PROXIES: 'loopback' }],
    ['PUSH_RELAY_URL', { PUSH_RELAY_URL: 'http://relay.example.com' }],
  ])('names %s when given %j', (name, variables) => {
    expect(() => parseConfig({ ...REQUIRED_VARIABLES, ...variables })).toThrow(` ${name}: `);
  });

  it('lists every variable in .env.example', () => {
    expect(Object.keys(exampleVariables).sort()).toEqual([...CONFIG_VARIABLE_NAMES].sort());
  });

  it('has the default values in .env.example', () => {
    const { SMTP_URL, MAIL_FROM } = exampleVariables;
    expect(parseConfig(exampleVariables)).toEqual(parseConfig({ SMTP_URL, MAIL_FROM }));
  });
});

describe('the production entry point', () => {
  it("stops with the variable's name when the configuration is invalid", async () => {
    await expect(spawnServer({ ...REQUIRED_VARIABLES, MAIL_FROM: 'nobody' })).rejects.toThrow(
      'MAIL_FROM'
    );
  });

  it('exits with code 0 on SIGTERM', async () => {
    const server = await spawnServer({
      ...REQUIRED_VARIABLES,
      DATA_DIR: createTemporaryDirectory(),
    });
    expect(await server.sendSignal('SIGTERM')).toBe(0);
  });
});
