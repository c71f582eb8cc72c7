import { eq } from 'drizzle-orm';

import { type Context, createContext } from '../../src/context.js';
import { createServices } from '../../src/createServices.js';
import { users } from '../../src/db/schema/accounts.js';
import { DAY_MS, MINUTE_MS } from '../../src/durations.js';
import { requireActiveUser } from '../../src/modules/auth/activeUser.js';
import type { FeedbackDraft } from '../../src/modules/feedback/schemas.js';

/** Creates a thread in each state through the real services, on a clock that is set back. */
export async function seedFeedback(context: Context): Promise<void> {
  let ageMs = 0;
  const clock = { ...context.clock, now: () => context.clock.now() - ageMs };
  const { feedback, messages, resolutions, threads } = createServices(
    createContext({ ...context, clock }, context.db)
  );

  const getUser = (id: string) =>
    requireActiveUser(context.db.select().from(users).where(eq(users.id, id)).get());
  const manager = getUser('demo-manager');
  const occupant = getUser('demo-occupant');
  const colleague = getUser('demo-colleague');

  async function sendFeedback(
    threadAgeMs: number,
    author: typeof occupant,
    draft: FeedbackDraft
  ): Promise<string> {
    ageMs = threadAgeMs;
    const { id } = await feedback.sendFeedback(author, draft);
    ageMs -= 4 * MINUTE_MS;
    return id;
  }

  const dismissedId = await sendFeedback(3 * DAY_MS, occupant, {
    spaceId: 'demo-reception',
    kind: 'cold',
  });
  resolutions.dismissSuggestion(
    manager,
    threads.getFeedback(manager, dismissedId).suggestion?.id ?? ''
  );

  const resolvedId = await sendFeedback(DAY_MS, occupant, {
    spaceId: 'demo-lounge',
    kind: 'cold',
    comment: 'The vent blows straight onto the sofa.',
  });
  await messages.sendReply(manager, resolvedId, {
    body: 'I turned the louvres towards the wall. Let me know if that helps.',
  });
  resolutions.resolveFeedback(manager, resolvedId);

  await sendFeedback(25 * MINUTE_MS, occupant, {
    spaceId: 'demo-focus-room',
    kind: 'stuffy',
    comment: 'No air seems to be moving in here.',
  });
  await sendFeedback(12 * MINUTE_MS, colleague, {
    spaceId: 'demo-board-room',
    kind: 'hot',
    comment: 'Twelve of us have been in here since lunch and it keeps getting warmer.',
  });
  await sendFeedback(5 * MINUTE_MS, colleague, { spaceId: 'demo-legal', kind: 'cold' });
}
