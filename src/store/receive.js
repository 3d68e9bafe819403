// Taking in what the server sends, without losing a queued edit.
import { rederive } from '@footround/domain/merge/rederive';
import { toWire } from '@footround/domain/merge/writes';
import { withRecords } from './outbox.js';
import { findRecords, LIST, writeRecords } from './tables.js';

const DERIVING_TYPES = ['appointment', 'note', 'invoice', 'payment'];

const keyOf = ({ type, id }) => `${type}/${id}`;

// The server worked out its balances and links without the writes queued here.
async function storeAndRederive(sql, records, practitionerId, undone = []) {
  await writeRecords(sql, records);
  const entries = await sql(
    `SELECT type, id, removedAt, serverCopy FROM outbox
     WHERE type IN ${LIST} AND (serverCopy IS NOT NULL OR base IS NULL)`,
    [JSON.stringify(DERIVING_TYPES)],
  );
  const queued = (await withRecords(sql, entries)).map(entry =>
    entry.record.deleted
      ? (JSON.parse(entry.serverCopy) ?? entry.record)
      : entry.record,
  );
  const sources = [...queued, ...undone];
  const changes = await rederive(sources, findRecords(sql), practitionerId);
  const derived = changes.map(change => change.record);
  await writeRecords(sql, derived);
  return [...records, ...derived];
}

/** Stores a pulled page. Resolves to the records that it changed. */
export async function receivePage(sql, records, practitionerId) {
  const queued = new Set((await sql('SELECT type, id FROM outbox')).map(keyOf));
  const free = [];
  for (const record of records) {
    if (queued.size && queued.has(keyOf(record))) {
      await sql('UPDATE outbox SET serverCopy = ? WHERE type = ? AND id = ?', [
        JSON.stringify(record),
        record.type,
        record.id,
      ]);
    } else {
      free.push(record);
    }
  }
  return storeAndRederive(sql, free, practitionerId);
}

/** Settles a sent batch. An entry edited since it was sent stays queued. */
export async function receiveResults(sql, writes, results, practitionerId) {
  const seqs = writes.map(write => write.origin.seq);
  const rows = await sql(`SELECT seq FROM outbox WHERE seq IN ${LIST}`, [
    JSON.stringify(seqs),
  ]);
  const unedited = new Set(rows.map(row => row.seq));
  const done = [];
  const copies = [];
  const overruled = [];

  for (const [index, { status, code, reason, record }] of results.entries()) {
    const write = writes[index];
    if (status === 'rejected') {
      await sql(
        `UPDATE outbox SET refusalCode = ?, refusal = ?, serverCopy = ?
         WHERE seq = ?`,
        [
          code ?? 'invalid',
          reason,
          JSON.stringify(record ?? null),
          seqs[index],
        ],
      );
    } else if (unedited.has(seqs[index])) {
      done.push(seqs[index]);
      copies.push(...(record ? [record] : []));
      overruled.push(...(status === 'superseded' ? [write] : []));
    } else if (status === 'applied') {
      const copy = record ?? toWire(write);
      await sql(
        'UPDATE outbox SET base = ?, serverCopy = ? WHERE type = ? AND id = ?',
        [copy.updatedAt, JSON.stringify(copy), write.type, write.id],
      );
    }
  }

  await sql(`DELETE FROM outbox WHERE seq IN ${LIST}`, [JSON.stringify(done)]);
  return storeAndRederive(sql, copies, practitionerId, overruled);
}

/** Gives up a refused write, and goes back to the server's copy if any. */
export async function discardRefused(sql, { type, id }, practitionerId) {
  const entries = await sql(
    'SELECT * FROM outbox WHERE type = ? AND id = ? AND refusal IS NOT NULL',
    [type, id],
  );
  const [entry] = await withRecords(sql, entries);
  if (!entry) {
    return [];
  }
  await sql('DELETE FROM outbox WHERE seq = ?', [entry.seq]);
  const copy = JSON.parse(entry.serverCopy) ?? { type, id, deleted: true };
  return storeAndRederive(sql, [copy], practitionerId, [entry.record]);
}

/** Puts refused writes back in line. Resolves to whether there were any. */
export async function requeueRefused(sql, condition, params) {
  const where = `WHERE refusal IS NOT NULL AND ${condition}`;
  const found = await sql(`SELECT seq FROM outbox ${where} LIMIT 1`, params);
  if (found.length) {
    await sql(
      `UPDATE outbox SET refusal = NULL, refusalCode = NULL ${where}`,
      params,
    );
  }
  return found.length > 0;
}
