import { screen } from '@testing-library/react-native';
import { aPatient } from '../../test/builders.js';
import { press, renderApp, signInOnScreen } from '../../test/renderApp.jsx';

const syncTiming = {
  afterWriteMs: 600_000,
  whileOpenMs: 600_000,
  retriesMs: [],
};

const requestedAt = app =>
  app.account.all('practitioner')[0].deletionRequestedAt;

async function openWithUnsentPatient(failing) {
  const app = await renderApp({ syncTiming });
  await app.act(tx => tx.save('patient', aPatient()));
  if (failing) {
    app.backend.fail(failing);
  }
  await press('Settings');
  await press('Request account deletion');
  return app;
}

test('it explains, syncs and signs out; signing in offers the export or withdrawing', async () => {
  const app = await openWithUnsentPatient();
  expect(
    await screen.findByText('Clinical records, for 8 years'),
  ).toBeVisible();
  await press('Request deletion');
  await press('Delete my account');
  expect(await screen.findByText(/^Deletion requested\./)).toBeVisible();
  expect(requestedAt(app)).not.toBeNull();
  expect(app.account.all('patient')).toHaveLength(1);
  expect(app.device.database.files.size).toBe(0);

  await signInOnScreen(app);
  await press('Download Everything');
  expect(app.device.sharing.opened).toHaveLength(1);
  expect(screen.queryByRole('tab', { name: 'Patients' })).toBeNull();
  await press('Withdraw the request');
  expect(await screen.findByRole('tab', { name: 'Patients' })).toBeVisible();
  expect(requestedAt(app)).toBeNull();
});

test('work that cannot be sent holds the request back', async () => {
  const app = await openWithUnsentPatient(/sync/);
  await press('Request deletion');
  expect(await screen.findByText('Some work has not synced')).toBeVisible();
  expect(requestedAt(app)).toBeNull();
});

test('a request that fails clears nothing', async () => {
  const app = await openWithUnsentPatient(/POST \/account/);
  await press('Request deletion');
  await press('Delete my account');
  expect(
    await screen.findByText(/Couldn’t reach the server/),
  ).toBeOnTheScreen();
  expect(await app.all('patient')).toHaveLength(1);
});

test('it cannot be asked for until the server has said what is kept', async () => {
  const app = await openWithUnsentPatient(/account/);
  expect(screen.queryByRole('button', { name: 'Request deletion' })).toBeNull();
  app.backend.recover();
  await press('Retry');
  await press('Request deletion');
  await press('Keep my account');
  expect(requestedAt(app)).toBeNull();
});
