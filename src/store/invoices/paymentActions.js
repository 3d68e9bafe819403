import { localDay, toInstant } from '@footround/domain/days';
import { heldByHand, reversalOf } from '@footround/domain/invoices/heldMoney';
import { TENDERS } from '@footround/domain/invoices/tenders';
import { RuleError } from '@footround/domain/RuleError';
import { toDate } from '../../utils/dates.js';
import { resolveMendedDoubles } from './doubles.js';
import { mustGet, paymentsOf } from './lookups.js';

const dated = (now, day = localDay(now)) => ({
  at: toInstant(day === localDay(now) ? now : toDate(day)),
  takenOn: day,
});

const savePayment = (tx, payment) =>
  tx.save('payment', { ...payment, recordedAt: toInstant(tx.now()) });

async function payableInvoice(tx, invoiceId) {
  const invoice = await mustGet(tx, 'invoice', invoiceId);
  if (invoice.status === 'void') {
    throw new RuleError(
      'final',
      `${invoice.number} is void and can’t be paid.`,
    );
  }
  return invoice;
}

/** Records money taken on a `day`, or now. The same `id` twice counts once. */
export async function recordPayment(tx, { id, invoiceId, ...taken }) {
  await payableInvoice(tx, invoiceId);
  const { method, via } = TENDERS[taken.tender];
  return (
    (await tx.get('payment', id)) ??
    savePayment(tx, {
      id,
      invoiceId,
      amountMinor: taken.amountMinor,
      method,
      via,
      ...dated(tx.now(), taken.day),
    })
  );
}

/** Takes back `amountMinor` of a payment, as a `kind` of 'refund' or 'mistake'. */
export async function reversePayment(tx, { id, paymentId, day, ...details }) {
  const payment = await mustGet(tx, 'payment', paymentId);
  const reversal = reversalOf(payment, { ...details, ...dated(tx.now(), day) });
  const saved =
    (await tx.get('payment', id)) ??
    (await savePayment(tx, { id, ...reversal }));
  await resolveMendedDoubles(tx, [payment.invoiceId]);
  return saved;
}

/** Reverses all that an invoice holds, online cards apart. Gives the reversals. */
export async function releaseMoney(tx, { invoiceId, kind, reason }) {
  const reversals = [];
  for (const held of heldByHand(await paymentsOf(tx, invoiceId))) {
    const { id: paymentId, amountMinor } = held;
    reversals.push(
      await reversePayment(tx, { paymentId, amountMinor, kind, reason }),
    );
  }
  return reversals;
}

/** Moves money between invoices on its own dates, so takings count it once. */
export async function moveMoney(tx, { fromId, toId }) {
  const from = await mustGet(tx, 'invoice', fromId);
  const to = await payableInvoice(tx, toId);
  const reversals = await releaseMoney(tx, {
    invoiceId: from.id,
    kind: 'moved',
    // Not by number: the copy's may yet change, and a payment never does.
    reason: 'Moved to the corrected invoice',
  });
  for (const { id, amountMinor, method, via, at, takenOn } of reversals) {
    await savePayment(tx, {
      invoiceId: to.id,
      amountMinor: -amountMinor,
      method,
      via,
      at,
      takenOn,
      releasedById: id,
    });
  }
}
