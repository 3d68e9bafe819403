import { addDays, daysBetween } from '../days.js';

export const USUAL_RECALL_WEEKS = 6;

/** How many weeks this patient goes between visits. */
export const recallWeeksOf = patient =>
  patient.recallWeeks ?? USUAL_RECALL_WEEKS;

function likelihood(candidate, day) {
  const { lastDay, lastStatus } = candidate;
  if (!lastDay) {
    return { reason: 'new', day: null, distance: -1 };
  }
  const missed = lastStatus === 'cancelled' || lastStatus === 'no_show';
  const due = missed ? lastDay : addDays(lastDay, 7 * recallWeeksOf(candidate));
  return {
    reason: missed ? lastStatus : 'due',
    day: due,
    distance: Math.abs(daysBetween(due, day)),
  };
}

/**
 * Orders patients with nothing booked by how likely they are to want a visit on
 * `day`: those never seen, then those who missed one or fall due nearest to it.
 * Takes `{ id, recallWeeks, lastDay, lastStatus }`; gives `{ id, reason, day }`.
 */
export const likeliestToBook = (candidates, day) =>
  candidates
    .map(candidate => ({ id: candidate.id, ...likelihood(candidate, day) }))
    .sort((a, b) => a.distance - b.distance)
    .map(({ distance, ...likely }) => likely);
