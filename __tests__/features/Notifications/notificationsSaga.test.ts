import { createUser } from '~dev/factories';
import { createFailure } from '~dev/fakes/fakeApi';
import { createFeedback, createNotification } from '~dev/feedbackFactories';
import { refetchRequested } from '~features/Connectivity/connectivitySlice';
import { threadOpened } from '~features/Feedback/conversationsSlice';
import { selectFeedbackBadgeCount } from '~features/Feedback/feedbackSelectors';
import { navigationHandled, selectPendingDestination } from '~features/Navigation/navigationSlice';
import { signedIn, signedOut } from '~features/Session/sessionSlice';
import { selectMe } from '~features/Site/siteSelectors';

import { createFeedbackServices, OCCUPANT } from '../../support/createFeedbackServices';
import { startStore } from '../../support/startStore';

jest.useFakeTimers();

const TOKEN = { value: 'device-token', platform: 'android' };

const flushSagas = () => jest.advanceTimersByTimeAsync(1000);

async function startApp({ status = 'granted', token = null, ...site } = {}) {
  const services = createFeedbackServices(site);
  services.permissions.statuses.notifications = status;
  services.push.token = token;
  const { store } = await startStore(services);
  await flushSagas();
  return { store, services };
}

async function receiveNotification({ socket }) {
  socket.emit('notification', createNotification());
  await flushSagas();
}

describe('presenting', () => {
  it('presents a notification event', async () => {
    const { services } = await startApp();

    await receiveNotification(services);

    expect(services.notificationPresenter.notifications).toEqual([createNotification()]);
  });

  it('shows only the in-app badge when the permission is denied', async () => {
    const threads = [createFeedback({ isUnread: true })];
    const { store, services } = await startApp({ status: 'denied', threads });

    await receiveNotification(services);

    expect(services.notificationPresenter.notifications).toEqual([]);
    expect(selectFeedbackBadgeCount(store.getState())).toBe(1);
  });

  it('asks for a skipped permission at the first notification', async () => {
    const { services } = await startApp({ status: 'undetermined' });

    await receiveNotification(services);

    expect(services.permissions.requestedPermissions).toEqual(['notifications']);
  });

  it('presents nothing about the thread that is on screen', async () => {
    const { store, services } = await startApp();
    store.dispatch(threadOpened({ feedbackId: 'feedback-1' }));

    await receiveNotification(services);

    expect(services.notificationPresenter.notifications).toEqual([]);
  });

  it('updates the app badge when a remote push arrives', async () => {
    const { services } = await startApp();
    services.threads.push(createFeedback({ isUnread: true }));

    services.push.emitReceive(createNotification());
    await flushSagas();

    expect(services.notificationPresenter.badgeCount).toBe(1);
  });

  it('removes the notifications and the app badge at sign-out', async () => {
    const { store, services } = await startApp({ threads: [createFeedback({ isUnread: true })] });
    await receiveNotification(services);

    store.dispatch(signedOut('requested'));
    await flushSagas();

    expect(services.notificationPresenter).toMatchObject({ notifications: [], badgeCount: 0 });
  });
});

describe('opening', () => {
  it.each([
    [
      { screen: 'thread', feedbackId: 'feedback-9' },
      'FeedbackThread',
      { feedbackId: 'feedback-9' },
    ],
    [{ screen: 'space', spaceId: 'space-1' }, 'SpaceDetail', { spaceId: 'space-1' }],
    [{ screen: 'devices', filter: 'offline' }, 'DeviceList', { filter: 'offline' }],
    [{ screen: 'control' }, 'Tabs', { screen: 'Control' }],
  ])('opens the target %j in %s', async (target, name, params) => {
    const { store, services } = await startApp();

    services.push.emitOpen(createNotification({ target }));

    expect(selectPendingDestination(store.getState())).toEqual({ name, params });
  });

  it('opens a tap that is reported twice only once', async () => {
    const { store, services } = await startApp();
    services.push.emitOpen(createNotification());
    store.dispatch(navigationHandled());

    services.push.emitOpen(createNotification());

    expect(selectPendingDestination(store.getState())).toBeNull();
  });

  it("opens no manager's screen for an occupant", async () => {
    const { store, services } = await startApp({ me: OCCUPANT });

    services.push.emitOpen(createNotification({ target: { screen: 'control' } }));

    expect(selectPendingDestination(store.getState())).toBeNull();
  });
});

describe('the push token', () => {
  it('is stored on the user with its platform', async () => {
    const { services } = await startApp({ token: TOKEN });

    expect(services.api.getRequests('PATCH /me')).toEqual([
      { body: { pushToken: 'device-token', pushPlatform: 'android' } },
    ]);
  });

  it.each([
    ['the build has none', { token: null }],
    ['the permission is denied', { token: TOKEN, status: 'denied' }],
    ['the user already has it', { token: TOKEN, me: createUser({ pushToken: TOKEN.value }) }],
  ])('is not sent when %s', async (_title, options) => {
    const { services } = await startApp(options);

    expect(services.api.getRequests('PATCH /me')).toEqual([]);
  });

  it('is stored after the permission is granted in the system settings', async () => {
    const { store, services } = await startApp({ token: TOKEN, status: 'denied' });

    services.permissions.statuses.notifications = 'granted';
    services.appState.emit(true);
    await flushSagas();

    expect(selectMe(store.getState())?.pushToken).toBe(TOKEN.value);
  });

  it('is sent again with the next load after a failure', async () => {
    const services = createFeedbackServices();
    services.push.token = TOKEN;
    services.api.setHandler('PATCH /me', () => createFailure('internal_error', { status: 500 }));
    const { store } = await startStore(services);
    await flushSagas();

    store.dispatch(refetchRequested());
    await flushSagas();

    expect(services.api.getRequests('PATCH /me')).toHaveLength(2);
  });

  it('moves to another account that signs in on the same phone', async () => {
    const { store, services } = await startApp({ token: TOKEN });
    store.dispatch(signedOut('requested'));
    await flushSagas();
    services.api.setHandler('GET /me', () => ({ ok: true, data: OCCUPANT }));

    services.api.setToken('second-session');
    store.dispatch(signedIn({ email: 'occupant@example.com', token: 'second-session' }));
    await flushSagas();

    expect(
      services.api.requests.findLast(({ endpoint }) => endpoint === 'PATCH /me')
    ).toMatchObject({
      token: 'second-session',
      options: { body: { pushToken: TOKEN.value } },
    });
  });
});
