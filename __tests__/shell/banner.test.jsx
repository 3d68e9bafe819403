import { screen, waitFor } from '@testing-library/react-native';
import { aPatient } from '../../test/builders.js';
import { press, renderApp, settle } from '../../test/renderApp.jsx';

test('the offline banner comes and goes with the signal', async () => {
  const app = await renderApp();
  await app.setOnline(false);
  expect(screen.getByText('Offline – changes saved on phone')).toBeVisible();
  await app.setOnline(true);
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('five failed retries lead to "Sync paused", and Retry sends the work', async () => {
  const app = await renderApp();
  app.backend.fail();
  app.backend.requests.length = 0;
  await app.act(tx => tx.save('patient', aPatient()));
  expect(await screen.findByText('Sync paused')).toBeVisible();
  await settle();
  expect(app.backend.requests).toEqual(Array(6).fill('POST /sync'));

  app.backend.recover();
  await press('Retry');
  await waitFor(() => expect(app.account.all('patient')).toHaveLength(1));
  expect(screen.queryByText('Sync paused')).toBeNull();
});
