import { MINUTE_MS } from '../../src/durations.js';
import { createPreset, createUser } from '../support/factories.js';
import { connectHub } from '../support/hubClient.js';
import { startLiveOffice } from '../support/liveOffice.js';

const REPORT_INTERVAL_MINUTES = 5;

/** A live office with a preset of 24 °C, whose sensor reports `reading`. Auto mode is still off. */
export async function startAutoModeOffice({ preset: presetOverrides, ...options } = {}) {
  const office = await startLiveOffice(options);
  const { server, site, space, unit, sensor, managerClient } = office;
  const preset = createPreset(server, site, presetOverrides);
  const autoModePath = `/spaces/${space.id}/auto-mode`;
  const reading = { tempC: 24, humidityPct: 50 };
  let { hubClient } = office;

  const getUnit = () =>
    server.services.units.listSpaceUnits(space.id).find(({ id }) => id === unit.id);

  async function confirmPendingCommand() {
    const { state, lastCommand } = getUnit();
    if (state !== 'pending') return;
    await hubClient.publishAck({ unitId: unit.id, commandId: lastCommand.id });
  }

  async function publishReports() {
    const { power, mode, setpointC, fan } = getUnit();
    await hubClient.publishState(unit, { power, mode, setpointC, fan });
    await hubClient.publishReadings(sensor, reading);
  }

  await publishReports();
  return {
    ...office,
    preset,
    autoModePath,
    /** Change it to change what the sensor reports from now on. */
    reading,
    getUnit,
    confirmPendingCommand,
    getHubClient: () => hubClient,
    enableAutoMode: () =>
      managerClient.put(autoModePath).send({ enabled: true, presetId: preset.id }),
    fetchStatus: async () => (await managerClient.get(autoModePath)).body,

    /** Oldest first. */
    listAutoCommands: () =>
      server.services.commandLog
        .listCommands(site.id, { limit: 1000 })
        .items.filter(({ source }) => source === 'auto')
        .reverse(),

    /** Advances the clock while the hub keeps reporting and confirms every command. */
    async advanceMinutes(minuteCount) {
      await confirmPendingCommand();
      for (let elapsed = 0; elapsed < minuteCount; elapsed += REPORT_INTERVAL_MINUTES) {
        await publishReports();
        server.clock.jumpBy(Math.min(REPORT_INTERVAL_MINUTES, minuteCount - elapsed) * MINUTE_MS);
        await confirmPendingCommand();
      }
    },

    /** Each of `personCount` new occupants sends one feedback. Returns the threads. */
    async sendVotes(kind, personCount) {
      const threads = [];
      for (let index = 0; index < personCount; index++) {
        const client = server.createClient(createUser(server, site));
        threads.push((await client.post('/feedback').send({ spaceId: space.id, kind })).body);
      }
      return threads;
    },

    async restartServer() {
      await server.restart();
      hubClient = await connectHub(server, office.hub);
    },
  };
}
