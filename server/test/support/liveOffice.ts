import { createOffice } from './factories.js';
import { connectHub } from './hubClient.js';
import { startTestServer } from './testServer.js';

export const COOLING = { power: true, mode: 'cool', setpointC: 24, fan: 'auto' };

/** Adds an office to `server` whose hub is connected and whose unit has reported `unitState`. */
export async function connectOffice(server, { unitState = COOLING, unit } = {}) {
  const office = createOffice(server, { unit });
  const hubClient = await connectHub(server, office.hub);
  await hubClient.publishState(office.unit, unitState);

  const managerClient = server.createClient(office.manager);
  const fetchSpace = async () => (await managerClient.get(`/spaces/${office.space.id}`)).body;
  return {
    ...office,
    server,
    clock: server.clock,
    hubClient,
    managerClient,
    occupantClient: server.createClient(office.occupant),
    fetchSpace,
    fetchUnit: async (unitId = office.unit.id) =>
      (await fetchSpace()).units.find(({ id }) => id === unitId),
    fetchDevice: async deviceId =>
      (await managerClient.get('/devices')).body.find(({ id }) => id === deviceId),
    fetchCommandLog: async () => (await managerClient.get('/commands')).body.items,

    /** Posts a command for the office's unit, and returns that unit's result. */
    async sendCommand(body) {
      const response = await managerClient
        .post('/commands')
        .send({ unitIds: [office.unit.id], ...body });
      return response.body.results[0];
    },
  };
}

export async function startLiveOffice({ unitState, unit, ...serverOptions } = {}) {
  return connectOffice(await startTestServer(serverOptions), { unitState, unit });
}
