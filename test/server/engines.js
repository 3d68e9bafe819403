import { onPostgres } from './testDatabase.js';

// Plain `npm test` uses SQLite, and .ci/checks/postgres the other.
export const describePostgres = onPostgres ? describe : describe.skip;
export const describeSqlite = onPostgres ? describe.skip : describe;
