import { setTimeout as sleep } from 'node:timers/promises';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import App from '../App.jsx';
import { createRuntime } from '../src/sync/createRuntime.js';
import { aPractice } from './builders.js';
import { assertNativeViews } from './nativeViews.js';
import { memoryBackend } from './standIns/memoryBackend.js';
import { memoryDevice } from './standIns/memoryDevice.js';

export const EMAIL = 'meera@example.com';

const QUICK_SYNC = {
  afterWriteMs: 5,
  whileOpenMs: 600_000,
  retriesMs: [5, 5, 5, 5, 5],
};

/** Lets the reads, writes and renders that are under way finish. */
export async function settle() {
  for (let round = 0; round < 3; round++) {
    await act(() => sleep(20));
  }
  if (!screen.isDetached) {
    assertNativeViews(screen.toJSON());
  }
}

/** Waits for a control by its name, presses it, and lets the app settle. */
export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await settle();
}

/** Waits for a field by its label, and replaces its text. */
export async function fill(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Presses Android's back button. */
export async function pressBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await settle();
}

/** Opens the date or time tile with this label, and picks the Date. */
export async function pickDate(label, date) {
  await press(new RegExp(`^${label}, `));
  const [picker] = screen.UNSAFE_getAllByProps({ themeVariant: 'light' });
  act(() => picker.props.onValueChange({}, date));
  await press('Done');
}

/** Another phone with no screens, signed in and synced. Call `stop` when done. */
export async function signedInRuntime({
  backend,
  device = memoryDevice(),
  email = EMAIL,
}) {
  const runtime = createRuntime({
    serverUrl: backend.url,
    httpAdapter: backend.adapter,
    device,
  });
  await runtime.backend.requestCode(email);
  await runtime.signIn(email, backend.codeFor(email));
  await runtime.syncNow();
  return runtime;
}

async function prepare({ practice, seed, ...phone }) {
  const runtime = await signedInRuntime(phone);
  try {
    await runtime.store.act(tx =>
      tx.save(
        'practitioner',
        aPractice({ ...practice, id: tx.practitionerId }),
      ),
    );
    const seeded = seed && (await runtime.store.act(seed));
    await runtime.syncNow();
    return seeded;
  } finally {
    await runtime.stop();
  }
}

/**
 * The real App over the in-memory backend and device. Unless `signedIn` is
 * false it opens on Today, with a practice (plus `practice`'s fields) and what
 * the action `seed(tx)` saved, all synced. `seeded` is what `seed` returned.
 */
export async function renderApp({
  signedIn = true,
  practice,
  seed,
  email = EMAIL,
  backend = memoryBackend(),
  device = memoryDevice(),
  syncTiming = QUICK_SYNC,
} = {}) {
  const settings = {
    serverUrl: backend.url,
    httpAdapter: backend.adapter,
    device,
    syncTiming,
    onRuntime: runtime => Object.assign(app, { runtime }),
  };

  async function open() {
    render(<App settings={settings} />);
    await settle();
  }

  async function settled(work) {
    const result = await act(async () => work());
    await settle();
    return result;
  }

  const app = {
    backend,
    device,
    email,
    seeded: signedIn
      ? await prepare({ backend, device, email, practice, seed })
      : null,
    /** This account on the backend. */
    get account() {
      return backend.account(email);
    },
    get store() {
      return app.runtime.store;
    },
    read: (query, argument) => app.store.read(query, argument),
    get: (type, id) => app.read(db => db.get(type, id)),
    all: type => app.read(db => db.records(`SELECT data FROM ${type}s`)),
    act: (action, argument) => settled(() => app.store.act(action, argument)),
    sync: () => settled(app.runtime.syncNow),
    setOnline: online => settled(() => device.connectivity.set(online)),
    /** Closes the app, runs `whileClosed`, and opens it on the same device. */
    async restart(whileClosed) {
      screen.unmount();
      await settle();
      await whileClosed?.();
      await open();
    },
  };

  await open();
  return app;
}

/** Signs in from Welcome, with the code that the backend sent. */
export async function signInOnScreen({ backend, email }) {
  await fill('E-mail address', email);
  await press('Sign in');
  await fill('Sign-in code', backend.codeFor(email));
  await settle();
}
