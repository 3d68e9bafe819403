import { DAY_MS } from '../days.js';

/** "FH-" and 7 make "FH-0007". A dash keeps a prefix's digits apart. */
export const formatInvoiceNumber = (prefix, seq) =>
  prefix.replace(/\d$/, '$&-') + String(seq).padStart(4, '0');

export function splitInvoiceNumber(number) {
  const [, prefix, digits] = /^(.*?)(\d*)$/.exec(number);
  return { prefix, seq: Number(digits) };
}

const LEAST_SKIPPED = 500;
// More than a practice issues, so that a later restore of the same backup lands
// beyond the numbers used since the earlier one.
const SKIPPED_PER_DAY = 120;

/** How far the sequence jumps when the server has lost this much time. */
export const skipAfterLosing = ms =>
  LEAST_SKIPPED + Math.floor((Math.max(ms, 0) * SKIPPED_PER_DAY) / DAY_MS);

/**
 * The practice's fields after a jump. A number under the floor goes only to an
 * invoice that already had it confirmed.
 */
export function skipNumbers(practice, count) {
  const nextInvoiceSeq = practice.nextInvoiceSeq + count;
  return { nextInvoiceSeq, numberFloor: nextInvoiceSeq };
}
