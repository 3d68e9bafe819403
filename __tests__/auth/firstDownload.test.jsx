import { act, screen, waitFor } from '@testing-library/react-native';
import { savePractice } from '../../src/store/practice/practice.js';
import { aPatient, aPractice } from '../../test/builders.js';
import {
  press,
  renderApp,
  signedInRuntime,
  signInOnScreen,
} from '../../test/renderApp.jsx';
import { memoryBackend } from '../../test/standIns/memoryBackend.js';

async function backendWithPractice() {
  const backend = memoryBackend();
  const oldPhone = await signedInRuntime({ backend });
  await oldPhone.store.act(savePractice, aPractice());
  await oldPhone.store.act(tx => tx.save('patient', aPatient()));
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
  const backend = withHistoryHeldBack(await backendWithPractice());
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

test('a download that fails shows neither Setup nor an empty practice', async () => {
  const app = await renderApp({
    signedIn: false,
    backend: await backendWithPractice(),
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
