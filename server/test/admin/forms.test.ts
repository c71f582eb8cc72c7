import { describe, expect, it } from 'vitest';

import { createOffice, createSpace } from '../support/factories.js';
import { connectSocket } from '../support/socketClient.js';
import { startConsole } from './consoleClient.js';

const SITE = { name: 'Annex', timezone: 'Europe/Lisbon', latitude: '38.72', longitude: '-9.14' };

describe('a rejected form', () => {
  it.each([
    ['name', '   ', 'This is required.'],
    ['name', 'x'.repeat(81), 'Use 80 characters or fewer.'],
    ['name', 'HEAD OFFICE', 'This is already in use.'],
    ['timezone', 'Mars/Olympus', 'Choose one of the listed options.'],
    ['latitude', '', 'This is required.'],
    ['latitude', '90.5', 'Enter 90 or less.'],
    ['longitude', '-181', 'Enter -180 or more.'],
    ['longitude', '9,14', 'Enter a number, with a point for decimals.'],
  ])("shows the error beside a site's %s of %j", async (field, value, expectedError) => {
    const { browser } = await startConsole();

    const page = await browser.submit('/admin/sites/new', { ...SITE, [field]: value });

    expect(page.getFieldError(field)).toBe(expectedError);
  });

  it('keeps what was typed', async () => {
    const { browser, sitePath } = await startConsole();
    const values = { name: 'Winter "mild"', mode: 'heat', setpointC: '22.3', fan: 'low' };

    const page = await browser.submit(`${sitePath}/presets/new`, values);

    expect(page.getFieldError('setpointC')).toBe('Use steps of 0.5.');
    expect(page.getValues()).toMatchObject(values);
  });
});

describe('spaces', () => {
  it('rejects a name that its floor already has', async () => {
    const { browser, sitePath } = await startConsole();

    const page = await browser.submit(`${sitePath}/spaces/new`, { name: ' studio', floor: '3f' });

    expect(page.getFieldError('name')).toMatch(/already has a space/);
  });

  it('accepts the same name on another floor', async () => {
    const { browser, sitePath } = await startConsole();

    const page = await browser.submit(`${sitePath}/spaces/new`, { name: 'Studio', floor: '4F' });

    expect(page.listRows().map(([, floor]) => floor)).toEqual(['3F', '4F']);
  });
});

describe('devices', () => {
  it('rejects a second sensor in a space', async () => {
    const { browser, sitePath, space } = await startConsole();

    const page = await browser.submit(`${sitePath}/sensors/new`, {
      name: 'Spare',
      spaceId: space.id,
    });

    expect(page.getFieldError('spaceId')).toBe('This space already has a sensor.');
  });

  it('does not move a sensor to another space', async () => {
    const { server, browser, sitePath, site, sensor } = await startConsole();
    const spaceId = createSpace(server, site, { name: 'Lounge' }).id;

    const page = await browser.submit(`${sitePath}/sensors/${sensor.id}/edit`, { spaceId });

    expect(page.status).toBe(422);
  });

  it("stores a unit's setpoint step", async () => {
    const { server, browser, sitePath, unit, manager } = await startConsole();

    await browser.submit(`${sitePath}/units/${unit.id}/edit`, { setpointStepC: '1' });

    const { body } = await server.createClient(manager).get('/spaces');
    expect(body[0].units[0].setpointStepC).toBe(1);
  });
});

describe("another site's records", () => {
  it.each([
    ['sensors', 'hubId', office => office.sensor.id, office => office.hub.id],
    ['controllers', 'spaceId', office => office.unit.controllerId, office => office.space.id],
    ['units', 'spaceId', office => office.unit.id, office => office.space.id],
    ['units', 'controllerId', office => office.unit.id, office => office.unit.controllerId],
    ['accounts', 'homeSpaceId', office => office.occupant.id, office => office.space.id],
  ])('are rejected by the form of %s as %s', async (section, field, getId, getReferenceId) => {
    const { server, browser, sitePath, ...office } = await startConsole();
    const changes = { [field]: getReferenceId(createOffice(server)) };

    const page = await browser.submit(`${sitePath}/${section}/${getId(office)}/edit`, changes);

    expect(page.getFieldError(field)).toBe('Choose one of the listed options.');
  });

  it.each([
    ['spaces', 'space'],
    ['hubs', 'hub'],
    ['sensors', 'sensor'],
    ['units', 'unit'],
    ['accounts', 'manager'],
  ])("are not found under this site's %s", async (section, recordName) => {
    const { server, browser, sitePath } = await startConsole();
    const { id } = createOffice(server)[recordName];

    expect((await browser.post(`${sitePath}/${section}/${id}/delete`)).status).toBe(404);
  });
});

it('tells open apps about a new preset', async () => {
  const { server, browser, sitePath, site, manager } = await startConsole();
  const app = await connectSocket(server, manager);

  await browser.submit(`${sitePath}/presets/new`, { name: 'Summer' });

  expect(await app.waitForEvent('site')).toEqual({ siteId: site.id });
  const { body } = await server.createClient(manager).get('/presets');
  expect(body).toMatchObject([{ name: 'Summer', mode: 'cool', setpointC: 24, fan: 'auto' }]);
});

it('shows a new site its setup checklist', async () => {
  const { browser } = await startConsole();

  const page = await browser.submit('/admin/sites/new', SITE);

  expect(page.text).toContain('0 of 8 steps done');
});
