import {
  skipAfterLosing,
  skipNumbers,
} from '@footround/domain/invoices/numbers';
import { newEpoch } from './cursor.js';

/** How many numbers to skip, given how long ago the backup was in use. */
export async function numbersToSkip({ db, now }) {
  const latest = async (table, column) =>
    (await db(table).max({ at: column }).first()).at;
  // A backup taken just after a restore has no sign-ins.
  const at =
    (await latest('sessions', 'renewedAt')) ??
    (await latest('accounts', 'createdAt'));
  return skipAfterLosing(now() - (at ?? now()));
}

/** Each practice's next invoice number, by its id. */
export async function invoiceSequences(db) {
  const rows = await db('practitioners').whereNotNull('data').select('data');
  const practices = rows.map(row => JSON.parse(row.data));
  return new Map(practices.map(each => [each.id, each.nextInvoiceSeq]));
}

/**
 * Makes every phone upload all it has, and moves each invoice sequence past the
 * numbers that were lost. `reached` holds the sequences that are still known.
 */
export async function startNewEpochs({ db, records }, { skip, reached }) {
  for (const id of await db('accounts').pluck('id')) {
    await records.write(id, async account => {
      await account.db('accounts').where({ id }).update({ epoch: newEpoch() });
      const practice = await account.practice();
      if (practice) {
        const lost = (reached.get(id) ?? 0) - practice.nextInvoiceSeq;
        const jump = skipNumbers(practice, skip + Math.max(lost, 0));
        await account.amend('practitioner', id, jump);
      }
    });
  }
}
