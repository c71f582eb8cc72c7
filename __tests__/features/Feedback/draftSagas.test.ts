import { createFailure } from '~dev/fakes/fakeApi';
import { createLocalAttachment } from '~dev/feedbackFactories';
import {
  attachmentRequested,
  composerClosed,
  draftEdited,
  draftSubmitted,
} from '~features/Feedback/composerSlice';
import { selectComposer } from '~features/Feedback/feedbackSelectors';
import { selectPendingDestination } from '~features/Navigation/navigationSlice';
import { signedOut } from '~features/Session/sessionSlice';

import { createDeferred } from '../../support/createDeferred';
import { createFeedbackServices } from '../../support/createFeedbackServices';
import { launchStore, startStore, stopStores } from '../../support/startStore';

jest.useFakeTimers();

const VALUES = { spaceId: 'space-1', kind: 'hot', comment: 'The sun is on my desk.' };
const FIVE_MEGABYTES = 5 * 1024 * 1024;

async function startDraft(values = VALUES) {
  const { store, services } = await startStore(createFeedbackServices());
  async function dispatchAction(action) {
    store.dispatch(action);
    await jest.advanceTimersByTimeAsync(1000);
  }
  await dispatchAction(draftEdited(values));
  return { services, dispatchAction, getComposer: () => selectComposer(store.getState()) };
}

async function restartApp({ storage }, pendingPhoto = null) {
  stopStores();
  const services = { ...createFeedbackServices(), storage };
  services.picker.pendingPhoto = pendingPhoto;
  const { store } = await launchStore(services);
  await jest.advanceTimersByTimeAsync(0);
  return store.getState();
}

