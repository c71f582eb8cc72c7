import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createPacketSizeGuard } from '../../src/mqtt/packetSizeGuard.js';

const MAX_BYTES = 300;

function encodePacket(bodyLength) {
  const lengthBytes =
    bodyLength < 128 ? [bodyLength] : [(bodyLength % 128) | 0x80, bodyLength >> 7];
  return Buffer.concat([Buffer.from([0x30, ...lengthBytes]), Buffer.alloc(bodyLength, 0xff)]);
}

it('accepts a stream exactly when every packet is within the limit, however it is chunked', () => {
  const bodyLengths = fc.array(fc.nat(MAX_BYTES + 20), { minLength: 1 });
  fc.assert(
    fc.property(bodyLengths, fc.integer({ min: 1, max: 400 }), (lengths, chunkSize) => {
      const stream = Buffer.concat(lengths.map(encodePacket));
      const chunks = Array.from({ length: Math.ceil(stream.length / chunkSize) }, (_, index) =>
        stream.subarray(index * chunkSize, (index + 1) * chunkSize)
      );
      expect(chunks.every(createPacketSizeGuard(MAX_BYTES))).toBe(
        lengths.every(length => length <= MAX_BYTES)
      );
    })
  );
});
