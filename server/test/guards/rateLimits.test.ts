import { describe, expect, it } from 'vitest';

import { startFeedbackOffice } from '../support/feedbackOffice.js';

async function sendRepeatedly(requestCount, sendRequest) {
  const responses = await Promise.all(Array.from({ length: requestCount }, sendRequest));
  return responses.filter(({ status }) => status === 429).length;
}

describe('within one minute, a user', () => {
  it('can send feedback 20 times', async () => {
    const { occupantClient, space } = await startFeedbackOffice();
    const refusedCount = await sendRepeatedly(21, () =>
      occupantClient.post('/feedback').send({ spaceId: space.id, kind: 'hot' })
    );
    expect(refusedCount).toBe(1);
  });

  it('can reply 60 times', async () => {
    const { occupantClient, sendFeedback } = await startFeedbackOffice();
    const { id } = await sendFeedback();
    const refusedCount = await sendRepeatedly(61, () =>
      occupantClient.post(`/feedback/${id}/messages`).send({ body: 'Still warm' })
    );
    expect(refusedCount).toBe(1);
  });
});
