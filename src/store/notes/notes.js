import { TESTS } from '@footround/domain/notes/checklist';
import {
  hasAbnormalResult,
  isAssessed,
} from '@footround/domain/notes/findings';
import { isStanding } from '@footround/domain/notes/locking';
import { defineQuery } from '../defineQuery.js';
import { treatments } from '../practice/treatments.js';
import { mentioning } from '../schema/notes.js';

const END_OF_TIME = '9999';

export const wholeCatalogue = db => treatments(db, { withArchived: true });

/** A patient's notes, newest first, each with the time of its visit. */
async function notesOf(
  db,
  patientId,
  { limit, offset = 0, before = END_OF_TIME, where = 'TRUE' },
) {
  const rows = await db.rows(
    `SELECT notes.data, start FROM appointments CROSS JOIN notes USING (id)
     WHERE appointments.patientId = ? AND start < ? AND ${where}
     ORDER BY start DESC LIMIT ? OFFSET ?`,
    [patientId, before, limit, offset],
  );
  return rows.map(row => ({ ...JSON.parse(row.data), visitAt: row.start }));
}

// `where` spares reading the notes that `wanted` could never accept.
async function latestBefore(db, visit, { where, wanted = () => true } = {}) {
  for (let offset = 0; ; offset++) {
    const search = { limit: 1, offset, before: visit.start, where };
    const [note = null] = await notesOf(db, visit.patientId, search);
    if (!note || (isStanding(note) && wanted(note))) {
      return note;
    }
  }
}

/** For pulses and for sensation, the last test as `{ at, abnormal }`, or null. */
async function lastTestResults(db, visit) {
  async function resultOf(test) {
    const note = await latestBefore(db, visit, {
      where: mentioning(test.key),
      wanted: ({ footFindings }) => isAssessed(footFindings, test),
    });
    const result = note && {
      at: note.visitAt,
      abnormal: hasAbnormalResult(note.footFindings, test),
    };
    return [test.key, result];
  }
  return Object.fromEntries(await Promise.all(TESTS.map(resultOf)));
}

/** A visit with its patient and its note, if it has one. Null with no such visit. */
export const visitNote = defineQuery(
  ['appointment', 'note', 'patient', 'treatment'],
  async (db, appointmentId) => {
    const visit = await db.get('appointment', appointmentId);
    if (!visit) {
      return null;
    }
    const [patient, note, catalogue, lastNote, lastTested] = await Promise.all([
      db.get('patient', visit.patientId),
      db.get('note', appointmentId),
      wholeCatalogue(db),
      latestBefore(db, visit),
      lastTestResults(db, visit),
    ]);
    return patient && { visit, patient, note, catalogue, lastNote, lastTested };
  },
);

export const noteById = defineQuery(['note'], (db, id) => db.get('note', id));

/** A patient's latest `notes`, and whether there are `more`. */
export const patientNotes = defineQuery(
  ['appointment', 'note', 'treatment'],
  async (db, { patientId, limit }) => {
    const found = await notesOf(db, patientId, { limit: limit + 1 });
    return {
      notes: found.slice(0, limit),
      more: found.length > limit,
      catalogue: await wholeCatalogue(db),
    };
  },
);

/** The text that lost to this note and has not been dealt with, oldest first. */
export const lostTexts = defineQuery(['conflict'], async (db, noteId) => {
  const conflicts = await db.records(
    `SELECT data FROM conflicts
     WHERE resolved = 0 AND recordId = ? AND kind = 'noteText' ORDER BY at`,
    [noteId],
  );
  return conflicts.map(({ id, lost }) => ({ id, fields: JSON.parse(lost) }));
});
