// The queue of writes that the server has yet to take.
import { LIMITS } from '@footround/domain/limits';
import { isCancelledByDeletion } from '@footround/domain/merge/deletionCascade';
import { toWire } from '@footround/domain/merge/writes';
import { TYPE_NAMES } from '@footround/domain/records/types';
import { findRecords, tableOf } from './tables.js';

const DELETION_RANK = TYPE_NAMES.length;

// Parents are sent first. A patient deletion is sent after the payments that
// permit it, and with its cancellations, which the server reverts if it fails.
function getSendRank({ type, data }, base) {
  const isDeletion =
    (type === 'patient' && data.archived && base) ||
    (type === 'appointment' && isCancelledByDeletion(data));
  return isDeletion ? DELETION_RANK : TYPE_NAMES.indexOf(type);
}

/** Queues local changes. The first one notes the copy that the server has. */
export async function enqueue(sql, changes) {
  for (const { record, before } of changes) {
    const { type, id } = record;
    const [queued] = await sql(
      'SELECT base, serverCopy FROM outbox WHERE type = ? AND id = ?',
      [type, id],
    );
    const { base, serverCopy } = queued ?? {
      base: before?.updatedAt ?? null,
      serverCopy: before ? JSON.stringify(toWire(before)) : null,
    };
    const removedAt = record.deleted ? record.updatedAt : null;
    await sql(
      `REPLACE INTO outbox (type, id, rank, base, removedAt, serverCopy)
       VALUES (?, ?, ?, ?, ?, ?)`,
      [type, id, getSendRank(record, base), base, removedAt, serverCopy],
    );
  }
}

/** Queues all that the phone holds, for a server that was restored. */
export async function enqueueEverything(sql) {
  for (const [rank, type] of TYPE_NAMES.entries()) {
    // The server gets card payments back from the gateway.
    const ours = type === 'payment' ? "method != 'card'" : 'true';
    await sql(
      `INSERT OR IGNORE INTO outbox (type, id, rank, base)
       SELECT ?, id, ?, updatedAt FROM ${tableOf(type)}
       WHERE ${ours} ORDER BY updatedAt`,
      [type, rank],
    );
  }
}

/** Each entry with its `record` as it stands on the phone. */
export async function withRecords(sql, entries) {
  const records = new Map();
  for (const type of new Set(entries.map(entry => entry.type))) {
    const ids = entries.filter(each => each.type === type).map(({ id }) => id);
    for (const record of await findRecords(sql)(type, 'id', ids)) {
      records.set(`${type}/${record.id}`, record);
    }
  }
  return entries.map(entry => {
    const { type, id, removedAt } = entry;
    const removal = { type, id, updatedAt: removedAt, deleted: true };
    return { ...entry, record: records.get(`${type}/${id}`) ?? removal };
  });
}

// Deletions start a new batch, so that a long queue cannot put a batch boundary
// between a deletion and its cancellations.
function deferDeletions(entries) {
  const otherEntries = entries.filter(entry => entry.rank !== DELETION_RANK);
  return otherEntries.length > 0 ? otherEntries : entries;
}

/** Returns the next writes to send, within the count and size limits of a request. */
export async function getNextBatch(sql, deviceId) {
  const entries = await sql(
    `SELECT seq, type, id, rank, base, removedAt FROM outbox
     WHERE refusal IS NULL ORDER BY rank, seq LIMIT ?`,
    [LIMITS.batchWrites],
  );
  const writes = [];
  let size = 0;
  const candidates = await withRecords(sql, deferDeletions(entries));
  for (const { record, base, seq } of candidates) {
    const write = { ...record, base, origin: { device: deviceId, seq } };
    size += JSON.stringify(write).length;
    if (writes.length && size > LIMITS.batchChars) {
      break;
    }
    writes.push(write);
  }
  return writes;
}

export async function countOutbox(sql) {
  const [counts] = await sql(
    `SELECT count(*) - count(refusal) AS waiting, count(refusal) AS refused
     FROM outbox`,
  );
  return counts;
}
