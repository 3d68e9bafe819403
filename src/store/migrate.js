import diary from './schema/diary.js';
import invoices from './schema/invoices.js';
import messages from './schema/messages.js';
import notes from './schema/notes.js';
import patients from './schema/patients.js';
import practice from './schema/practice.js';
import sync from './schema/sync.js';
import workflow from './schema/workflow.js';
import { StorageError } from './StorageError.js';

// Entry N takes a database from format N to N + 1. A released one never changes.
const MIGRATIONS = [
  [sync, practice, patients, diary, notes, invoices, messages, workflow].flat(),
];

export async function migrate(connection) {
  const [{ user_version: format }] = await connection.read(sql =>
    sql('PRAGMA user_version'),
  );
  if (format > MIGRATIONS.length) {
    throw new StorageError('newer_format');
  }
  await connection.read(async sql => {
    await sql('PRAGMA journal_mode = WAL');
    // A save that was shown as done must outlive a flat battery.
    await sql('PRAGMA synchronous = FULL');
    // In KB. The usual 2 MB cannot hold what one page of a download changes.
    await sql('PRAGMA cache_size = -16000');
    // In pages. At the usual 1,000, a download would write each index page twice.
    await sql('PRAGMA wal_autocheckpoint = 8000');
  });
  if (format < MIGRATIONS.length) {
    await connection.transaction(async sql => {
      for (const statement of MIGRATIONS.slice(format).flat()) {
        await sql(statement);
      }
      await sql(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
}
