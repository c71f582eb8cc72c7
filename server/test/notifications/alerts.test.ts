import { describe, expect, it } from 'vitest';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../src/durations.js';
import { createUnit, createUser } from '../support/factories.js';
import { connectHub } from '../support/hubClient.js';
import { COOLING, startLiveOffice } from '../support/liveOffice.js';

async function startAlertOffice() {
  const notifications = [];
  const pushSender = {
    async sendPushes(pushes) {
      notifications.push(...pushes.map(push => push.notification));
      return { invalidTokens: [] };
    },
  };
  const office = await startLiveOffice({ pushSender });
  createUser(office.server, office.site, {
    role: 'manager',
    pushToken: 'token',
    pushPlatform: 'ios',
  });

  async function publishCo2EachMinute(values, hubClient = office.hubClient) {
    for (const co2Ppm of values) {
      office.clock.advanceBy(MINUTE_MS);
      await hubClient.publishReadings(office.sensor, { co2Ppm });
    }
  }
  return { ...office, notifications, publishCo2EachMinute };
}

const repeatValues = (count, ...values) => new Array(count).fill(values).flat();

describe('fault alerts', () => {
  it('notifies once for ten identical reports', async () => {
    const { hubClient, unit, notifications } = await startAlertOffice();
    for (let count = 0; count < 10; count++)
      await hubClient.publishStatus(unit.controllerId, 'fault', 'E5');
    expect(notifications).toMatchObject([{ kind: 'fault', body: 'The device reports fault E5.' }]);
  });

  it('notifies once for a fault that clears and returns at once', async () => {
    const { hubClient, sensor, notifications } = await startAlertOffice();
    for (const status of repeatValues(3, 'fault', 'online'))
      await hubClient.publishStatus(sensor.id, status, 'E5');
    expect(notifications).toHaveLength(1);
  });
});

describe('lost hub alerts', () => {
  it('stays silent for the first two minutes', async () => {
    const { hubClient, clock, notifications } = await startAlertOffice();
    await hubClient.disconnect();
    clock.advanceBy(119 * SECOND_MS);
    expect(notifications).toEqual([]);
  });

  it('notifies once for a hub with 40 devices', async () => {
    const office = await startAlertOffice();
    for (let count = 0; count < 40; count++)
      await office.hubClient.publishState(createUnit(office.server, office), COOLING);
    await office.hubClient.disconnect();
    office.clock.advanceBy(30 * MINUTE_MS);
    expect(office.notifications).toMatchObject([{ kind: 'hub' }]);
  });

  it('does not repeat after a restart', async () => {
    const { server, hubClient, clock, notifications } = await startAlertOffice();
    await hubClient.disconnect();
    clock.advanceBy(3 * MINUTE_MS);
    await server.restart();
    clock.advanceBy(3 * MINUTE_MS);
    expect(notifications).toHaveLength(1);
  });
});

describe('poor air alerts', () => {
  it.each([
    ['four poor minutes', repeatValues(5, 2100), 0],
    ['five poor minutes', repeatValues(6, 2100), 1],
    ['an hour of alternating between 1995 and 2005', repeatValues(30, 1995, 2005), 1],
    [
      'a return after ten good minutes',
      [...repeatValues(6, 2100), ...repeatValues(10, 900), ...repeatValues(6, 2100)],
      1,
    ],
    [
      'a return after 15 good minutes',
      [...repeatValues(6, 2100), ...repeatValues(16, 900), ...repeatValues(6, 2100)],
      2,
    ],
  ])('counts the notifications for %s', async (_description, values, expectedCount) => {
    const { publishCo2EachMinute, notifications } = await startAlertOffice();
    await publishCo2EachMinute(values);
    expect(notifications).toHaveLength(expectedCount);
  });

  it('ignores the readings of a sensor in fault', async () => {
    const { publishCo2EachMinute, notifications, hubClient, sensor } = await startAlertOffice();
    await hubClient.publishStatus(sensor.id, 'fault');
    await publishCo2EachMinute(repeatValues(6, 9000));
    expect(notifications).toMatchObject([{ kind: 'fault' }]);
  });

  it('notifies again when the air is poor after a day without readings', async () => {
    const { publishCo2EachMinute, notifications, clock } = await startAlertOffice();
    await publishCo2EachMinute(repeatValues(6, 2100));
    clock.jumpBy(DAY_MS);
    await publishCo2EachMinute(repeatValues(6, 2100));
    expect(notifications).toHaveLength(2);
  });

  it('names the space and the value, and opens the space', async () => {
    const { publishCo2EachMinute, notifications, space } = await startAlertOffice();
    await publishCo2EachMinute(repeatValues(6, 2100));
    expect(notifications[0]).toMatchObject({
      title: 'Poor air · 3F Studio',
      body: 'CO₂ 2,100 ppm. Check the ventilation.',
      target: { screen: 'space', spaceId: space.id },
    });
  });

  it('does not repeat after a restart', async () => {
    const { server, hub, publishCo2EachMinute, notifications } = await startAlertOffice();
    await publishCo2EachMinute(repeatValues(6, 2100));
    await server.restart();
    await publishCo2EachMinute(repeatValues(10, 2100), await connectHub(server, hub));
    expect(notifications).toHaveLength(1);
  });
});
