import { existsSync } from 'node:fs';
import {
  copyDatabase,
  putInPlace,
  removeDatabase,
} from '../database/sqliteFiles.js';
import { OperatorError } from '../OperatorError.js';
import { isPostgresUrl, readSettings } from '../settings.js';

export async function backup(env, file) {
  const { databaseUrl } = readSettings(env, ['DATABASE_URL']);
  if (isPostgresUrl(databaseUrl)) {
    throw new OperatorError(
      'DATABASE_URL names a PostgreSQL database. Back it up with pg_dump.',
    );
  }
  if (existsSync(file)) {
    throw new OperatorError(`${file} already exists. Name a new file.`);
  }

  const partial = `${file}.partial`;
  try {
    await copyDatabase(databaseUrl, partial);
    await putInPlace(partial, file);
  } finally {
    await removeDatabase(partial);
  }
  return `Backed up to ${file}.`;
}
