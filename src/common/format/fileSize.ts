import { formatNumber } from './numbers';

const BYTES_PER_KILOBYTE = 1024;

/** Formats `410 KB` or `1.2 MB`, and at least `1 KB`. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.max(1, Math.round(sizeBytes / BYTES_PER_KILOBYTE));
  return kilobytes < 1000
    ? `${kilobytes} KB`
    : `${formatNumber(kilobytes / BYTES_PER_KILOBYTE, 1)} MB`;
}
