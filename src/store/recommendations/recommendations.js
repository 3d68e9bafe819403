import { toInstant } from '@footround/domain/days';
import { OPEN_STATUSES } from '@footround/domain/recommendations/status';
import { defineQuery } from '../defineQuery.js';
import { LIST } from '../tables.js';

const OPEN = JSON.stringify(OPEN_STATUSES);

/** A patient's suggested and accepted recommendations, newest first. */
export const openRecommendations = defineQuery(
  ['recommendation'],
  (db, patientId) =>
    db.records(
      `SELECT data FROM recommendations
       WHERE patientId = ? AND status IN ${LIST} ORDER BY createdAt DESC`,
      [patientId, OPEN],
    ),
);

/** A patient's recommendations: the open ones, then the rest, newest first. */
export const patientRecommendations = defineQuery(
  ['recommendation'],
  (db, { patientId, limit }) =>
    db.records(
      `SELECT data FROM recommendations WHERE patientId = ?
       ORDER BY status IN ${LIST} DESC, createdAt DESC LIMIT ?`,
      [patientId, OPEN, limit],
    ),
);

/** `keepAdvice` also makes the advice the usual one for its treatment. */
export async function saveRecommendation(tx, { keepAdvice, ...fields }) {
  const { id, treatmentId, advice } = fields;
  if (keepAdvice && treatmentId && advice) {
    await tx.save('treatment', { id: treatmentId, advice });
  }
  const made = id ? {} : { createdAt: toInstant(tx.now()) };
  return tx.save('recommendation', { ...fields, ...made });
}

export const moveRecommendation = (tx, { id, status }) =>
  tx.save('recommendation', { id, status });
