import { lastTested } from '@footround/domain/notes/history';
import { isStanding } from '@footround/domain/notes/locking';
import { defineQuery } from '../defineQuery.js';
import { treatments } from '../practice/treatments.js';

// Two years of routine visits, which takes in the last annual check.
const VISITS_LOOKED_BACK = 18;
const END_OF_TIME = '9999';

export const wholeCatalogue = db => treatments(db, { withArchived: true });

/** A patient's notes, newest first, each with the time of its visit. */
async function notesOf(db, patientId, limit, before = END_OF_TIME) {
  const rows = await db.rows(
    `SELECT notes.data, start FROM appointments CROSS JOIN notes USING (id)
     WHERE appointments.patientId = ? AND start < ?
     ORDER BY start DESC LIMIT ?`,
    [patientId, before, limit],
  );
  return rows.map(row => ({ ...JSON.parse(row.data), visitAt: row.start }));
}

/** A visit with its patient and its note, if it has one. Null with no such visit. */
export const visitNote = defineQuery(
  ['appointment', 'note', 'patient', 'treatment'],
  async (db, appointmentId) => {
    const visit = await db.get('appointment', appointmentId);
    const patient = await db.get('patient', visit?.patientId);
    if (!patient) {
      return null;
    }
    const earlier = (
      await notesOf(db, patient.id, VISITS_LOOKED_BACK, visit.start)
    ).filter(isStanding);
    return {
      visit,
      patient,
      note: await db.get('note', appointmentId),
      catalogue: await wholeCatalogue(db),
      lastNote: earlier[0] ?? null,
      lastTested: lastTested(earlier),
    };
  },
);

export const noteById = defineQuery(['note'], (db, id) => db.get('note', id));

/** A patient's latest `notes`, and whether there are `more`. */
export const patientNotes = defineQuery(
  ['appointment', 'note', 'treatment'],
  async (db, { patientId, limit }) => {
    const found = await notesOf(db, patientId, limit + 1);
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
