// Fields that follow from other records. Phone and server both work them out,
// so they never queue a write of their own.
import { isUnpaid, settlement } from '../invoices/balance.js';
import { cancelFutureVisits } from './deletionCascade.js';
import { stampAfter } from './standing.js';

const STANDING = { paid: 0, issued: 0, draft: 1 };

function linkInvoice(set, visitId) {
  const [invoice] = set
    .where('invoice', 'appointmentId', visitId)
    .filter(each => each.status !== 'void')
    .sort(
      (a, b) =>
        STANDING[a.status] - STANDING[b.status] || (a.id < b.id ? -1 : 1),
    );
  set.amend('appointment', visitId, { invoiceId: invoice?.id ?? null });
}

function followNote(set, { type, id }) {
  const visit = set.data('appointment', id);
  const note = set.data('note', id);
  if (visit && (note || type === 'note')) {
    set.amend('appointment', id, {
      noteId: note ? id : null,
      ...(note?.status === 'locked' && {
        status: 'completed',
        cancelReason: null,
        start: note.visitAt ?? visit.start,
      }),
    });
  }
}

/** Undoes a deletion, as a new version that an old copy cannot overrule. */
export function bringBack(set, patientId) {
  const record = set.record('patient', patientId);
  if (set.data('patient', patientId)?.archived) {
    const updatedAt = stampAfter(record, 0);
    const back = { archived: false, archivedAt: null, updatedAt };
    set.put({ ...record, updatedAt, data: { ...record.data, ...back } });
  }
}

// The live records of one type that these writes are, or point at.
function touched(set, writes, type, field) {
  const ids = writes.flatMap(write => [
    write.type === type && write.id,
    write.data?.[field],
    set.data(write.type, write.id)?.[field],
    set.original(write.type, write.id)?.data?.[field],
  ]);
  return [...new Set(ids)].filter(id => set.data(type, id));
}

const among = (writes, ...types) =>
  writes.filter(write => types.includes(write.type));

const touchedInvoices = (set, writes) =>
  touched(set, among(writes, 'invoice', 'payment'), 'invoice', 'invoiceId');

const invoicedVisits = (set, writes) =>
  touched(set, among(writes, 'invoice'), 'appointment', 'appointmentId');

/** Brings up to date the balances and visits that these writes bear on. */
export function deriveFrom(set, writes) {
  for (const id of touchedInvoices(set, writes)) {
    const payments = set.where('payment', 'invoiceId', id);
    set.amend('invoice', id, settlement(set.data('invoice', id), payments));
  }
  // Between two pages of a pull, a phone can hold a visit without its note or
  // invoice. So only a write to one of those may undo the visit's link to it.
  among(writes, 'appointment', 'note').forEach(write => followNote(set, write));
  invoicedVisits(set, writes).forEach(id => linkInvoice(set, id));
}

/** A phone may have derived these from half a pull, so it gets the server's. */
export function resendDerived(set, writes) {
  const fromPhones = writes.filter(write => write.origin);
  touchedInvoices(set, fromPhones).forEach(id => set.resend('invoice', id));
  invoicedVisits(set, fromPhones).forEach(id => set.resend('appointment', id));
}

/**
 * A deleted patient owes nothing and has no visit ahead. Only the server sees
 * to this: a phone could not take it back if the deletion were refused.
 */
export function settleDeletions(set, writes, now) {
  for (const id of touchedInvoices(set, writes)) {
    const invoice = set.data('invoice', id);
    if (isUnpaid(invoice)) {
      bringBack(set, invoice.patientId);
    }
  }
  const booking = among(writes, 'patient', 'appointment');
  for (const id of touched(set, booking, 'patient', 'patientId')) {
    if (set.data('patient', id).archived) {
      cancelFutureVisits(set, id, now);
    }
  }
}
