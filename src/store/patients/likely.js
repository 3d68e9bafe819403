import { DAY_MS, localDay, toInstant } from '@footround/domain/days';
import { likeliestToBook } from '@footround/domain/patients/likely';
import { defineQuery } from '../defineQuery.js';

const SUGGESTED = 5;
const NEW_SUGGESTED = 2;
const CHANGES_READ = 20;
// Twelve weeks of full days, back from a little ahead, where cancellations are.
const VISITS_READ = 600;
const LOOK_AHEAD_MS = 14 * DAY_MS;

const neverBooked = db =>
  db.rows(
    `SELECT id FROM (
       SELECT id, updatedAt FROM patients WHERE archived = 0
       ORDER BY updatedAt DESC LIMIT ${CHANGES_READ}
     ) AS changed
     WHERE NOT EXISTS (SELECT 1 FROM appointments WHERE patientId = changed.id)
     ORDER BY updatedAt DESC LIMIT ${NEW_SUGGESTED}`,
  );

async function notRebooked(db) {
  const rows = await db.rows(
    `SELECT patients.id, max(recent.start) AS start, recent.status AS lastStatus,
            json_extract(patients.data, '$.recallWeeks') AS recallWeeks
     FROM (
       SELECT patientId, start, status FROM appointments WHERE start < ?
       ORDER BY start DESC LIMIT ${VISITS_READ}
     ) AS recent
     CROSS JOIN patients ON patients.id = recent.patientId
     WHERE patients.archived = 0 AND NOT EXISTS (
       SELECT 1 FROM appointments AS later
       WHERE later.patientId = recent.patientId
         AND later.start > min(recent.start, ?)
         AND later.status NOT IN ('cancelled', 'no_show')
     )
     GROUP BY patients.id`,
    [toInstant(db.now() + LOOK_AHEAD_MS), toInstant(db.now())],
  );
  return rows.map(row => ({ ...row, lastDay: localDay(row.start) }));
}

/** The few patients likeliest to be booked on a day, as `{ patient, reason, day }`. */
export const likelyPatients = defineQuery(
  ['patient', 'appointment'],
  async (db, day) => {
    const likely = likeliestToBook(
      [...(await neverBooked(db)), ...(await notRebooked(db))],
      day,
    ).slice(0, SUGGESTED);
    const patients = await db.byId(
      'patient',
      likely.map(({ id }) => id),
    );
    return likely.map(({ id, ...why }) => ({ patient: patients[id], ...why }));
  },
);
