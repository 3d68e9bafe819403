import { LIMITS } from '@footround/domain/limits';
import { searchReadings } from '@footround/domain/patients/search';
import { defineQuery } from '../defineQuery.js';

export const PATIENTS_PER_PAGE = 30;

const AFTER_ANY_LETTER = '\uffff';
const TERMS_COUNTED = 500;
const HAS_TERM = "AND instr(' ' || search, ' ' || ?) ";

const rangeOf = beginning => [beginning, beginning + AFTER_ANY_LETTER];

async function rarestFirst(db, beginnings) {
  if (beginnings.length === 1) {
    return beginnings;
  }
  const rows = await db.rows(
    `SELECT value FROM json_each(?) ORDER BY (
       SELECT count(*) FROM (
         SELECT 1 FROM patientTerms WHERE term >= value AND term < value || ?
         LIMIT ${TERMS_COUNTED})
     ), length(value) DESC`,
    [JSON.stringify(beginnings), AFTER_ANY_LETTER],
  );
  return rows.map(row => row.value);
}

// The rarest beginning picks the range to read, and the others filter it.
async function idsMatching(db, beginnings, limit) {
  const [rarest, ...others] = await rarestFirst(db, beginnings);
  const rows = await db.rows(
    `SELECT DISTINCT patientId FROM patientTerms
     WHERE term >= ? AND term < ?
     ${HAS_TERM.repeat(others.length)}
     ORDER BY term, search LIMIT ?`,
    [...rangeOf(rarest), ...others, limit],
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

/** As matchingPatientIds, among the few deleted patients whose records are kept. */
export async function deletedPatientIds(db, text) {
  const ids = [];
  for (const reading of searchReadings(text)) {
    const rows = await db.rows(
      `SELECT id FROM patients WHERE archived = 1 ${HAS_TERM.repeat(reading.length)}`,
      reading,
    );
    ids.push(...rows.map(row => row.id));
  }
  return ids;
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

/** Returns at most one page of the deleted patients that match `text`. */
export const searchDeletedPatients = defineQuery(
  ['patient'],
  async (db, text) => {
    const ids = await deletedPatientIds(db, text.slice(0, LIMITS.line));
    const patientsById = await db.byId(
      'patient',
      ids.slice(0, PATIENTS_PER_PAGE),
    );
    return Object.values(patientsById);
  },
);
