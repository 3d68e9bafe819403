// Turns what the gateway reports into the practice's records.
import { randomUUID } from 'node:crypto';
import { toInstant } from '@footround/domain/days';
import { sumOf } from '@footround/domain/invoices/balance';
import { lateness } from '@footround/domain/invoices/cards';

async function save({ now }, account, type, id, { at, ...fields }) {
  const data = { ...fields, at: toInstant(at ?? now()) };
  const [result] = await account.merge(
    [{ type, id, updatedAt: toInstant(now()), data }],
    { fromGateway: true },
  );
  if (result.status === 'rejected') {
    // Undoes the transaction, so the attempt stays due and is tried again.
    throw Object.assign(new Error(result.reason), { code: result.code });
  }
}

// A record's id follows from the gateway's, so however often and by whichever
// instance the money is reported, it is one record.
async function enterOnce(services, account, fields) {
  const id = services.keys.uuid('card payment', [fields.providerRef]);
  if (!(await account.get('payment', id))) {
    await save(services, account, 'payment', id, { ...fields, method: 'card' });
  }
  return id;
}

async function enterRefund(services, account, invoice, reversesId, refund) {
  const { id, state, amountMinor, at } = refund;
  const { db, practitionerId } = account;
  const row = () => db('cardRefunds').where({ practitionerId, id });
  // One made in the gateway's own dashboard has no row here.
  const asked = await row().first();
  if (state === 'succeeded') {
    await enterOnce(services, account, {
      invoiceId: invoice.id,
      providerRef: id,
      amountMinor: -amountMinor,
      at,
      reversesId,
      reversalKind: 'refund',
      reason: JSON.parse(asked?.reason ?? null),
    });
  } else if (asked?.state === 'pending') {
    // The practitioner was last told that it was on its way.
    await save(services, account, 'conflict', randomUUID(), {
      kind: 'refundFailed',
      patientId: invoice.patientId,
      recordId: invoice.id,
      lost: JSON.stringify({ amountMinor: asked.amountMinor }),
    });
  }
  await row().update({ state, reason: null });
}

/** Records a paid attempt, and those of its refunds that have ended. */
export async function enterMoney(services, account, invoice, attempt, found) {
  const paymentId = await enterOnce(services, account, {
    invoiceId: invoice.id,
    providerRef: attempt.id,
    amountMinor: found.receivedMinor,
    at: found.at,
    late: lateness(invoice, found.receivedMinor),
  });
  for (const refund of found.refunds) {
    if (refund.state !== 'pending') {
      await enterRefund(services, account, invoice, paymentId, refund);
    }
  }
  await enterRefunding(account, invoice.id);
}

/** Puts on an invoice how much is on its way back to cards, for phones to show. */
export async function enterRefunding(account, invoiceId) {
  const { db, practitionerId } = account;
  const attempts = db('cardAttempts').where({ practitionerId, invoiceId });
  const refunds = await db('cardRefunds')
    .where({ state: 'pending' })
    .whereIn('attemptId', attempts.select('id'));
  await account.amend('invoice', invoiceId, { refundingMinor: sumOf(refunds) });
}
