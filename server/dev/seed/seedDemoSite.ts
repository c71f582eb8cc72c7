import type { Context } from '../../src/context.js';
import type { Services } from '../../src/createServices.js';
import { users } from '../../src/db/schema/accounts.js';
import { units } from '../../src/db/schema/commands.js';
import { devices } from '../../src/db/schema/devices.js';
import { presets, sites, spaces } from '../../src/db/schema/sites.js';
import { DAY_MS, MINUTE_MS } from '../../src/durations.js';
import { hashSecret } from '../../src/secrets.js';
import { formatTimestamp } from '../../src/validation.js';
import {
  AUTO_MODE_SPACE_ID,
  DEMO_SITE,
  DEMO_SPACES,
  type DemoSpace,
  FAULTY_SENSOR,
  OFFLINE_UNIT_IDS,
  SWITCHED_OFF_UNIT_IDS,
} from '../demoOffice.js';
import { DEMO_HUB, TEST_LOGINS } from '../logins.js';
import type { DailyCycle } from '../simulator/dailyCycle.js';

const HISTORY_INTERVAL_MS = 5 * MINUTE_MS;
/** How long ago the faulty sensor and the offline controllers were last heard from. */
const OUTAGE_MS = 40 * MINUTE_MS;
const siteId = DEMO_SITE.id;

function insertSpace({ db, clock }: Context, space: DemoSpace): void {
  const { id: spaceId, name, floor, setpointC } = space;
  const autoMode = spaceId === AUTO_MODE_SPACE_ID;
  const location = { siteId, spaceId, hubId: DEMO_HUB.id };
  db.insert(spaces)
    .values({
      id: spaceId,
      siteId,
      name,
      floor,
      autoMode,
      presetId: autoMode ? 'demo-summer' : null,
    })
    .run();
  db.insert(devices)
    .values({ ...location, id: space.sensorId, kind: 'sensor', name: `${name} sensor` })
    .run();

  for (const unit of space.units) {
    const lastSeen = OFFLINE_UNIT_IDS.includes(unit.id) ? clock.now() - OUTAGE_MS : null;
    const power = !SWITCHED_OFF_UNIT_IDS.includes(unit.id);
    db.insert(devices)
      .values({ ...location, id: unit.controllerId, kind: 'controller', name: unit.name, lastSeen })
      .run();
    db.insert(units)
      .values({
        ...unit,
        siteId,
        spaceId,
        power,
        setpointC,
        hasReported: true,
        updatedAt: clock.now(),
      })
      .run();
  }
}

export function seedDemoSite(context: Context): void {
  const { db, clock } = context;
  db.insert(sites).values(DEMO_SITE).run();
  db.insert(devices)
    .values({
      id: DEMO_HUB.id,
      siteId,
      kind: 'hub',
      name: 'Main hub',
      secretHash: hashSecret(DEMO_HUB.secret),
    })
    .run();
  db.insert(presets)
    .values([
      { id: 'demo-summer', siteId, name: 'Summer', mode: 'cool', setpointC: 24, fan: 'auto' },
      { id: 'demo-rainy-day', siteId, name: 'Rainy day', mode: 'dry', setpointC: 25, fan: 'low' },
      { id: 'demo-winter', siteId, name: 'Winter', mode: 'heat', setpointC: 22, fan: 'auto' },
    ])
    .run();
  DEMO_SPACES.forEach(space => insertSpace(context, space));

  const occupant = { siteId, role: 'occupant' as const };
  db.insert(users)
    .values([
      {
        id: 'demo-manager',
        siteId,
        role: 'manager',
        email: TEST_LOGINS.demoManager,
        displayName: 'Demo manager',
      },
      {
        ...occupant,
        id: 'demo-occupant',
        email: TEST_LOGINS.demoOccupant,
        displayName: 'Demo occupant',
        homeSpaceId: 'demo-engineering',
      },
      {
        ...occupant,
        id: 'demo-colleague',
        email: 'colleague@demo.example',
        displayName: 'Demo colleague',
        homeSpaceId: 'demo-board-room',
      },
      { ...occupant, id: 'demo-deleted', email: TEST_LOGINS.demoDeleted, deletedAt: clock.now() },
    ])
    .run();
}

/** Fills each sensor's history up to now, also the time since the dev server last ran. */
export function seedDemoHistory(
  { clock }: Context,
  services: Services,
  cycle: DailyCycle,
  dayCount: number
): void {
  for (const space of DEMO_SPACES) {
    const sensor = services.devices.findHubDevice(DEMO_HUB.id, space.sensorId);
    if (!sensor) continue;

    const firstAt =
      Math.max(sensor.lastSeen ?? 0, clock.now() - dayCount * DAY_MS) + HISTORY_INTERVAL_MS;
    const lastAt = clock.now() - (sensor.id === FAULTY_SENSOR.id ? OUTAGE_MS : 0);
    const readings = [];
    for (let at = firstAt; at < lastAt; at += HISTORY_INTERVAL_MS) {
      const tempC = Number(cycle.getPastTempC(space, at).toFixed(1));
      readings.push({ at: formatTimestamp(at), tempC, ...cycle.getAirValues(space, at) });
    }
    services.ingestion.ingestReadings(sensor, readings);
  }
}
