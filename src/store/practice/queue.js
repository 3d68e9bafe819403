import { withRecords } from '../outbox.js';

/** `{ type, count }` for what is queued. Refused writes count if `withRefused`. */
export const queuedByType = (db, options) =>
  db.rows(
    `SELECT type, count(*) AS count FROM outbox WHERE ? OR refusal IS NULL
     GROUP BY type ORDER BY min(rank)`,
    [options?.withRefused ? 1 : 0],
  );

async function patientOf(db, type, data) {
  if (type === 'patient') {
    return data;
  }
  const owned =
    type === 'payment' ? await db.get('invoice', data?.invoiceId) : data;
  return db.get('patient', owned?.patientId);
}

/** The first `limit` refused writes, parents first. `data` is null for a removal. */
export async function refusedWrites(db, limit) {
  const entries = await db.rows(
    `SELECT type, id, removedAt, serverCopy, refusal FROM outbox
     WHERE refusal IS NOT NULL ORDER BY rank, seq LIMIT ?`,
    [limit],
  );
  const writes = [];
  for (const { record, refusal, serverCopy } of await withRecords(
    db.rows,
    entries,
  )) {
    const { type, id, data = null } = record;
    writes.push({
      type,
      id,
      data,
      reason: refusal,
      onServer: Boolean(JSON.parse(serverCopy)?.data),
      patient: await patientOf(db, type, data),
    });
  }
  return writes;
}
