import type { Context } from '../../context.js';

/** Runs `work` in a transaction, and has the site's open apps refetch once it commits. */
export function changeSite(context: Context, siteId: string, work: () => unknown): void {
  context.runTransaction(() => {
    work();
    context.events.publish('siteChanged', { siteId });
  });
}
