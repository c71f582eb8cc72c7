import { OFFLINE_RESULT } from '~common/api/apiResult';
import type { Services } from '~common/services/services';

import type { DevSetting } from './devSettings';

/** While `isEnabled` is on, requests fail and the server is unreachable, as in airplane mode. */
export function simulateNoNetwork(
  { api, network }: Services,
  isEnabled: DevSetting<boolean>
): Pick<Services, 'api' | 'network'> {
  return {
    api: {
      ...api,
      request: async (endpoint, ...options) =>
        isEnabled.get() ? OFFLINE_RESULT : api.request(endpoint, ...options),
    },
    network: {
      subscribe(listener) {
        let isReachable = true;
        const reportReachability = () => listener(isReachable && !isEnabled.get());
        const unsubscribeFromSetting = isEnabled.subscribe(reportReachability);
        const unsubscribeFromNetwork = network.subscribe(value => {
          isReachable = value;
          reportReachability();
        });
        if (isEnabled.get()) reportReachability();
        return () => {
          unsubscribeFromSetting();
          unsubscribeFromNetwork();
        };
      },
    },
  };
}
