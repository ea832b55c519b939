import { createHmac } from 'node:crypto';

/** Hashes a low-entropy value so that it cannot be recovered by enumeration without `secret`. */
export function computeKeyedHash(secret: string, value: string): string {
  return createHmac('sha256', secret).update(value).digest('hex');
}
