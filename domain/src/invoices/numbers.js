/** "FH-" and 7 make "FH-0007". A dash keeps a prefix's digits apart. */
export const formatInvoiceNumber = (prefix, seq) =>
  prefix.replace(/\d$/, '$&-') + String(seq).padStart(4, '0');

export function splitInvoiceNumber(number) {
  const [, prefix, digits] = /^(.*?)(\d*)$/.exec(number);
  return { prefix, seq: Number(digits) };
}

/** How far the sequence jumps when the server has lost its recent numbers. */
export const NUMBERS_SKIPPED_ON_RESTORE = 500;

/**
 * The practice's fields after a jump. A number under the floor goes only to an
 * invoice that already had it confirmed.
 */
export function skipNumbers(practice, count = NUMBERS_SKIPPED_ON_RESTORE) {
  const nextInvoiceSeq = practice.nextInvoiceSeq + count;
  return { nextInvoiceSeq, numberFloor: nextInvoiceSeq };
}
