import { describe, expect, it, vi } from 'vitest';

import { createSharedLoader } from '../../src/http/sharedJson.js';
import { startLiveOffice } from '../support/liveOffice.js';

describe('createSharedLoader', () => {
  it('loads once for requests that arrive together', async () => {
    const load = vi.fn(() => []);
    const loadShared = createSharedLoader(load);
    await Promise.all([loadShared('site'), loadShared('site'), loadShared('site')]);
    expect(load).toHaveBeenCalledTimes(1);
  });

  it('gives each site its own body', async () => {
    const loadShared = createSharedLoader(siteId => ({ siteId }));
    const bodies = await Promise.all([loadShared('first'), loadShared('second')]);
    expect(bodies.map(({ value }) => value.siteId)).toEqual(['first', 'second']);
  });

  it('loads again for a request that arrives after a load', async () => {
    let version = 0;
    const loadShared = createSharedLoader(() => ++version);
    await loadShared('site');
    expect((await loadShared('site')).value).toBe(2);
  });

  it('loads again after a load failed', async () => {
    const load = vi.fn().mockImplementationOnce(() => {
      throw new Error('disk I/O error');
    });
    const loadShared = createSharedLoader(load.mockReturnValue([]));
    await expect(loadShared('site')).rejects.toThrow('disk I/O error');
    expect((await loadShared('site')).value).toEqual([]);
  });
});

describe('a shared response', () => {
  it.each([
    ['gzip', 'gzip'],
    ['identity', undefined],
  ])('is readable by a client that accepts %s', async (acceptedEncoding, expectedEncoding) => {
    const { managerClient, space } = await startLiveOffice();
    const { headers, body } = await managerClient
      .get('/spaces')
      .set('accept-encoding', acceptedEncoding);
    expect([headers['content-encoding'], body[0].id]).toEqual([expectedEncoding, space.id]);
  });
});
