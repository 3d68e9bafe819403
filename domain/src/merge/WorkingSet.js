import { dequal } from 'dequal';
import { TYPE_NAMES } from '../records/types.js';

/**
 * The stored records that one merge needs, and what it has done to them. A
 * record is `{ type, id, updatedAt, data, deleted, meta }` and is replaced,
 * never changed in place.
 */
export class WorkingSet {
  constructor(records) {
    this.byType = new Map(TYPE_NAMES.map(type => [type, new Map()]));
    this.originals = new Map();
    this.resent = new Set();
    for (const record of records) {
      this.byType.get(record.type).set(record.id, record);
    }
  }

  record(type, id) {
    return this.byType.get(type).get(id);
  }

  /** A live record's data. A removed record has none. */
  data(type, id) {
    const record = this.record(type, id);
    return record?.deleted ? undefined : record?.data;
  }

  where(type, field, value) {
    return [...this.byType.get(type).values()]
      .filter(record => !record.deleted && record.data[field] === value)
      .map(record => record.data);
  }

  /** The record as it was before this merge. */
  original(type, id) {
    const key = `${type}/${id}`;
    return this.originals.has(key)
      ? this.originals.get(key).before
      : this.record(type, id);
  }

  put(record) {
    const { type, id } = record;
    const before = this.original(type, id);
    this.originals.set(`${type}/${id}`, { type, id, before });
    this.byType.get(type).set(id, record);
  }

  /** Sets derived fields. The stamp stays, so they never beat a real edit. */
  amend(type, id, fields) {
    const record = this.record(type, id);
    this.put({ ...record, data: { ...record.data, ...fields } });
  }

  /** Has phones pull a record again, even if it has not changed. */
  resend(type, id) {
    this.put(this.record(type, id));
    this.resent.add(`${type}/${id}`);
  }

  /** What to store. One that is not `visible` changed only in its `meta`. */
  changes() {
    return [...this.originals.values()].flatMap(({ type, id, before }) => {
      const record = this.record(type, id);
      const visible =
        this.resent.has(`${type}/${id}`) ||
        record.updatedAt !== before?.updatedAt ||
        !dequal(record.data, before.data);
      return visible || record.meta !== before.meta
        ? [{ record, before, visible }]
        : [];
    });
  }
}
