import { toInstant } from '@footround/domain/days';
import { LIMITS } from '@footround/domain/limits';
import { HttpError } from '../http/HttpError.js';
import { firstCursor } from './pull.js';

/** Merges a phone's writes. They are on disk by the time this resolves. */
export async function push({ records, now }, session, writes) {
  if (writes.length > LIMITS.batchWrites) {
    throw new HttpError(
      413,
      'too_many_writes',
      `writes: Send ${LIMITS.batchWrites} or fewer at once`,
    );
  }
  const results = await records.write(session.practitionerId, account =>
    account.merge(writes, { device: session.id }),
  );
  return {
    results,
    firstCursor: firstCursor(session, now()),
    serverTime: toInstant(now()),
  };
}
