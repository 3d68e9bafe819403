import { addDays, dateAt, localDay, toInstant } from '@footround/domain/days';
import { anAppointment, aTextablePatient } from './builders.js';
import { press } from './renderApp.jsx';

/** Saves Siân, who can be texted, with a 10:00 visit `inDays` from today. */
export async function seedVisit(tx, { inDays = 1, patient: fields } = {}) {
  const patient = await tx.save('patient', aTextablePatient(fields));
  const day = addDays(localDay(tx.now()), inDays);
  const start = toInstant(dateAt(day, '10:00'));
  const visit = await tx.save(
    'appointment',
    anAppointment({ patientId: patient.id, start }),
  );
  return { patient, visit };
}

export async function openProfileTab(name) {
  await press('Patients', 'tab');
  await press(/Siân O'Neill/);
  await press(name, 'tab');
}

export async function openVisit() {
  await openProfileTab('Visits');
  await press(/10:00/);
}

export async function openThread() {
  await press('Messages', 'tab');
  await press('New message');
  await press(/Siân O'Neill/);
}
