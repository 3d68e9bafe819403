import { MINUTE_MS } from '@footround/domain/days';
import ipaddr from 'ipaddr.js';
import moment from 'moment';
import flexible from 'rate-limiter-flexible';
import { isPostgres } from '../database/connect.js';
import { HttpError } from '../http/HttpError.js';

function refuse(outcome) {
  if (!(outcome instanceof flexible.RateLimiterRes)) {
    throw outcome;
  }
  const wait = moment.duration(Math.max(outcome.msBeforeNext, MINUTE_MS));
  throw new HttpError(
    429,
    'rate_limited',
    `Too many requests. Try again in ${wait.humanize()}.`,
    { headers: { 'Retry-After': Math.ceil(outcome.msBeforeNext / 1000) } },
  );
}

/** Who is asking, as a limit's key. One IPv6 customer holds a whole /64. */
export function clientOf({ ip }) {
  if (!ipaddr.isValid(ip)) {
    return 'unknown';
  }
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

/**
 * A limit that all instances count together, at a database write a use.
 * `take(key)` throws a 429 once it is spent. Keys are stored as keyed hashes.
 */
export function sharedLimit({ db, keys }, { name, count, perMs }) {
  const Limiter = isPostgres(db)
    ? flexible.RateLimiterPostgres
    : flexible.RateLimiterSQLite;
  const limiter = new Limiter({
    storeClient: db,
    storeType: 'knex',
    tableName: 'rateLimits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: count,
    duration: perMs / 1000,
  });
  const hashed = key => keys.sign('rate limit', [key]);
  return {
    take: key => limiter.consume(hashed(key)).catch(refuse),
    giveBack: key => limiter.reward(hashed(key)),
  };
}

/** A limit that each instance counts in memory, for calls too frequent to store. */
export function localLimit({ count, perMs }) {
  const limiter = new flexible.RateLimiterMemory({
    points: count,
    duration: perMs / 1000,
  });
  return { take: (key, uses) => limiter.consume(key, uses).catch(refuse) };
}

/** Middleware that holds each client to a limit. */
export const perClient = limit => async (req, res, next) => {
  await limit.take(clientOf(req));
  next();
};
