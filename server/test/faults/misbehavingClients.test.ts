import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';

import { describe, expect, it, onTestFinished, vi } from 'vitest';
import WebSocket from 'ws';

import { MAX_BACKLOG_PACKET_COUNT } from '../../src/realtime/limitBacklog.js';
import { WAIT_OPTIONS } from '../support/hubClient.js';
import { connectOffice, startLiveOffice } from '../support/liveOffice.js';
import { spawnOffices } from '../support/processOffice.js';
import { connectSocket } from '../support/socketClient.js';

const MEGABYTE = 1024 * 1024;

async function fetchResidentBytes({ metricsUrl }) {
  const metrics = await (await fetch(metricsUrl)).text();
  return Number(/^process_resident_memory_bytes (\d+)/m.exec(metrics)[1]);
}

/** Publishes as fast as TCP allows, without waiting for any acknowledgement. */
async function floodServer({ hubClient, sensor }, messageCount, paddingBytes) {
  const { client, topics } = hubClient;
  const payload = Buffer.from(
    JSON.stringify({ readings: [{ tempC: 24 }], padding: ' '.repeat(paddingBytes) })
  );
  for (let count = 0; count < messageCount; count++) {
    client.publish(topics.getReadingsTopic(sensor.id), payload);
    if (client.stream.writableNeedDrain) await once(client.stream, 'drain');
  }
  await hubClient.publishWeather({ tempC: 20 });
}

describe('a flooding hub', () => {
  it('grows the server by less than 150 MB while it sends 600 MB', async () => {
    const { serverProcess, offices } = await spawnOffices(1);
    const bytesBefore = await fetchResidentBytes(serverProcess);
    await floodServer(offices[0], 3000, 0.2 * MEGABYTE);
    expect((await fetchResidentBytes(serverProcess)) - bytesBefore).toBeLessThan(150 * MEGABYTE);
  });

  it("does not hold back another site's command until the flood ends", async () => {
    const {
      offices: [floodingOffice, { managerClient, hubClient, unit }],
    } = await spawnOffices(2);
    const flood = floodServer(floodingOffice, 60_000, 0).then(() => 'flood ended');
    const confirmCommand = async () => {
      await managerClient
        .post('/commands')
        .send({ unitIds: [unit.id], action: 'power', power: false });
      await hubClient.publishAck(await hubClient.waitForCommand());
      return (await managerClient.get('/spaces')).body[0].units[0].state;
    };
    expect(await Promise.race([flood, confirmCommand()])).toBe('confirmed');
    await flood;
  });
});

describe('a hub that sends an oversized packet', () => {
  it("leaves another site's hub connected", async () => {
    const { server, hubClient, sensor } = await startLiveOffice();
    const otherOffice = await connectOffice(server);
    hubClient.client.on('error', () => undefined);
    hubClient.client.publish(hubClient.topics.getReadingsTopic(sensor.id), Buffer.alloc(MEGABYTE));
    await vi.waitUntil(() => !hubClient.client.connected, WAIT_OPTIONS);

    await otherOffice.hubClient.publishReadings(otherOffice.sensor, { tempC: 24 });
    expect((await otherOffice.fetchSpace()).latestReading.tempC).toBe(24);
  });
});

describe('a phone that stops reading its socket', () => {
  /** Sends events to a stalled phone until the server drops it, or gives up. */
  async function overflowStalledPhone() {
    const office = await startLiveOffice();
    const { server, manager } = office;
    const webSocket = new WebSocket(
      `${server.url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket`
    );
    onTestFinished(() => webSocket.terminate());
    await once(webSocket, 'message');
    webSocket.send(`40${JSON.stringify({ token: manager.token })}`);
    await once(webSocket, 'message');
    webSocket.pause();

    const setUserConnected = vi.spyOn(server.services.notifications, 'setUserConnected');
    const notification = { body: ' '.repeat(1000) };
    for (
      let count = 0;
      count < 3 * MAX_BACKLOG_PACKET_COUNT && setUserConnected.mock.calls.length === 0;
      count++
    ) {
      server.context.events.publish('notificationCreated', { userId: manager.id, notification });
      if (count % 100 === 0) await setImmediate();
    }
    return { ...office, setUserConnected };
  }

  it('is disconnected before its backlog grows without bound', async () => {
    const { setUserConnected, manager } = await overflowStalledPhone();
    expect(setUserConnected).toHaveBeenCalledWith(manager.id, false);
  });

  it("does not hold back a colleague's events", async () => {
    const { server, occupant, hubClient, sensor } = await overflowStalledPhone();
    const phone = await connectSocket(server, occupant);
    await hubClient.publishReadings(sensor, { tempC: 24 });
    expect((await phone.waitForEvent('reading')).tempC).toBe(24);
  });
});