describe('sending', () => {
  it('sends a text-only draft through the socket', async () => {
    const { services, dispatchAction } = await startDraft();

    await dispatchAction(draftSubmitted());

    expect(services.socket.sentDrafts).toEqual([{ id: expect.any(String), ...VALUES }]);
    expect(services.api.getRequests('POST /feedback')).toEqual([]);
  });

  it('sends a draft with an attachment as a multipart request', async () => {
    const { services, dispatchAction } = await startDraft();
    await dispatchAction(attachmentRequested('camera'));

    await dispatchAction(draftSubmitted());

    const [{ body }] = services.api.getRequests('POST /feedback');
    expect(body.get('comment')).toBe(VALUES.comment);
    expect(body.has('attachment')).toBe(true);
    expect(services.socket.sentDrafts).toEqual([]);
  });

  it('refuses a send while disconnected, and keeps the draft', async () => {
    const { services, dispatchAction, getComposer } = await startDraft();
    services.socket.setServerUp(false);

    await dispatchAction(draftSubmitted());

    expect(getComposer()).toMatchObject({
      draft: { values: VALUES },
      sendError: { code: 'offline' },
    });
  });

  it('does not send a refused draft after a reconnect', async () => {
    const { services, dispatchAction } = await startDraft();
    services.socket.setServerUp(false);
    await dispatchAction(draftSubmitted());

    services.socket.setServerUp(true);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(services.socket.sentDrafts).toEqual([]);
  });

  it('retries with the same id, so that the server can ignore a duplicate', async () => {
    const { services, dispatchAction } = await startDraft();
    services.socket.setFeedbackHandler(() => createFailure('offline'));
    await dispatchAction(draftSubmitted());

    await dispatchAction(draftSubmitted());

    const [first, second] = services.socket.sentDrafts;
    expect(second.id).toBe(first.id);
  });

  it('sends an edited draft with a new id', async () => {
    const { services, dispatchAction } = await startDraft();
    services.socket.setFeedbackHandler(() => createFailure('offline'));
    await dispatchAction(draftSubmitted());

    await dispatchAction(draftEdited({ ...VALUES, kind: 'stuffy' }));
    await dispatchAction(draftSubmitted());

    const [first, second] = services.socket.sentDrafts;
    expect(second.id).not.toBe(first.id);
  });

  it('sends once when Send is tapped twice', async () => {
    const { services, dispatchAction } = await startDraft();
    services.socket.setFeedbackHandler(() => createDeferred().promise);

    await dispatchAction(draftSubmitted());
    await dispatchAction(draftSubmitted());

    expect(services.socket.sentDrafts).toHaveLength(1);
  });

  it('ignores a tap on Send after the draft was accepted', async () => {
    const { services, dispatchAction, getComposer } = await startDraft();
    await dispatchAction(draftSubmitted());

    await dispatchAction(draftSubmitted());

    expect(services.socket.sentDrafts).toHaveLength(1);
    expect(getComposer().isSending).toBe(false);
  });

  it('sends nothing and says why when the attachment no longer exists', async () => {
    const { services, dispatchAction, getComposer } = await startDraft();
    await dispatchAction(attachmentRequested('file'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest.spyOn(services.attachmentFiles, 'createFormPart').mockRejectedValue(new Error('missing'));

    await dispatchAction(draftSubmitted());

    expect(services.threads).toEqual([]);
    expect(getComposer()).toMatchObject({ attachmentProblem: 'unreadable', isSending: false });
  });
});

describe('attaching', () => {
  it.each([
    [FIVE_MEGABYTES, null],
    [FIVE_MEGABYTES + 1, 'tooLarge'],
  ])('reports a file of %i bytes with the problem %s', async (sizeBytes, expectedProblem) => {
    const { services, dispatchAction, getComposer } = await startDraft();
    services.picker.result = createLocalAttachment({ kind: 'file', sizeBytes });

    await dispatchAction(attachmentRequested('file'));

    expect(getComposer().attachmentProblem).toBe(expectedProblem);
  });

  it.each([
    ['camera', ['library', 'file']],
    ['media', ['camera']],
  ])('opens only the other pickers when %s is denied', async (permission, expectedSources) => {
    const { services, dispatchAction } = await startDraft();
    services.permissions.statuses[permission] = 'denied';

    for (const source of ['camera', 'library', 'file'])
      await dispatchAction(attachmentRequested(source));

    expect(services.picker.openedSources).toEqual(expectedSources);
  });

  it('asks for a skipped permission at its first use', async () => {
    const { services, dispatchAction } = await startDraft();
    services.permissions.statuses.camera = 'undetermined';

    await dispatchAction(attachmentRequested('camera'));

    expect(services.permissions.requestedPermissions).toEqual(['camera']);
  });
});

describe('persistence', () => {
  async function endAppBehindCamera(values) {
    const { services, dispatchAction } = await startDraft(values);
    services.picker.pickAttachment = () => createDeferred().promise;
    await dispatchAction(attachmentRequested('camera'));
    return restartApp(services, createLocalAttachment());
  }

  it.each([VALUES.comment, ''])(
    'restores the draft with comment "%s" and the photo when Android ended the app behind the camera',
    async comment => {
      const state = await endAppBehindCamera({ ...VALUES, comment });

      expect(selectComposer(state).draft).toMatchObject({
        values: { ...VALUES, comment },
        attachment: createLocalAttachment(),
      });
    }
  );

  it('returns to the compose screen when Android ended the app behind the camera', async () => {
    const state = await endAppBehindCamera(VALUES);

    expect(selectPendingDestination(state)?.name).toBe('ComposeFeedback');
  });

  it('restores an unfinished draft without opening it', async () => {
    const { services } = await startDraft();

    const state = await restartApp(services);

    expect(selectComposer(state).draft?.values).toEqual(VALUES);
    expect(selectPendingDestination(state)).toBeNull();
  });

  it('does not restore a sent draft', async () => {
    const { services, dispatchAction } = await startDraft();
    await dispatchAction(draftSubmitted());

    expect(selectComposer(await restartApp(services)).draft).toBeNull();
  });

  it("does not restore another account's draft", async () => {
    const { services } = await startDraft();
    await services.storage.write('session', { email: 'other@example.com', token: 'other-token' });

    expect(selectComposer(await restartApp(services)).draft).toBeNull();
  });

  it('drops a draft without a comment or attachment when its screen closes', async () => {
    const { dispatchAction, getComposer } = await startDraft({ ...VALUES, comment: '' });

    await dispatchAction(composerClosed());

    expect(getComposer().draft).toBeNull();
  });

  it('erases the stored draft at sign-out', async () => {
    const { services, dispatchAction } = await startDraft();

    await dispatchAction(signedOut('requested'));

    expect([...services.storage.entries.values()].join()).not.toContain(VALUES.comment);
  });

  it('erases attachments when the session expires', async () => {
    const { services, dispatchAction } = await startDraft();

    await dispatchAction(signedOut('expired'));

    expect(services.attachmentFiles.eraseCount).toBe(1);
  });
});

it('stores the last keystrokes when the app goes to the background', async () => {
  const { store, services } = await startStore(createFeedbackServices());
  store.dispatch(draftEdited(VALUES));

  services.appState.emit(false);

  expect(selectComposer(await restartApp(services)).draft.values).toEqual(VALUES);
});
