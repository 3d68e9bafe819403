import { lostText } from '../../notes/lostText.js';
import { missingSections } from '../../notes/sections.js';
import { RuleError } from '../../RuleError.js';

function unionOfAddenda(...lists) {
  const byKey = new Map();
  for (const addendum of lists.flat()) {
    const key = `${addendum.at} ${addendum.text}`;
    byKey.set(key, byKey.get(key) ?? addendum);
  }
  return [...byKey.keys()].sort().map(key => byKey.get(key));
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
  const contested = current && (locks ? merge.unaware : merge.concurrent);
  const lost = contested && lostText(loser, winner);
  if (lost) {
    merge.report('noteText', lost);
  }
  const addenda = unionOfAddenda(current?.addenda ?? [], incoming.addenda);
  return { ...winner, addenda };
}
