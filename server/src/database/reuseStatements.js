const STATEMENTS_KEPT = 300;
// A longer one holds a whole batch: it is large, and seldom comes again.
const LONGEST_SQL = 8000;

/**
 * Makes a better-sqlite3 connection compile each statement once. Knex would do
 * so for every query, which takes longer than running most of them.
 */
export function reuseStatements(connection) {
  const compile = connection.prepare.bind(connection);
  const kept = new Map();

  connection.prepare = sql => {
    const statement = kept.get(sql) ?? compile(sql);
    if (kept.size >= STATEMENTS_KEPT) {
      kept.clear();
    }
    if (sql.length <= LONGEST_SQL) {
      kept.set(sql, statement);
    }
    return statement;
  };
}
