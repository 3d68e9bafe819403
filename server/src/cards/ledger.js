// Turns what the gateway reports into Payment records.
import { toInstant } from '@footround/domain/days';
import { lateness } from '@footround/domain/invoices/cards';

// A record's id follows from the gateway's, so however often and by whichever
// instance the money is reported, it is one record.
const recordIdOf = (keys, providerRef) =>
  keys.uuid('card payment', [providerRef]);

async function enter({ keys, now }, account, { at, ...fields }) {
  const id = recordIdOf(keys, fields.providerRef);
  if (await account.get('payment', id)) {
    return;
  }
  const data = { ...fields, method: 'card', at: toInstant(at ?? now()) };
  const [result] = await account.merge(
    [{ type: 'payment', id, updatedAt: toInstant(now()), data }],
    { fromGateway: true },
  );
  if (result.status === 'rejected') {
    // Undoes the transaction, so the attempt stays due and is tried again.
    throw Object.assign(new Error(result.reason), { code: result.code });
  }
}

/** Records a paid attempt, and those of its refunds that have succeeded. */
export async function enterMoney(services, account, invoice, attempt, found) {
  await enter(services, account, {
    invoiceId: invoice.id,
    providerRef: attempt.id,
    amountMinor: found.receivedMinor,
    at: found.at,
    late: lateness(invoice, found.receivedMinor),
  });

  for (const { id, state, amountMinor, at } of found.refunds) {
    const asked = () =>
      account.db('cardRefunds').where({ id, attemptId: attempt.id });
    if (state === 'succeeded') {
      // One made in the gateway's own dashboard has no row here.
      const row = await asked().first('reason');
      await enter(services, account, {
        invoiceId: invoice.id,
        providerRef: id,
        amountMinor: -amountMinor,
        at,
        reversesId: recordIdOf(services.keys, attempt.id),
        reason: JSON.parse(row?.reason ?? null),
      });
    }
    if (state !== 'pending') {
      await asked().update({ state, reason: null });
    }
  }
}
