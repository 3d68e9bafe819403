/**
 * Resolves to the database interface once this tab has the files to itself.
 * `onInUse` is called if it has to wait for another tab.
 */
export async function startDatabase({ onInUse }) {
  const worker = new Worker(new URL('./databaseWorker.js', import.meta.url), {
    type: 'module',
  });
  const waiting = new Map();
  let calls = 0;

  const call = (method, ...args) =>
    new Promise((resolve, reject) => {
      calls += 1;
      waiting.set(calls, { resolve, reject });
      worker.postMessage({ id: calls, method, args });
    });

  worker.onmessage = ({ data: { id, result, failure } }) => {
    const { resolve, reject } = waiting.get(id);
    waiting.delete(id);
    return failure ? reject(new Error(failure)) : resolve(result);
  };
  worker.onerror = () =>
    waiting.forEach(({ reject }) => reject(new Error('SQLite did not load')));

  if (!(await call('lock', { ifAvailable: true }))) {
    onInUse();
    await call('lock', {});
  }
  await call('load');

  return {
    exists: name => call('exists', name),
    remove: name => call('remove', name),
    /** For the benchmark: puts a File in place of a closed database. */
    replace: (name, file) => call('replace', name, file),
    async open({ name }) {
      await call('open', name);
      return {
        execute: (sql, params) => call('execute', name, sql, params),
        close: () => call('close', name),
      };
    },
  };
}
