import { recordId } from '@footround/domain/fields';
import { inChunks } from '../database/inChunks.js';
import { fromRow, tableOf } from './rows.js';

// Few enough to fit in memory even if each is as long as a record may be.
const ROWS_AT_ONCE = 100;

/**
 * A query for the rows whose column is among the values. Given a long IN list,
 * SQLite would walk the whole practice; this join makes it look each one up.
 */
export const rowsAmong = (db, table, column, values) =>
  db
    .fromRaw(`(VALUES ${values.map(() => '(?)')}) AS wanted CROSS JOIN ??`, [
      ...values,
      table,
    ])
    .whereRaw('?? = wanted.column1', [column]);

/** Reads one account's records, through a database or a transaction. */
export function createReader(db, practitionerId) {
  /**
   * Whole records, tombstones too, by `id` or by a field that has a column.
   * Each chunk of rows passes through `weigh`, if it is given.
   */
  async function find(type, field, values, weigh) {
    const read = chunk =>
      rowsAmong(db, tableOf(type), field, chunk)
        .where({ practitionerId })
        .select('id', 'updatedAt', 'bytes', 'data', 'meta')
        .then(weigh);
    const rows = await inChunks([...new Set(values)], read, ROWS_AT_ONCE);
    return rows.map(row => fromRow(type, row));
  }

  /** The data of the live records whose field has this value. */
  async function where(type, field, value) {
    const found = await find(type, field, [value]);
    return found.flatMap(record => record.data ?? []);
  }

  /** A live record's data, or undefined. The id may come straight from a URL. */
  const get = async (type, id) =>
    recordId.safeParse(id).success
      ? (await where(type, 'id', id))[0]
      : undefined;

  return {
    practitionerId,
    find,
    where,
    get,
    practice: () => get('practitioner', practitionerId),
    /** A Knex query on this account's rows of one type. */
    table: type => db(tableOf(type)).where({ practitionerId }),
  };
}
