import Database from 'better-sqlite3';
import { reuseStatements } from '../../server/src/database/reuseStatements.js';

/** The store's driver over better-sqlite3, asynchronous as on the phone. */
export function sqliteDriver(file = ':memory:') {
  const database = new Database(file);
  // As op-sqlite builds SQLCipher.
  database.pragma('temp_store = MEMORY');
  reuseStatements(database);

  return {
    async execute(sql, params) {
      const statement = database.prepare(sql);
      if (statement.reader) {
        return statement.all(params);
      }
      statement.run(params);
      return [];
    },
    close: async () => {
      database.close();
    },
  };
}
