import request from 'supertest';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { startSmtpSink } from '../../dev/smtpSink.js';
import { connectHub } from '../support/hubClient.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';
import { REQUIRED_VARIABLES } from '../support/testServer.js';
import {
  ADMINISTRATOR_EMAIL,
  createBrowser,
  readCode,
  readHubCredentials,
} from './consoleClient.js';
import { createProductionBuild } from './productionBuild.js';

const MANAGER_EMAIL = 'manager@example.com';

let build;
beforeAll(async () => {
  build = await createProductionBuild();
  return build.remove;
});

const createVariables = () => ({ ...REQUIRED_VARIABLES, DATA_DIR: createTemporaryDirectory() });

/** Returns the id in the link of a list's only record. */
function readRecordId(listPage) {
  return listPage.document.querySelector('.record-link').attributes.href.split('/').at(-2);
}

async function registerOffice(browser) {
  const site = { name: 'Head office', timezone: 'Asia/Seoul', latitude: '37.5', longitude: '127' };
  const sitePath = (await browser.submit('/admin/sites/new', site)).path.replace('/overview', '');
  const addRecord = (section, values) => browser.submit(`${sitePath}/${section}/new`, values);

  const hub = readHubCredentials(await addRecord('hubs', { name: 'Main hub' }));
  const spaceId = readRecordId(await addRecord('spaces', { name: 'Studio', floor: '3F' }));
  const sensorId = readRecordId(await addRecord('sensors', { name: 'Sensor', spaceId }));
  const controllerId = readRecordId(await addRecord('controllers', { name: 'Bridge', spaceId }));
  await addRecord('units', { name: 'Studio AC', spaceId, controllerId });
  await addRecord('presets', { name: 'Summer' });
  const manager = { email: MANAGER_EMAIL, displayName: 'Manager', role: 'manager' };
  const managerId = readRecordId(await addRecord('accounts', manager));
  return { sitePath, hub, sensorId, managerId };
}

it('takes an empty directory to a working office, and refuses a deleted account', async () => {
  const sink = await startSmtpSink();
  onTestFinished(sink.stop);
  const variables = { ...createVariables(), SMTP_URL: sink.url };
  await build.runCli(variables, 'create-admin', ADMINISTRATOR_EMAIL);
  const server = await build.startServer(variables);

  const browser = createBrowser(server.url);
  const codePage = await browser.submit('/admin', { email: ADMINISTRATOR_EMAIL });
  await codePage.submit({ code: readCode(sink.receivedMail[0]) });
  const { sitePath, hub, sensorId, managerId } = await registerOffice(browser);

  await (await connectHub(server, hub)).publishReadings({ id: sensorId }, { tempC: 24.5 });
  expect((await browser.openPage(`${sitePath}/overview`)).text).not.toContain('Set up this site');

  async function signInManager() {
    await request(server.url).post('/auth/code').send({ email: MANAGER_EMAIL }).expect(202);
    const code = readCode(sink.receivedMail[0]);
    return request(server.url).post('/auth/verify').send({ email: MANAGER_EMAIL, code });
  }
  const { token } = (await signInManager()).body;
  const fetchSpaces = () => request(server.url).get('/spaces').auth(token, { type: 'bearer' });
  expect((await fetchSpaces()).body).toMatchObject([
    { name: 'Studio', latestReading: { tempC: 24.5 }, units: [{ name: 'Studio AC' }] },
  ]);

  await browser.submit(`${sitePath}/accounts/${managerId}/delete`);
  expect((await fetchSpaces()).status).toBe(401);
  expect((await signInManager()).body.code).toBe('account_unavailable');

  expect(server.getLog()).not.toContain(hub.secret);
  expect(server.getLog()).not.toContain(token);
});

it('serves every asset that a page links to', async () => {
  const server = await build.startServer(createVariables());
  const { document } = await createBrowser(server.url).openPage('/admin');

  for (const { attributes } of document.querySelectorAll('link, script')) {
    const path = attributes.href ?? attributes.src;
    expect((await request(server.url).get(path)).status, path).toBe(200);
  }
});

describe('the command line', () => {
  it('no longer lists a removed administrator', async () => {
    const variables = createVariables();
    await build.runCli(variables, 'create-admin', 'first@example.com');
    await build.runCli(variables, 'create-admin', 'second@example.com');

    await build.runCli(variables, 'remove-admin', 'First@Example.com');

    expect((await build.runCli(variables, 'list-admins')).stdout).toBe('second@example.com\n');
  });

  it('exits with the cause when the address is invalid', async () => {
    await expect(build.runCli(createVariables(), 'create-admin', 'root')).rejects.toMatchObject({
      code: 1,
      stderr: 'email must be an e-mail address, received "root"\n',
    });
  });

  it('writes a backup that serves as a data directory', async () => {
    const variables = createVariables();
    const backupVariables = createVariables();
    await build.runCli(variables, 'create-admin', ADMINISTRATOR_EMAIL);

    await build.runCli(variables, 'backup', backupVariables.DATA_DIR);

    expect((await build.runCli(backupVariables, 'list-admins')).stdout).toContain(
      ADMINISTRATOR_EMAIL
    );
  });
});
