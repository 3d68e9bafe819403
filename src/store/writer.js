import { mergeWrites } from '@footround/domain/merge/mergeWrites';
import { toInstant } from '@footround/domain/days';
import { RuleError } from '@footround/domain/RuleError';
import { enqueue } from './outbox.js';
import { createReader } from './reader.js';
import { findRecords, writeRecords } from './tables.js';

const FINAL = {
  note: 'This note is locked. Add an addendum instead.',
  invoice: 'This invoice has been issued. It can only be voided.',
  appointment: 'This visit is completed and cannot be changed.',
};

function assertApplied({ type, status, code, reason }) {
  if (status === 'rejected') {
    throw new RuleError(code, reason);
  }
  if (status === 'superseded') {
    throw new RuleError('final', FINAL[type] ?? `A ${type} cannot be changed.`);
  }
}

/**
 * What an action is handed: a reader that can also save and remove. Each write
 * goes through the same merge as on the server, and into the queue.
 */
export function createWriter(sql, environment, changedTypes) {
  const { practitionerId, newId, serverNow, deviceId } = environment;

  async function write(type, edits) {
    const now = serverNow();
    const origin = { device: deviceId, seq: 0 };
    const { results, changes } = await mergeWrites(
      edits.map(edit => ({ ...edit, type, updatedAt: toInstant(now), origin })),
      findRecords(sql),
      { practitionerId, now, newId, onPhone: true },
    );
    results.forEach(assertApplied);

    const made = changes.filter(change => change.visible);
    const written = new Map(edits.map(edit => [edit.id, null]));
    const own = changes.filter(
      ({ record }) => record.type === type && written.has(record.id),
    );
    await writeRecords(
      sql,
      made.map(change => change.record),
    );
    await enqueue(
      sql,
      own.filter(change => change.visible),
    );
    made.forEach(({ record }) => changedTypes.add(record.type).add('outbox'));
    own.forEach(({ record }) => written.set(record.id, record.data));
    return [...written.values()];
  }

  // Through JSON, as on the wire, so that an undefined field is one left out.
  const saveAll = (type, list) =>
    write(
      type,
      JSON.parse(JSON.stringify(list)).map(data => ({
        id: data.id ?? newId(),
        data,
      })),
    );

  return {
    ...createReader(sql, environment),
    newId,
    saveAll,
    /** Lays the fields over the record with their `id`, or makes a new one. */
    save: async (type, fields) => (await saveAll(type, [fields]))[0],
    async remove(type, id) {
      await write(type, [{ id, deleted: true }]);
    },
  };
}
