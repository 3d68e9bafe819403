import { toInstant } from '@footround/domain/days';
import { sameAddress } from '@footround/domain/diary/places';
import { CANCELLED_BY_DELETION } from '@footround/domain/merge/deletionCascade';
import { fullAddress } from '@footround/domain/patients/address';
import { withUnseenAlerts } from '@footround/domain/patients/alerts';
import { isLikelyDuplicate } from '@footround/domain/patients/duplicates';
import { defineQuery } from '../defineQuery.js';
import { startOfToday } from '../diary/reads.js';

/** One patient by id, deleted (`archived`) or not. Null if there is none. */
export const patientById = defineQuery(['patient'], (db, id) =>
  db.get('patient', id),
);

export const patientCount = defineQuery(['patient'], async db => {
  const [{ count }] = await db.rows('SELECT count FROM patientCount');
  return count;
});

export const hasDeletedPatients = defineQuery(['patient'], async db => {
  const rows = await db.rows(
    'SELECT 1 FROM patients WHERE archived = 1 LIMIT 1',
  );
  return rows.length > 0;
});

/** The other patients who may be this `{ id?, firstName, lastName, dob }`. */
export const likelyDuplicates = defineQuery(['patient'], async (db, person) => {
  const sameBirthday = await db.records(
    'SELECT data FROM patients WHERE archived = 0 AND dob = ?',
    [person.dob],
  );
  return sameBirthday.filter(
    other => other.id !== person.id && isLikelyDuplicate(person, other),
  );
});

/** A patient's booked visits that are still to come. */
export const visitsAhead = (db, patientId) =>
  db.records(
    `SELECT data FROM appointments
     WHERE patientId = ? AND start > ? AND status = 'booked'`,
    [patientId, toInstant(db.now())],
  );

// Today's count even once begun, since the next booking takes its address.
const visitsToDo = (db, patientId) =>
  db.records(
    `SELECT data FROM appointments
     WHERE patientId = ? AND start >= ? AND status IN ('booked', 'in_progress')`,
    [patientId, startOfToday(db)],
  );

const changeVisits = (tx, visits, fields) =>
  tx.saveAll(
    'appointment',
    visits.map(({ id }) => ({ id, ...fields })),
  );

/**
 * Saves a patient's fields. A form that changes alerts also gives the
 * `seenAlerts` that it opened with. Visits at home follow a change of address.
 */
export async function savePatient(tx, { seenAlerts, ...fields }) {
  const before = await tx.get('patient', fields.id);
  const patient = await tx.save('patient', {
    ...fields,
    ...(before && seenAlerts && withUnseenAlerts(fields, seenAlerts, before)),
  });
  if (before && fullAddress(before) !== fullAddress(patient)) {
    const atHome = (await visitsToDo(tx, patient.id)).filter(visit =>
      sameAddress(visit.address, fullAddress(before)),
    );
    await changeVisits(tx, atHome, { address: fullAddress(patient) });
  }
  return patient;
}

/** Refused while an invoice is unpaid. Their visits to come are cancelled. */
export async function deletePatient(tx, id) {
  await tx.save('patient', { id, archived: true });
  await changeVisits(tx, await visitsAhead(tx, id), CANCELLED_BY_DELETION);
}
