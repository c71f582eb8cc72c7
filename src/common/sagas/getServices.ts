import { getContext } from 'typed-redux-saga';

import type { Services } from '~common/services/services';

export function* getServices() {
  return yield* getContext<Services>('services');
}
