import { existsSync } from 'node:fs';
import { OperatorError } from '../OperatorError.js';
import { isPostgresUrl } from '../settings.js';
import { connect, isPostgres } from './connect.js';
import { migrate, refuseNewerDatabase } from './migrate.js';

// Longer than the pool keeps an idle connection, and shorter than a phone waits.
const SILENCE_MS = 40_000;

const cannotOpen = error =>
  error instanceof OperatorError
    ? error
    : new OperatorError(
        `Cannot open the database at DATABASE_URL: ${error.message || error.code}`,
      );

/** Opening a mistyped DATABASE_URL would make a new database, and seem to work. */
export async function refuseEmptyDatabase(databaseUrl) {
  const empty = new OperatorError(
    'There is no Footround database at DATABASE_URL. Restore one there first.',
  );
  if (!isPostgresUrl(databaseUrl) && !existsSync(databaseUrl)) {
    throw empty;
  }
  const db = connect(databaseUrl);
  try {
    if (!(await db.schema.hasTable('accounts'))) {
      throw empty;
    }
  } catch (error) {
    throw cannotOpen(error);
  } finally {
    await db.destroy();
  }
}

/** Connects, and brings the database up to date. */
export async function openDatabase(databaseUrl, logger) {
  const db = connect(databaseUrl, logger);
  try {
    await refuseNewerDatabase(db, 'The database at DATABASE_URL');
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw cannotOpen(error);
  }
  if (!isPostgres(db)) {
    return db;
  }
  // Only a migration may take as long as it likes.
  await db.destroy();
  return connect(databaseUrl, logger, SILENCE_MS);
}
