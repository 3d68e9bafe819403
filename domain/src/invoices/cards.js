import { z } from 'zod';
import * as field from '../fields.js';
import { LIMITS } from '../limits.js';
import { formatMoney } from '../money.js';
import { RuleError } from '../RuleError.js';
import { balanceOf } from './balance.js';

/** The gateway takes no refund below this. */
const LEAST_REFUND_MINOR = 100;

// These travel in an HTTP header, or are compared byte for byte.
const pasted = prompt =>
  field
    .requiredText(LIMITS.line, prompt)
    .regex(/^[\x21-\x7e]*$/, 'Paste it just as it is, with no spaces');

/** A practitioner's account at the card gateway, for the form and the server. */
export const gatewayAccount = z.object({
  apiKey: pasted('Paste the API key'),
  webhookKey: field.blankAsNull(pasted('Paste the webhook key')).prefault(null),
  profileId: field.blankAsNull(pasted('Paste the profile ID')).prefault(null),
});

export const refundRequest = z.object({
  // Asking again under the same id refunds once.
  id: field.optional(field.recordId),
  // All that is left, if it is not given.
  amountMinor: field.optional(field.wholeNumber(1, LIMITS.amountMinor)),
  reason: field.optional(field.text(LIMITS.address)),
});

export function checkPaidByCard(payment) {
  if (payment.method !== 'card' || payment.reversesId) {
    throw new RuleError(
      'not_by_card',
      'Only a payment made by card from the link can be refunded to a card.',
    );
  }
}

/** Throws unless this much of a card payment can go back through the gateway. */
export function checkRefund({ payment, leftMinor, amountMinor, currency }) {
  checkPaidByCard(payment);
  if (leftMinor <= 0 || amountMinor > leftMinor) {
    throw new RuleError(
      'over_reversed',
      leftMinor > 0
        ? `Only ${formatMoney(leftMinor, currency)} of this payment is left to refund.`
        : 'All of this payment has been refunded, or is on its way back.',
    );
  }
  if (amountMinor < LEAST_REFUND_MINOR) {
    throw new RuleError(
      'refund_too_small',
      `A card refund must be ${formatMoney(LEAST_REFUND_MINOR, currency)} or more.`,
    );
  }
}

/** A card payment's `late` flag: what happened to its invoice before it came. */
export function lateness(invoice, amountMinor) {
  if (invoice.status === 'void') {
    return 'afterVoid';
  }
  return amountMinor > balanceOf(invoice) ? 'afterPayment' : null;
}
