import { dequal } from 'dequal';
import { hasContent, missingSections, SECTIONS } from '../../notes/sections.js';
import { RuleError } from '../../RuleError.js';

const WRITTEN_FIELDS = [
  ...SECTIONS.map(section => section.key),
  'footFindings',
  'treatmentsDone',
];

function unionOfAddenda(...lists) {
  const byKey = new Map();
  for (const addendum of lists.flat()) {
    const key = `${addendum.at} ${addendum.text}`;
    byKey.set(key, byKey.get(key) ?? addendum);
  }
  return [...byKey.keys()].sort().map(key => byKey.get(key));
}

const covers = (kept, lost) =>
  typeof lost === 'string' ? kept.includes(lost.trim()) : dequal(kept, lost);

function reportLostText(loser, winner, report) {
  const lost = WRITTEN_FIELDS.filter(
    key => hasContent(loser[key]) && !covers(winner[key], loser[key]),
  );
  if (lost.length) {
    report('noteText', Object.fromEntries(lost.map(key => [key, loser[key]])));
  }
}

function signed(note, stamp) {
  const missing = missingSections(note);
  if (missing.length) {
    const titles = missing.map(section => section.title).join(', ');
    throw new RuleError('incomplete_note', `Fill in ${titles} before locking`);
  }
  return { ...note, lockedAt: note.lockedAt ?? stamp };
}

export function mergeNote(merge) {
  const { current, incoming, newer } = merge;
  if (incoming.appointmentId !== incoming.id) {
    throw new RuleError('invalid', 'id: A note takes its appointment’s id');
  }

  const locks = incoming.status === 'locked';
  const wins = current?.status !== 'locked' && (locks || newer);
  const [winner, loser] = wins
    ? [locks ? signed(incoming, merge.stamp) : incoming, current]
    : [current, incoming];
  if (current && (locks ? merge.unaware : merge.concurrent)) {
    reportLostText(loser, winner, merge.report);
  }
  const addenda = unionOfAddenda(current?.addenda ?? [], incoming.addenda);
  return { ...winner, addenda };
}
