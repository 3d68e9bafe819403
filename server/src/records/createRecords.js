import { inTransaction } from '../database/inTransaction.js';
import { HttpError } from '../http/HttpError.js';
import { createReader } from './reader.js';
import { createWriter } from './writer.js';

/** The one way to practices' records. */
export function createRecords({ db, links, now }) {
  /**
   * Runs `work(writer)` as one transaction; query other tables through
   * `writer.db`. Raising the counter first locks the account, so its writes
   * commit in the order of their numbers and a pull never skips a slow one.
   */
  const write = (practitionerId, work) =>
    inTransaction(db, async trx => {
      const account = () => trx('accounts').where({ id: practitionerId });
      const [raised] = await account()
        .increment('counter')
        .returning('counter');
      if (!raised) {
        throw new HttpError(410, 'account_gone', 'This account was deleted.');
      }

      let counter = raised.counter - 1;
      const nextSeq = () => (counter += 1);
      const result = await work(
        createWriter({ trx, practitionerId, nextSeq, links, now }),
      );
      if (counter !== raised.counter) {
        await account().update({ counter });
      }
      return result;
    });

  /** `{ practitionerId, invoice }` for a link's token, or undefined. */
  async function invoiceByLink(linkToken) {
    const row = /^[\w-]+$/.test(linkToken)
      ? await db('invoices')
          .where({ linkToken })
          .first('practitionerId', 'data')
      : undefined;
    return (
      row && {
        practitionerId: row.practitionerId,
        invoice: JSON.parse(row.data),
      }
    );
  }

  const read = practitionerId => createReader(db, practitionerId);

  return { read, write, invoiceByLink };
}
