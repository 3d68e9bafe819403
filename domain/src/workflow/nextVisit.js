import { MINUTE_MS } from '../days.js';
import { holdsSlot } from '../diary/clashes.js';
import { visitSpan } from '../diary/times.js';
import { MINUTES_LATE, USUAL_MINUTES_LATE } from '../messages/compose.js';

/** For this long after a visit should have ended, the practitioner is only late. */
export const LATE_GRACE_MIN = 30;

const wasStarted = ({ status }) =>
  status === 'in_progress' || status === 'completed';

/**
 * The one to lead with, of a day's visits in time order, or null. A visit that
 * was passed over or is long gone leads only when nothing else is left.
 */
export function nextVisitOf(visits, now) {
  const reached = Math.max(visits.map(wasStarted).lastIndexOf(true), 0);
  const isAhead = visit =>
    holdsSlot(visit) && visitSpan(visit).to + LATE_GRACE_MIN * MINUTE_MS > now;
  return visits.slice(reached).find(isAhead) ?? visits.find(holdsSlot) ?? null;
}

/** Whole minutes until a visit starts. Negative once it is late. */
export const minutesUntil = ({ start }, now) =>
  Math.ceil((Date.parse(start) - now) / MINUTE_MS);

/** How late to say first, so that the time promised has not passed already. */
export function likelyMinutesLate(visit, now) {
  const least = Math.max(USUAL_MINUTES_LATE, 5 - minutesUntil(visit, now));
  return MINUTES_LATE.find(each => each >= least) ?? Math.ceil(least / 15) * 15;
}
