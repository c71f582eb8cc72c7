import { pino } from 'pino';
import { onTestFinished, vi } from 'vitest';

import { loadBridgeConfig } from '../../../src/bridge/config.js';
import { createBridge } from '../../../src/bridge/createBridge.js';
import { createOffice } from '../../support/factories.js';
import { WAIT_OPTIONS } from '../../support/hubClient.js';
import { startTestServer } from '../../support/testServer.js';
import { writeConfigFile } from './configFile.js';
import { createDaikinEntity, createSensorEntity, createWeatherEntity } from './entities.js';
import { startFakeHomeAssistant } from './fakeHomeAssistant.js';

export const CLIMATE_ID = 'climate.studio';
export const TEMPERATURE_ID = 'sensor.studio_temperature';
export const CO2_ID = 'sensor.studio_co2';
export const WEATHER_ID = 'weather.home';

export const waitUntil = predicate => vi.waitUntil(predicate, WAIT_OPTIONS);

/** Starts the real server with one office, and a fake Home Assistant with its entities. */
export async function prepareOffice({
  climate = createDaikinEntity(),
  entities,
  temperatureUnit,
  sensorMapping,
  unitMapping,
  certificate,
} = {}) {
  const server = await startTestServer({ variables: certificate?.variables });
  const office = createOffice(server);
  const homeAssistant = await startFakeHomeAssistant({
    temperatureUnit,
    tls: certificate,
    entities: {
      [CLIMATE_ID]: climate,
      [TEMPERATURE_ID]: createSensorEntity(25.4, 'temperature', '°C'),
      [CO2_ID]: createSensorEntity(812, 'carbon_dioxide', 'ppm'),
      [WEATHER_ID]: createWeatherEntity(31.5),
      ...entities,
    },
  });
  const { hub, sensor, unit } = office;
  const configFile = {
    mildair: {
      url: certificate ? server.mqttUrl.replace('mqtt', 'mqtts') : server.mqttUrl,
      hubId: hub.id,
    },
    homeAssistant: { url: homeAssistant.url },
    weather: WEATHER_ID,
    sensors: { [sensor.id]: { temperature: TEMPERATURE_ID, co2: CO2_ID, ...sensorMapping } },
    units: { [unit.id]: { controllerId: unit.controllerId, entity: CLIMATE_ID, ...unitMapping } },
  };
  const environment = { MILDAIR_HUB_SECRET: hub.secret, HOME_ASSISTANT_TOKEN: homeAssistant.token };
  const loadConfig = () => loadBridgeConfig(writeConfigFile(configFile), environment);
  return {
    ...office,
    server,
    clock: server.clock,
    homeAssistant,
    configFile,
    environment,
    loadConfig,
  };
}

/** Runs the real bridge. `running` settles when it ends. */
export function runBridge({ loadConfig, clock }) {
  const logs = [];
  const logger = pino({}, { write: line => logs.push(JSON.parse(line)) });
  const bridge = createBridge({ config: loadConfig(), clock, logger });
  const running = bridge.run();
  const stop = () => {
    bridge.stop();
    return running.catch(() => undefined);
  };
  onTestFinished(stop);

  const countLogs = (message, peer) =>
    logs.filter(({ msg, ...fields }) => msg.startsWith(message) && fields.peer === peer).length;
  return {
    logs,
    running,
    stop,
    waitForLog: (message, { peer, count = 1 } = {}) =>
      waitUntil(() => countLogs(message, peer) >= count),
  };
}

/** Resolves once the server has the bridge's first reading and unit state. */
export async function startBridgedOffice(options) {
  const office = await prepareOffice(options);
  const { server, manager, hub, space, sensor, unit } = office;
  const fetchJson = async path => (await server.createClient(manager).get(path)).body;
  const fetchSpace = () => fetchJson(`/spaces/${space.id}`);
  const fetchUnit = async () => (await fetchSpace()).units[0];
  const findDevice = deviceId => server.services.devices.findHubDevice(hub.id, deviceId);

  async function sendCommand(body) {
    const request = server.createClient(manager).post('/commands');
    return (await request.send({ unitIds: [unit.id], ...body })).body.results[0];
  }

  function waitForOutcome() {
    return waitUntil(async () => {
      const current = await fetchUnit();
      return current.state !== 'pending' && current;
    });
  }

  const bridge = runBridge(office);
  await waitUntil(() => findDevice(sensor.id).isOnline && findDevice(unit.controllerId).isOnline);

  return {
    ...office,
    bridge,
    fetchSpace,
    fetchUnit,
    findDevice,
    sendCommand,
    waitForOutcome,
    fetchDevice: async deviceId => (await fetchJson('/devices')).find(({ id }) => id === deviceId),
    fetchCommandLog: async () => (await fetchJson('/commands')).items,

    /** Sends a command, and returns the unit once it is no longer pending. */
    async runCommand(body) {
      await sendCommand(body);
      return waitForOutcome();
    },

    /** Advances the clock by a minute, and resolves once the periodic state report is stored. */
    async waitForPeriodicReport() {
      const { lastSeen } = findDevice(unit.controllerId);
      office.clock.jumpBy(60_000);
      await waitUntil(() => findDevice(unit.controllerId).lastSeen > lastSeen);
    },
  };
}
