import { describe, expect, it, vi } from 'vitest';

import { readings } from '../../src/db/schema/readings.js';
import { SECOND_MS } from '../../src/durations.js';
import { formatTimestamp } from '../../src/validation.js';
import { WAIT_OPTIONS } from '../support/hubClient.js';
import { spawnOffices } from '../support/processOffice.js';

const PUBLISHER_COUNT = 20;

/** Starts an office whose server can be killed and then reopened 20 s later. */
async function spawnKillableOffice() {
  const {
    serverProcess,
    offices: [office],
    testServer,
  } = await spawnOffices(1);
  async function killAndReopen() {
    await serverProcess.sendSignal('SIGKILL');
    testServer.clock.jumpBy(Date.now() + 20 * SECOND_MS - testServer.clock.now());
    await testServer.start();
    return { db: testServer.db, client: testServer.createClient(office.manager) };
  }
  return { ...office, killAndReopen };
}

describe('after SIGKILL', () => {
  it('every acknowledged reading is stored', async () => {
    const { hubClient, sensor, killAndReopen } = await spawnKillableOffice();
    const acknowledgedTimes = [];
    let nextAt = Date.now() - 100_000;
    async function publishUntilDisconnected() {
      while (hubClient.client.connected && acknowledgedTimes.length < 50_000) {
        const at = nextAt++;
        await hubClient.publishReadings(sensor, { at: formatTimestamp(at), tempC: 24 });
        acknowledgedTimes.push(at);
      }
    }
    for (let count = 0; count < PUBLISHER_COUNT; count++)
      publishUntilDisconnected().catch(() => undefined);
    await vi.waitUntil(() => acknowledgedTimes.length >= 500, WAIT_OPTIONS);

    const { db } = await killAndReopen();
    const storedTimes = new Set(
      db
        .select()
        .from(readings)
        .all()
        .map(({ at }) => at)
    );
    expect(acknowledgedTimes.filter(at => !storedTimes.has(at))).toEqual([]);
  });

  it('acknowledged feedback is stored', async () => {
    const { managerClient, space, killAndReopen } = await spawnKillableOffice();
    const { body } = await managerClient.post('/feedback').send({ spaceId: space.id, kind: 'hot' });
    const { client } = await killAndReopen();
    expect((await client.get('/feedback')).body.items).toMatchObject([{ id: body.id }]);
  });

  it('no unit stays pending', async () => {
    const { managerClient, unit, killAndReopen } = await spawnKillableOffice();
    await managerClient
      .post('/commands')
      .send({ unitIds: [unit.id], action: 'power', power: false });
    const { client } = await killAndReopen();
    expect((await client.get('/spaces')).body[0].units).toMatchObject([
      { state: 'failed', power: true },
    ]);
  });
});
