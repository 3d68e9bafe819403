import { MINUTE_MS } from '@footround/domain/days';
import { localLimit } from '../rateLimits/limiters.js';
import { authenticate } from './sessions.js';

const CALLS_PER_ACCOUNT = { count: 30_000, perMs: MINUTE_MS };

/** Middleware that sets `req.session` from the bearer token, or answers 401. */
export function requireSession(services) {
  const calls = localLimit(CALLS_PER_ACCOUNT);
  return async function signedIn(req, res, next) {
    const token = req.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    req.session = await authenticate(services, token);
    await calls.take(req.session.practitionerId);
    next();
  };
}
