import fc from 'fast-check';

import { parsePushData, toPushData } from '~common/services/pushMessage';

const targets = fc.oneof(
  fc.record({ screen: fc.constant('thread'), feedbackId: fc.string() }),
  fc.record({ screen: fc.constant('space'), spaceId: fc.string() }),
  fc.record({ screen: fc.constant('devices'), filter: fc.constantFrom('fault', 'offline') }),
  fc.record({ screen: fc.constant('control') })
);

it('reads back every target that it flattens', () => {
  fc.assert(
    fc.property(fc.string(), targets, (id, target) => {
      expect(parsePushData(toPushData({ id, target }))).toEqual({ id, target });
    }),
    { seed: 1 }
  );
});

it.each([
  {},
  { screen: 'control' },
  { id: '1', screen: 'thread' },
  { id: '1', screen: 'devices', filter: 'all' },
])('returns null for the incomplete data %j', data => {
  expect(parsePushData(data)).toBeNull();
});
