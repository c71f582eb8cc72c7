import type { Context } from '../../src/context.js';
import { users } from '../../src/db/schema/accounts.js';
import { units } from '../../src/db/schema/commands.js';
import { devices } from '../../src/db/schema/devices.js';
import { presets, sites, spaces } from '../../src/db/schema/sites.js';
import { hashSecret } from '../../src/secrets.js';
import { DEMO_SITE } from '../demoOffice.js';
import { LAB_HUB, TEST_LOGINS } from '../logins.js';

/** A site without simulator or history, for real hardware or an MQTT command-line client. */
export function seedLabSite({ db, clock }: Context): void {
  const siteId = 'lab';
  db.insert(sites)
    .values({ ...DEMO_SITE, id: siteId, name: 'Hardware lab' })
    .run();
  db.insert(devices)
    .values({
      id: LAB_HUB.id,
      siteId,
      kind: 'hub',
      name: 'Lab hub',
      secretHash: hashSecret(LAB_HUB.secret),
    })
    .run();
  db.insert(presets)
    .values({ id: 'lab-summer', siteId, name: 'Summer', mode: 'cool', setpointC: 24, fan: 'auto' })
    .run();

  for (const number of [1, 2, 3]) {
    const spaceId = `lab-space-${number}`;
    const controllerId = `lab-controller-${number}`;
    const location = { siteId, spaceId, hubId: LAB_HUB.id };
    db.insert(spaces)
      .values({ id: spaceId, siteId, name: `Lab ${number}`, floor: `${number}F` })
      .run();
    db.insert(devices)
      .values([
        { ...location, id: `lab-sensor-${number}`, kind: 'sensor', name: `Lab sensor ${number}` },
        { ...location, id: controllerId, kind: 'controller', name: `Lab controller ${number}` },
      ])
      .run();
    db.insert(units)
      .values({
        id: `lab-unit-${number}`,
        siteId,
        spaceId,
        controllerId,
        name: `Lab AC ${number}`,
        updatedAt: clock.now(),
      })
      .run();
  }

  db.insert(users)
    .values([
      {
        id: 'lab-manager',
        siteId,
        role: 'manager',
        email: TEST_LOGINS.labManager,
        displayName: 'Lab manager',
      },
      {
        id: 'lab-occupant',
        siteId,
        role: 'occupant',
        email: TEST_LOGINS.labOccupant,
        displayName: 'Lab occupant',
        homeSpaceId: 'lab-space-1',
      },
    ])
    .run();
}

/** A site without a hub. */
export function seedEmptySite({ db }: Context): void {
  db.insert(sites)
    .values({ ...DEMO_SITE, id: 'empty', name: 'New office' })
    .run();
  db.insert(users)
    .values({
      id: 'empty-manager',
      siteId: 'empty',
      role: 'manager',
      email: TEST_LOGINS.emptyManager,
      displayName: 'New office manager',
    })
    .run();
}
