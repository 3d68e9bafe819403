import { dequal } from 'dequal';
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
