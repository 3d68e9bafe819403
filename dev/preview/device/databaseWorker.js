// SQLite over the browser's private files, which one tab at a time may hold.
import loadSqlite from '@sqlite.org/sqlite-wasm';

const STATEMENTS_KEPT = 500;

const connections = new Map();
const fileOf = name => `/${name}.sqlite`;
let pool;

function prepare({ database, statements }, sql) {
  if (!statements.has(sql)) {
    if (statements.size >= STATEMENTS_KEPT) {
      statements.forEach(statement => statement.finalize());
      statements.clear();
    }
    statements.set(sql, database.prepare(sql));
  }
  return statements.get(sql);
}

const methods = {
  lock: options =>
    new Promise(resolve =>
      navigator.locks.request('database', options, lock => {
        resolve(Boolean(lock));
        // Held until the tab closes.
        return lock && new Promise(() => {});
      }),
    ),

  async load() {
    pool = await (await loadSqlite()).installOpfsSAHPoolVfs();
  },

  exists: name => pool.getFileNames().includes(fileOf(name)),

  remove: name =>
    pool
      .getFileNames()
      .filter(file => file.startsWith(fileOf(name)))
      .forEach(file => pool.unlink(file)),

  async replace(name, file) {
    methods.remove(name);
    const chunks = file.stream().getReader();
    await pool.importDb(fileOf(name), async () => (await chunks.read()).value);
  },

  async open(name) {
    // Room for the database, its journals and a temporary file.
    await pool.reserveMinimumCapacity(pool.getFileCount() + 4);
    const database = new pool.OpfsSAHPoolDb(fileOf(name));
    // Without shared memory, WAL works only in this mode.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
    connections.set(name, { database, statements: new Map() });
  },

  execute(name, sql, params = []) {
    if (!connections.has(name)) {
      throw new Error('database is closed');
    }
    const statement = prepare(connections.get(name), sql);
    try {
      if (params.length) {
        statement.bind(params);
      }
      const rows = [];
      while (statement.step()) {
        rows.push(statement.get({}));
      }
      return rows;
    } finally {
      statement.reset(true);
    }
  },

  close(name) {
    connections.get(name)?.database.close();
    connections.delete(name);
  },
};

self.onmessage = async ({ data: { id, method, args } }) => {
  try {
    self.postMessage({ id, result: await methods[method](...args) });
  } catch (error) {
    self.postMessage({ id, failure: error.message });
  }
};
