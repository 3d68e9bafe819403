import { openStore } from '../src/store/openStore.js';
import { aPatient, aPractice } from './builders.js';
import { sqliteDriver } from './standIns/sqliteDriver.js';

/** A real store with a practice and a patient, on a `clock` that can be set. */
export async function storeScene({
  practice,
  patient,
  now = new Date(2027, 2, 16, 10, 50).getTime(),
} = {}) {
  const clock = { now };
  const details = aPractice(practice);
  const driver = sqliteDriver();
  const store = await openStore({
    driver,
    practitionerId: details.id,
    now: () => clock.now,
  });
  const save = (type, fields) => store.act(tx => tx.save(type, fields));
  return {
    ...store,
    driver,
    clock,
    practice: await save('practitioner', details),
    patient: await save('patient', aPatient(patient)),
    save,
    get: (type, id) => store.read(db => db.get(type, id)),
    all: type => store.read(db => db.records(`SELECT data FROM ${type}s`)),
  };
}
