const queries = [];

/**
 * Makes `read(db, argument)` a query that screens can watch. It is read again
 * whenever a record of one of the `types` changes (or the queue, for 'outbox').
 * Its argument and result are plain JSON, since Redux holds them.
 */
export function defineQuery(types, read) {
  const query = (db, argument) => read(db, argument);
  queries.push(query);
  return Object.assign(query, { types, queryId: queries.length - 1 });
}

export const queryById = queryId => queries[queryId];
