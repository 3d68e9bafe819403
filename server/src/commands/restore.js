import { existsSync } from 'node:fs';
import { connect } from '../database/connect.js';
import { refuseEmptyDatabase } from '../database/openDatabase.js';
import {
  copyDatabase,
  keepAs,
  putInPlace,
  removeDatabase,
} from '../database/sqliteFiles.js';
import { FEATURES } from '../features.js';
import { OperatorError } from '../OperatorError.js';
import { openServices } from '../services.js';
import { isPostgresUrl, readSettings } from '../settings.js';
import { invoiceSequences, numbersToSkip } from '../sync/afterRestore.js';

/** Runs every feature's after-restore step, and says what they did. */
export async function prepareRestored(services, options = {}) {
  const { skip = await numbersToSkip(services), reached = new Map() } = options;
  for (const feature of FEATURES) {
    await feature.afterRestore?.(services, { skip, reached });
  }
  return `Restored. Every sign-in has ended, and invoice numbers skip ${skip}.`;
}

async function prepareDatabase(config, options) {
  const services = await openServices(config);
  return prepareRestored(services, options).finally(services.close);
}

export async function afterRestore(env, options) {
  const config = readSettings(env);
  await refuseEmptyDatabase(config.databaseUrl);
  return prepareDatabase(config, options);
}

/** The invoice sequences in the file being replaced, if it can still be read. */
async function sequencesReached(file) {
  const db = connect(file);
  try {
    // This lock is refused while a server has the file open, even an idle one.
    await db.raw('PRAGMA busy_timeout = 0');
    await db.raw('PRAGMA locking_mode = EXCLUSIVE');
    await db.raw('BEGIN EXCLUSIVE');
    return await invoiceSequences(db);
  } catch (error) {
    if (error.code === 'SQLITE_BUSY') {
      throw new OperatorError(`${file} is in use. Stop the server first.`);
    }
    return undefined;
  } finally {
    await db.destroy();
  }
}

/** Prepares a copy of the backup, and only then swaps it in. */
export async function restore(env, file, { skip }) {
  const config = readSettings(env);
  const target = config.databaseUrl;
  if (isPostgresUrl(target)) {
    throw new OperatorError(
      'DATABASE_URL names a PostgreSQL database. Use pg_restore, then run: footround-server after-restore',
    );
  }

  const replacing = existsSync(target);
  const partial = `${target}.partial`;
  const kept = `${target}.replaced-${Date.now()}`;
  try {
    await copyDatabase(file, partial);
    const reached = replacing ? await sequencesReached(target) : undefined;
    const report = await prepareDatabase(
      { ...config, databaseUrl: partial },
      { skip, reached },
    );
    await (replacing ? keepAs(target, kept) : removeDatabase(target));
    await putInPlace(partial, target);
    return replacing ? `${report}\nThe replaced database is ${kept}.` : report;
  } finally {
    await removeDatabase(partial);
  }
}
