// Two phones with no signal can each invoice one visit, or record one payment.
// Both are kept, since either may be right, and the practitioner is told.
import { balanceOf } from '../invoices/balance.js';
import { stands, twinAmong } from '../invoices/twins.js';

// What a phone puts back after a restore was reported the first time.
const firstSent = (writes, type) =>
  writes.filter(write => write.type === type && write.base !== write.updatedAt);

const oneOfEach = (records, keyOf) => [
  ...new Map(records.map(record => [keyOf(record), record])).values(),
];

function invoicedTwice(set, writes) {
  const doubled = firstSent(writes, 'invoice')
    .filter(({ id }) => !stands(set.original('invoice', id)?.data))
    .flatMap(({ id }) => set.data('invoice', id) ?? [])
    .filter(invoice =>
      twinAmong(set.where('invoice', 'patientId', invoice.patientId), invoice),
    );
  return oneOfEach(doubled, each => each.appointmentId ?? each.correctsId);
}

function paidTwice(set, writes) {
  const writerOf = (type, id) => set.record(type, id).meta?.device;

  // One phone alone knows when it takes too much.
  function crossed({ id, invoiceId }) {
    const writers = set
      .where('payment', 'invoiceId', invoiceId)
      .map(payment => writerOf('payment', payment.id));
    if (set.data('invoice', invoiceId).status === 'void') {
      writers.push(writerOf('invoice', invoiceId));
    }
    return writers.some(writer => writer !== writerOf('payment', id));
  }

  const invoiceOf = payment => set.data('invoice', payment.invoiceId);
  const surplus = firstSent(writes, 'payment')
    .filter(({ id }) => !set.original('payment', id))
    .map(({ id }) => set.data('payment', id))
    .filter(payment => payment.amountMinor > 0 && !payment.releasedById)
    .filter(payment => balanceOf(invoiceOf(payment)) < 0 && crossed(payment));
  return oneOfEach(surplus, each => each.invoiceId).map(invoiceOf);
}

/** Calls `report(invoiceId, kind)` for each double that these writes made. */
export function reportDoubles(set, writes, report) {
  invoicedTwice(set, writes).forEach(({ id }) => report(id, 'invoicedTwice'));
  paidTwice(set, writes).forEach(({ id }) => report(id, 'paidTwice'));
}
