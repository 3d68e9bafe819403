// Two phones with no signal can each invoice one visit, or record one payment.
// Both are kept, since either may be right, and the practitioner is told.
import { balanceOf } from '../invoices/balance.js';
import { stands, twinAmong } from '../invoices/twins.js';

// What a phone puts back after a restore was reported the first time.
const firstSent = (writes, type) =>
  writes.filter(write => write.type === type && write.base !== write.updatedAt);

function invoicedTwice(set, writes) {
  const doubled = firstSent(writes, 'invoice')
    .filter(({ id }) => !stands(set.original('invoice', id)?.data))
    .flatMap(({ id }) => set.data('invoice', id) ?? [])
    .filter(invoice =>
      twinAmong(set.where('invoice', 'patientId', invoice.patientId), invoice),
    );
  const byWork = doubled.map(each => [
    each.appointmentId ?? each.correctsId,
    each,
  ]);
  return [...new Map(byWork).values()];
}

// One phone alone knows when it takes too much.
function hasTwoWriters(set, { id, status }) {
  const writerOf = (type, recordId) => set.record(type, recordId).meta?.device;
  const writers = set
    .where('payment', 'invoiceId', id)
    .map(payment => writerOf('payment', payment.id));
  if (status === 'void') {
    writers.push(writerOf('invoice', id));
  }
  return new Set(writers).size > 1;
}

function paidTwice(set, writes) {
  const newlyPaid = firstSent(writes, 'payment')
    .filter(({ id }) => !set.original('payment', id))
    .map(({ id }) => set.data('payment', id))
    .filter(payment => payment.amountMinor > 0 && !payment.releasedById)
    .map(payment => payment.invoiceId);
  const voidedUnaware = firstSent(writes, 'invoice')
    .filter(({ id }) => stands(set.original('invoice', id)?.data))
    .filter(({ data }) => data?.status === 'void')
    .filter(
      ({ id, data }) => data.paidMinor < set.data('invoice', id).paidMinor,
    )
    .map(({ id }) => id);
  return [...new Set([...newlyPaid, ...voidedUnaware])]
    .map(id => set.data('invoice', id))
    .filter(invoice => balanceOf(invoice) < 0 && hasTwoWriters(set, invoice));
}

/** Calls `report(invoiceId, kind)` for each double that these writes made. */
export function reportDoubles(set, writes, report) {
  invoicedTwice(set, writes).forEach(({ id }) => report(id, 'invoicedTwice'));
  paidTwice(set, writes).forEach(({ id }) => report(id, 'paidTwice'));
}
