// SQLite takes 500 rows in one of Knex's inserts, and no more.
const CHUNK = 500;

/** Runs a statement on each part of a long list, and joins what they give. */
export async function inChunks(items, run, size = CHUNK) {
  const results = [];
  for (let from = 0; from < items.length; from += size) {
    results.push(await run(items.slice(from, from + size)));
  }
  return results.flat();
}
