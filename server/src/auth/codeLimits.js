import { DAY_MS, MINUTE_MS } from '@footround/domain/days';
import { sharedLimit } from '../rateLimits/limiters.js';

// Taken in this order, so that a refused burst does not spend the whole day's.
const CODE_LIMITS = [
  { name: 'codes by client', by: 'client', count: 30, perMs: 10 * MINUTE_MS },
  { name: 'codes by address', by: 'email', count: 5, perMs: 10 * MINUTE_MS },
  { name: 'daily codes by client', by: 'client', count: 300, perMs: DAY_MS },
  { name: 'daily codes by address', by: 'email', count: 20, perMs: DAY_MS },
];

/** Gives `withinLimits({ client, email }, send)`. */
export function createCodeLimits(services) {
  const limits = CODE_LIMITS.map(({ by, ...rule }) => ({
    by,
    ...sharedLimit(services, rule),
  }));

  return async function withinLimits(asker, send) {
    for (const { by, take } of limits) {
      await take(asker[by]);
    }
    try {
      await send();
    } catch (error) {
      // A mail outage must not lock an address out. The client’s count stands.
      const ofAddress = limits.filter(limit => limit.by === 'email');
      await Promise.all(ofAddress.map(limit => limit.giveBack(asker.email)));
      throw error;
    }
  };
}
