import { describe, expect, it } from 'vitest';

import { createOffice } from '../support/factories.js';
import { startLiveOffice } from '../support/liveOffice.js';
import { connectSocket } from '../support/socketClient.js';

async function startConnectedOffice() {
  const office = await startLiveOffice();
  return { ...office, phone: await connectSocket(office.server, office.manager) };
}

describe('Socket.IO', () => {
  it('refuses a handshake with an unknown token', async () => {
    const { server } = await startLiveOffice();
    await expect(connectSocket(server, { token: 'unknown' })).rejects.toMatchObject({
      data: { status: 401 },
    });
  });

  it('sends a reading with its space and bands', async () => {
    const { phone, hubClient, sensor, space } = await startConnectedOffice();
    await hubClient.publishReadings(sensor, { co2Ppm: 1500 });
    expect(await phone.waitForEvent('reading')).toMatchObject({
      spaceId: space.id,
      co2Ppm: 1500,
      airQuality: 'fair',
    });
  });

  it('sends a device that reports a fault', async () => {
    const { phone, hubClient, sensor } = await startConnectedOffice();
    await hubClient.publishStatus(sensor.id, 'fault', 'S2');
    expect(await phone.waitForEvent('device')).toMatchObject({
      id: sensor.id,
      status: 'fault',
      faultCode: 'S2',
    });
  });

  it('sends a unit as pending and then as confirmed', async () => {
    const { phone, hubClient, sendCommand } = await startConnectedOffice();
    await hubClient.publishAck(await sendCommand({ action: 'power', power: false }));
    await expect
      .poll(() => phone.listPayloads('unit').map(({ state }) => state))
      .toEqual(['pending', 'confirmed']);
  });

  it('sends a unit as unavailable when its hub disconnects', async () => {
    const { phone, hubClient } = await startConnectedOffice();
    await hubClient.disconnect();
    expect((await phone.waitForEvent('unit')).unavailableReason).toBe('hub_offline');
  });

  it('asks for a refetch only when the weather changes visibly', async () => {
    const { phone, hubClient } = await startConnectedOffice();
    for (const tempC of [31.1, 31.3, 32]) await hubClient.publishWeather({ tempC });
    await phone.flushEvents();
    expect(phone.listPayloads('site')).toHaveLength(2);
  });

  it("sends nothing to another site's phone", async () => {
    const { server, hubClient, sensor, sendCommand } = await startLiveOffice();
    const otherPhone = await connectSocket(server, createOffice(server).manager);
    await hubClient.publishReadings(sensor, { tempC: 24 });
    await sendCommand({ action: 'power', power: false });
    await otherPhone.flushEvents();
    expect(otherPhone.events).toEqual([]);
  });

  it('disconnects the socket of a changed account', async () => {
    const { server, phone, manager } = await startConnectedOffice();
    server.context.events.publish('accountChanged', { userId: manager.id });
    await expect.poll(() => phone.socket.connected).toBe(false);
  });

  it('disconnects the socket of a session that signs out', async () => {
    const { phone, managerClient } = await startConnectedOffice();
    await managerClient.post('/auth/sign-out');
    await expect.poll(() => phone.socket.connected).toBe(false);
  });
});
