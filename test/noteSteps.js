// What the tests of notes share.
import { addDays, dateAt, localDay, toInstant } from '@footround/domain/days';
import { screen } from '@testing-library/react-native';
import { anAppointment, aNote, aPatient, aTreatment } from './builders.js';
import { fill, press, renderApp } from './renderApp.jsx';

export const FELT = ['Dorsalis pedis: Felt', 'Posterior tibial: Felt'];

export const daysAgo = (days, clock = '10:00') =>
  toInstant(dateAt(addDays(localDay(Date.now()), -days), clock));

export async function seedLockedNote(tx, patientId, start, fields) {
  const visit = await tx.save(
    'appointment',
    anAppointment({ patientId, start }),
  );
  return tx.save('note', aNote(visit, { status: 'locked', ...fields }));
}

/**
 * Starts today's visit from Today. `earlier` holds the fields of the patient's
 * locked notes, newest first and six weeks apart.
 */
export async function startNote({ patient: details, earlier = [] } = {}) {
  const app = await renderApp({
    async seed(tx) {
      const care = await tx.save('treatment', aTreatment());
      const { id: patientId } = await tx.save(
        'patient',
        aPatient({ consentTreatment: true, ...details }),
      );
      for (const [index, fields] of earlier.entries()) {
        await seedLockedNote(tx, patientId, daysAgo(42 * (index + 1)), {
          treatmentsDone: [care.id],
          ...fields,
        });
      }
      const booking = anAppointment({ patientId, start: daysAgo(0) });
      return { care, visit: await tx.save('appointment', booking) };
    },
  });
  await press('Start visit');
  await screen.findByLabelText('Subjective');
  const { visit, care } = app.seeded;
  return { app, visit, care, stored: () => app.get('note', visit.id) };
}

export async function fillSections(
  titles = ['Subjective', 'Objective', 'Assessment', 'Plan'],
) {
  for (const title of titles) {
    await fill(title, `${title} as written.`);
  }
}

export async function signAndLock() {
  await press('Sign & lock');
  await press('Lock note');
  await screen.findByRole('heading', { name: 'Wrap up' });
}

/** From the tabs, opens the Notes tab of a patient's profile. */
export async function openNotesOf(name = "Siân O'Neill") {
  await press(/^Patients/, 'tab');
  await press(new RegExp(name));
  await press('Notes', 'tab');
}
