import { defineQuery } from '../defineQuery.js';

/** The catalogue by name. Pass `{ withArchived: true }` for all that it ever held. */
export const treatments = defineQuery(['treatment'], (db, options) =>
  db.records(
    'SELECT data FROM treatments WHERE archived <= ? ORDER BY name COLLATE NOCASE',
    [options?.withArchived ? 1 : 0],
  ),
);

export const saveTreatment = (tx, fields) => tx.save('treatment', fields);
