import { createHmac, hkdfSync, timingSafeEqual } from 'node:crypto';
import { v4 as uuidFrom } from 'uuid';

const SIGNATURE_BYTES = 16;

/** All that derives from SECRET_KEY. Each purpose has a key of its own. */
export function createKeys(secretKey) {
  const derived = new Map();

  /** 32 bytes. */
  function key(purpose) {
    if (!derived.has(purpose)) {
      const bytes = hkdfSync('sha256', secretKey, 'footround', purpose, 32);
      derived.set(purpose, Buffer.from(bytes));
    }
    return derived.get(purpose);
  }

  const digest = (purpose, parts) =>
    createHmac('sha256', key(purpose))
      .update(JSON.stringify(parts.map(String)))
      .digest()
      .subarray(0, SIGNATURE_BYTES);

  /** 22 URL-safe characters, the same for the same list of parts. */
  const sign = (purpose, parts) => digest(purpose, parts).toString('base64url');

  function verify(purpose, parts, signature) {
    const right = Buffer.from(sign(purpose, parts));
    const given = Buffer.from(signature);
    return given.length === right.length && timingSafeEqual(given, right);
  }

  const uuid = (purpose, parts) => uuidFrom({ random: digest(purpose, parts) });

  return { key, sign, verify, uuid };
}
