import { localClock } from '../days.js';
import { RuleError } from '../RuleError.js';
import { byStart, overlap, visitSpan } from './times.js';

/** No two visits that hold their slots may overlap. */
export const holdsSlot = ({ status }) =>
  status === 'booked' || status === 'in_progress';

/** The practitioner was, or will be, at this visit. */
export const isAttended = visit =>
  holdsSlot(visit) || visit.status === 'completed';

/** The earliest other visit that this one would overlap, or null. */
export function findClash(visit, visits) {
  const span = visitSpan(visit);
  const clashes = visits.filter(
    other =>
      other.id !== visit.id &&
      holdsSlot(other) &&
      overlap(span, visitSpan(other)),
  );
  return clashes.sort(byStart)[0] ?? null;
}

export const clashMessage = clash =>
  `Clashes with ${localClock(clash.start)} visit`;

export function assertNoClash(visit, visits) {
  const clash = findClash(visit, visits);
  if (clash) {
    throw new RuleError('clash', clashMessage(clash), { start: visit.start });
  }
}
