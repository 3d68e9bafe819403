import { assertDistinct } from '@footround/domain/practice/catalogue';
import { defineQuery } from '../defineQuery.js';

/** The catalogue by name. Pass `{ withArchived: true }` for all that it ever held. */
export const treatments = defineQuery(['treatment'], (db, options) =>
  db.records(
    'SELECT data FROM treatments WHERE archived <= ? ORDER BY name COLLATE NOCASE',
    [options?.withArchived ? 1 : 0],
  ),
);

export async function saveTreatment(tx, fields) {
  assertDistinct(fields, await treatments(tx));
  return tx.save('treatment', fields);
}
