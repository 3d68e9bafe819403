import Database from 'better-sqlite3';

const STATEMENTS_KEPT = 500;

/** The store's driver over better-sqlite3, asynchronous as on the phone. */
export function sqliteDriver(file = ':memory:') {
  const database = new Database(file);
  const statements = new Map();

  function prepare(sql) {
    if (!statements.has(sql)) {
      if (statements.size >= STATEMENTS_KEPT) {
        statements.clear();
      }
      statements.set(sql, database.prepare(sql));
    }
    return statements.get(sql);
  }

  return {
    async execute(sql, params) {
      const statement = prepare(sql);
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
