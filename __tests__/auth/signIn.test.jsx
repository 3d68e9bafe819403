import { screen } from '@testing-library/react-native';
import { aNote, anAppointment, aPatient } from '../../test/builders.js';
import {
  fill,
  press,
  pressBack,
  renderApp,
  settle,
  signInOnScreen,
} from '../../test/renderApp.jsx';

const callsTo = (app, name) =>
  app.backend.requests.filter(request => request === name).length;

async function seedVisit(tx) {
  const patient = await tx.save('patient', aPatient());
  return tx.save('appointment', anAppointment({ patientId: patient.id }));
}

async function askForCode() {
  const app = await renderApp({ signedIn: false });
  await fill('E-mail address', app.email);
  await press('Sign in');
  return app;
}

describe('Welcome', () => {
  test('says what is kept, and opens the whole privacy note', async () => {
    await renderApp({ signedIn: false });
    expect(
      screen.getByText(
        /health and financial data, encrypted in transit and deletable on request.*third parties/,
      ),
    ).toBeVisible();
    await press('Read the privacy note');
    expect(screen.getByText('What leaves Footround')).toBeVisible();
  });

  test('keeps a mistyped address, and sends it nowhere', async () => {
    const app = await renderApp({ signedIn: false });
    await fill('E-mail address', 'meera@example');
    await press('Sign in');
    expect(screen.getByText(/^Enter an e-mail address/)).toBeVisible();
    expect(screen.getByDisplayValue('meera@example')).toBeVisible();
    expect(app.backend.requests).toEqual([]);
  });

  test('says why when the server cannot be reached', async () => {
    const app = await renderApp({ signedIn: false });
    app.backend.fail();
    await fill('E-mail address', app.email);
    await press('Sign in');
    expect(screen.getByText('Sign-in failed, try again')).toBeVisible();
    expect(screen.getByText(/Check your signal/)).toBeVisible();
  });
});

describe('the code', () => {
  test('is refused if wrong, and a new one can be pasted with its spaces', async () => {
    const app = await askForCode();
    const wrong = app.backend
      .codeFor(app.email)
      .replace(/^./, digit => (Number(digit) + 1) % 10);
    await fill('Sign-in code', wrong);
    expect(await screen.findByText('Sign-in failed, try again')).toBeVisible();
    await fill('Sign-in code', `${wrong}9`);
    expect(callsTo(app, 'POST /auth/session')).toBe(1);

    await press('Send a new code');
    await fill(
      'Sign-in code',
      app.backend.codeFor(app.email).replace(/..../g, '$& '),
    );
    expect(await screen.findByText('Practice Setup')).toBeVisible();
    await settle();
  });

  test('is not tried until it is whole', async () => {
    const app = await askForCode();
    await fill('Sign-in code', '1234');
    await press('Continue');
    expect(screen.getByText('Enter all 8 digits of the code')).toBeVisible();
    expect(callsTo(app, 'POST /auth/session')).toBe(0);
  });

  test('gives way to the address, still typed, on Android’s back button', async () => {
    const app = await askForCode();
    await pressBack();
    expect(screen.getByDisplayValue(app.email)).toBeVisible();
  });
});

describe('staying signed in', () => {
  test('a token that expires in airplane mode signs nobody out', async () => {
    const app = await renderApp({ seed: seedVisit });
    await app.setOnline(false);
    await app.restart(app.backend.expireTokens);
    await app.act(tx => tx.save('note', aNote(app.seeded)));
    expect(screen.getByRole('tab', { name: 'Today' })).toBeVisible();

    await app.setOnline(true);
    await app.sync();
    expect(app.account.all('note')).toHaveLength(1);
    expect(callsTo(app, 'POST /auth/refresh')).toBe(1);
  });

  test('a 401 gets one refresh, then Welcome, and the unsent work is kept', async () => {
    const app = await renderApp({ seed: seedVisit });
    app.backend.endSessions();
    await app.act(tx => tx.save('note', aNote(app.seeded)));
    expect(await screen.findByText(/Your sign-in has ended/)).toBeVisible();
    expect(screen.getByDisplayValue(app.email)).toBeVisible();
    expect(callsTo(app, 'POST /auth/refresh')).toBe(1);
    expect(app.account.all('note')).toEqual([]);

    await app.restart();
    await signInOnScreen(app);
    await app.sync();
    expect(screen.getByRole('tab', { name: 'Today' })).toBeVisible();
    expect(app.account.all('note')).toHaveLength(1);
  });

  test('another account on the same phone sees nothing of the first', async () => {
    const app = await renderApp({ seed: seedVisit });
    await app.restart(app.backend.endSessions);
    await signInOnScreen({ backend: app.backend, email: 'tom@example.com' });
    expect(await screen.findByText('Practice Setup')).toBeVisible();
    expect(await app.all('patient')).toEqual([]);
  });

  test('a reinstall on iOS, where the keychain survives, opens on Welcome', async () => {
    const app = await renderApp({ seed: seedVisit });
    await app.restart(() => {
      app.device.keyValue.values.clear();
      app.device.database.files.clear();
    });
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
    expect(await app.device.secureStorage.get('tokens')).toBeNull();
  });
});
