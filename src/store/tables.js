import { searchText } from '@footround/domain/patients/search';

const ROWS_PER_INSERT = 250;

/** `appointment` is kept in `appointments`, and so on for every type. */
export const tableOf = type => `${type}s`;

/** For `WHERE x IN ${LIST}`, with the values passed as one JSON parameter. */
export const LIST = '(SELECT value FROM json_each(?))';

export const findRecords = sql => async (type, field, values) => {
  const rows = await sql(
    `SELECT id, updatedAt, data FROM ${tableOf(type)} WHERE ${field} IN ${LIST}`,
    [JSON.stringify(values)],
  );
  return rows.map(row => ({ ...row, type, data: JSON.parse(row.data) }));
};

async function upsert(sql, type, records) {
  // SQLite cannot fold accents, so this one column is worked out here.
  const searchable = type === 'patient';
  const columns = ['updatedAt', 'data', ...(searchable ? ['search'] : [])];
  const row = `(?${', ?'.repeat(columns.length)})`;
  const params = [];
  for (const { id, updatedAt, data } of records) {
    params.push(id, updatedAt, JSON.stringify(data));
    if (searchable) {
      params.push(searchText(data));
    }
  }
  await sql(
    `INSERT INTO ${tableOf(type)} (id, ${columns})
     VALUES ${Array(records.length).fill(row)}
     ON CONFLICT (id) DO UPDATE SET
     ${columns.map(column => `${column} = excluded.${column}`)}`,
    params,
  );
}

/** Stores records as they are, and erases those marked `deleted`. */
export async function writeRecords(sql, records) {
  for (const type of new Set(records.map(record => record.type))) {
    const ofType = records.filter(record => record.type === type);
    const live = ofType.filter(record => !record.deleted);
    for (let at = 0; at < live.length; at += ROWS_PER_INSERT) {
      await upsert(sql, type, live.slice(at, at + ROWS_PER_INSERT));
    }
    const gone = ofType.filter(record => record.deleted).map(({ id }) => id);
    if (gone.length) {
      await sql(`DELETE FROM ${tableOf(type)} WHERE id IN ${LIST}`, [
        JSON.stringify(gone),
      ]);
    }
  }
}
