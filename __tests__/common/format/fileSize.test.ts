import { formatFileSize } from '~common/format/fileSize';

it.each([
  [12, '1 KB'],
  [420_000, '410 KB'],
  [1_040_000, '1.0 MB'],
  [5 * 1024 * 1024, '5.0 MB'],
])('formats %i bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
