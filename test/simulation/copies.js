import { TYPE_NAMES } from '@footround/domain/records/types';
import { tableOf as serverTable } from '../../server/src/records/rows.js';
import { tableOf as phoneTable } from '../../src/store/tables.js';

export async function recordsOnServer({ services }, type) {
  const rows = services.db(serverTable(type)).whereNotNull('data');
  return (await rows.orderBy('id').pluck('data')).map(JSON.parse);
}

export const recordsOnPhone = ({ store }, type) =>
  store.read(db =>
    db.records(`SELECT data FROM ${phoneTable(type)} ORDER BY id`),
  );

/** All that a phone or the server holds, as a list for each record type. */
export async function copyOf(holder, recordsOn) {
  const copy = {};
  for (const type of TYPE_NAMES) {
    copy[type] = await recordsOn(holder, type);
  }
  return copy;
}
