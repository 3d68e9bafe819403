import { toInstant } from '../days.js';
import { note as noteSchema } from '../records/clinical.js';
import { RuleError } from '../RuleError.js';
import { treatmentNamesOf } from './treatments.js';

export const isLocked = note => note?.status === 'locked';

export const isEnteredInError = note =>
  note.addenda.some(addendum => addendum.enteredInError);

/** Only such a note is copied, or counts in the foot history. */
export const isStanding = note => isLocked(note) && !isEnteredInError(note);

/** A draft stays open even if another phone has since undone the visit's start. */
export const isWritable = (visit, note) =>
  note ? !isLocked(note) : visit.status === 'in_progress';

export const blankNote = ({ id, patientId }) => ({
  id,
  ...noteSchema.parse({ appointmentId: id, patientId }),
});

/** A draft as it is signed. The merge refuses one with a section missing. */
export function signNote(draft, { visit, patient, practice, catalogue, now }) {
  if (isLocked(draft)) {
    throw new RuleError('final', 'This note has already been locked.');
  }
  return {
    ...draft,
    status: 'locked',
    lockedAt: toInstant(now),
    signedBy: practice.regNumber
      ? `${practice.displayName} (${practice.regNumber})`
      : practice.displayName,
    visitAt: visit.start,
    footRisk: patient.footRisk,
    treatmentNames: treatmentNamesOf(draft, catalogue),
    copiedFindings: null,
  };
}

export function withAddendum(note, { text, enteredInError }, now) {
  if (!isLocked(note)) {
    throw new RuleError('not_locked', 'Only a locked note takes an addendum.');
  }
  const addendum = {
    text,
    at: toInstant(now),
    ...(enteredInError && { enteredInError }),
  };
  return { ...note, addenda: [...note.addenda, addendum] };
}
