import { newDraft } from '@footround/domain/invoices/drafting';
import { issueInvoice } from '../src/store/invoices/invoiceActions.js';
import { openStore } from '../src/store/openStore.js';
import { anInvoice, aPatient, aPractice } from './builders.js';
import { sqliteDriver } from './standIns/sqliteDriver.js';

/** A real store with a practice and a patient, on a `clock` that can be set. */
export async function invoiceScene({ practice: fields } = {}) {
  const clock = { now: new Date(2027, 2, 16, 10, 50).getTime() };
  const details = aPractice(fields);
  const driver = sqliteDriver();
  const store = await openStore({
    driver,
    practitionerId: details.id,
    now: () => clock.now,
  });
  const practice = await store.act(tx => tx.save('practitioner', details));
  const patient = await store.act(tx => tx.save('patient', aPatient()));

  /** A draft of 2 × £30 less £5, unless told otherwise. */
  function draft(changes) {
    const { lines, discountMinor } = anInvoice();
    const blank = newDraft({ practice, patient });
    return { ...blank, lines, discountMinor, ...changes };
  }

  return {
    ...store,
    driver,
    clock,
    patient,
    draft,
    issue: changes => store.act(issueInvoice, draft(changes)),
    get: (type, id) => store.read(db => db.get(type, id)),
    all: type => store.read(db => db.records(`SELECT data FROM ${type}s`)),
  };
}
