// The payer's two steps. Each resolves to the `cardPage` to send them to, with
// its `attemptId`, or to the `outcome` for a page to explain, if there is one.
import { setTimeout as sleep } from 'node:timers/promises';
import { balanceOf, isUnpaid } from '@footround/domain/invoices/balance';
import { gatewayOf, noteProblem } from './accounts.js';
import {
  ATTEMPT_MS,
  attemptRow,
  latestAttempt,
  nthAttempt,
  PAYABLE,
  storeAttempt,
  UNDER_WAY,
} from './attempts.js';
import { ifGatewayFails } from './GatewayError.js';
import { reconcile, review, withdraw } from './reconcile.js';
import { recoverAttempts } from './recovery.js';

const UNAVAILABLE = { outcome: 'unavailable' };
const ACCOUNT_PROBLEMS = ['gateway_key_refused', 'gateway_refused'];
// Each round ends one attempt, and only a restore leaves more than one to end.
const MOST_ROUNDS = 20;
const TWIN_WAIT = { times: 10, ms: 100 };

async function createAt(services, gateway, attempt, invoice) {
  const { db, links, now } = services;
  await storeAttempt(services, attempt);
  const cardPage = await gateway.create({
    id: attempt.id,
    amountMinor: balanceOf(invoice),
    currency: invoice.currency,
    number: invoice.number,
    returnUrl: links.cardReturnUrl(attempt.id),
    lastsMs: ATTEMPT_MS,
  });
  if (cardPage) {
    await attemptRow(db, attempt)
      .whereIn('state', UNDER_WAY)
      .update({ state: 'open', cardPage, startedAt: now(), checkAt: now() });
    await noteProblem(services, attempt.practitionerId, null);
  }
  return cardPage;
}

// After a double tap, the request that made the page may still be storing it.
async function reusablePage({ db, now }, attempt) {
  for (let tries = 0; tries < TWIN_WAIT.times; tries++) {
    const { cardPage, startedAt } = await attemptRow(db, attempt).first();
    if (cardPage) {
      return now() < startedAt + ATTEMPT_MS / 2 ? cardPage : null;
    }
    await sleep(TWIN_WAIT.ms);
  }
  return null;
}

/** Goes on with an attempt that the gateway has. Null once that has ended. */
async function resume(services, gateway, attempt) {
  let found = await review(services, gateway, attempt);
  if (PAYABLE.includes(found?.state)) {
    const cardPage =
      found.state === 'open' && (await reusablePage(services, attempt));
    if (cardPage) {
      return { cardPage };
    }
    found = await withdraw(services, gateway, attempt);
  }
  if (!found || PAYABLE.includes(found.state)) {
    return { outcome: 'unconfirmed' };
  }
  return found.state === 'processing' ? {} : null;
}

// An attempt starts only once the last has ended, so an invoice never has two
// card pages that could both take money.
async function start(services, gateway, link) {
  const account = services.records.read(link.practice.id);
  for (let round = 0; round < MOST_ROUNDS; round++) {
    const latest = await latestAttempt(services, link.invoice);
    // Read second, so that the balance counts an attempt that has just been paid.
    const invoice = await account.get('invoice', link.invoice.id);
    if (!isUnpaid(invoice)) {
      return {};
    }
    const attempt = UNDER_WAY.includes(latest?.state)
      ? latest
      : nthAttempt(services, invoice, (latest?.count ?? 0) + 1);
    const cardPage = await createAt(services, gateway, attempt, invoice);
    const next = cardPage
      ? { cardPage }
      : await resume(services, gateway, attempt);
    if (next) {
      return { ...next, attemptId: attempt.id };
    }
  }
  return UNAVAILABLE;
}

/** "Pay by card": an attempt for the current balance. */
export async function startPaying(services, link) {
  const gateway = await gatewayOf(services, link.practice.id);
  try {
    return gateway ? await start(services, gateway, link) : UNAVAILABLE;
  } catch (error) {
    if (ACCOUNT_PROBLEMS.includes(error.code)) {
      await noteProblem(services, link.practice.id, error.code);
    }
    // They may have paid on a card page that they were sent to earlier.
    const { state } = (await latestAttempt(services, link.invoice)) ?? {};
    const outcome = PAYABLE.includes(state) ? 'unconfirmed' : 'unavailable';
    return ifGatewayFails(services.logger, { outcome })(error);
  }
}

async function finish(services, gateway, invoice) {
  await recoverAttempts(services, gateway, invoice);
  const attempt = await latestAttempt(services, invoice);
  const found = attempt && (await reconcile(services, gateway, attempt));
  if (!found || ['paid', 'processing'].includes(found.state)) {
    return { taken: Boolean(found) };
  }
  return { outcome: found.state === 'declined' ? 'declined' : 'unfinished' };
}

/** The return from the card page. Only the gateway says if the card was `taken`. */
export async function finishPaying(services, invoice) {
  const gateway = await gatewayOf(services, invoice.practitionerId);
  if (!gateway) {
    return { outcome: 'unconfirmed' };
  }
  return finish(services, gateway, invoice).catch(
    ifGatewayFails(services.logger, { outcome: 'unconfirmed' }),
  );
}
