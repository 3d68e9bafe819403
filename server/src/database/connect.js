import { Socket } from 'node:net';
import knex from 'knex';
import pg from 'pg';
import { isPostgresUrl } from '../settings.js';
import { reuseStatements } from './reuseStatements.js';

// Counters and times are far under 2^53, so both engines give them as numbers.
const getTypeParser = (type, format) =>
  type === pg.types.builtins.INT8
    ? Number
    : pg.types.getTypeParser(type, format);

// pg's own query_timeout would hand the connection back still in its transaction.
function socketThatGivesUp(silenceMs) {
  const socket = new Socket();
  return socket.setTimeout(silenceMs, () => socket.destroy());
}

const postgres = (connectionString, silenceMs) => ({
  client: 'pg',
  connection: {
    connectionString,
    types: { getTypeParser },
    stream: () => socketThatGivesUp(silenceMs),
    keepAlive: true,
    connectionTimeoutMillis: 5000,
    // An instance that vanishes mid-write must not keep its account locked.
    idle_in_transaction_session_timeout: 60_000,
  },
  pool: { min: 0, max: 10 },
});

// One connection: inside a transaction, a query made outside it would wait for ever.
const sqlite = filename => ({
  client: 'better-sqlite3',
  connection: { filename },
  useNullAsDefault: true,
  pool: {
    min: 1,
    max: 1,
    // Knex sends no ROLLBACK after a failed COMMIT, so later writes would join it.
    validate: connection => !connection.inTransaction,
    afterCreate(connection, done) {
      connection.pragma('synchronous = FULL');
      connection.pragma('foreign_keys = ON');
      connection.pragma('secure_delete = ON');
      reuseStatements(connection);
      done();
    },
  },
});

export const isPostgres = db => db.client.dialect === 'postgresql';

/**
 * A Knex instance for a postgres:// URL or the path of a SQLite file. Given
 * `silenceMs`, a PostgreSQL connection that is silent for so long is dropped.
 */
export function connect(databaseUrl, logger, silenceMs = 0) {
  const warn = message => logger?.warn(String(message).split('\n')[0]);
  return knex({
    ...(isPostgresUrl(databaseUrl) ? postgres : sqlite)(databaseUrl, silenceMs),
    acquireConnectionTimeout: 30_000,
    // Keeps the values of a failed query out of its error.
    compileSqlOnError: false,
    log: { warn, error: warn, deprecate: warn },
  });
}
