import { LIMITS } from '@footround/domain/limits';
import { screen } from '@testing-library/react-native';
import { aNote, anAppointment, aPatient } from '../../test/builders.js';
import {
  fill,
  press,
  renderApp,
  signInOnScreen,
} from '../../test/renderApp.jsx';

const seed = tx => tx.save('patient', aPatient());

const fileOf = ({ device }) => [...device.database.files.values()][0];
const keyNameOf = ({ device }) =>
  [...device.secureStorage.values.keys()].find(name => name !== 'tokens');
const failing = (object, method, message) =>
  jest.spyOn(object, method).mockRejectedValue(new Error(message));

const fillDisk = app =>
  failing(fileOf(app).driver, 'execute', 'database or disk is full');

test.each([
  ['a full disk', 'This phone is full', fillDisk],
  [
    'an unreadable database',
    'Your records can’t be read',
    app => failing(fileOf(app).driver, 'execute', 'disk I/O error'),
  ],
  [
    'an unreadable keychain',
    'Your records are locked',
    app => failing(app.device.secureStorage, 'get', 'interaction not allowed'),
  ],
])(
  '%s is explained, and the same records open once it passes',
  async (_name, title, breakIt) => {
    const app = await renderApp({ seed });
    await app.setOnline(false);
    const secrets = new Map(app.device.secureStorage.values);
    let fault;
    await app.restart(() => {
      fault = breakIt(app);
    });
    await press('Try again');
    expect(screen.getByText(title)).toBeVisible();
    expect(app.device.secureStorage.values).toEqual(secrets);

    fault.mockRestore();
    await press('Try again');
    expect(screen.getByRole('tab', { name: 'Today' })).toBeVisible();
    expect(await app.all('patient')).toHaveLength(1);
  },
);

test('a database from a newer version is refused untouched', async () => {
  const app = await renderApp({ seed });
  const { execute } = fileOf(app).driver;
  await app.restart(() => execute('PRAGMA user_version = 999', []));
  expect(screen.getByText('Footround needs updating')).toBeVisible();
  expect(screen.queryByText('Download my records again')).toBeNull();
  expect(await execute('PRAGMA user_version', [])).toEqual([
    { user_version: 999 },
  ]);
  expect(await execute('SELECT id FROM patients', [])).toHaveLength(1);
});

test('a lost key is replaced only if the practitioner chooses to start afresh', async () => {
  const app = await renderApp({ seed });
  await app.restart(() => app.device.secureStorage.remove(keyNameOf(app)));
  expect(screen.getByText('Your records can’t be unlocked')).toBeVisible();
  await press('Download my records again');
  await press('Keep my records');
  expect(keyNameOf(app)).toBeUndefined();
  expect(fileOf(app)).toBeDefined();

  await press('Download my records again');
  await press('Erase and sign in again');
  await signInOnScreen(app);
  await app.sync();
  expect(await app.all('patient')).toHaveLength(1);
});

test('a save on a full disk says so, and keeps the typing', async () => {
  const app = await renderApp();
  await press('Settings');
  await press('Practice details');
  await fill('Practice name', 'Sole Mates');
  const fault = fillDisk(app);
  await press('Save');
  expect(
    screen.getByText(/out of storage, so that was not saved/),
  ).toBeVisible();

  fault.mockRestore();
  await press('Save');
  expect(await app.all('practitioner')).toMatchObject([
    { practiceName: 'Sole Mates' },
  ]);
});

test('8 MB of unsent notes are all there after a restart', async () => {
  const app = await renderApp({ seed });
  await app.setOnline(false);
  const count = Math.ceil((8 * 2 ** 20) / (2 * LIMITS.noteText));
  const visits = Array.from({ length: count }, () =>
    anAppointment({
      patientId: app.seeded.id,
      start: '2020-03-16T10:00:00.000Z',
    }),
  );
  const textOf = ({ id }) => id.padEnd(LIMITS.noteText, ' heel');
  const notes = visits.map(visit =>
    aNote(visit, { subjective: textOf(visit), plan: textOf(visit) }),
  );
  await app.act(async tx => {
    await tx.saveAll('appointment', visits);
    await tx.saveAll('note', notes);
  });
  await app.restart();

  const whole = (await app.all('note')).filter(
    note => note.subjective === textOf(note) && note.plan === textOf(note),
  );
  expect(whole.length).toBe(count);
  // Android cannot read back an async-storage value of over 2 MB.
  expect([...app.device.keyValue.values.values()].join('').length).toBeLessThan(
    2 ** 20,
  );

  await app.setOnline(true);
  await app.sync();
  expect(app.account.all('note').length).toBe(count);
});
