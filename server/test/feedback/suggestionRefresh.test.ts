import { describe, expect, it } from 'vitest';

import { createUnitRegistry } from '../../src/modules/registration/unitRegistry.js';
import { createSpace } from '../support/factories.js';
import { startFeedbackOffice } from '../support/feedbackOffice.js';
import { COOLING } from '../support/liveOffice.js';

async function startWithSuggestion(options) {
  const office = await startFeedbackOffice(options);
  const { server, site, unit } = office;
  const unitRegistry = createUnitRegistry(server.context);
  const moveUnit = () => {
    const spaceId = createSpace(server, site, { name: 'Lounge' }).id;
    unitRegistry.updateUnit(site.id, unit.id, { ...unit, spaceId });
  };
  const deleteUnit = () => unitRegistry.deleteUnit(site.id, unit.id);
  return { ...office, moveUnit, deleteUnit, thread: await office.sendFeedback() };
}

describe('a suggestion', () => {
  it('is withdrawn when its unit is deleted', async () => {
    const { thread, deleteUnit, fetchThread } = await startWithSuggestion();
    deleteUnit();
    expect(await fetchThread(thread.id)).toMatchObject({ state: 'open', suggestion: null });
  });

  it('is withdrawn when its unit moves to another space', async () => {
    const { thread, moveUnit, fetchThread } = await startWithSuggestion();
    moveUnit();
    expect(await fetchThread(thread.id)).toMatchObject({ state: 'open', suggestion: null });
  });

  it('sends no command to a unit that moved to another space', async () => {
    const { thread, moveUnit, applySuggestion, fetchCommandLog } = await startWithSuggestion();
    moveUnit();
    await applySuggestion(thread);
    expect(await fetchCommandLog()).toEqual([]);
  });

  it('stays while the hub is offline', async () => {
    const { thread, hubClient, fetchThread } = await startWithSuggestion();
    await hubClient.disconnect();
    expect((await fetchThread(thread.id)).suggestion.id).toBe(thread.suggestion.id);
  });

  it('switches to cool when the outdoor temperature passes 28 °C', async () => {
    const { thread, hubClient, fetchThread } = await startWithSuggestion({
      unitState: { ...COOLING, mode: 'dry' },
    });
    await hubClient.publishWeather({ tempC: 27.9 });
    await hubClient.publishWeather({ tempC: 28.1 });
    expect((await fetchThread(thread.id)).suggestion.proposed.mode).toBe('cool');
  });

  it("cannot be dismissed after the thread's kind changed", async () => {
    const { thread, sendFeedback, managerClient } = await startWithSuggestion();
    await sendFeedback({ kind: 'cold' });
    const response = await managerClient.post(`/suggestions/${thread.suggestion.id}/dismiss`);
    expect(response.body.code).toBe('suggestion_outdated');
  });
});

describe('an acknowledgement that differs from the suggestion', () => {
  async function acknowledgeSetpoint(setpointC) {
    const office = await startWithSuggestion();
    const { thread, hubClient, applySuggestion } = office;
    await applySuggestion(thread).expect(200);
    await hubClient.publishAck(await hubClient.waitForCommand(), { state: { setpointC } });
    return office;
  }

  it('tells the occupant the setpoint that the unit applied', async () => {
    const { thread, fetchMessageBodies } = await acknowledgeSetpoint(23.5);
    expect(await fetchMessageBodies(thread.id)).toEqual([
      expect.stringMatching(/lowered by 0\.5\s°C to 23\.5\s°C/),
    ]);
  });

  it('leaves the thread open when the unit changed nothing', async () => {
    const { thread, fetchThread } = await acknowledgeSetpoint(COOLING.setpointC);
    expect((await fetchThread(thread.id)).state).toBe('suggested');
  });
});
