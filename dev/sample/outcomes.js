// How past visits turned out. Only the listed ones leave work to do, so that a
// practice of any size has the same amount of it.

// By working days ago, the outcomes of that day's first visits.
const RECENT = {
  1: ['noteUnlocked', 'notInvoiced', 'invoiceUnsent', 'unpaid'],
  2: ['neverStarted', 'invoiceDraft', 'cancelled'],
  3: ['partPaid', 'noShow', 'unpaid'],
  4: ['corrected', 'overpaid'],
  7: ['unpaid', 'partRefunded'],
  12: ['unpaid'],
  14: ['partPaid'],
  16: ['dueBack', 'dueBack'],
  17: ['dueBack'],
  18: ['unpaid'],
  19: ['dueBack', 'dueBack'],
};

export const plannedOutcome = (offset, slot) => RECENT[-offset]?.[slot];

export function usualOutcome(chance) {
  const roll = chance.between(1, 100);
  return (
    { 1: 'noShow', 2: 'cancelled', 3: 'cancelled', 4: 'corrected' }[roll] ??
    'paid'
  );
}
