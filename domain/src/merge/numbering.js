import {
  formatInvoiceNumber,
  splitInvoiceNumber,
} from '../invoices/numbers.js';
import { LIMITS } from '../limits.js';

const byPrecedence = (a, b) =>
  b.wasConfirmed - a.wasConfirmed || a.seq - b.seq || (a.id < b.id ? -1 : 1);

/**
 * Settles the numbers of the invoices that a batch issued. Every number that
 * is free is kept before any new one is given, so that one clash renumbers one
 * invoice. Calls `onRenumbered(id, oldNumber)` for each that lost its number.
 */
export function settleNumbers(set, claims, context, onRenumbered) {
  if (!claims.length) {
    return;
  }
  const practice = set.data('practitioner', context.practitionerId);
  const wanted = claims.map(claim => {
    const { number } = set.data('invoice', claim.id);
    set.amend('invoice', claim.id, { number: null });
    const parts = number
      ? splitInvoiceNumber(number)
      : { prefix: practice.invoicePrefix, seq: 0 };
    return { ...claim, ...parts, number };
  });

  let next = practice.nextInvoiceSeq;
  const isFree = ({ number, seq, wasConfirmed }) =>
    number &&
    seq <= Math.max(LIMITS.invoiceSeq, next) &&
    (wasConfirmed || seq >= practice.numberFloor) &&
    !set.where('invoice', 'number', number).length;

  function give(id, number) {
    next = Math.max(next, splitInvoiceNumber(number).seq + 1);
    set.amend('invoice', id, {
      number,
      paymentRef: number,
      ...context.confirmInvoice?.(id),
    });
  }

  const displaced = [];
  for (const claim of wanted.sort(byPrecedence)) {
    if (isFree(claim)) {
      give(claim.id, claim.number);
    } else {
      displaced.push(claim);
    }
  }
  for (const { id, prefix, number } of displaced) {
    give(id, formatInvoiceNumber(prefix, next));
    if (number) {
      onRenumbered(id, number);
    }
  }

  set.amend('practitioner', practice.id, {
    nextInvoiceSeq: next,
    currencyFixed: true,
    // The first invoice may have been issued before a change of currency.
    currency: practice.currencyFixed
      ? practice.currency
      : set.data('invoice', wanted[0].id).currency,
  });
}
