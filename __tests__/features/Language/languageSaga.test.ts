import { OFFLINE_RESULT } from '~common/api/apiResult';
import { i18n } from '~common/translations/i18n';
import { createUser } from '~dev/factories';
import { createSuccess } from '~dev/fakes/fakeApi';
import { createFakeServices } from '~dev/fakes/fakeServices';
import { languageSelected } from '~features/Language/languageActions';

import { restartWithoutServer } from '../../support/restartWithoutServer';
import { launchStore, startStore } from '../../support/startStore';

jest.useFakeTimers();

const getSentLocales = api => api.getRequests('PATCH /me').flatMap(({ body }) => body.locale ?? []);

it.each([
  [['ko'], 'ko'],
  [['ja', 'ko', 'en'], 'ko'],
  [['de'], 'en'],
])('starts on a phone set to %j in %s', async (languageCodes, expectedLanguage) => {
  await launchStore({ ...createFakeServices(), locale: { getLanguageCodes: () => languageCodes } });

  expect(i18n.language).toBe(expectedLanguage);
});

it("prefers the selected language to the phone's after a restart", async () => {
  const { store, services } = await startStore();
  store.dispatch(languageSelected('ko'));
  await jest.advanceTimersByTimeAsync(0);

  await launchStore(restartWithoutServer(services));

  expect(i18n.language).toBe('ko');
});

it('sends the selected language to the server', async () => {
  const { store, services } = await startStore();

  store.dispatch(languageSelected('ko'));
  await jest.advanceTimersByTimeAsync(0);

  expect(getSentLocales(services.api)).toEqual(['ko']);
});

it('sends a language that was selected offline after the next load', async () => {
  const { store, services } = await startStore();
  services.api.setHandler('PATCH /me', () => OFFLINE_RESULT);
  store.dispatch(languageSelected('ko'));
  await jest.advanceTimersByTimeAsync(0);
  services.api.setHandler('PATCH /me', () => createSuccess(createUser({ locale: 'ko' })));

  await jest.advanceTimersByTimeAsync(2000);

  expect(getSentLocales(services.api)).toEqual(['ko', 'ko']);
});

it('sends its language only once while another phone keeps changing the locale', async () => {
  const services = createFakeServices();
  services.api.setHandler('GET /me', () => createSuccess(createUser({ locale: 'ko' })));
  await startStore(services);

  services.socket.emit('site', { siteId: 'site-1' });
  await jest.advanceTimersByTimeAsync(0);

  expect(getSentLocales(services.api)).toEqual(['en']);
});
