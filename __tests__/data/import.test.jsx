import { screen } from '@testing-library/react-native';
import { aPatient } from '../../test/builders.js';
import { press, renderApp } from '../../test/renderApp.jsx';

const FILE = `Name,DOB,Address,Postcode,Shoe size
Tom Bevan,03/04/55,1 High Street,SY8 1AA,9
Siân O’Neill,5/7/48,4 Mill Lane,SY8 1AA,5
Ann Pugh,31/02/1991,2 High Street,SY8 1AA,6`;

async function choose(app, contents, button = 'Choose a CSV file') {
  app.device.files.choose('patients.csv', contents);
  await press(button);
}

async function openImport() {
  const app = await renderApp();
  await press('Settings');
  await press('Import patients');
  return app;
}

test('it shows how the file was read, adds the good rows, and adds nobody twice', async () => {
  const app = await openImport();
  await choose(app, FILE);
  expect(await screen.findByText('Row 4')).toBeVisible();
  expect(screen.getByText(/no such date/)).toBeVisible();
  await press(/^Columns/, 'radio');
  expect(screen.getByText('Shoe size')).toBeVisible();
  expect(screen.getByText('Left out')).toBeVisible();
  expect(await app.all('patient')).toEqual([]);

  await press('Add 2 patients');
  expect(await screen.findByText('2 patients added')).toBeVisible();
  await choose(app, FILE, 'Choose another file');
  expect(await screen.findByText('Nobody to add')).toBeVisible();
  expect(app.account.all('patient')).toHaveLength(2);
  expect(app.account.all('patient')).toContainEqual(
    expect.objectContaining({
      dob: '1955-04-03',
      consentTreatment: false,
      consentMessaging: false,
      alertsAskedAt: null,
    }),
  );
});

test('someone added since the preview is skipped', async () => {
  const app = await openImport();
  await choose(app, FILE);
  await screen.findByText('2 patients ready to add');
  await app.act(tx => tx.save('patient', aPatient()));
  await press('Add 2 patients');
  expect(await screen.findByText('1 patient added')).toBeVisible();
  await press('See patients');
  expect(await screen.findByText(/Bevan/)).toBeVisible();
});

test('a failed save is shown, and adding again finishes the job', async () => {
  const app = await openImport();
  await choose(app, FILE);
  await screen.findByText('2 patients ready to add');
  jest.spyOn(app.store, 'act').mockRejectedValueOnce(new Error('Disk full.'));
  await press('Add 2 patients');
  expect(await screen.findByText(/^Disk full/)).toBeVisible();
  await press('Add 2 patients');
  expect(await screen.findByText('2 patients added')).toBeVisible();
});

test('a file that cannot be read says why, and one too large is never sent', async () => {
  const app = await openImport();
  await choose(app, Buffer.alloc(11 * 2 ** 20));
  expect(await screen.findByText(/over 10 MB/)).toBeVisible();
  expect(app.backend.requests).not.toContain('POST /import/patients');
  await choose(app, 'Name\n"Tom');
  expect(await screen.findByText(/Row 2 has a quote/)).toBeVisible();
});
