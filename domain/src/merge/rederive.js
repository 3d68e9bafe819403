import { splitInvoiceNumber } from '../invoices/numbers.js';
import { deriveFrom } from './derive.js';
import { loadRelated } from './loadRelated.js';
import { WorkingSet } from './WorkingSet.js';

/**
 * The changes that make derived fields follow these records again. A phone
 * needs this when the server's copies arrive ahead of its own queued writes.
 */
export async function rederive(records, find, practitionerId) {
  const set = new WorkingSet(await loadRelated(records, find, practitionerId));
  deriveFrom(set, records);

  const practice = set.data('practitioner', practitionerId);
  if (practice) {
    const taken = records
      .filter(
        ({ type, id }) => type === 'invoice' && set.data(type, id)?.number,
      )
      .map(({ id }) => splitInvoiceNumber(set.data('invoice', id).number).seq);
    set.amend('practitioner', practitionerId, {
      nextInvoiceSeq: Math.max(practice.nextInvoiceSeq - 1, ...taken) + 1,
    });
  }
  return set.changes();
}
