// An attempt is one payment at the gateway. Its `state` is new (not known to be
// there yet), open, begun, processing, paid, declined or closed.
import { MINUTE_MS } from '@footround/domain/days';
import { readAccount } from './accounts.js';
import { GATEWAY_ID, gatewayId } from './hyperswitch.js';

/** How long a card page lasts: time enough to find a card, and reading glasses. */
export const ATTEMPT_MS = 60 * MINUTE_MS;

/** The payer could still pay, and the gateway can still be told to stop them. */
export const PAYABLE = ['open', 'begun'];
export const UNDER_WAY = ['new', ...PAYABLE, 'processing'];

/**
 * An invoice's attempts are counted from 1 with no gaps, and the id follows from
 * the count, so the gateway can be asked for those that a restore has lost.
 */
export const nthAttempt = ({ keys, now }, invoice, count) => ({
  id: gatewayId(keys, 'pay', [invoice.practitionerId, invoice.id, count]),
  practitionerId: invoice.practitionerId,
  invoiceId: invoice.id,
  count,
  state: 'new',
  startedAt: now(),
  checkAt: now() + MINUTE_MS,
});

/** Two instances that store the same attempt at once store it once. */
export const storeAttempt = ({ db }, attempt) =>
  db('cardAttempts').insert(attempt).onConflict().ignore();

export const attemptRow = (db, { practitionerId, id }) =>
  db('cardAttempts').where({ practitionerId, id });

export const latestAttempt = ({ db }, { practitionerId, id }) =>
  db('cardAttempts')
    .where({ practitionerId, invoiceId: id })
    .orderBy('count', 'desc')
    .first();

/** The `practitionerId` and `id` of an attempt's invoice, if there is such an attempt. */
export const invoiceOfAttempt = ({ db }, id) =>
  GATEWAY_ID.test(id) &&
  db('cardAttempts')
    .where('cardAttempts.id', id)
    .first('practitionerId', { id: 'invoiceId' });

/** Whether an invoice can be paid by card: off, ready or processing. */
export async function cardStanding(services, invoice) {
  if (!(await readAccount(services, invoice.practitionerId))) {
    return 'off';
  }
  const latest = await latestAttempt(services, invoice);
  return latest?.state === 'processing' ? 'processing' : 'ready';
}
