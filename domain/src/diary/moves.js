// What can be done to a visit in each status. Only locking its note completes
// it, which the merge sees to.
import { RuleError } from '../RuleError.js';

const MOVES = {
  edit: { from: ['booked'], to: 'booked', done: 'changed' },
  start: { from: ['booked'], to: 'in_progress', done: 'started' },
  moveToNow: { from: ['in_progress'], to: 'in_progress', done: 'moved' },
  cancel: { from: ['booked'], to: 'cancelled', done: 'cancelled' },
  noShow: { from: ['booked'], to: 'no_show', done: 'marked as a no-show' },
  backToBooked: {
    from: ['in_progress', 'no_show'],
    to: 'booked',
    done: 'put back to booked',
  },
};

const STATES = {
  booked: 'is booked',
  in_progress: 'has been started',
  completed: 'is completed',
  cancelled: 'was cancelled',
  no_show: 'was a no-show',
};

export const canMove = (visit, move) => MOVES[move].from.includes(visit.status);

/** The status that a move leads to. Throws if the visit cannot make it. */
export function statusAfter(visit, move) {
  const { to, done } = MOVES[move];
  if (!canMove(visit, move)) {
    throw new RuleError(
      'wrong_status',
      `This visit ${STATES[visit.status]}, so it cannot be ${done}.`,
    );
  }
  return to;
}

export function assertConsentToTreat(patient) {
  if (!patient.consentTreatment) {
    throw new RuleError(
      'no_consent',
      'Record consent to treatment before starting the visit.',
    );
  }
}
