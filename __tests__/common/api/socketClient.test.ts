/** @jest-environment node */
import { createSocketClient } from '~common/api/socketClient';

import { startStubServer } from '../../support/startWithStubServer';

it('refuses feedback during the handshake, which socket.io-client would buffer', async () => {
  const { url } = await startStubServer();
  const socket = createSocketClient(url);
  socket.connect('token');

  const result = await socket.sendFeedback({ spaceId: 'space-1', kind: 'hot' });
  socket.disconnect();

  expect(result.error.code).toBe('offline');
});
