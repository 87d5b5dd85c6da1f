import { createHmac, hash, hkdfSync, randomBytes } from 'node:crypto';

/** Derives an independent 256-bit key. Stored data depends on each `purpose` string. */
export function deriveKey(secretKey: Buffer, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secretKey, 'tipahiya', purpose, 32));
}

/** Keyed hash for guessable values, such as phone numbers and sign-in codes. */
export function computeKeyedHash(
  secretKey: Buffer,
  purpose: 'phone' | 'code' | 'address' | 'referee' | 'request',
  value: string,
): Buffer {
  return createHmac('sha256', deriveKey(secretKey, `hash:${purpose}`))
    .update(value)
    .digest();
}

export function generateToken(): string {
  return randomBytes(24).toString('base64url');
}

/** Derives a token from a random `seed`, which can be stored where the token cannot. */
export function deriveToken(secretKey: Buffer, seed: string): string {
  return deriveKey(secretKey, `token:${seed}`).toString('base64url', 0, 24);
}

/** Returns a `bytea` literal. A token has 192 random bits, so an unkeyed hash is sufficient. */
export function hashToken(token: string): string {
  return `\\x${hash('sha256', token)}`;
}
