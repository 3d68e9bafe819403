import { MIGRATIONS } from '../../migrations/index.js';
import { OperatorError } from '../OperatorError.js';
import { isPostgres } from './connect.js';

const migrationSource = {
  getMigrations: async () => Object.keys(MIGRATIONS),
  getMigrationName: name => name,
  getMigration: async name => MIGRATIONS[name],
};

/** Only reads, so that a newer version's database is left as it was. */
export async function refuseNewerDatabase(db, label) {
  const applied = (await db.schema.hasTable('knex_migrations'))
    ? await db('knex_migrations').pluck('name')
    : [];
  if (applied.some(name => !MIGRATIONS[name])) {
    throw new OperatorError(
      `${label} is from a newer version of Footround. Upgrade the server to use it.`,
    );
  }
}

export async function migrate(db) {
  if (!isPostgres(db)) {
    await db.raw('PRAGMA journal_mode = WAL');
    await db.migrate.latest({ migrationSource });
    return;
  }
  // Knex's own lock is a table, which instances starting together race to make.
  await db.transaction(async trx => {
    await trx.raw("SELECT pg_advisory_xact_lock(hashtext('migrations'))");
    await trx.migrate.latest({ migrationSource });
  });
}
