import { reversibleMinor } from './balance.js';

/** The payments that still hold money, each with the amount that is left. */
export const heldPayments = payments =>
  payments
    .map(payment => ({
      ...payment,
      amountMinor: reversibleMinor(payment, payments),
    }))
    .filter(payment => payment.amountMinor > 0);

/** Those of them that a phone can reverse or move: all but online cards. */
export const heldByHand = payments =>
  heldPayments(payments).filter(payment => payment.method !== 'card');

const later = (a, b) => (a > b ? a : b);

/**
 * The payment that takes back `amountMinor` of another. A refund counts when
 * it is made. A mistake or a move cancels the money on the day it was counted.
 */
export const reversalOf = (
  payment,
  { kind, amountMinor, reason, at, takenOn },
) => ({
  invoiceId: payment.invoiceId,
  method: payment.method,
  via: payment.via,
  reversesId: payment.id,
  reversalKind: kind,
  amountMinor: -amountMinor,
  reason,
  at: kind === 'refund' ? later(at, payment.at) : payment.at,
  takenOn:
    kind === 'refund' ? later(takenOn, payment.takenOn) : payment.takenOn,
});
