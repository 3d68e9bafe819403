import { screen, waitFor } from '@testing-library/react-native';
import { chooseStart, comingTuesday } from '../../test/diarySteps.js';
import { fill, press, renderApp } from '../../test/renderApp.jsx';

const BANNER = 'Offline – changes saved on phone';

test('acceptance check 9: a patient and a visit added in airplane mode sync on reconnecting', async () => {
  const app = await renderApp();
  await app.setOnline(false);

  await press('Patients', 'tab');
  await press('Add patient');
  await fill('First name', 'Siân');
  await fill('Last name', "O'Neill");
  await fill('Date of birth', '5/7/1948');
  await fill('Address', '4 Mill Lane, Ludlow');
  await fill('Postcode', 'sy81aa');
  await press(/^Save/);
  await press('Book a visit');
  await chooseStart(comingTuesday(), '10:00');
  await press('Book visit');

  expect(screen.getByText(BANNER)).toBeVisible();
  const [patient] = await app.all('patient');
  const [visit] = await app.all('appointment');
  expect(app.account.all('patient')).toEqual([]);
  expect(app.account.all('appointment')).toEqual([]);

  await app.setOnline(true);
  await waitFor(() =>
    expect(app.account.all('appointment')).toMatchObject([
      { id: visit.id, patientId: patient.id, status: 'booked' },
    ]),
  );
  expect(app.account.all('patient')).toMatchObject([
    { id: patient.id, firstName: 'Siân' },
  ]);
  expect(screen.queryByText(BANNER)).toBeNull();
});
