import { describe, expect, it } from 'vitest';

import { MINUTE_MS, SECOND_MS } from '../../src/durations.js';
import { startFeedbackOffice } from '../support/feedbackOffice.js';
import { COOLING } from '../support/liveOffice.js';

const listWarningCodes = ({ suggestion }) => suggestion.warnings.map(({ code }) => code);

async function startApplying() {
  const office = await startFeedbackOffice();
  const thread = await office.sendFeedback();
  await office.applySuggestion(thread).expect(200);
  return { ...office, thread, command: await office.hubClient.waitForCommand() };
}

describe('a suggestion', () => {
  it('cites temperature, humidity and the weather', async () => {
    const { hubClient, sensor, sendFeedback } = await startFeedbackOffice();
    await hubClient.publishReadings(sensor, { tempC: 26.1, humidityPct: 58 });
    await hubClient.publishWeather({ tempC: 31 });
    expect((await sendFeedback()).suggestion.reason).toBe(
      'Studio AC: lower by 1\u00a0°C to 23\u00a0°C. The room is 26.1\u00a0°C with 58% humidity. It is 31\u00a0°C outside.'
    );
  });

  it('says when it turns the unit on', async () => {
    const { sendFeedback } = await startFeedbackOffice({ unitState: { power: false } });
    expect((await sendFeedback()).suggestion.reason).toContain('turn it on and lower by 1\u00a0°C');
  });

  it('states the CO2 value, its band and the need to ventilate for stuffy air', async () => {
    const { hubClient, sensor, sendFeedback } = await startFeedbackOffice();
    await hubClient.publishReadings(sensor, { co2Ppm: 2140 });
    expect((await sendFeedback({ kind: 'stuffy' })).suggestion.reason).toMatch(
      /2,140\u00a0ppm \(poor\).*only ventilation/
    );
  });

  it("is written in the reader's language", async () => {
    const { sendFeedback, fetchThread, createColleagueClient } = await startFeedbackOffice();
    const koreanManager = createColleagueClient({ role: 'manager', locale: 'ko' });
    expect(
      (await fetchThread((await sendFeedback()).id, koreanManager)).suggestion.reason
    ).toContain('1\u00a0°C 낮춰 23\u00a0°C로 설정');
  });

  it('is hidden from the occupant', async () => {
    const { sendFeedback, fetchThread, occupantClient } = await startFeedbackOffice();
    expect((await fetchThread((await sendFeedback()).id, occupantClient)).suggestion).toBeNull();
  });

  it('is replaced by a message when none is possible', async () => {
    const { sendFeedback, fetchMessageBodies } = await startFeedbackOffice({
      unitState: { ...COOLING, setpointC: 18 },
    });
    const thread = await sendFeedback();
    expect(thread).toMatchObject({ state: 'open', suggestion: null });
    expect(await fetchMessageBodies(thread.id)).toEqual([
      expect.stringContaining('lowest setting'),
    ]);
  });

  it('warns of opposite feedback in the same space', async () => {
    const { sendFeedback, createColleagueClient } = await startFeedbackOffice();
    await sendFeedback({ kind: 'cold' }, createColleagueClient());
    expect(listWarningCodes(await sendFeedback())).toEqual(['opposite_feedback']);
  });

  it.each([
    { elapsedMinutes: 29, expected: ['recently_applied'] },
    { elapsedMinutes: 31, expected: [] },
  ])(
    'has warnings $expected $elapsedMinutes minutes after one of its kind was applied',
    async ({ elapsedMinutes, expected }) => {
      const { hubClient, command, clock, unit, sendFeedback } = await startApplying();
      await hubClient.publishAck(command);
      clock.jumpBy(elapsedMinutes * MINUTE_MS);
      await hubClient.publishState(unit, command.state);
      expect(listWarningCodes(await sendFeedback())).toEqual(expected);
    }
  );

  it('is recomputed when the unit changes', async () => {
    const { hubClient, unit, sendFeedback, fetchThread } = await startFeedbackOffice();
    const { id } = await sendFeedback();
    await hubClient.publishState(unit, { ...COOLING, setpointC: 21 });
    expect((await fetchThread(id)).suggestion.proposed.setpointC).toBe(20);
  });
});

