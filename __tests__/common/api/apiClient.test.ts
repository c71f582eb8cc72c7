/** @jest-environment node */
import { createApiClient } from '~common/api/apiClient';

import { startStubServer } from '../../support/startWithStubServer';

it('sends the session token as a bearer header', async () => {
  const { server, url } = await startStubServer();
  const api = createApiClient(url);
  api.setToken('abc');

  await api.request('GET /me');

  expect(server.requests).toEqual([{ endpoint: 'GET /me', authorization: 'Bearer abc' }]);
});

it('encodes path parameters and appends the query', async () => {
  const { server, url } = await startStubServer();

  await createApiClient(url).request('GET /spaces/{id}/readings', {
    path: { id: 'a/b?' },
    query: { hours: 24 },
  });

  expect(server.requests[0].endpoint).toBe('GET /spaces/a%2Fb%3F/readings?hours=24');
});

it('returns the status and code of a problem document', async () => {
  const { server, url } = await startStubServer();
  server.switches.refusal = 'forbidden';

  const result = await createApiClient(url).request('GET /me');

  expect(result).toEqual({ ok: false, error: { status: 403, code: 'forbidden' } });
});

it('returns the offline error when the response takes longer than the timeout', async () => {
  const { server, url } = await startStubServer();
  server.switches.delayMs = 60_000;

  const result = await createApiClient(url).request('GET /me', { timeoutMs: 20 });

  expect(result).toEqual({ ok: false, error: { code: 'offline' } });
});

it('returns the offline error when the connection is refused', async () => {
  const { server, url } = await startStubServer();
  await server.stop();

  const result = await createApiClient(url).request('GET /me');

  expect(result).toEqual({ ok: false, error: { code: 'offline' } });
});

it('authenticates the source of a file', () => {
  const api = createApiClient('https://mildair.example.com');
  api.setToken('abc');

  expect(api.getFileSource('/feedback/1/attachment')).toEqual({
    uri: 'https://mildair.example.com/feedback/1/attachment',
    headers: { Authorization: 'Bearer abc' },
  });
});
