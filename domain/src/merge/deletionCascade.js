// Deleting a patient cascades to their future visits, which are cancelled.
import { toInstant } from '../days.js';

export const CANCELLED_BY_DELETION = {
  status: 'cancelled',
  cancelReason: 'Patient deleted',
};

export const isCancelledByDeletion = visit =>
  visit?.status === CANCELLED_BY_DELETION.status &&
  visit.cancelReason === CANCELLED_BY_DELETION.cancelReason;

export function cancelFutureVisits(set, patientId, now) {
  for (const visit of set.where('appointment', 'patientId', patientId)) {
    if (visit.status === 'booked' && visit.start > toInstant(now)) {
      set.amend('appointment', visit.id, CANCELLED_BY_DELETION);
    }
  }
}

/**
 * Reverts the cancellations that this batch applied for a deletion of
 * `patientId` that was rejected or superseded.
 */
export function revertCancellations(set, patientId) {
  for (const visit of set.where('appointment', 'patientId', patientId)) {
    if (isCancelledByDeletion(visit)) {
      const previous = set.original('appointment', visit.id)?.data;
      set.amend('appointment', visit.id, {
        status: previous?.status ?? 'booked',
        cancelReason: previous?.cancelReason ?? null,
      });
    }
  }
}
