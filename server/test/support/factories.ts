import { users } from '../../src/db/schema/accounts.js';
import { units } from '../../src/db/schema/commands.js';
import { devices } from '../../src/db/schema/devices.js';
import { presets, sites, spaces } from '../../src/db/schema/sites.js';
import { generateId, generateSecret, hashSecret } from '../../src/secrets.js';

function insertRow(server, table, values) {
  return server.db
    .insert(table)
    .values({ id: generateId(), ...values })
    .returning()
    .get();
}

export function createSite(server, overrides = {}) {
  const defaults = { name: 'Head office', timezone: 'Asia/Seoul', latitude: 37.5, longitude: 127 };
  return insertRow(server, sites, { ...defaults, ...overrides });
}

export function createHub(server, site, overrides = {}) {
  const secret = generateSecret();
  const values = { siteId: site.id, kind: 'hub', name: 'Main hub', secretHash: hashSecret(secret) };
  return { ...insertRow(server, devices, { ...values, ...overrides }), secret };
}

export function createSpace(server, site, overrides = {}) {
  return insertRow(server, spaces, { siteId: site.id, name: 'Studio', floor: '3F', ...overrides });
}

function createSpaceDevice(server, { hub, space }, values) {
  return insertRow(server, devices, {
    siteId: hub.siteId,
    hubId: hub.id,
    spaceId: space.id,
    ...values,
  });
}

export function createSensor(server, { hub, space }, overrides = {}) {
  return createSpaceDevice(
    server,
    { hub, space },
    { kind: 'sensor', name: 'Studio sensor', ...overrides }
  );
}

/** Creates a unit with its own controller. It stays offline until the hub reports its state. */
export function createUnit(server, { hub, space }, overrides = {}) {
  const controller = createSpaceDevice(
    server,
    { hub, space },
    { kind: 'controller', name: 'Studio controller' }
  );
  return insertRow(server, units, {
    siteId: hub.siteId,
    spaceId: space.id,
    controllerId: controller.id,
    name: 'Studio AC',
    updatedAt: server.clock.now(),
    ...overrides,
  });
}

export function createPreset(server, site, overrides = {}) {
  const defaults = { siteId: site.id, name: 'Summer', mode: 'cool', setpointC: 24, fan: 'auto' };
  return insertRow(server, presets, { ...defaults, ...overrides });
}

/** Creates a signed-in account; `token` is its bearer token. */
export function createUser(server, site, overrides = {}) {
  const user = insertRow(server, users, {
    email: `${generateId()}@example.com`,
    displayName: overrides.role === 'manager' ? 'Manager' : 'Occupant',
    role: 'occupant',
    siteId: site.id,
    ...overrides,
  });
  return { ...user, token: server.services.sessions.createSession(user.id) };
}

/** Creates a site with one hub, space, sensor, unit, manager and occupant. */
export function createOffice(server, { unit: unitOverrides } = {}) {
  const site = createSite(server);
  const hub = createHub(server, site);
  const space = createSpace(server, site);
  return {
    site,
    hub,
    space,
    sensor: createSensor(server, { hub, space }),
    unit: createUnit(server, { hub, space }, unitOverrides),
    manager: createUser(server, site, { role: 'manager' }),
    occupant: createUser(server, site, { homeSpaceId: space.id }),
  };
}
