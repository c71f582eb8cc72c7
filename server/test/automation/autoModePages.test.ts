import { describe, expect, it } from 'vitest';

import { startConsole } from '../admin/consoleClient.js';
import { createOffice, createPreset } from '../support/factories.js';

async function startAutoModePages(presetOverrides) {
  const session = await startConsole();
  const { server, site, space, browser, sitePath } = session;
  const preset = createPreset(server, site, presetOverrides);
  const listPage = await browser.openPage(`${sitePath}/auto-mode`);
  return {
    ...session,
    preset,
    presetPage: await listPage.followLink('Turn on'),
    getSpace: () => server.services.spaces.getSpace(site.id, space.id),
  };
}

describe('auto mode pages', () => {
  it('turns auto mode on with the chosen preset', async () => {
    const { presetPage, preset, getSpace } = await startAutoModePages();
    await presetPage.submit({ presetId: preset.id });
    expect(getSpace()).toMatchObject({ autoMode: true, presetId: preset.id });
  });

  it('asks for a preset when none is chosen', async () => {
    const { presetPage } = await startAutoModePages();
    expect((await presetPage.submit()).getFieldError('presetId')).toBe('Choose a preset.');
  });

  it('leads to the presets when none cools or heats', async () => {
    const { presetPage } = await startAutoModePages({ mode: 'dry' });
    expect(presetPage.text).toContain('needs a cooling or heating preset');
  });

  it('says why a space is paused', async () => {
    const { presetPage, preset } = await startAutoModePages();
    const listPage = await presetPage.submit({ presetId: preset.id });
    expect(listPage.text).toContain('The sensor is offline');
  });

  it('turns auto mode off and keeps the preset', async () => {
    const { presetPage, preset, getSpace } = await startAutoModePages();
    await (await presetPage.submit({ presetId: preset.id })).pressButton('Turn off');
    expect(getSpace()).toMatchObject({ autoMode: false, presetId: preset.id });
  });

  it("answers 404 for another site's space", async () => {
    const { server, browser, sitePath } = await startAutoModePages();
    const page = await browser.post(`${sitePath}/auto-mode/${createOffice(server).space.id}/off`);
    expect(page.status).toBe(404);
  });
});
