import { screen } from '@testing-library/react-native';
import { aPatient } from '../../test/builders.js';
import {
  press,
  renderApp,
  settle,
  signedInRuntime,
  signInOnScreen,
} from '../../test/renderApp.jsx';

const ONLY_WHEN_ASKED = {
  afterWriteMs: 600_000,
  whileOpenMs: 600_000,
  retriesMs: [],
};

async function withUnsentPatient() {
  const app = await renderApp({ syncTiming: ONLY_WHEN_ASKED });
  await app.act(tx => tx.save('patient', aPatient()));
  await press('Settings');
  return app;
}

async function signOut() {
  await press('Sign out');
  await press('Sync and sign out');
}

async function expectClearedPhone({ device }) {
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(device.database.files.size).toBe(0);
  expect(await device.keyValue.keys()).toEqual([]);
  expect(await device.secureStorage.keys()).toEqual([]);
}

test('signing out syncs first, then clears the phone', async () => {
  const app = await withUnsentPatient();
  expect(app.account.all('patient')).toEqual([]);
  await signOut();
  await expectClearedPhone(app);
  expect(app.account.all('patient')).toHaveLength(1);
  expect(app.backend.requests).toContain('DELETE /auth/session');
});

test('with no signal it says what would be lost, and staying loses nothing', async () => {
  const app = await withUnsentPatient();
  await app.setOnline(false);
  await signOut();
  expect(screen.getByText('Changes to 1 patient')).toBeVisible();
  await press('Stay signed in');
  expect(await app.all('patient')).toHaveLength(1);

  await signOut();
  await press('Sign out and lose it');
  await expectClearedPhone(app);
});

test('a restored server that ended the sign-in is noticed before the phone is cleared', async () => {
  const app = await withUnsentPatient();
  await app.sync();
  app.backend.endSessions();
  await signOut();
  expect(await screen.findByText(/^Your sign-in has ended/)).toBeVisible();
  expect(screen.getByText(/^That was not done/)).toBeVisible();
  expect(app.device.database.files.size).toBe(1);
});

test('an autosaved draft that cannot be queued counts as unsent work', async () => {
  const app = await withUnsentPatient();
  const { drafts } = app.runtime;
  await drafts.save('a-visit', { subjective: 'Sore heel' });
  jest.spyOn(drafts, 'load').mockRejectedValue(new Error('disk I/O error'));
  await signOut();
  expect(await screen.findByText('Changes to 1 note draft')).toBeVisible();
  await press('Sign out and lose it');
  await expectClearedPhone(app);
});

test('closing the sheet during a slow sync calls the sign-out off', async () => {
  const app = await withUnsentPatient();
  let finishSync;
  jest.spyOn(app.runtime.backend, 'pull').mockImplementationOnce(
    since =>
      new Promise(resolve => {
        finishSync = () => resolve(app.runtime.backend.pull(since));
      }),
  );
  await signOut();
  await press('Close');
  finishSync();
  await app.sync();
  expect(app.account.all('patient')).toHaveLength(1);
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('other devices are signed out, and a failure to do so is plain', async () => {
  const app = await renderApp();
  const lostPhone = await signedInRuntime({ backend: app.backend });
  await press('Settings');
  await press('Sign out other devices');
  app.backend.fail();
  await press('Sign them out');
  expect(screen.getByText('They are still signed in')).toBeVisible();

  app.backend.recover();
  await press('Sign them out');
  await lostPhone.syncNow();
  await lostPhone.stop();
  await app.sync();
  expect(lostPhone.state.getState().session.status).toBe('signedOut');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('signing in while a slow sign-out is still clearing the phone holds', async () => {
  const app = await withUnsentPatient();
  const { close } = app.store;
  let finishClosing;
  app.store.close = () =>
    new Promise(resolve => (finishClosing = resolve)).then(close);
  await signOut();
  await signInOnScreen(app);
  finishClosing();
  await settle();
  await screen.findByRole('tab', { name: 'Patients' });
  await app.act(tx => tx.save('patient', aPatient()));
  await app.sync();
  expect(app.account.all('patient')).toHaveLength(2);
});
