import { MINUTE_MS } from '../durations.js';
import type { BridgeContext, Reporter } from './context.js';
import { createReportFilter } from './reportFilter.js';

/** Longer than a restart of Home Assistant, which should not alert the managers. */
const FAULT_DELAY_MS = 2 * MINUTE_MS;

/** Reports the hub as faulty while Home Assistant stays unreachable, so managers see the cause. */
export function createHubStatusReporter(
  { clock, sessions, topics }: BridgeContext,
  hubId: string
): Reporter {
  const filter = createReportFilter(clock);
  let unreachableSince: number | undefined;

  function publishStatus(message: { status: string; faultCode?: string }): void {
    if (filter.acceptReport(message)) {
      void sessions.hub?.publishJson(topics.getStatusTopic(hubId), message);
    }
  }

  return {
    publishReport() {
      unreachableSince = sessions.homeAssistant ? undefined : (unreachableSince ?? clock.now());
      if (unreachableSince === undefined) {
        publishStatus({ status: 'online' });
      } else if (clock.now() - unreachableSince >= FAULT_DELAY_MS) {
        publishStatus({ status: 'fault', faultCode: 'home_assistant_unreachable' });
      }
    },
    handleHubConnected: filter.reset,
  };
}
