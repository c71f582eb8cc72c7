import { describe, expect, it } from 'vitest';

import { MINUTE_MS, SECOND_MS } from '../../src/durations.js';
import { formatTimestamp } from '../../src/validation.js';
import { connectHub } from '../support/hubClient.js';
import { COOLING, startLiveOffice } from '../support/liveOffice.js';

const POWER_OFF = { action: 'power', power: false };
const OFF = { ...COOLING, power: false };

async function startPendingCommand(request = POWER_OFF) {
  const office = await startLiveOffice();
  return { ...office, command: await office.sendCommand(request) };
}

describe('command lifecycle', () => {
  it('sends the whole absolute state to the hub, with an expiry', async () => {
    const { hubClient, command, unit, clock } = await startPendingCommand();
    expect(await hubClient.waitForCommand()).toEqual({
      unitId: unit.id,
      commandId: command.commandId,
      expiresAt: formatTimestamp(clock.now() + 15 * SECOND_MS),
      state: OFF,
    });
  });

  it('keeps the confirmed values while pending', async () => {
    const { fetchUnit } = await startPendingCommand();
    expect(await fetchUnit()).toMatchObject({ ...COOLING, state: 'pending', targetState: OFF });
  });

  it('confirms the unit on an acknowledgement', async () => {
    const { hubClient, command, fetchUnit } = await startPendingCommand();
    await hubClient.publishAck(command);
    expect(await fetchUnit()).toMatchObject({ ...OFF, state: 'confirmed', targetState: null });
  });

  it('takes the applied values from the acknowledgement', async () => {
    const { hubClient, command, fetchUnit } = await startPendingCommand({
      action: 'set',
      fan: 'mid',
    });
    await hubClient.publishAck(command, { state: { ...COOLING, fan: 'high' } });
    expect((await fetchUnit()).fan).toBe('high');
  });

  it("fails the unit with the hub's error code on a rejection", async () => {
    const { hubClient, command, fetchUnit } = await startPendingCommand({
      action: 'set',
      mode: 'dry',
    });
    await hubClient.publishAck(command, { result: 'rejected', errorCode: 'unsupported_mode' });
    expect(await fetchUnit()).toMatchObject({
      mode: 'cool',
      state: 'failed',
      lastCommand: { result: 'rejected', errorCode: 'unsupported_mode' },
    });
  });

  it('stays pending until 15 s have passed', async () => {
    const { clock, fetchUnit } = await startPendingCommand();
    clock.advanceBy(15 * SECOND_MS - 1);
    expect((await fetchUnit()).state).toBe('pending');
  });

  it('fails after 15 s with the last confirmed values', async () => {
    const { clock, fetchUnit } = await startPendingCommand();
    clock.advanceBy(15 * SECOND_MS);
    expect(await fetchUnit()).toMatchObject({ ...COOLING, state: 'failed', targetState: null });
  });

  it('stays pending on a periodic report with the old values', async () => {
    const { hubClient, unit, fetchUnit } = await startPendingCommand();
    await hubClient.publishState(unit, COOLING);
    expect((await fetchUnit()).state).toBe('pending');
  });

  it.each([
    { elapsedMs: MINUTE_MS - 1, expected: 'confirmed' },
    { elapsedMs: MINUTE_MS, expected: 'idle' },
  ])('is $expected after a state report $elapsedMs ms later', async ({ elapsedMs, expected }) => {
    const { hubClient, command, unit, clock, fetchUnit } = await startPendingCommand();
    await hubClient.publishAck(command);
    clock.advanceBy(elapsedMs);
    await hubClient.publishState(unit, OFF);
    expect((await fetchUnit()).state).toBe(expected);
  });

  it('ignores a repeated acknowledgement', async () => {
    const { hubClient, command, unit, fetchUnit } = await startPendingCommand();
    await hubClient.publishAck(command);
    await hubClient.publishState(unit, COOLING);
    await hubClient.publishAck(command);
    expect((await fetchUnit()).power).toBe(true);
  });
});

describe('an acknowledgement after 20 s', () => {
  async function startLateAck() {
    const office = await startPendingCommand();
    office.clock.advanceBy(20 * SECOND_MS);
    await office.hubClient.publishState(office.unit, OFF);
    await office.hubClient.publishAck(office.command, { state: OFF });
    return office;
  }

  it('leaves the timeout as the only log entry', async () => {
    const { fetchCommandLog } = await startLateAck();
    expect(await fetchCommandLog()).toMatchObject([{ source: 'user', result: 'timeout' }]);
  });

  it('shows the reported state', async () => {
    const { fetchUnit } = await startLateAck();
    expect(await fetchUnit()).toMatchObject({ ...OFF, state: 'idle' });
  });
});

describe('a second command while pending', () => {
  async function startTwoCommands() {
    const office = await startPendingCommand({ action: 'set', setpointC: 22 });
    office.clock.advanceBy(10 * SECOND_MS);
    return { ...office, secondCommand: await office.sendCommand({ action: 'set', fan: 'high' }) };
  }

  it('builds on the pending target', async () => {
    const { hubClient } = await startTwoCommands();
    expect((await hubClient.waitForCommand(1)).state).toEqual({
      ...COOLING,
      setpointC: 22,
      fan: 'high',
    });
  });

  it('stays pending when the first is acknowledged', async () => {
    const { hubClient, command, fetchUnit } = await startTwoCommands();
    await hubClient.publishAck(command);
    expect(await fetchUnit()).toMatchObject({ setpointC: 22, state: 'pending' });
  });

  it('stays pending when the first times out', async () => {
    const { clock, fetchUnit } = await startTwoCommands();
    clock.advanceBy(6 * SECOND_MS);
    expect((await fetchUnit()).state).toBe('pending');
  });

  it('follows the newest command when acknowledgements arrive out of order', async () => {
    const { hubClient, command, secondCommand, fetchUnit } = await startTwoCommands();
    await hubClient.publishAck(secondCommand);
    await hubClient.publishAck(command);
    expect(await fetchUnit()).toMatchObject({ setpointC: 22, fan: 'high', state: 'confirmed' });
  });
});

describe('a restart while pending', () => {
  it('ends the command by timeout', async () => {
    const { server, clock, fetchUnit } = await startPendingCommand();
    await server.restart();
    clock.advanceBy(15 * SECOND_MS);
    expect((await fetchUnit()).state).toBe('failed');
  });

  it('ends the command by acknowledgement', async () => {
    const { server, hub, command, fetchUnit } = await startPendingCommand();
    await server.restart();
    await (await connectHub(server, hub)).publishAck(command);
    expect((await fetchUnit()).state).toBe('confirmed');
  });
});
