import { throwStorageError } from './StorageError.js';

const ignore = () => {};

/**
 * Gives each transaction a database driver to itself, in the order asked, so that
 * no read sees half of one. Reads between two transactions run side by side, so
 * the screen in sight does not queue behind hidden ones. Each piece of work is
 * handed `sql(text, params)`.
 */
export function createConnection(driver) {
  let writesEnded = Promise.resolve();
  let allEnded = writesEnded;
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

  function read(work) {
    const result = writesEnded.then(() => work(sql));
    allEnded = Promise.all([allEnded, result.catch(ignore)]).then(ignore);
    return result;
  }

  function alone(work) {
    const result = allEnded.then(work);
    writesEnded = result.then(ignore, ignore);
    allEnded = writesEnded;
    return result;
  }

  return {
    read,
    transaction: work => alone(() => inTransaction(work)),
    close: () => alone(() => driver.close()),
  };
}
