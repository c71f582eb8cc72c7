import type { Context } from '../../context.js';
import type { CoreServices } from '../../createCoreServices.js';
import { createAttachmentStore } from './attachmentStore.js';
import { createFeedbackService } from './feedbackService.js';
import { createMessageService } from './messageService.js';
import { createResolutionService } from './resolutionService.js';
import { createSuggestionQueries } from './suggestionQueries.js';
import { createSuggestionRefresher } from './suggestionRefresher.js';
import { createSuggestionUpdater } from './suggestionUpdater.js';
import { createThreadActivity } from './threadActivity.js';
import { createThreadQueries } from './threadQueries.js';

export function createFeedbackServices(context: Context, core: CoreServices) {
  const attachments = createAttachmentStore(context);
  const suggestionQueries = createSuggestionQueries(context, core);
  const threads = createThreadQueries(context, suggestionQueries);
  const threadActivity = createThreadActivity(context, core, threads);
  const messages = createMessageService(context, threads, threadActivity);
  const suggestionUpdater = createSuggestionUpdater(context, {
    ...core,
    suggestionQueries,
    messages,
  });

  const suggestionRefresher = createSuggestionRefresher(context, {
    threads,
    threadActivity,
    suggestionUpdater,
  });

  const services = { attachments, threads, threadActivity, messages, suggestionRefresher };
  const dependencies = { ...core, ...services, suggestionUpdater };
  return {
    ...services,
    feedback: createFeedbackService(context, dependencies),
    resolutions: createResolutionService(context, dependencies),
  };
}

export type FeedbackServices = ReturnType<typeof createFeedbackServices>;
