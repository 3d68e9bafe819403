import { act, screen, waitFor } from '@testing-library/react-native';
import { savePractice } from '../../src/store/practice/practice.js';
import { anAppointment, aPatient, aPractice } from '../../test/builders.js';
import { daysAgo, FELT, seedLockedNote } from '../../test/noteSteps.js';
import {
  press,
  renderApp,
  signedInRuntime,
  signInOnScreen,
} from '../../test/renderApp.jsx';
import { memoryBackend } from '../../test/standIns/memoryBackend.js';

const seedPatient = tx =>
  tx.save('patient', aPatient({ consentTreatment: true }));

async function createSeededBackend(seed = seedPatient) {
  const backend = memoryBackend();
  const oldPhone = await signedInRuntime({ backend });
  await oldPhone.store.act(savePractice, aPractice());
  await oldPhone.store.act(seed);
  await oldPhone.syncNow();
  await oldPhone.stop();
  return backend;
}

// The first page says that history is to come, and the next waits for `release`.
function withHistoryHeldBack(backend) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  async function adapter(config) {
    const response = await backend.adapter(config);
    if (config.method !== 'get' || config.url !== '/sync') {
      return response;
    }
    if (config.params.since) {
      return released.then(() => response);
    }
    const page = {
      ...JSON.parse(response.data),
      more: true,
      ready: true,
      progress: 0.25,
    };
    return { ...response, data: JSON.stringify(page) };
  }
  return { ...backend, adapter, release };
}

const todayTab = () => screen.queryByRole('tab', { name: 'Today' });

test('a new phone opens Today while history still arrives behind a progress bar', async () => {
  const backend = withHistoryHeldBack(await createSeededBackend());
  const app = await renderApp({ signedIn: false, backend });
  await signInOnScreen(app);

  const bar = await screen.findByRole('progressbar', {
    name: 'Bringing in your history',
  });
  expect(bar).toHaveAccessibilityValue({ now: 25 });
  expect(todayTab()).toBeVisible();
  expect(await app.all('patient')).toHaveLength(1);
  await screen.findByText('Your history is still arriving');
  expect(screen.queryByText('See who is due back')).toBeNull();

  await act(async () => backend.release());
  await waitFor(() => expect(bar).not.toBeOnTheScreen());
  expect(await screen.findByText('See who is due back')).toBeVisible();
});

async function seedVisitWithEarlierNote(tx) {
  const { id: patientId } = await seedPatient(tx);
  const footFindings = { left: { pulses: FELT }, right: { pulses: FELT } };
  await seedLockedNote(tx, patientId, daysAgo(900), { footFindings });
  await tx.save('appointment', anAppointment({ patientId, start: daysAgo(0) }));
}

test('the note editor shows no earlier note as the latest until history has arrived', async () => {
  const backend = withHistoryHeldBack(
    await createSeededBackend(seedVisitWithEarlierNote),
  );
  await signInOnScreen(await renderApp({ signedIn: false, backend }));
  await press('Start visit');
  await screen.findByText(/Earlier notes are still arriving/);
  expect(screen.queryByText('Copy last visit')).toBeNull();
  expect(screen.queryByText(/^Last tested/)).toBeNull();

  await act(async () => backend.release());
  expect(await screen.findByText('Copy last visit')).toBeVisible();
  expect(screen.getByText(/^Last tested/)).toBeVisible();
});

test('a download that fails shows neither Setup nor an empty practice', async () => {
  const app = await renderApp({
    signedIn: false,
    backend: await createSeededBackend(),
  });
  app.backend.fail(/sync/);
  await signInOnScreen(app);
  expect(await screen.findByText('Sync paused')).toBeVisible();

  await app.setOnline(false);
  await app.restart();
  expect(screen.getByText('Waiting for a signal')).toBeVisible();
  expect(screen.queryByText('Practice Setup')).toBeNull();
  expect(todayTab()).toBeNull();

  await app.setOnline(true);
  await screen.findByText('Sync paused');
  app.backend.recover();
  await press('Retry');
  await waitFor(() => expect(todayTab()).toBeVisible());
});
