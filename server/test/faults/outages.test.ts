import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { startSmtpSink } from '../../dev/smtpSink.js';
import { SECOND_MS } from '../../src/durations.js';
import { createSmtpMailer } from '../../src/modules/auth/mailer.js';
import { startFeedbackOffice } from '../support/feedbackOffice.js';
import { connectHub, WAIT_OPTIONS } from '../support/hubClient.js';
import { connectSocket } from '../support/socketClient.js';

describe('while SMTP is down', () => {
  async function startWithStoppedSink() {
    const sink = await startSmtpSink();
    await sink.stop();
    const { server, manager } = await startFeedbackOffice({
      mailer: createSmtpMailer({ smtpUrl: sink.url, mailFrom: 'mildair@example.com' }),
    });
    return {
      smtpPort: Number(new URL(sink.url).port),
      requestCode: () => server.createClient().post('/auth/code').send({ email: manager.email }),
    };
  }

  it('a code request answers 503', async () => {
    const { requestCode } = await startWithStoppedSink();
    expect((await requestCode()).body).toMatchObject({ status: 503, code: 'mail_unavailable' });
  });

  it('mail is sent again once it returns', async () => {
    const { requestCode, smtpPort } = await startWithStoppedSink();
    await requestCode();
    const sink = await startSmtpSink(undefined, smtpPort);
    onTestFinished(sink.stop);
    await requestCode().expect(202);
    expect(sink.receivedMail).toHaveLength(1);
  });
});

describe('while the push relay is down', () => {
  async function startWithOneFailure() {
    const sendPushes = vi
      .fn()
      .mockRejectedValueOnce(new Error('ECONNREFUSED'))
      .mockResolvedValue({ invalidTokens: [] });
    const office = await startFeedbackOffice({ pushSender: { sendPushes } });
    await office.managerClient.patch('/me').send({ pushToken: 'token', pushPlatform: 'ios' });
    await office.sendFeedback();
    return { ...office, sendPushes };
  }

  it('the cause is logged', async () => {
    const { server } = await startWithOneFailure();
    expect(server.logLines.join()).toMatch(/ECONNREFUSED.*send push notifications/);
  });

  it('the next notification is sent to the same token', async () => {
    const { sendFeedback, sendPushes } = await startWithOneFailure();
    await sendFeedback({ kind: 'cold' });
    expect(sendPushes.mock.calls[1][0]).toMatchObject([{ token: 'token' }]);
  });
});

describe('while database writes fail', () => {
  async function startWithWriteSwitch() {
    const office = await startFeedbackOffice();
    return {
      ...office,
      setWritable: isWritable => office.server.db.$client.pragma(`query_only = ${!isWritable}`),
    };
  }

  it('a reading is not acknowledged', async () => {
    const { hubClient, sensor, setWritable } = await startWithWriteSwitch();
    const onAcknowledged = vi.fn();
    setWritable(false);
    hubClient.publishReadings(sensor, { tempC: 24 }).then(onAcknowledged, () => undefined);
    await vi.waitUntil(() => !hubClient.client.connected, WAIT_OPTIONS);
    expect(onAcknowledged).not.toHaveBeenCalled();
  });

  it('a command answers 503 and never reaches the hub', async () => {
    const { managerClient, unit, hubClient, sendCommand, setWritable } =
      await startWithWriteSwitch();
    setWritable(false);
    await managerClient
      .post('/commands')
      .send({ unitIds: [unit.id], action: 'power', power: false })
      .expect(503);
    setWritable(true);
    const { commandId } = await sendCommand({ action: 'set', fan: 'low' });
    expect((await hubClient.waitForCommand()).commandId).toBe(commandId);
  });

  it('feedback over the socket is acknowledged with a problem', async () => {
    const { server, occupant, space, setWritable } = await startWithWriteSwitch();
    const { socket } = await connectSocket(server, occupant);
    setWritable(false);
    expect(
      await socket.emitWithAck('feedback:send', { spaceId: space.id, kind: 'hot' })
    ).toMatchObject({ problem: { code: 'storage_unavailable' } });
  });

  it('spaces can still be read', async () => {
    const { managerClient, setWritable } = await startWithWriteSwitch();
    setWritable(false);
    expect((await managerClient.get('/spaces')).status).toBe(200);
  });

  it('a pending command times out once writes work again', async () => {
    const { sendCommand, clock, fetchUnit, setWritable } = await startWithWriteSwitch();
    await sendCommand({ action: 'power', power: false });
    setWritable(false);
    clock.advanceBy(20 * SECOND_MS);
    setWritable(true);
    clock.advanceBy(5 * SECOND_MS);
    expect((await fetchUnit()).state).toBe('failed');
  });

  it('the hub can deliver again once writes work', async () => {
    const { server, hub, hubClient, sensor, fetchSpace, setWritable } =
      await startWithWriteSwitch();
    setWritable(false);
    hubClient.publishReadings(sensor, { tempC: 20 }).catch(() => undefined);
    await vi.waitUntil(() => !hubClient.client.connected, WAIT_OPTIONS);
    setWritable(true);
    await (await connectHub(server, hub)).publishReadings(sensor, { tempC: 24 });
    expect((await fetchSpace()).latestReading.tempC).toBe(24);
  });
});
