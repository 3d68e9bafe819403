import pLimit from 'p-limit';
import { throwStorageError } from './StorageError.js';

/**
 * Puts all use of a database driver in single file, so that no read sees half
 * a transaction. Each piece of work is handed `sql(text, params)`.
 */
export function createConnection(driver) {
  const inTurn = pLimit(1);
  const sql = (text, params = []) =>
    driver.execute(text, params).catch(throwStorageError);

  async function inTransaction(work) {
    await sql('BEGIN IMMEDIATE');
    try {
      const result = await work(sql);
      await sql('COMMIT');
      return result;
    } catch (error) {
      // SQLite has already rolled back after some errors, a full disk among them.
      await sql('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  return {
    read: work => inTurn(() => work(sql)),
    transaction: work => inTurn(() => inTransaction(work)),
    close: () => inTurn(() => driver.close()),
  };
}
