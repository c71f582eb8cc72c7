import { buffers, channel } from 'redux-saga';
import { call, fork, put, select, take } from 'typed-redux-saga';

import type { SocketEvent } from '~common/api/socketClient';
import type { AcUnit, Device, ReadingEvent } from '~common/api/types';
import { dispatchInBatches } from '~common/sagas/dispatchInBatches';
import { getServices } from '~common/sagas/getServices';
import { takeEveryEvent } from '~common/sagas/takeEveryEvent';
import {
  foregroundChanged,
  reachabilityChanged,
  refetchRequested,
  selectCanConnect,
  socketConnected,
  socketDisconnected,
} from '~features/Connectivity/connectivitySlice';

import {
  devicesReceived,
  feedbackReceived,
  messageReceived,
  notificationReceived,
  readingsReceived,
  unitsReceived,
} from './realtimeActions';

const READING_BATCH_INTERVAL_MS = 1000;
const STATE_BATCH_INTERVAL_MS = 100;

function* dispatchSocketEvents() {
  const { socket } = yield* getServices();
  const readings = channel<ReadingEvent>(buffers.expanding());
  const units = channel<AcUnit>(buffers.expanding());
  const devices = channel<Device>(buffers.expanding());

  yield* fork(() => dispatchInBatches(readings, READING_BATCH_INTERVAL_MS, readingsReceived));
  yield* fork(() => dispatchInBatches(units, STATE_BATCH_INTERVAL_MS, unitsReceived));
  yield* fork(() => dispatchInBatches(devices, STATE_BATCH_INTERVAL_MS, devicesReceived));

  yield* takeEveryEvent(socket.subscribe, function* (event: SocketEvent) {
    switch (event.type) {
      case 'reading':
        return readings.put(event.payload);
      case 'unit':
        return units.put(event.payload);
      case 'device':
        return devices.put(event.payload);
      case 'feedback':
        return yield* put(feedbackReceived(event.payload));
      case 'message':
        return yield* put(messageReceived(event.payload));
      case 'notification':
        return yield* put(notificationReceived(event.payload));
      case 'site':
        return yield* put(refetchRequested());
      case 'connected':
        yield* put(socketConnected());
        return yield* put(refetchRequested());
      case 'disconnected':
        return yield* put(socketDisconnected());
      case 'refused':
        // The refetch signs out if the session has ended.
        yield* put(socketDisconnected());
        return yield* put(refetchRequested());
    }
  });
}

function* waitUntilCanConnect(expected: boolean) {
  while ((yield* select(selectCanConnect)) !== expected) {
    yield* take([foregroundChanged, reachabilityChanged]);
  }
}

export function* realtimeSaga(token: string) {
  const { socket } = yield* getServices();
  yield* fork(dispatchSocketEvents);
  try {
    while (true) {
      yield* call(waitUntilCanConnect, true);
      socket.connect(token);
      yield* call(waitUntilCanConnect, false);
      socket.disconnect();
    }
  } finally {
    socket.disconnect();
  }
}