describe('applying a suggestion', () => {
  it('leaves the thread open until the hub confirms', async () => {
    const { thread, fetchThread } = await startApplying();
    expect(await fetchThread(thread.id)).toMatchObject({
      state: 'suggested',
      suggestion: { isApplying: true },
    });
  });

  it('resolves the thread when the hub confirms', async () => {
    const { thread, hubClient, command, fetchThread } = await startApplying();
    await hubClient.publishAck(command);
    expect(await fetchThread(thread.id)).toMatchObject({
      state: 'resolved',
      resolvedAt: expect.any(String),
      suggestion: { status: 'applied' },
    });
  });

  it('tells the occupant what changed', async () => {
    const { thread, hubClient, command, fetchMessageBodies } = await startApplying();
    await hubClient.publishAck(command);
    expect(await fetchMessageBodies(thread.id)).toEqual([
      expect.stringContaining('Studio AC was lowered by 1\u00a0°C to 23\u00a0°C.'),
    ]);
  });

  it('sends one command when two managers apply at once', async () => {
    const { sendFeedback, applySuggestion, fetchCommandLog } = await startFeedbackOffice();
    const thread = await sendFeedback();
    const responses = await Promise.all([applySuggestion(thread), applySuggestion(thread)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await fetchCommandLog()).toMatchObject([{ source: 'suggestion' }]);
  });

  it('says in the thread that the command failed', async () => {
    const { thread, clock, fetchMessageBodies } = await startApplying();
    clock.advanceBy(15 * SECOND_MS);
    expect(await fetchMessageBodies(thread.id)).toEqual([
      expect.stringContaining('did not confirm'),
    ]);
  });

  it('is possible again after the command failed', async () => {
    const { thread, clock, applySuggestion } = await startApplying();
    clock.advanceBy(15 * SECOND_MS);
    expect((await applySuggestion(thread)).status).toBe(200);
  });

  it.each([
    [
      'the unit changed',
      ({ hubClient, unit }) => hubClient.publishState(unit, { ...COOLING, setpointC: 21 }),
    ],
    [
      'another command is pending',
      ({ sendCommand }) => sendCommand({ action: 'set', setpointC: 20 }),
    ],
  ])('is refused when %s', async (_description, changeUnit) => {
    const office = await startFeedbackOffice();
    const thread = await office.sendFeedback();
    await changeUnit(office);
    expect((await office.applySuggestion(thread)).body.code).toBe('suggestion_outdated');
  });

  it('is refused while the hub is offline', async () => {
    const { sendFeedback, applySuggestion, hubClient } = await startFeedbackOffice();
    const thread = await sendFeedback();
    await hubClient.disconnect();
    expect((await applySuggestion(thread)).body.code).toBe('unit_unavailable');
  });

  it('does not resolve a thread whose kind changed meanwhile', async () => {
    const { thread, hubClient, command, sendFeedback, fetchThread } = await startApplying();
    await sendFeedback({ kind: 'cold' });
    await hubClient.publishAck(command);
    expect((await fetchThread(thread.id)).state).toBe('suggested');
  });
});

describe('closing a thread by hand', () => {
  it('dismisses the thread with its suggestion', async () => {
    const { sendFeedback, managerClient } = await startFeedbackOffice();
    const { body } = await managerClient.post(
      `/suggestions/${(await sendFeedback()).suggestion.id}/dismiss`
    );
    expect(body).toMatchObject({ state: 'dismissed', suggestion: { status: 'dismissed' } });
  });

  it('refuses to resolve a closed thread', async () => {
    const { sendFeedback, managerClient } = await startFeedbackOffice();
    const { id } = await sendFeedback();
    await managerClient.post(`/feedback/${id}/resolve`).expect(200);
    expect((await managerClient.post(`/feedback/${id}/resolve`)).body.code).toBe('feedback_closed');
  });
});
