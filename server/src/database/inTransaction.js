/**
 * Runs `work(trx)` as one transaction, and fails with the work's own error. On a
 * full disk SQLite rolls back by itself; Knex's ROLLBACK then fails, and Knex
 * would report that in place of the cause.
 */
export async function inTransaction(db, work) {
  let cause;
  try {
    return await db.transaction(trx =>
      work(trx).catch(error => {
        cause = trx.isCompleted() ? undefined : error;
        throw error;
      }),
    );
  } catch (error) {
    throw cause ?? error;
  }
}
