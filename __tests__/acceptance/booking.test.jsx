import { instantAt } from '@footround/domain/diary/times';
import { screen } from '@testing-library/react-native';
import { anAppointment, aPatient } from '../../test/builders.js';
import {
  choosePatient,
  chooseStart,
  comingTuesday,
  today,
} from '../../test/diarySteps.js';
import { press, renderApp } from '../../test/renderApp.jsx';

test('acceptance check 2: Start asks for consent, and the visit stays booked', async () => {
  const app = await renderApp({
    seed: tx => tx.save('patient', aPatient({ consentTreatment: false })),
  });
  await press('New appointment');
  await choosePatient("Siân O'Neill");
  await chooseStart(today(), '23:00');
  await press('Book visit');

  await press('Start visit');

  expect(
    screen.getByRole('heading', { name: 'Consent to treatment' }),
  ).toBeVisible();
  expect(await app.all('appointment')).toMatchObject([{ status: 'booked' }]);
  await press('Close');
  expect(await app.all('appointment')).toMatchObject([{ status: 'booked' }]);
});

test('acceptance check 3: a clash is refused and nothing is saved', async () => {
  const day = comingTuesday();
  const app = await renderApp({
    async seed(tx) {
      const { id: patientId } = await tx.save('patient', aPatient());
      const start = instantAt(day, '10:00');
      return tx.save('appointment', anAppointment({ patientId, start }));
    },
  });
  await press('New appointment');
  await choosePatient("Siân O'Neill");
  await chooseStart(day, '10:30');
  await press('Decrease Duration');
  await press('Decrease Duration');
  expect(screen.getByText('30 min')).toBeVisible();

  await press('Book visit');

  expect(screen.getByText('Clashes with 10:00 visit')).toBeVisible();
  expect(await app.all('appointment')).toMatchObject([{ id: app.seeded.id }]);
});
