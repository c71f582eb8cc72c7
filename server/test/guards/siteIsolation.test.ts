import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { users } from '../../src/db/schema/accounts.js';
import { createOffice, createSite } from '../support/factories.js';
import { startFeedbackOffice } from '../support/feedbackOffice.js';
import { connectOffice, COOLING, startLiveOffice } from '../support/liveOffice.js';
import { connectSocket } from '../support/socketClient.js';

const POWER_OFF = { action: 'power', power: false };

describe("another site's manager", () => {
  it('gets no event or notification for new feedback', async () => {
    const { server, sendFeedback } = await startFeedbackOffice();
    const phone = await connectSocket(server, createOffice(server).manager);
    await sendFeedback();
    await phone.flushEvents();
    expect(phone.events).toEqual([]);
  });

  it("does not learn a thread's id from its suggestion's id", async () => {
    const { server, sendFeedback } = await startFeedbackOffice();
    const { id, suggestion } = await sendFeedback();
    const otherManagerClient = server.createClient(createOffice(server).manager);
    const response = await otherManagerClient.post(`/suggestions/${suggestion.id}/apply`);
    expect(response.text).not.toContain(id);
  });

  it('sees none of the command log', async () => {
    const { server, sendCommand } = await startLiveOffice();
    await sendCommand(POWER_OFF);
    const otherManagerClient = server.createClient(createOffice(server).manager);
    expect((await otherManagerClient.get('/commands')).body.items).toEqual([]);
  });
});

describe("another site's hub", () => {
  it("cannot report a unit's state", async () => {
    const { server, unit, fetchUnit } = await startLiveOffice();
    const otherOffice = await connectOffice(server);
    await otherOffice.hubClient.publishState(unit, { ...COOLING, power: false });
    expect((await fetchUnit()).power).toBe(true);
  });

  it("cannot acknowledge a command on its own unit's topic", async () => {
    const { server, sendCommand, fetchCommandLog } = await startLiveOffice();
    const otherOffice = await connectOffice(server);
    const { commandId } = await sendCommand(POWER_OFF);
    await otherOffice.hubClient.publishAck({ unitId: otherOffice.unit.id, commandId });
    expect(await fetchCommandLog()).toMatchObject([{ result: 'pending' }]);
  });
});

describe('an author who moved to another site', () => {
  it('gets no event or notification for a reply in the old thread', async () => {
    const { server, occupant, sendFeedback, managerClient } = await startFeedbackOffice();
    const { id } = await sendFeedback();
    const siteId = createSite(server).id;
    server.db.update(users).set({ siteId }).where(eq(users.id, occupant.id)).run();
    const phone = await connectSocket(server, occupant);
    await managerClient.post(`/feedback/${id}/messages`).send({ body: 'Better?' }).expect(200);
    await phone.flushEvents();
    expect(phone.events).toEqual([]);
  });
});
