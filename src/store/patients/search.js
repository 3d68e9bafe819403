import { LIMITS } from '@footround/domain/limits';
import { searchReadings } from '@footround/domain/patients/search';
import { defineQuery } from '../defineQuery.js';

export const PATIENTS_PER_PAGE = 30;

const AFTER_ANY_LETTER = '\uffff';

// The longest beginning has the fewest terms, so it picks the range to read.
async function idsMatching(db, beginnings, limit) {
  const [longest, ...others] = [...beginnings].sort(
    (a, b) => b.length - a.length,
  );
  const rows = await db.rows(
    `SELECT DISTINCT patientId FROM patientTerms
     WHERE term >= ? AND term < ?
     ${"AND instr(' ' || search, ?) ".repeat(others.length)}
     ORDER BY term, search LIMIT ?`,
    [
      longest,
      longest + AFTER_ANY_LETTER,
      ...others.map(beginning => ` ${beginning}`),
      limit,
    ],
  );
  return rows.map(row => row.patientId);
}

/** The ids of up to `limit` patients found by a name, postcode or phone. */
export async function matchingPatientIds(db, text, limit) {
  const ids = [];
  for (const reading of searchReadings(text.slice(0, LIMITS.line))) {
    ids.push(...(await idsMatching(db, reading, limit)));
  }
  return [...new Set(ids)].slice(0, limit);
}

async function find(db, text, limit) {
  if (!searchReadings(text).length) {
    return db.records(
      'SELECT data FROM patients WHERE archived = 0 ORDER BY search LIMIT ?',
      [limit],
    );
  }
  const ids = await matchingPatientIds(db, text, limit);
  const patients = await db.byId('patient', ids);
  return ids.map(id => patients[id]);
}

/** `{ patients, more }` for `{ text, limit }`. No text lists everyone by last name. */
export const searchPatients = defineQuery(
  ['patient'],
  async (db, { text = '', limit = PATIENTS_PER_PAGE }) => {
    const found = await find(db, text, limit + 1);
    return {
      text,
      patients: found.slice(0, limit),
      more: found.length > limit,
    };
  },
);
