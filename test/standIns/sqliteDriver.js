import Database from 'better-sqlite3';
import { reuseStatements } from '../../server/src/database/reuseStatements.js';

// What better-sqlite3 is built with, and op-sqlite's SQLCipher is not.
const NOT_ON_PHONES =
  /\b(ceil|ceiling|floor|trunc|mod|pow|power|sqrt|exp|ln|log\d*|median|percentile\w*|soundex)\(|\bUSING (fts\d|rtree)/i;

// op-sqlite binds a 32-bit whole number as an integer, and any other as a real.
const asBound = value =>
  Number.isInteger(value) && Math.abs(value) < 2 ** 31 ? BigInt(value) : value;

/** The store's driver over better-sqlite3, asynchronous as on the phone. */
export function sqliteDriver(file = ':memory:') {
  const database = new Database(file);
  // As op-sqlite builds SQLCipher.
  database.pragma('temp_store = MEMORY');
  database.pragma('foreign_keys = OFF');
  reuseStatements(database);
  const checked = new WeakSet();

  return {
    async execute(sql, params = []) {
      const statement = database.prepare(sql);
      if (!checked.has(statement) && NOT_ON_PHONES.test(sql)) {
        throw new Error(`A phone’s SQLite cannot run: ${sql}`);
      }
      checked.add(statement);
      const values = params.map(asBound);
      if (statement.reader) {
        return statement.all(values);
      }
      statement.run(values);
      return [];
    },
    close: async () => {
      database.close();
    },
  };
}
