import { createUser } from '~dev/factories';
import { createSuccess } from '~dev/fakes/fakeApi';
import { createFeedback } from '~dev/feedbackFactories';
import { draftEdited } from '~features/Feedback/composerSlice';
import {
  selectComposer,
  selectFeedbackSummary,
  selectThreadById,
} from '~features/Feedback/feedbackSelectors';

import { createDeferred } from '../../support/createDeferred';
import { startStore } from '../../support/startStore';

jest.useFakeTimers();

async function changeAccount({ api, socket }, changes) {
  // The account arrives last, after the responses that its change discards.
  const response = createDeferred();
  api.setHandler('GET /me', () => response.promise);
  socket.emit('site', { siteId: 'site-1' });
  await jest.advanceTimersByTimeAsync(2000);
  response.resolve(createSuccess(createUser(changes)));
  await jest.advanceTimersByTimeAsync(2000);
}

it.each([
  ['discards loaded threads when the role changes', { role: 'occupant' }, false],
  ['discards loaded threads when the site changes', { siteId: 'site-2' }, false],
  ['keeps loaded threads when the name changes', { displayName: 'Renamed' }, true],
])('%s', async (_, changes, isRetained) => {
  const { store, services } = await startStore();
  services.socket.emit('feedback', createFeedback());

  await changeAccount(services, changes);

  expect(selectThreadById(store.getState(), 'feedback-1') !== undefined).toBe(isRetained);
});

it('loads the feedback counts again after a role change', async () => {
  const { store, services } = await startStore();
  await jest.advanceTimersByTimeAsync(2000);
  services.api.setHandler('GET /feedback', () => createSuccess({ items: [], openCount: 1 }));

  await changeAccount(services, { role: 'occupant' });

  expect(selectFeedbackSummary(store.getState()).openCount).toBe(1);
});

it('keeps the unsent draft after a role change', async () => {
  const { store, services } = await startStore();
  store.dispatch(draftEdited({ spaceId: 'space-1', kind: 'hot', comment: 'Unsent' }));

  await changeAccount(services, { role: 'occupant' });

  expect(selectComposer(store.getState()).draft.values.comment).toBe('Unsent');
});
