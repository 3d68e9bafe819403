import { screen } from '@testing-library/react-native';
import { anInvoice, aPatient } from '../../test/builders.js';
import { press, renderApp } from '../../test/renderApp.jsx';

test('acceptance check 11: a patient with an unpaid invoice cannot be deleted', async () => {
  const patient = aPatient();
  const app = await renderApp({
    async seed(tx) {
      await tx.save('patient', patient);
      await tx.save('invoice', anInvoice({ patientId: patient.id }));
    },
  });

  await press(/^Patients/, 'tab');
  await press(/Siân O'Neill/);
  await press('Delete patient');

  expect(screen.getByText('Can’t delete this patient yet')).toBeVisible();
  expect(
    screen.getByText(/has 1 unpaid invoice, with £55\.00 outstanding/),
  ).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();

  await press('Not now');
  expect(await app.get('patient', patient.id)).toMatchObject({
    archived: false,
  });
});
