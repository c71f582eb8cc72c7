import { createAction } from '@reduxjs/toolkit';

import type {
  AcUnit,
  Device,
  Feedback,
  Message,
  Notification,
  ReadingEvent,
} from '~common/api/types';

/** A batch holds every event since the previous batch, oldest first. */
function createBatchAction<Item>(type: string) {
  return createAction(type, (items: Item[]) => ({
    payload: items,
    meta: { receivedAtMs: Date.now() },
  }));
}

export const readingsReceived = createBatchAction<ReadingEvent>('realtime/readingsReceived');
export const unitsReceived = createBatchAction<AcUnit>('realtime/unitsReceived');
export const devicesReceived = createBatchAction<Device>('realtime/devicesReceived');

export const feedbackReceived = createAction<Feedback>('realtime/feedbackReceived');
export const messageReceived = createAction<Message>('realtime/messageReceived');
export const notificationReceived = createAction<Notification>('realtime/notificationReceived');
