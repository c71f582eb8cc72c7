import { createServer as createHttpServer } from 'node:http';
import { fileURLToPath } from 'node:url';

import cors from 'cors';

import { parseConfig } from '../src/config.js';
import { createAdapters } from '../src/createAdapters.js';
import { createServer } from '../src/createServer.js';
import { sites } from '../src/db/schema/sites.js';
import { startListener } from '../src/listeners.js';
import { pickSettings } from '../src/modules/commands/unitSettings.js';
import { stopOnSignal } from '../src/shutdown.js';
import { DEMO_SITE } from './demoOffice.js';
import { LAB_HUB, TEST_LOGINS } from './logins.js';
import { createPanelApp } from './panel/createPanelApp.js';
import { seedAdministrator } from './seed/seedAdministrator.js';
import { seedAutomation } from './seed/seedAutomation.js';
import { seedDemoHistory, seedDemoSite } from './seed/seedDemoSite.js';
import { seedFeedback } from './seed/seedFeedback.js';
import { seedEmptySite, seedLabSite } from './seed/seedLabSites.js';
import { createDailyCycle } from './simulator/dailyCycle.js';
import { createHubSimulator } from './simulator/hubSimulator.js';
import { createSimulatedOffice } from './simulator/simulatedOffice.js';
import { startSmtpSink } from './smtpSink.js';

const {
  PORT,
  MQTT_PORT,
  DEV_PORT = '3001',
  DEV_HOST = '0.0.0.0',
  DATA_DIR = fileURLToPath(new URL('../.dev-data', import.meta.url)),
  HISTORY_DAYS = '7',
  LOG_LEVEL = 'warn',
} = process.env;

const sink = await startSmtpSink(({ to, text }) =>
  console.log(`Mail to ${to}: ${text.split('\n')[0] ?? ''}`)
);
const config = parseConfig({
  PORT,
  MQTT_PORT,
  DATA_DIR,
  LOG_LEVEL,
  SMTP_URL: sink.url,
  MAIL_FROM: 'mildair@demo.example',
});

// Phones and hardware reach the dev server over the LAN without TLS, which production refuses.
const { context, services, start } = await createServer({
  ...createAdapters({ ...config, host: DEV_HOST, mqttHost: DEV_HOST }),
  middleware: [cors({ exposedHeaders: ['retry-after'] })],
});

const cycle = createDailyCycle(Date.now());
const isEmptyDatabase = context.db.select().from(sites).get() === undefined;
context.runTransaction(() => {
  if (isEmptyDatabase) {
    seedDemoSite(context);
    seedLabSite(context);
    seedEmptySite(context);
    seedAdministrator(context, services);
    seedAutomation(context, services);
  }
  seedDemoHistory(context, services, cycle, Number(HISTORY_DAYS));
});

const server = await start();
const demoUnits = services.units.listSiteUnits(DEMO_SITE.id);
const office = createSimulatedOffice(
  cycle,
  new Map(demoUnits.map(unit => [unit.id, pickSettings(unit)]))
);
const simulator = createHubSimulator(`mqtt://127.0.0.1:${server.mqttPort}`, office);
await simulator.connect();
// The first poll is a minute away; the demo space should already be adjusting when it is opened.
services.automation.autoMode.evaluateSpaces();

if (isEmptyDatabase) await seedFeedback(context);

const panelApp = createPanelApp(simulator, sink.receivedMail, context.logger);
const panel = await startListener(createHttpServer(panelApp), Number(DEV_PORT), '127.0.0.1');

stopOnSignal(async () => {
  await simulator.disconnect();
  await Promise.all([panel.close(), server.stop(), sink.stop()]);
});

console.log(`
  API            http://localhost:${server.port}
  Admin console  http://localhost:${server.port}/admin
  Dev panel      http://localhost:${panel.port}
  MQTT           mqtt://localhost:${server.mqttPort} (user ${LAB_HUB.id}, password ${LAB_HUB.secret})

  Test logins (the code is printed here and shown on the dev panel)
    Simulated office  ${TEST_LOGINS.demoManager}, ${TEST_LOGINS.demoOccupant}
    Hardware lab      ${TEST_LOGINS.labManager}, ${TEST_LOGINS.labOccupant}
    No devices        ${TEST_LOGINS.emptyManager}
    Deleted account   ${TEST_LOGINS.demoDeleted}
    Admin console     ${TEST_LOGINS.administrator}

Mildair dev server is ready`);
