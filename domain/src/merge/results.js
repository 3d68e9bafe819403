import { dequal } from 'dequal';
import { RECORD_TYPES } from '../records/types.js';
import { toWire } from './writes.js';

// Fields that the merge may adjust in a write that it takes.
const ADJUSTABLE = {
  practitioner: ['nextInvoiceSeq', 'currency'],
  patient: ['earlierConsents'],
  note: ['addenda', 'lockedAt'],
  invoice: ['number'],
  payment: ['takenOn'],
};

export function rejection({ type, id }, code, reason) {
  return { type, id, status: 'rejected', code, reason };
}

/** Whether the record holds all that the write asked for, give or take. */
export function holdsWrite(type, kept, incoming) {
  if (!kept || !incoming) {
    return kept === incoming;
  }
  const settled = value => (value === 'paid' ? 'issued' : value);
  return Object.keys(RECORD_TYPES[type].schema.shape).every(
    key =>
      ADJUSTABLE[type]?.includes(key) ||
      (type === 'invoice' && incoming[key] === null) ||
      dequal(settled(kept[key]), settled(incoming[key])),
  );
}

function matchesWrite(record, write) {
  if (record.updatedAt !== write.updatedAt) {
    return false;
  }
  if (record.deleted || write.deleted) {
    return Boolean(record.deleted) === write.deleted;
  }
  // A phone sends whole records, so this is the usual way out.
  if (dequal(record.data, write.data)) {
    return true;
  }
  const holds = sent =>
    Object.keys(sent).every(key => dequal(sent[key], record.data[key]));
  const { schema, owned } = RECORD_TYPES[write.type];
  const whole = holds(write.data) && schema.safeParse(write.data).data;
  return Boolean(whole) && holds({ ...owned, ...whole, ...write.data });
}

/** Adds the stored copy to a result, where it differs from what was sent. */
export function withStoredCopy(result, write, set) {
  const record = !write.problem && set.record(write.type, write.id);
  return record && !matchesWrite(record, write)
    ? { ...result, record: toWire(record) }
    : result;
}
