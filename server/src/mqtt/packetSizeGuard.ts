/**
 * Returns a function that takes a connection's chunks in order, and returns false as soon as a
 * fixed header announces more than `maxBytes`. aedes would buffer up to 256 MB before parsing.
 */
export function createPacketSizeGuard(maxBytes: number) {
  let bodyBytesLeft = 0;
  let headerByteIndex = 0;
  let announcedBytes = 0;

  return (chunk: Buffer): boolean => {
    let offset = 0;
    while (offset + bodyBytesLeft < chunk.length) {
      offset += bodyBytesLeft;
      bodyBytesLeft = 0;
      const byte = chunk.readUInt8(offset++);

      // The header is one type byte, then the length in base 128 with a continuation bit.
      if (headerByteIndex++ === 0) continue;
      announcedBytes += (byte & 0x7f) * 128 ** (headerByteIndex - 2);
      if (announcedBytes > maxBytes) return false;
      if (byte & 0x80) continue;

      bodyBytesLeft = announcedBytes;
      announcedBytes = 0;
      headerByteIndex = 0;
    }
    bodyBytesLeft -= chunk.length - offset;
    return true;
  };
}
