export const sumOf = payments =>
  payments.reduce((sum, payment) => sum + payment.amountMinor, 0);

/** The two fields of an invoice that follow from its payments. */
export function settlement(invoice, payments) {
  const paidMinor = sumOf(payments);
  if (invoice.status === 'draft' || invoice.status === 'void') {
    return { paidMinor, status: invoice.status };
  }
  const status = paidMinor >= invoice.totalMinor ? 'paid' : 'issued';
  return { paidMinor, status };
}

/** What the payer still owes. Negative where money is owed back to them. */
export const balanceOf = invoice =>
  (invoice.status === 'void' ? 0 : invoice.totalMinor) - invoice.paidMinor;

/** What is owed back, and is not already on its way to a card. */
export const toGiveBack = invoice =>
  Math.max(-balanceOf(invoice) - invoice.refundingMinor, 0);

export const isUnpaid = invoice => invoice.status === 'issued';

export const isOverdue = (invoice, today) =>
  isUnpaid(invoice) && today > invoice.dueAt;

/** How much of a payment has not been reversed yet. */
export const reversibleMinor = (payment, payments) =>
  payment.amountMinor +
  sumOf(payments.filter(other => other.reversesId === payment.id));
