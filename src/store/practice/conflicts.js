import { defineQuery } from '../defineQuery.js';

export const openConflictCount = defineQuery(['conflict'], async db => {
  const [{ count }] = await db.rows(
    'SELECT count(*) AS count FROM conflicts WHERE resolved = 0',
  );
  return count;
});
