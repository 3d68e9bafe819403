import { identityKey } from '@footround/domain/patients/duplicates';
import { LIST } from '../tables.js';

// Commits take most of the time, so there are few.
const BATCH = 500;

// The server's check knew only the patients who had synced by then.
async function addUnlisted(tx, patients) {
  const sameBirthdays = await tx.records(
    `SELECT data FROM patients WHERE archived = 0 AND dob IN ${LIST}`,
    [JSON.stringify(patients.map(patient => patient.dob))],
  );
  const listed = new Set(sameBirthdays.map(identityKey));
  const unlisted = patients.filter(each => !listed.has(identityKey(each)));
  await tx.saveAll('patient', unlisted);
  return unlisted.length;
}

/**
 * Adds those of the patients who are not listed yet, a batch at a time, and
 * resolves to how many that was. After a failure it is safe to run again.
 */
export async function importPatients(store, patients, onProgress) {
  let added = 0;
  for (let from = 0; from < patients.length; from += BATCH) {
    onProgress(from / patients.length);
    added += await store.act(addUnlisted, patients.slice(from, from + BATCH));
  }
  return added;
}
