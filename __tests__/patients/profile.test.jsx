import { DAY_MS, localDay, toInstant } from '@footround/domain/days';
import { fireEvent, screen } from '@testing-library/react-native';
import { savePatient } from '../../src/store/patients/patients.js';
import { formatDate } from '../../src/utils/dates.js';
import {
  anAppointment,
  anInvoice,
  aNote,
  aPatient,
  aPayment,
} from '../../test/builders.js';
import { fill, press, renderApp, settle } from '../../test/renderApp.jsx';

const LONG_AGO = toInstant(Date.now() - 400 * DAY_MS);
const FAR_AHEAD = toInstant(Date.now() + 400 * DAY_MS);

async function openProfile(fields, seedMore) {
  const app = await renderApp({
    async seed(tx) {
      const patient = await tx.save('patient', aPatient(fields));
      await seedMore?.(tx, patient.id);
      return patient;
    },
  });
  await press(/^Patients/, 'tab');
  await press(/Siân O'Neill/);
  return { app, stored: () => app.get('patient', app.seeded.id) };
}

async function seedNote(tx, patientId, assessment) {
  const visit = await tx.save(
    'appointment',
    anAppointment({ patientId, start: LONG_AGO }),
  );
  await tx.save(
    'note',
    aNote(visit, {
      assessment,
      status: 'locked',
      lockedAt: LONG_AGO,
      visitAt: LONG_AGO,
    }),
  );
}

const seedNextVisit = (tx, patientId) =>
  tx.save('appointment', anAppointment({ patientId, start: FAR_AHEAD }));

test('shows the last and next visit, and what is still owed', async () => {
  await openProfile({}, async (tx, patientId) => {
    await seedNote(tx, patientId, 'Routine.');
    await seedNextVisit(tx, patientId);
    const invoice = await tx.save('invoice', anInvoice({ patientId }));
    await tx.save('payment', aPayment({ invoiceId: invoice.id }));
  });
  for (const name of [
    `Last visit, ${formatDate(LONG_AGO)}`,
    `Next visit, ${formatDate(FAR_AHEAD)}`,
    'Balance, £35.00',
  ]) {
    expect(await screen.findByRole('button', { name })).toBeVisible();
  }
});

test('alerts read "Not asked" until they have been', async () => {
  await openProfile();
  expect(screen.getByText('Not asked')).toBeVisible();

  await press('Ask now about alerts');
  await press('High', 'radio');
  await press('Save alerts');
  expect(screen.getByText('High foot risk')).toBeVisible();
  expect(screen.getByText('Not asked')).toBeVisible();

  await press('Ask now about alerts');
  await press('None', 'checkbox');
  await press('Save alerts');
  expect(screen.getByText(/^None, asked /)).toBeVisible();
});

test('an alert that arrives while they are being changed is kept', async () => {
  const { app, stored } = await openProfile({ alerts: ['circulation'] });
  await press('Change alerts');
  await app.act(savePatient, {
    id: app.seeded.id,
    alerts: ['circulation', 'allergies'],
    alertDetails: { allergies: 'Latex' },
  });
  await press('Circulation issues', 'checkbox');
  await press('Anticoagulants', 'checkbox');
  await fill('Which anticoagulant', 'Warfarin');
  await press('Save alerts');

  expect(await stored()).toMatchObject({
    alerts: ['anticoagulants', 'allergies'],
    alertDetails: { anticoagulants: 'Warfarin', allergies: 'Latex' },
  });
});

test('a consent is dated, says who gave it, and can be withdrawn', async () => {
  const { stored } = await openProfile();
  const today = formatDate(Date.now());

  await press(/Consent to messaging/);
  await press('Someone acting for them', 'radio');
  await fill('Their name and role', 'Ann Price');
  await press('Record consent');
  expect(screen.getByText(`Given ${today} by Ann Price`)).toBeVisible();
  expect(await stored()).toMatchObject({
    consentMessaging: true,
    consentTreatment: false,
  });

  await press(/Consent to messaging/);
  await press('Withdraw consent');
  expect(screen.getByText(`Withdrawn ${today} by the patient`)).toBeVisible();
  expect(
    screen.getByText(`Earlier: Given ${today} by Ann Price`),
  ).toBeVisible();
  expect((await stored()).consentMessaging).toBe(false);
});

test('the history can be marked as reviewed with nothing changed', async () => {
  const { stored } = await openProfile({ historyReviewedAt: LONG_AGO });
  await press('Mark as reviewed today');
  expect(localDay((await stored()).historyReviewedAt)).toBe(
    localDay(Date.now()),
  );
});

test('Call asks whom to ring, and shows a failure', async () => {
  const { app } = await openProfile({
    phone: '+441632960123',
    carerName: 'Ann Price',
    carerPhone: '07700 900456',
  });
  await press('Call');
  await press(/Ann Price/);
  await press('Call the patient');
  expect(app.device.sharing.opened).toEqual([
    'tel:+447700900456',
    'tel:+441632960123',
  ]);

  app.device.sharing.failure = new Error('No app could open that.');
  await press('Call the carer');
  expect(screen.getByText('No app could open that.')).toBeVisible();
});

test('deleting offline cancels the visits to come and empties the list', async () => {
  const { app, stored } = await openProfile({}, seedNextVisit);
  await app.setOnline(false);
  await press('Delete patient');
  expect(screen.getByText(/1 booked visit will be cancelled/)).toBeVisible();
  await press('Delete');

  expect(await screen.findByText('Add your first patient')).toBeVisible();
  expect((await stored()).archived).toBe(true);
  expect(await app.all('appointment')).toMatchObject([
    { status: 'cancelled', cancelReason: 'Patient deleted' },
  ]);
});

test('nothing of one patient’s notes shows under the next, even while they load', async () => {
  const { app } = await openProfile({}, async (tx, patientId) => {
    await seedNote(tx, patientId, 'Verruca on the heel.');
    const other = await tx.save(
      'patient',
      aPatient({ firstName: 'Tom', lastName: 'Bevan' }),
    );
    await seedNote(tx, other.id, 'Corn on the fifth toe.');
  });
  await press('Notes', 'tab');
  expect(await screen.findByText(/Verruca/)).toBeVisible();
  await press('Back');
  await press(/Tom Bevan/);

  // Reads wait for a transaction, so this one holds the notes back.
  let release;
  app.runtime.store.act(() => new Promise(resolve => (release = resolve)));
  fireEvent.press(screen.getByRole('tab', { name: 'Notes' }));
  expect(screen.queryByText(/Verruca|Corn/)).toBeNull();
  await settle();
  expect(screen.queryByText(/Verruca|Corn/)).toBeNull();

  release();
  expect(await screen.findByText(/Corn/)).toBeVisible();
  expect(screen.queryByText(/Verruca/)).toBeNull();
});

test('a patient is created from a booking without losing what was typed', async () => {
  const { app } = await openProfile();
  await press('Book a visit');
  await fill('Reason', 'Painful corn');
  await press(/^Patient, /);
  await fill('Name, postcode or phone', 'tom bevan');
  await press('New patient');
  await fill('Date of birth', '21/8/57');
  await fill('Address', '9 Sheepwash Lane');
  await fill('Postcode', 'sy8 4ze');
  await press('Save patient');
  await press('Book visit');

  const [visit] = await app.all('appointment');
  expect(visit).toMatchObject({
    reason: 'Painful corn',
    address: '9 Sheepwash Lane, SY8 4ZE',
  });
  expect(await app.get('patient', visit.patientId)).toMatchObject({
    firstName: 'Tom',
    lastName: 'Bevan',
    dob: '1957-08-21',
  });
});
