// How past visits turned out. Only the listed ones leave a note or an invoice
// open, so that a practice of any size has the same number of those.

// By working days ago, the outcomes of that day's first visits.
const RECENT = {
  1: ['noteUnlocked', 'notInvoiced', 'invoiceUnsent', 'unpaid'],
  2: ['neverStarted', 'invoiceDraft', 'cancelled'],
  3: ['partPaid', 'noShow', 'unpaid'],
  4: ['corrected', 'overpaid', 'addendum'],
  7: ['unpaid', 'partRefunded'],
  12: ['unpaid'],
  14: ['partPaid'],
  16: ['dueBack', 'dueBack'],
  17: ['dueBack'],
  18: ['unpaid'],
  19: ['dueBack', 'dueBack'],
};

export const plannedOutcome = (offset, slot) => RECENT[-offset]?.[slot];

// Each of these befalls one visit in a hundred.
const MISHAPS = ['noShow', 'cancelled', 'cancelled', 'corrected'];

export function usualOutcome(offset, chance) {
  const byTransfer = offset < -5 && chance.happens(0.15);
  return MISHAPS[chance.between(0, 99)] ?? (byTransfer ? 'paidLater' : 'paid');
}
