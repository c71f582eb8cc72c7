import request from 'supertest';

import { createFakeClock } from './fakeClock.js';
import { createOffice } from './factories.js';
import { connectHub } from './hubClient.js';
import { COOLING } from './liveOffice.js';
import { spawnServer } from './serverProcess.js';
import { REQUIRED_VARIABLES, startTestServer } from './testServer.js';

/** Serves `officeCount` connected offices from a separate process, on the real clock. */
export async function spawnOffices(officeCount) {
  const testServer = await startTestServer({ clock: createFakeClock(Date.now()) });
  const records = Array.from({ length: officeCount }, () => createOffice(testServer));
  await testServer.stop();
  // Another process can bind the released ports before `testServer` starts again.
  Object.assign(testServer.config, { port: 0, mqttPort: 0 });
  const serverProcess = await spawnServer({
    ...REQUIRED_VARIABLES,
    DATA_DIR: testServer.config.dataDirectory,
    METRICS_PORT: '0',
  });

  const offices = [];
  for (const office of records) {
    const hubClient = await connectHub(serverProcess, office.hub);
    hubClient.client.on('error', () => undefined);
    await hubClient.publishState(office.unit, COOLING);
    const managerClient = request
      .agent(serverProcess.url)
      .auth(office.manager.token, { type: 'bearer' });
    offices.push({ ...office, hubClient, managerClient });
  }
  return { serverProcess, offices, testServer };
}
