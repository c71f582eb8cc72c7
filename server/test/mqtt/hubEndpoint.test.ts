import { once } from 'node:events';

import { describe, expect, it, vi } from 'vitest';

import { createHubTopics } from '../../src/mqtt/protocol.js';
import { createHub, createOffice, createSensor, createSpace } from '../support/factories.js';
import { connectHub } from '../support/hubClient.js';
import { startLiveOffice } from '../support/liveOffice.js';

const listCauses = ({ server, hub }) =>
  server.services.hubDiagnostics.listRejections(hub.id).map(({ cause }) => cause);

describe('hub authentication', () => {
  it('refuses a wrong secret', async () => {
    const { server, hub } = await startLiveOffice();
    await expect(connectHub(server, { ...hub, secret: 'wrong' })).rejects.toThrow(
      'Bad username or password'
    );
  });

  it("refuses another hub's client id", async () => {
    const { server, hub } = await startLiveOffice();
    const otherHub = createOffice(server).hub;
    await expect(connectHub(server, otherHub, { clientId: hub.id })).rejects.toThrow(
      'Identifier rejected'
    );
  });

  it('answers "server unavailable" when the database cannot be read', async () => {
    const { server, hub } = await startLiveOffice();
    vi.spyOn(server.services.devices, 'verifyHubSecret').mockImplementation(() => {
      throw new Error('disk I/O error');
    });
    await expect(connectHub(server, hub)).rejects.toThrow('Server unavailable');
  });

  it("refuses a hub's 33rd connection", async () => {
    const { server, hub } = await startLiveOffice();
    for (let count = 1; count < 32; count++) await connectHub(server, hub);
    await expect(connectHub(server, hub)).rejects.toThrow('Server unavailable');
  });

  it('accepts an empty client id', async () => {
    const { server, hub } = await startLiveOffice();
    expect((await connectHub(server, hub, { clientId: '' })).client.connected).toBe(true);
  });

  it('closes the connections of a hub whose access is revoked', async () => {
    const { server, hub, hubClient } = await startLiveOffice();
    server.context.events.publish('hubAccessRevoked', { hubId: hub.id });
    await expect.poll(() => hubClient.client.connected).toBe(false);
  });
});

describe('hub authorization', () => {
  it.each(['#', 'hubs/+/units/+/command', '$SYS/#'])(
    'refuses a subscription to %s',
    async topic => {
      const { hubClient } = await startLiveOffice();
      await expect(hubClient.client.subscribeAsync(topic)).rejects.toThrow('Subscribe error');
    }
  );

  it("stores nothing that a hub publishes under another hub's prefix", async () => {
    const { server, hub, sensor, fetchSpace } = await startLiveOffice();
    const { client } = await connectHub(server, createOffice(server).hub);
    client.publish(
      createHubTopics(hub.id).getReadingsTopic(sensor.id),
      '{"readings":[{"tempC":24}]}'
    );
    await once(client, 'close');
    expect((await fetchSpace()).latestReading).toBeNull();
  });

  it('rejects a reading for a sensor that is registered to another hub', async () => {
    const office = await startLiveOffice();
    const { server, site } = office;
    const sensor = createSensor(server, {
      hub: createHub(server, site),
      space: createSpace(server, site),
    });
    await office.hubClient.publishReadings(sensor, { tempC: 24 });
    expect(listCauses(office)).toEqual([`device ${sensor.id} not found`]);
  });

  it('does not deliver a command that the hub published itself', async () => {
    const { hubClient, unit, sendCommand } = await startLiveOffice();
    await hubClient.publishJson(hubClient.topics.getCommandTopic(unit.id), { commandId: 'forged' });
    const { commandId } = await sendCommand({ action: 'power', power: false });
    expect((await hubClient.waitForCommand()).commandId).toBe(commandId);
  });
});

describe('invalid hub messages', () => {
  it.each([
    ['text that is not JSON', 'tempC=24', /^payload is not JSON/],
    ['a payload without readings', '{"tempC":24}', /^readings: /],
    ['501 readings', JSON.stringify({ readings: new Array(501).fill({}) }), /^readings: .*500/],
  ])('acknowledges %s and records the cause', async (_description, payload, expectedCause) => {
    const office = await startLiveOffice();
    const { client, topics } = office.hubClient;
    await client.publishAsync(topics.getReadingsTopic(office.sensor.id), payload, { qos: 1 });
    expect(listCauses(office)).toEqual([expect.stringMatching(expectedCause)]);
  });

  it('processes the message after an invalid one', async () => {
    const { hubClient, sensor, fetchSpace } = await startLiveOffice();
    await Promise.all([
      hubClient.publishReadings({ id: 'unknown' }, { tempC: 20 }),
      hubClient.publishReadings(sensor, { tempC: 24 }),
    ]);
    expect((await fetchSpace()).latestReading.tempC).toBe(24);
  });

  it('closes a connection that leaves 21 QoS 2 messages unreleased', async () => {
    const { hubClient, hub, fetchDevice } = await startLiveOffice();
    // A client that reads no PUBREC sends no PUBREL.
    hubClient.client.stream.unpipe();
    for (let count = 0; count < 21; count++) {
      hubClient.client.publish(hubClient.topics.weather, '{"tempC":20}', { qos: 2 });
    }
    await expect.poll(async () => (await fetchDevice(hub.id)).status).toBe('offline');
  });

  it('closes a connection that announces a packet over 256 KB', async () => {
    const { hubClient } = await startLiveOffice();
    hubClient.client.stream.write(Buffer.from([0x30, 0xff, 0xff, 0x7f]));
    await expect.poll(() => hubClient.client.connected).toBe(false);
  });
});
