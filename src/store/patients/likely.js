import { DAY_MS, localDay, toInstant } from '@footround/domain/days';
import { daySpan } from '@footround/domain/diary/times';
import { likeliestToBook } from '@footround/domain/patients/likely';
import { defineQuery } from '../defineQuery.js';

const SUGGESTED = 5;
const NEW_SUGGESTED = 2;
const CHANGES_READ = 20;
const MISSED_WITHIN_MS = 14 * DAY_MS;
const DUE_WITHIN_MS = 42 * DAY_MS;

const neverBooked = db =>
  db.rows(
    `SELECT id FROM (
       SELECT id, updatedAt FROM patients WHERE archived = 0
       ORDER BY updatedAt DESC LIMIT ${CHANGES_READ}
     ) AS changed
     WHERE NOT EXISTS (SELECT 1 FROM appointments WHERE patientId = changed.id)
     ORDER BY updatedAt DESC LIMIT ${NEW_SUGGESTED}`,
  );

const nothingBookedAfter = start => `NOT EXISTS (
  SELECT 1 FROM appointments AS later
  WHERE later.patientId = last.patientId AND later.start > ${start}
    AND later.status NOT IN ('cancelled', 'no_show'))`;

const missedLately = db =>
  db.rows(
    `SELECT patientId AS id, max(start) AS start, status AS lastStatus
     FROM appointments AS last
     WHERE start BETWEEN ? AND ? AND status IN ('cancelled', 'no_show')
       AND ${nothingBookedAfter('min(last.start, ?)')}
       AND EXISTS (SELECT 1 FROM patients WHERE id = patientId AND archived = 0)
     GROUP BY +patientId`,
    [-MISSED_WITHIN_MS, MISSED_WITHIN_MS, 0].map(ms =>
      toInstant(db.now() + ms),
    ),
  );

async function dueAround(db, day) {
  const { from } = daySpan(day);
  const nearest = (order, ...between) =>
    db.rows(
      `SELECT patientId AS id, seenAt AS start, weeks AS recallWeeks
       FROM recalls AS last
       WHERE dueAt >= ? AND dueAt < ? AND ${nothingBookedAfter('seenAt')}
       ORDER BY dueAt ${order} LIMIT ${SUGGESTED}`,
      between,
    );
  return [
    ...(await nearest('DESC', from - DUE_WITHIN_MS, from)),
    ...(await nearest('ASC', from, from + DUE_WITHIN_MS)),
  ];
}

async function notRebooked(db, day) {
  const missed = await missedLately(db);
  const due = (await dueAround(db, day)).filter(
    ({ id }) => !missed.some(row => row.id === id),
  );
  return [...missed, ...due].map(row => ({
    ...row,
    lastDay: localDay(row.start),
  }));
}

/** The few patients likeliest to be booked on a day, as `{ patient, reason, day }`. */
export const likelyPatients = defineQuery(
  ['patient', 'appointment', 'recommendation'],
  async (db, day) => {
    const likely = likeliestToBook(
      [...(await neverBooked(db)), ...(await notRebooked(db, day))],
      day,
    ).slice(0, SUGGESTED);
    const patients = await db.byId(
      'patient',
      likely.map(({ id }) => id),
    );
    return likely.map(({ id, ...why }) => ({ patient: patients[id], ...why }));
  },
);
