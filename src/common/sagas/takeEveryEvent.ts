import { buffers, eventChannel } from 'redux-saga';
import { call, take } from 'typed-redux-saga';

type Subscribe<Event> = (listener: (event: Event) => void) => () => void;

/** Runs `handleEvent` for each event of a service, in order. Unsubscribes when cancelled. */
export function* takeEveryEvent<Event>(
  subscribe: Subscribe<Event>,
  handleEvent: (event: Event) => unknown
) {
  // The buffer keeps an event that the service emits during `subscribe` or `handleEvent`.
  const events = eventChannel<{ event: Event }>(
    emit => subscribe(event => emit({ event })),
    buffers.expanding()
  );
  try {
    while (true) {
      const { event } = yield* take(events);
      yield* call(handleEvent, event);
    }
  } finally {
    events.close();
  }
}
