// Reading a whole practice. Each page is a query of its own, so nothing holds
// the database while a slow reader catches up.
import { setImmediate as breathe } from 'node:timers/promises';
import { practitioner } from '@footround/domain/records/practice';
import { RECORD_TYPES, TYPE_NAMES } from '@footround/domain/records/types';

const PAGE_ROWS = 100;

const PATIENT_TYPES = TYPE_NAMES.filter(
  type => RECORD_TYPES[type].parents?.patientId,
);

/** The rows of a Knex query, which must select `id`, a page at a time. */
export async function* rowPages(query) {
  const ordered = () => query.clone().orderBy('id').limit(PAGE_ROWS);
  let rows = await ordered();
  while (rows.length) {
    yield rows;
    // SQLite answers at once, which would leave other requests no turn.
    await breathe();
    rows = await ordered().where('id', '>', rows.at(-1).id);
  }
}

/** The data of an account's live records of a type, a page at a time. */
export async function* recordPages(account, type, narrow = () => {}) {
  const query = account.table(type).whereNotNull('data').select('id', 'data');
  for await (const rows of rowPages(query.modify(narrow))) {
    yield rows.map(row => JSON.parse(row.data));
  }
}

export async function* eachRecord(account, type, narrow) {
  for await (const page of recordPages(account, type, narrow)) {
    yield* page;
  }
}

/** All that is recorded about a patient, as a list for each type. */
export async function historyOf(account, patientId, types = PATIENT_TYPES) {
  const history = {};
  for (const type of types) {
    history[type] = await account.where(type, 'patientId', patientId);
  }
  const invoiceIds = history.invoice.map(invoice => invoice.id);
  const payments = await account.find('payment', 'invoiceId', invoiceIds);
  return { ...history, payment: payments.map(payment => payment.data) };
}

/** The practice's zone, or the usual one if it has not been set up yet. */
export const timeZoneOf = async account =>
  practitioner.shape.timeZone.parse((await account.practice())?.timeZone);
