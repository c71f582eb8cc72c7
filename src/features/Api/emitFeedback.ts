import type { FeedbackDraft } from '~common/api/types';
import { getServices } from '~common/sagas/getServices';

import { trackRequest } from './callApi';

/** Emits `feedback:send`. While disconnected, returns the `offline` error and queues nothing. */
export function* emitFeedback(draft: FeedbackDraft) {
  const { socket } = yield* getServices();
  return yield* trackRequest(() => socket.sendFeedback(draft));
}
