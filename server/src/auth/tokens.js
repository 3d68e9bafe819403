// A token is "session.generation.expiry.signature", and none is stored. Each
// refresh hands out the next generation, so a refresh that is repeated, late or
// raced cannot cancel the tokens that the phone kept.
import { MINUTE_MS } from '@footround/domain/days';

const SESSION_TOKEN_MS = 15 * MINUTE_MS;

export const SESSION_TOKEN = 'session token';
export const REFRESH_TOKEN = 'refresh token';

export function issueTokens({ keys, now }, id, generation) {
  const signed = (kind, parts) => [...parts, keys.sign(kind, parts)].join('.');
  return {
    token: signed(SESSION_TOKEN, [id, generation, now() + SESSION_TOKEN_MS]),
    // With no expiry of its own, it lasts as long as its sign-in.
    refreshToken: signed(REFRESH_TOKEN, [id, generation]),
  };
}

/** The `id` and `generation` in a genuine, unexpired token, or else null. */
export function readToken({ keys, now }, kind, token) {
  const parts = token.split('.');
  const signature = parts.pop();
  const [id, generation, expiresAt = Infinity] = parts;
  return keys.verify(kind, parts, signature) && Number(expiresAt) > now()
    ? { id, generation: Number(generation) }
    : null;
}
