import { screen } from '@testing-library/react-native';
import { aPatient } from '../../test/builders.js';
import { pickDate, press, renderApp } from '../../test/renderApp.jsx';

const syncTiming = {
  afterWriteMs: 600_000,
  whileOpenMs: 600_000,
  retriesMs: [],
};

const downloaded = ({ device }) =>
  device.sharing.opened.map(url => url.split('/downloads/')[1]);

async function openWithUnsentPatient() {
  const app = await renderApp({ syncTiming });
  await app.act(tx => tx.save('patient', aPatient()));
  await press('Settings');
  await press('Export my data');
  return app;
}

test('it syncs first, then hands the link to the browser', async () => {
  const app = await openWithUnsentPatient();
  expect(app.account.all('patient')).toEqual([]);
  await press('Download Everything');
  expect(app.account.all('patient')).toHaveLength(1);

  await press('Choose dates', 'radio');
  await pickDate('First day', new Date(2025, 0, 1));
  await pickDate('Last day', new Date(2025, 2, 31));
  await press('Download Invoices');
  expect(downloaded(app)).toEqual(['export', 'invoices/2025-01-01/2025-03-31']);
});

test('it says what a file would leave out, and that it needs a signal', async () => {
  const app = await openWithUnsentPatient();
  app.backend.fail(/sync/);
  await press('Download Patients');
  expect(
    await screen.findByText(/leave out your changes to 1 patient/),
  ).toBeVisible();
  expect(downloaded(app)).toEqual([]);
  await press('Download anyway');

  await app.setOnline(false);
  await press('Download Payments');
  expect(screen.getByText(/Downloading needs a signal/)).toBeOnTheScreen();
  expect(downloaded(app)).toEqual(['patients']);
});

test('the profile offers the patient’s whole record', async () => {
  const app = await renderApp({ seed: tx => tx.save('patient', aPatient()) });
  await press('Patients', 'tab');
  await press(/O'Neill/);
  await press('Download Whole record');
  expect(downloaded(app)).toEqual([`patientRecord/${app.seeded.id}`]);
});
