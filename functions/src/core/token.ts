import { randomBytes } from 'node:crypto';

/** Returns 32 URL-safe characters (192 bits) from the cryptographic random source. */
export function generateToken(): string {
  return randomBytes(24).toString('base64url');
}
