import { dayIn } from '../../days.js';
import { reversibleMinor } from '../../invoices/balance.js';
import { RuleError } from '../../RuleError.js';

const invalid = message => new RuleError('invalid', message);

function checkReversal(reversal, original, payments) {
  if (reversal.amountMinor > 0) {
    throw invalid('amountMinor: A reversal has a negative amount');
  }
  if (original.invoiceId !== reversal.invoiceId) {
    throw invalid('reversesId: That payment belongs to another invoice');
  }
  if (-reversal.amountMinor > reversibleMinor(original, payments)) {
    throw new RuleError(
      'over_reversed',
      'This would reverse more than is left of the payment',
    );
  }
}

export function mergePayment({ current, incoming, set, context }) {
  if (current) {
    return current;
  }
  const original = set.data('payment', incoming.reversesId);
  const byCard = incoming.method === 'card' || original?.method === 'card';
  if (byCard && !context.fromGateway) {
    throw invalid('method: Card payments and refunds come from the gateway');
  }
  if (set.data('invoice', incoming.invoiceId).status === 'draft') {
    throw new RuleError(
      'missing_parent',
      'Issue the invoice before recording a payment',
    );
  }
  if (incoming.amountMinor === 0) {
    throw invalid('amountMinor: Enter an amount above zero');
  }
  if (original) {
    const payments = set.where('payment', 'invoiceId', incoming.invoiceId);
    checkReversal(incoming, original, payments);
  } else if (incoming.amountMinor < 0) {
    throw invalid('reversesId: A reversal names the payment that it reverses');
  }
  const takenOn =
    incoming.takenOn ??
    dayIn(
      set.data('practitioner', context.practitionerId).timeZone,
      incoming.at,
    );
  return { ...incoming, takenOn };
}
