import { toInstant } from '@footround/domain/days';
import {
  blankNote,
  isLocked,
  signNote,
  withAddendum,
} from '@footround/domain/notes/locking';
import { lostByEditing } from '@footround/domain/notes/lostText';
import { storedVisit } from '../diary/reads.js';
import { resolveConflict } from '../practice/conflicts.js';
import { wholeCatalogue } from './notes.js';

async function noteAndVisit(tx, id) {
  const visit = await storedVisit(tx, id);
  return { visit, note: (await tx.get('note', id)) ?? blankNote(visit) };
}

/**
 * Lays `edits` over a visit's draft. `bases` holds what each edited field was
 * beforehand. If another phone has changed or locked the note since, whichever
 * text loses is kept as a conflict.
 */
export async function saveDraft(tx, { id, edits, bases }) {
  const { note } = await noteAndVisit(tx, id);
  const lost = lostByEditing(note, { edits, bases });
  if (lost) {
    await tx.save('conflict', {
      kind: 'noteText',
      patientId: note.patientId,
      recordId: id,
      lost: JSON.stringify(lost),
      at: toInstant(tx.now()),
    });
  }
  return isLocked(note) ? note : tx.save('note', { ...note, ...edits });
}

/** Signs and locks a visit's saved draft, which completes the visit. */
export async function lockNote(tx, id) {
  const { note, visit } = await noteAndVisit(tx, id);
  return tx.save(
    'note',
    signNote(note, {
      visit,
      patient: await tx.get('patient', visit.patientId),
      practice: await tx.practice(),
      catalogue: await wholeCatalogue(tx),
      now: tx.now(),
    }),
  );
}

/** `conflictId` names the lost text that this addendum takes in, if any. */
export async function addAddendum(tx, { noteId, conflictId, ...addendum }) {
  const { note } = await noteAndVisit(tx, noteId);
  if (conflictId) {
    await resolveConflict(tx, conflictId);
  }
  return tx.save('note', withAddendum(note, addendum, tx.now()));
}
