import { DAY_MS, MINUTE_MS } from '@footround/domain/days';
import { balanceOf } from '@footround/domain/invoices/balance';
import { ATTEMPT_MS, attemptRow, PAYABLE, UNDER_WAY } from './attempts.js';
import { GatewayError } from './GatewayError.js';
import { enterMoney } from './ledger.js';

const PAUSE_MS = { least: 10_000, most: 60 * MINUTE_MS };
// Well past any call's timeout: a refund still unknown by then never arrived.
const REFUND_ARRIVAL_MS = 5 * MINUTE_MS;

export const pendingRefunds = (db, attemptId) =>
  db('cardRefunds').where({ attemptId, state: 'pending' });

/** Often at first and then less so, and once more a day after an unpaid end. */
function nextCheck({ state, startedAt }, refund, now) {
  const abandoned = state === 'new' && now > startedAt + ATTEMPT_MS;
  if (refund || (UNDER_WAY.includes(state) && !abandoned)) {
    const pause = Math.round((now - (refund?.startedAt ?? startedAt)) / 10);
    return now + Math.min(Math.max(pause, PAUSE_MS.least), PAUSE_MS.most);
  }
  const lastLook = startedAt + DAY_MS;
  return state !== 'paid' && now < lastLook ? lastLook : null;
}

// Asking for a refund by its id is what makes the gateway ask its processor.
async function withPendingRefunds({ db, now }, gateway, attempt, found) {
  const refunds = new Map(found.refunds.map(refund => [refund.id, refund]));
  for (const { id, startedAt } of await pendingRefunds(db, attempt.id)) {
    const lost = now() > startedAt + REFUND_ARRIVAL_MS;
    const unknown = { id, state: lost ? 'lost' : 'pending' };
    refunds.set(id, (await gateway.retrieveRefund(id)) ?? unknown);
  }
  return { ...found, refunds: [...refunds.values()] };
}

function stateAfter(stored, found) {
  // A slow answer may be older than the one that brought the money.
  if (stored === 'paid') {
    return stored;
  }
  return found?.state ?? (UNDER_WAY.includes(stored) ? 'new' : stored);
}

const store = (services, attempt, found) =>
  services.records.write(attempt.practitionerId, async account => {
    const row = () => attemptRow(account.db, attempt);
    const invoice = await account.get('invoice', attempt.invoiceId);
    if (!invoice) {
      // Its retention has ended.
      await row().delete();
      return;
    }
    if (found?.state === 'paid') {
      if (found.currency !== invoice.currency) {
        throw new GatewayError('gateway_down', 'wrong currency');
      }
      await enterMoney(services, account, invoice, attempt, found);
    }
    const stored = await row().first();
    const state = stateAfter(stored.state, found);
    const refund = await pendingRefunds(account.db, attempt.id).first();
    const checkAt = nextCheck({ ...stored, state }, refund, services.now());
    await row().update({ state, checkAt });
  });

/**
 * Asks the gateway about an attempt and records what it says. The webhook, the
 * payer's return and the poll all come here, and may do so together. Resolves
 * to the gateway's payment, or null if it has none.
 */
export async function reconcile(services, gateway, attempt) {
  const payment = await gateway.retrieve(attempt.id);
  const found =
    payment && (await withPendingRefunds(services, gateway, attempt, payment));
  await store(services, attempt, found);
  return found;
}

/** Cancels an attempt. The payer may have been quicker, so it is read again. */
export async function withdraw(services, gateway, attempt) {
  await gateway.cancel(attempt.id);
  return reconcile(services, gateway, attempt);
}

/** Reconciles, and withdraws a card page that asks for what is no longer owed. */
export async function review(services, gateway, attempt) {
  const found = await reconcile(services, gateway, attempt);
  if (!PAYABLE.includes(found?.state)) {
    return found;
  }
  const account = services.records.read(attempt.practitionerId);
  const invoice = await account.get('invoice', attempt.invoiceId);
  const wanted =
    invoice &&
    balanceOf(invoice) === found.amountMinor &&
    services.now() < attempt.startedAt + ATTEMPT_MS &&
    !(await account.practice()).deletionRequestedAt;
  return wanted ? found : withdraw(services, gateway, attempt);
}
