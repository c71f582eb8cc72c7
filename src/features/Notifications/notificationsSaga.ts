import { fork, put, select, take, takeEvery } from 'typed-redux-saga';

import { callDevice } from '~common/sagas/callDevice';
import { getServices } from '~common/sagas/getServices';
import { takeEveryEvent } from '~common/sagas/takeEveryEvent';
import type { PushMessage } from '~common/services/pushMessage';
import { selectViewedThreadId } from '~features/Feedback/feedbackSelectors';
import { summaryInvalidated, summaryLoaded } from '~features/Feedback/threadsSlice';
import { navigationRequested } from '~features/Navigation/navigationSlice';
import { ensurePermission } from '~features/Permissions/permissionsSaga';
import { notificationReceived } from '~features/Realtime/realtimeActions';
import { callAtSignOut } from '~features/Session/callAtSignOut';
import { selectIsManager, selectMe } from '~features/Site/siteSelectors';
import { siteLoaded } from '~features/Site/siteSlice';

import { getDestination } from './getDestination';
import { pushTokenSaga } from './pushTokenSaga';
import { togglesSaga } from './togglesSaga';

function* presentNotification({ payload: notification }: ReturnType<typeof notificationReceived>) {
  const { notificationPresenter } = yield* getServices();
  const { target } = notification;
  const viewedThreadId = yield* select(selectViewedThreadId);
  if (target.screen === 'thread' && target.feedbackId === viewedThreadId) return;
  if (!(yield* ensurePermission('notifications'))) return;
  yield* callDevice('notificationPresenter.present', () =>
    notificationPresenter.present(notification)
  );
}

function* openTappedNotifications() {
  const { push } = yield* getServices();
  let lastOpenedId: string | undefined;

  yield* takeEveryEvent(push.onOpen, function* ({ id, target }: PushMessage) {
    // The tap that launches the app can arrive both as the launch response and as an event.
    if (id === lastOpenedId) return;
    lastOpenedId = id;
    if (!(yield* select(selectMe))) yield* take(siteLoaded);
    const destination = getDestination(target, yield* select(selectIsManager));
    if (destination) yield* put(navigationRequested(destination));
  });
}

function* setAppBadge(count: number) {
  const { notificationPresenter } = yield* getServices();
  yield* callDevice('notificationPresenter.setBadgeCount', () =>
    notificationPresenter.setBadgeCount(count)
  );
}

function* clearNotifications() {
  const { notificationPresenter } = yield* getServices();
  yield* callDevice('notificationPresenter.dismissAll', notificationPresenter.dismissAll);
  yield* setAppBadge(0);
}

export function* notificationsSaga() {
  const { push } = yield* getServices();

  yield* fork(pushTokenSaga);
  yield* fork(togglesSaga);
  yield* fork(openTappedNotifications);
  yield* fork(callAtSignOut, clearNotifications);
  yield* takeEvery(notificationReceived, presentNotification);
  yield* takeEvery(summaryLoaded, ({ payload }) => setAppBadge(payload.unreadCount));
  // The server sends a remote push only while it has no socket, so no event reported the change.
  yield* fork(takeEveryEvent<PushMessage>, push.onReceive, function* () {
    yield* put(summaryInvalidated());
  });
}
