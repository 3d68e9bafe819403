import { balanceOf } from '@footround/domain/invoices/balance';
import { resolveConflict } from '../practice/conflicts.js';
import { openConflictsOf, twinOf } from './lookups.js';

const IS_MENDED = {
  invoicedTwice: async (invoice, tx) => !(await twinOf(tx, invoice)),
  paidTwice: invoice => balanceOf(invoice) >= 0,
};

/** Takes off Sync status the doubles of these invoices that have been put right. */
export async function resolveMendedDoubles(tx, invoiceIds) {
  for (const { id, kind, recordId } of await openConflictsOf(tx, invoiceIds)) {
    if (await IS_MENDED[kind]?.(await tx.get('invoice', recordId), tx)) {
      await resolveConflict(tx, id);
    }
  }
}
