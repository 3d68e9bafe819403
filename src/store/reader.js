import { LIST, tableOf } from './tables.js';

/**
 * What a query is handed. A record here is its `data`, which holds its id.
 * Each answer waits its turn behind drawing, so ask for independent ones together.
 */
export function createReader(sql, { practitionerId, now }) {
  const records = async (text, params) =>
    (await sql(text, params)).map(row => JSON.parse(row.data));

  async function get(type, id) {
    const select = `SELECT data FROM ${tableOf(type)} WHERE id = ?`;
    const [record = null] = await records(select, [id ?? null]);
    return record;
  }

  async function byId(type, ids) {
    if (!ids.length) {
      return {};
    }
    const found = await records(
      `SELECT data FROM ${tableOf(type)} WHERE id IN ${LIST}`,
      [JSON.stringify(ids)],
    );
    return Object.fromEntries(found.map(record => [record.id, record]));
  }

  return {
    rows: sql,
    records,
    get,
    byId,
    practice: () => get('practitioner', practitionerId),
    practitionerId,
    now,
  };
}
