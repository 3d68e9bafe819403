// After a restore, the gateway knows of money that this database does not.
import { DAY_MS } from '@footround/domain/days';
import { gatewayOf } from './accounts.js';
import { latestAttempt, nthAttempt, storeAttempt } from './attempts.js';
import { ifGatewayFails } from './GatewayError.js';
import { reconcile } from './reconcile.js';

// Time for every phone to put back the invoices that the backup lacked.
const RECOVERY_MS = 30 * DAY_MS;
// Payments this recent may have been refunded since the backup.
const REFUNDABLE_MS = 180 * DAY_MS;
const INVOICES_AT_ONCE = 200;

/** Asks for the attempts after an invoice's last, until the gateway has no more. */
export async function recoverAttempts(services, gateway, invoice) {
  const latest = await latestAttempt(services, invoice);
  for (let count = (latest?.count ?? 0) + 1; ; count++) {
    const attempt = nthAttempt(services, invoice, count);
    if (!(await gateway.retrieve(attempt.id))) {
      return;
    }
    await storeAttempt(services, attempt);
    await reconcile(services, gateway, attempt);
  }
}

/** Has the job look at a practice's unpaid invoices, and those changed since. */
export const beginRecovery = ({ db, now }, practitionerId, restoredSeq) =>
  db('cardRecoveries')
    .insert({
      practitionerId,
      restoredSeq,
      checkedSeq: 0,
      endsAt: now() + RECOVERY_MS,
    })
    .onConflict('practitionerId')
    .merge(['checkedSeq', 'endsAt']);

export async function recoverAfterRestore(services) {
  const { db, now } = services;
  for (const { id, counter } of await db('accounts').select('id', 'counter')) {
    await beginRecovery(services, id, counter);
  }
  await db('cardAttempts')
    .where('startedAt', '>', now() - REFUNDABLE_MS)
    .orWhere({ state: 'new' })
    .update({ checkAt: now() });
}

async function recoverPractice(services, gateway, recovery, signal) {
  const { practitionerId, restoredSeq, checkedSeq, endsAt } = recovery;
  const row = () => services.db('cardRecoveries').where({ practitionerId });
  const invoices = await services.records
    .read(practitionerId)
    .table('invoice')
    .whereNotNull('number')
    .where('seq', '>', checkedSeq)
    .where(unpaidOrChanged =>
      unpaidOrChanged
        .where('currentUntil', '>', 0)
        .orWhere('seq', '>', restoredSeq),
    )
    .orderBy('seq')
    .limit(INVOICES_AT_ONCE)
    .select('practitionerId', 'id', 'seq');
  if (!invoices.length && services.now() > endsAt) {
    await row().delete();
  }
  for (const invoice of invoices) {
    if (signal.aborted) {
      return;
    }
    await recoverAttempts(services, gateway, invoice);
    await row().update({ checkedSeq: invoice.seq });
  }
}

/** The job. A practice whose keys the backup lacked waits until it reconnects. */
export async function recoverCardPayments(services, signal) {
  const { db, logger } = services;
  const recoveries = await db('cardRecoveries').whereIn(
    'practitionerId',
    db('cardAccounts').select('practitionerId'),
  );
  for (const recovery of recoveries) {
    const gateway = await gatewayOf(services, recovery.practitionerId);
    if (gateway && !signal.aborted) {
      await recoverPractice(services, gateway, recovery, signal).catch(
        ifGatewayFails(logger),
      );
    }
  }
}
