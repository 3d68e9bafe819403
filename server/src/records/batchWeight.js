import { LIMITS } from '@footround/domain/limits';
import { HttpError } from '../http/HttpError.js';

/**
 * Gives `weigh(rows)`, which throws once a batch has read too much. A
 * short write can name a long record, and each time that it does, the record is
 * kept as a version and sent back whole.
 */
export function batchWeigher(writes) {
  const timesNamed = new Map();
  for (const write of writes) {
    const id = write?.id;
    timesNamed.set(id, (timesNamed.get(id) ?? 0) + 1);
  }

  let weight = 0;
  return function weigh(rows) {
    for (const { id, bytes } of rows) {
      weight += bytes * (timesNamed.get(id) ?? 1);
    }
    if (weight > LIMITS.batchStoredBytes) {
      throw new HttpError(
        413,
        'too_large',
        'writes: These touch very long records. Send fewer at once',
      );
    }
    return rows;
  };
}
