import { randomUUID } from 'node:crypto';
import { reversibleMinor, sumOf } from '@footround/domain/invoices/balance';
import { checkPaidByCard, checkRefund } from '@footround/domain/invoices/cards';
import { HttpError } from '../http/HttpError.js';
import { gatewayOf } from './accounts.js';
import { attemptRow } from './attempts.js';
import { ifGatewayFails } from './GatewayError.js';
import { gatewayId } from './hyperswitch.js';
import { enterRefunding } from './ledger.js';
import { pendingRefunds, reconcile } from './reconcile.js';

const REFUSALS = {
  not_found: [404, 'There is no such payment.'],
  cards_off: [
    409,
    'To refund a card, connect your gateway account in Settings, under Card payments.',
  ],
  other_merchant: [
    409,
    'This was paid into another gateway account than the one connected now. Connect that one to refund it.',
  ],
  refund_differs: [
    409,
    'This refund was already asked for with another amount. Check the invoice’s payments before refunding more.',
  ],
  refund_failed: [
    422,
    'The gateway couldn’t refund this card, and no money went back. Its dashboard will say why.',
  ],
  refund_unconfirmed: [
    503,
    'The gateway didn’t confirm the refund. If it went through, it will show on the invoice within ten minutes.',
  ],
};

function refusal(code, cause) {
  const [status, message] = REFUSALS[code];
  return new HttpError(status, code, message, { cause });
}

const refundRow = (db, id) => db('cardRefunds').where({ id });

/** Sets the money aside before the gateway is called, under the account's lock. */
const reserve = ({ records, now }, practitionerId, payment, id, asked) =>
  records.write(practitionerId, async account => {
    const { db } = account;
    const earlier = await refundRow(db, id).first();
    if (earlier && earlier.state !== 'lost') {
      return earlier;
    }
    const { invoiceId, providerRef: attemptId } = payment;
    const { currency } = await account.get('invoice', invoiceId);
    const payments = await account.where('payment', 'invoiceId', invoiceId);
    const leftMinor =
      reversibleMinor(payment, payments) -
      sumOf(await pendingRefunds(db, attemptId));
    const amountMinor = asked.amountMinor ?? leftMinor;
    checkRefund({ payment, leftMinor, amountMinor, currency });

    const refund = {
      id,
      practitionerId,
      attemptId,
      amountMinor,
      state: 'pending',
      reason: JSON.stringify(asked.reason),
      startedAt: now(),
    };
    await db('cardRefunds').insert(refund).onConflict('id').merge();
    await attemptRow(db, { practitionerId, id: attemptId }).update({
      checkAt: now(),
    });
    await enterRefunding(account, invoiceId);
    return refund;
  });

async function send({ db }, gateway, { id, attemptId, amountMinor }) {
  const setAside = () => refundRow(db, id).where({ state: 'pending' });
  try {
    const sent = await gateway.refund({
      id,
      paymentId: attemptId,
      amountMinor,
    });
    if (sent.state === 'failed') {
      await setAside().update({ state: sent.state, reason: null });
    }
  } catch (error) {
    if (error.code === 'gateway_down') {
      // It may have gone through, so it stays set aside for the poll to settle.
      throw refusal('refund_unconfirmed', error.cause);
    }
    // A repeat is refused too, and not always as a repeat.
    if (!(await gateway.retrieveRefund(id))) {
      await setAside().delete();
      throw error;
    }
  }
}

/** Sends card money back. Resolves to succeeded, or pending for the poll to finish. */
export async function refundPayment(
  services,
  practitionerId,
  paymentId,
  asked,
) {
  const { db, keys, logger, records } = services;
  const payment = await records.read(practitionerId).get('payment', paymentId);
  if (!payment) {
    throw refusal('not_found');
  }
  checkPaidByCard(payment);
  const gateway = await gatewayOf(services, practitionerId);
  if (!gateway) {
    throw refusal('cards_off');
  }

  const { providerRef, invoiceId } = payment;
  const attempt = { practitionerId, id: providerRef, invoiceId };
  // Some of it may have been refunded in the gateway's own dashboard.
  if (!(await reconcile(services, gateway, attempt))) {
    throw refusal('other_merchant');
  }

  const id = gatewayId(keys, 'ref', [providerRef, asked.id ?? randomUUID()]);
  const refund = await reserve(services, practitionerId, payment, id, asked);
  if (refund.amountMinor !== (asked.amountMinor ?? refund.amountMinor)) {
    throw refusal('refund_differs');
  }
  if (refund.state === 'pending') {
    await send(services, gateway, refund);
    await reconcile(services, gateway, attempt).catch(ifGatewayFails(logger));
  }
  const { state } = (await refundRow(db, id).first()) ?? {};
  if (!['succeeded', 'pending'].includes(state)) {
    throw refusal('refund_failed');
  }
  return state;
}
