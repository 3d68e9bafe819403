import { OperatorError } from '../OperatorError.js';
import { connect } from './connect.js';
import { migrate, refuseNewerDatabase } from './migrate.js';

/** Connects, and brings the database up to date. */
export async function openDatabase(databaseUrl, logger) {
  const db = connect(databaseUrl, logger);
  try {
    await refuseNewerDatabase(db, 'The database at DATABASE_URL');
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error instanceof OperatorError
      ? error
      : new OperatorError(
          `Cannot open the database at DATABASE_URL: ${error.message || error.code}`,
        );
  }
}
