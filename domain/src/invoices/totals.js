import { LIMITS } from '../limits.js';
import { shareOf } from '../money.js';

/** `vatRate` is the rate applied, so 0 where VAT is off. */
export function invoiceTotals({ lines, discountMinor, vatRate }) {
  const subtotalMinor = lines.reduce(
    (sum, line) => sum + line.qty * line.unitMinor,
    0,
  );
  const netMinor = subtotalMinor - discountMinor;
  const vatMinor = shareOf(netMinor, vatRate);
  return { subtotalMinor, vatMinor, totalMinor: netMinor + vatMinor };
}

/** Why these figures cannot stand, as `{ field, message }`, or null. */
export function totalsProblem(invoice) {
  const { subtotalMinor, totalMinor } = invoiceTotals(invoice);
  if (invoice.discountMinor > subtotalMinor) {
    const message = 'The discount is more than the subtotal';
    return { field: 'discountMinor', message };
  }
  if (totalMinor > LIMITS.amountMinor) {
    const message = 'The total is too large for one invoice';
    return { field: 'totalMinor', message };
  }
  return null;
}
