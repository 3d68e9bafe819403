import { anAppointment, aPatient, aPractice } from './builders.js';
import { memoryAccount } from './standIns/memoryAccount.js';

const NOON = Date.parse('2027-03-01T12:00:00Z');

/** The stamp `minutes` into the hour before the scene's clock. */
export const at = minutes =>
  new Date(NOON + (minutes - 60) * 60_000).toISOString();

/** A practice with one patient and one visit, and two phones to write from. */
export async function mergeScene() {
  const account = memoryAccount('https://footround.test');
  const send = (writes, context) =>
    account.push(writes, { now: NOON, device: 'session', ...context });

  const phone = device => {
    let seq = 0;
    const write = (type, data, minute, more) => ({
      type,
      id: data.id,
      updatedAt: at(minute),
      data,
      origin: { device, seq: ++seq },
      ...more,
    });
    const save = async (...details) => (await send([write(...details)]))[0];
    const remove = (type, id, minute, more) =>
      save(type, { id }, minute, { data: undefined, deleted: true, ...more });
    return { write, save, remove };
  };

  const practice = aPractice({ id: account.practitionerId });
  const patient = aPatient();
  const visit = anAppointment({ patientId: patient.id });
  const setup = phone('setup');
  await send([
    setup.write('practitioner', practice, 0),
    setup.write('patient', patient, 0),
    setup.write('appointment', visit, 0),
  ]);

  const conflicts = () =>
    account
      .all('conflict')
      .map(({ kind, lost }) => ({ kind, lost: JSON.parse(lost) }));
  const [a, b] = [phone('a'), phone('b')];
  return { ...account, send, conflicts, a, b, practice, patient, visit };
}
