import request from 'supertest';
import { describe, expect, it } from 'vitest';

import { createCertificate } from '../support/certificate.js';
import { createOffice } from '../support/factories.js';
import { connectHub } from '../support/hubClient.js';
import { startLiveOffice } from '../support/liveOffice.js';
import { startTestServer } from '../support/testServer.js';

async function startTlsServer() {
  const { cert, variables } = await createCertificate();
  return { server: await startTestServer({ variables }), cert };
}

describe('with a certificate', () => {
  it('serves HTTPS', async () => {
    const { server, cert } = await startTlsServer();
    expect(
      (await request(`https://127.0.0.1:${server.config.port}`).get('/health').ca(cert)).body
    ).toEqual({ status: 'ok' });
  });

  it('serves MQTT over TLS', async () => {
    const { server, cert } = await startTlsServer();
    const mqttUrl = `mqtts://127.0.0.1:${server.config.mqttPort}`;
    expect(
      (await connectHub({ mqttUrl }, createOffice(server).hub, { ca: cert })).client.connected
    ).toBe(true);
  });
});

describe('X-Forwarded-For', () => {
  it.each([
    { TRUSTED_PROXIES: '', expectedAddress: '127.0.0.1' },
    { TRUSTED_PROXIES: 'loopback', expectedAddress: '203.0.113.7' },
  ])(
    'yields $expectedAddress with TRUSTED_PROXIES=$TRUSTED_PROXIES',
    async ({ TRUSTED_PROXIES, expectedAddress }) => {
      const server = await startTestServer({ variables: { TRUSTED_PROXIES } });
      await server.createClient().get('/health').set('x-forwarded-for', '203.0.113.7');
      await expect.poll(() => server.logLines.join()).toContain(`"ip":"${expectedAddress}"`);
    }
  );
});

describe('HTTP defaults', () => {
  it('sends no CORS header', async () => {
    const response = await (
      await startTestServer()
    )
      .createClient()
      .get('/health')
      .set('origin', 'https://example.com');
    expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  });

  it('refuses a JSON body over 32 KB', async () => {
    const response = await (
      await startTestServer()
    )
      .createClient()
      .post('/auth/code')
      .send({ email: 'a'.repeat(40_000) });
    expect(response.body).toMatchObject({ status: 413, code: 'payload_too_large' });
  });
});

describe('metrics', () => {
  it('are absent from the public port', async () => {
    const server = await startTestServer({ variables: { METRICS_PORT: '0' } });
    expect((await server.createClient().get('/metrics')).status).toBe(404);
  });

  it('count commands on their own port', async () => {
    const { server, hubClient, sendCommand } = await startLiveOffice({
      variables: { METRICS_PORT: '0' },
    });
    await hubClient.publishAck(await sendCommand({ action: 'power', power: false }));
    const response = await request(`http://127.0.0.1:${server.config.metricsPort}`).get('/metrics');
    expect(response.text).toContain('mildair_commands_total{result="ok"} 1');
  });
});
