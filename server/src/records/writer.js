import { randomUUID } from 'node:crypto';
import { mergeWrites } from '@footround/domain/merge/mergeWrites';
import { stampAfter } from '@footround/domain/merge/standing';
import { TYPE_NAMES } from '@footround/domain/records/types';
import { dequal } from 'dequal';
import { inChunks } from '../database/inChunks.js';
import { batchWeigher } from './batchWeight.js';
import { createReader } from './reader.js';
import { tableOf, toRow } from './rows.js';
import { eraseVersions, keepVersions } from './versions.js';

const KEY = ['practitionerId', 'id'];

/** A reader that can also change the account's records, inside `trx`. */
export function createWriter({ trx, practitionerId, nextSeq, links, now }) {
  const reader = createReader(trx, practitionerId);

  async function store(records) {
    // Parents first, for the foreign keys.
    for (const type of TYPE_NAMES) {
      const rows = records
        .filter(record => record.type === type)
        .map(each => toRow(each, { practitionerId, seq: nextSeq(), links }));
      await inChunks(rows, chunk =>
        trx(tableOf(type))
          .insert(chunk)
          .onConflict(KEY)
          .merge(Object.keys(chunk[0]).filter(name => !KEY.includes(name))),
      );
    }
  }

  const storeMeta = ({ type, id, meta }) =>
    reader
      .table(type)
      .where({ id })
      .update({ meta: JSON.stringify(meta) });

  /** Merges writes and gives their results. See mergeWrites for `context`. */
  async function merge(writes, context) {
    const weigh = batchWeigher(writes);
    const find = (type, field, values) =>
      reader.find(type, field, values, weigh);
    const merged = await mergeWrites(writes, find, {
      practitionerId,
      now: now(),
      newId: randomUUID,
      device: 'server',
      confirmInvoice: id => ({
        numberConfirmed: true,
        pdfUrl: links.pdfUrl(practitionerId, id),
      }),
      ...context,
    });
    const changed = [];
    for (const { record, visible } of merged.changes) {
      if (visible) {
        changed.push(record);
      } else {
        await storeMeta(record);
      }
    }
    await store(changed);
    await keepVersions(trx, practitionerId, merged.versions, now());
    return merged.results;
  }

  /**
   * Sets fields that the server owns. The stamp stays, so this never beats a
   * phone's edit. Gives the new data, or undefined if there is no such record.
   */
  async function amend(type, id, fields) {
    const [record] = await reader.find(type, 'id', [id]);
    const data = record?.data && { ...record.data, ...fields };
    if (!dequal(data, record?.data)) {
      await store([{ ...record, data }]);
    }
    return data;
  }

  /** Erases records and their versions, leaving tombstones for the phones. */
  async function purge(type, ids) {
    const found = await reader.find(type, 'id', ids);
    await store(
      found
        .filter(record => !record.deleted)
        .map(record => ({
          ...record,
          updatedAt: stampAfter(record, now()),
          data: undefined,
        })),
    );
    await eraseVersions(trx, practitionerId, type, ids);
  }

  return { ...reader, db: trx, merge, amend, purge };
}
