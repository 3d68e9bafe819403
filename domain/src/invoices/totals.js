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
