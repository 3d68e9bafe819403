// Deleting a patient cascades to their future visits, which are cancelled.
import { dequal } from 'dequal';
import { toInstant } from '../days.js';
import { standingOf } from './standing.js';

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

function revertCancellation(set, write, context) {
  const original = set.original('appointment', write.id);
  if (!original?.data) {
    set.amend('appointment', write.id, {
      status: 'booked',
      cancelReason: null,
    });
    return;
  }

  const { data, meta } = set.record('appointment', write.id);
  const { status, cancelReason } = original.data;
  // Other writes in this batch may have changed the two derived fields.
  const originalData = {
    ...original.data,
    noteId: data.noteId,
    invoiceId: data.invoiceId,
  };
  const hasOtherEdits = !dequal(
    { ...data, status, cancelReason },
    originalData,
  );
  if (hasOtherEdits && standingOf(write, original, context).sawStored) {
    set.amend('appointment', write.id, { status, cancelReason });
    return;
  }
  // Restores `updatedAt` too, so that `write` cannot override another phone's edit.
  set.put({
    ...original,
    data: originalData,
    meta: { ...original.meta, seen: meta.seen },
  });
}

/**
 * Reverts the cancellations among `writes` that belong to a rejected or
 * superseded deletion of `patientId`.
 */
export function revertCancellations(set, writes, patientId, context) {
  for (const write of writes.filter(({ type }) => type === 'appointment')) {
    const visit = set.data('appointment', write.id);
    if (isCancelledByDeletion(visit) && visit.patientId === patientId) {
      revertCancellation(set, write, context);
    }
  }
}
