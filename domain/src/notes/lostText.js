import { dequal } from 'dequal';
import { combineFeet } from './findings.js';
import { isLocked } from './locking.js';
import { withWording } from './phrases.js';
import { hasContent, SECTIONS } from './sections.js';

const WRITTEN_FIELDS = [
  ...SECTIONS.map(section => section.key),
  'footFindings',
  'treatmentsDone',
];

const covers = (kept, lost) =>
  typeof lost === 'string' ? kept.includes(lost.trim()) : dequal(kept, lost);

/** The fields that one version of a note wrote and the winner lacks, or null. */
export function lostText(loser, winner) {
  const lost = WRITTEN_FIELDS.filter(
    key => hasContent(loser[key]) && !covers(winner[key], loser[key]),
  );
  return lost.length
    ? Object.fromEntries(lost.map(key => [key, loser[key]]))
    : null;
}

/**
 * What is lost by laying `edits` over a note that may have moved on from their
 * `bases`: the edits if it is locked, or else what they overwrite unseen.
 */
export function lostByEditing(note, { edits, bases }) {
  if (isLocked(note)) {
    return lostText(edits, note);
  }
  const unseen = Object.keys(edits)
    .filter(key => !dequal(note[key], bases[key]))
    .map(key => [key, note[key]]);
  return lostText(Object.fromEntries(unseen), edits);
}

/** A draft's written fields with lost text put back. Nothing is replaced. */
export const restoreLostText = (draft, lost) => ({
  ...withWording(draft, lost),
  footFindings: combineFeet(draft.footFindings, lost.footFindings),
  treatmentsDone: [
    ...new Set([...draft.treatmentsDone, ...(lost.treatmentsDone ?? [])]),
  ],
});
