import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const TAG = { authTagLength: 16 };

/** Encrypts a value so that it opens only under this key and for this owner. */
export function seal(key, owner, value) {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, key, nonce, TAG);
  cipher.setAAD(Buffer.from(owner));
  const body = Buffer.concat([
    cipher.update(JSON.stringify(value)),
    cipher.final(),
  ]);
  return [nonce, body, cipher.getAuthTag()]
    .map(part => part.toString('base64url'))
    .join('.');
}

/** The value, or null if it was sealed under another key or for another owner. */
export function unseal(key, owner, sealed) {
  const [nonce, body, tag] = sealed
    .split('.')
    .map(part => Buffer.from(part, 'base64url'));
  try {
    const decipher = createDecipheriv(CIPHER, key, nonce, TAG);
    decipher.setAAD(Buffer.from(owner)).setAuthTag(tag);
    return JSON.parse(Buffer.concat([decipher.update(body), decipher.final()]));
  } catch {
    return null;
  }
}
