import { localDay, toInstant } from '@footround/domain/days';
import {
  bookFrom,
  OPEN_STATUSES,
} from '@footround/domain/recommendations/status';
import { defineQuery } from '../defineQuery.js';
import { lastAndNextVisit } from '../diary/visits.js';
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

/** A patient's `recommendations`, open ones first, and whether there are `more`. */
export const patientRecommendations = defineQuery(
  ['recommendation'],
  async (db, { patientId, limit }) => {
    const found = await db.records(
      `SELECT data FROM recommendations WHERE patientId = ?
       ORDER BY status IN ${LIST} DESC, createdAt DESC LIMIT ?`,
      [patientId, OPEN, limit + 1],
    );
    return {
      recommendations: found.slice(0, limit),
      more: found.length > limit,
    };
  },
);

/** What the booking sheet starts from, for a recommendation. */
export async function bookingFor(db, recommendation) {
  const { patientId, treatmentId, title } = recommendation;
  const { last } = await lastAndNextVisit(db, patientId);
  // The visit at which it was made may not be completed yet.
  const madeAt = await db.get('appointment', recommendation.appointmentId);
  const seen = [last, madeAt].flatMap(visit =>
    visit ? localDay(visit.start) : [],
  );
  const treatment = await db.get('treatment', treatmentId);
  const { defaultVisitMin } = await db.practice();
  return {
    patientId,
    reason: title,
    day: bookFrom(recommendation, seen.sort().pop(), localDay(db.now())),
    durationMin: Math.max(defaultVisitMin, treatment?.durationMin ?? 0),
  };
}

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
