import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';

/** Returns a record id that is short enough to type into a hub's topics. */
export function generateId(): string {
  return randomBytes(8).toString('hex');
}

export function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** Secrets are random and long, or short-lived, so a slow password hash would add nothing. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

export function verifySecret(secret: string, expectedHash: string): boolean {
  return timingSafeEqual(Buffer.from(hashSecret(secret)), Buffer.from(expectedHash));
}
