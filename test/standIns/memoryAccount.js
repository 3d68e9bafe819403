import { randomUUID } from 'node:crypto';
import { mergeWrites } from '@footround/domain/merge/mergeWrites';
import { toWire } from '@footround/domain/merge/writes';
import pLimit from 'p-limit';
import {
  newEpoch,
  readCursor,
  writeCursor,
} from '../../server/src/sync/cursor.js';

const PAGE_SIZE = 500;

/** One practice's records inside the in-memory backend. */
export function memoryAccount(publicUrl) {
  const practitionerId = randomUUID();
  const records = new Map();
  const inTurn = pLimit(1);
  const epoch = newEpoch();
  let counter = 0;

  const put = record =>
    records.set(`${record.type}/${record.id}`, { ...record, seq: ++counter });
  const get = (type, id) => records.get(`${type}/${id}`);
  const linkTo = invoiceId => `${publicUrl}/pay/${invoiceId}`;

  const find = async (type, field, values) =>
    [...records.values()].filter(
      record =>
        record.type === type &&
        values.includes(field === 'id' ? record.id : record.data?.[field]),
    );

  async function push(writes, context) {
    const { results, changes } = await mergeWrites(writes, find, {
      practitionerId,
      now: Date.now(),
      newId: randomUUID,
      confirmInvoice: id => ({
        numberConfirmed: true,
        pdfUrl: `${linkTo(id)}/invoice.pdf`,
      }),
      ...context,
    });
    for (const { record, visible } of changes) {
      if (visible) {
        put(record);
      } else {
        get(record.type, record.id).meta = record.meta;
      }
    }
    return results;
  }

  function pull(since) {
    const after = since ? readCursor(since, { epoch, counter }).after : 0;
    const changed = [...records.values()]
      .filter(record => record.seq > after)
      .sort((a, b) => a.seq - b.seq);
    const page = changed.slice(0, PAGE_SIZE);
    const more = changed.length > page.length;
    const reached = more ? page.at(-1).seq : counter;
    return {
      records: page.map(toWire),
      cursor: writeCursor(epoch, { stage: 'changes', after: reached }),
      more,
      ready: !more,
      progress: more ? reached / counter : 1,
    };
  }

  return {
    practitionerId,
    readCursor: cursor => readCursor(cursor, { epoch, counter }),
    firstCursor: () => writeCursor(epoch, { stage: 'changes', after: 0 }),
    push: (writes, context) => inTurn(push, writes, context),
    pull,
    linkTo,
    data: (type, id) => get(type, id)?.data,
    all: type =>
      [...records.values()]
        .filter(record => record.type === type && !record.deleted)
        .map(record => record.data),
    amend(type, id, fields) {
      const record = get(type, id);
      put({ ...record, data: { ...record.data, ...fields } });
    },
  };
}
