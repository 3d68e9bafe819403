import { toInstant } from '@footround/domain/days';
import { LIMITS } from '@footround/domain/limits';
import { HttpError } from '../http/HttpError.js';
import { readCursor } from './cursor.js';
import { firstCursor } from './pull.js';

/**
 * Merges `writes`, and resolves once they are on disk. Throws `server_restored`
 * if the cursor `since` predates a restore, which may have lost their parents.
 */
export async function push({ records, now }, session, { writes, since }) {
  if (since) {
    readCursor(since, session);
  }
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
