import { MINUTE_MS } from '@footround/domain/days';
import { gatewayOf } from './accounts.js';
import { attemptRow } from './attempts.js';
import { review } from './reconcile.js';

const AT_ONCE = 5;
const RETRY_MS = MINUTE_MS;

async function check(services, attempt) {
  // Put off first, so that one that keeps failing cannot hold up the rest.
  const checkAt = services.now() + RETRY_MS;
  await attemptRow(services.db, attempt).update({ checkAt });
  const gateway = await gatewayOf(services, attempt.practitionerId);
  if (gateway) {
    await review(services, gateway, attempt).catch(err =>
      services.logger.warn({ err }, 'card attempt not checked'),
    );
  }
}

/** The job that asks about every attempt that is due, since webhooks get lost. */
export async function pollAttempts(services, signal) {
  const { config, db, now } = services;
  const startedAt = now();
  while (config.cardGatewayUrl && !signal.aborted) {
    const due = await db('cardAttempts')
      .where('checkAt', '<=', startedAt)
      .whereExists(
        db('cardAccounts').where(
          'cardAccounts.practitionerId',
          db.ref('cardAttempts.practitionerId'),
        ),
      )
      .orderBy('checkAt')
      .limit(AT_ONCE);
    if (!due.length) {
      return;
    }
    await Promise.all(due.map(attempt => check(services, attempt)));
  }
}
