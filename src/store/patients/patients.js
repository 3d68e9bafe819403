import { isLikelyDuplicate } from '@footround/domain/patients/duplicates';
import { defineQuery } from '../defineQuery.js';

/** One patient by id, deleted (`archived`) or not. Null if there is none. */
export const patientById = defineQuery(['patient'], (db, id) =>
  db.get('patient', id),
);

export const patientCount = defineQuery(['patient'], async db => {
  const [{ count }] = await db.rows(
    'SELECT count(*) AS count FROM patients WHERE archived = 0',
  );
  return count;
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

export const savePatient = (tx, fields) => tx.save('patient', fields);
