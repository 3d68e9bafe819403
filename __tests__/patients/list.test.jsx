import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { PATIENTS_PER_PAGE } from '../../src/store/patients/search.js';
import { aPatient } from '../../test/builders.js';
import { fill, press, renderApp, settle } from '../../test/renderApp.jsx';

async function openList(patients) {
  const app = await renderApp({ seed: tx => tx.saveAll('patient', patients) });
  await press(/^Patients/, 'tab');
  return app;
}

async function search(text) {
  await fill('Name, postcode or phone', text);
  await settle();
}

test('finds Siân O’Neill without the accent, and with a curly apostrophe', async () => {
  await openList([
    aPatient(),
    aPatient({ firstName: 'Tom', lastName: 'Bevan' }),
  ]);
  expect(screen.getByText('Tom Bevan')).toBeVisible();

  for (const text of ['sian', 'O’Neill']) {
    await search(text);
    expect(screen.getByText("Siân O'Neill")).toBeVisible();
    expect(screen.queryByText('Tom Bevan')).toBeNull();
  }
});

test('a search that finds nobody starts the new patient', async () => {
  await openList([aPatient()]);
  await search('ann price');
  expect(screen.getByText('No current patient found')).toBeVisible();
  await press('Add patient');
  expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Price');
});

test('reads another page at the end of the list', async () => {
  const count = PATIENTS_PER_PAGE + 5;
  await openList(Array.from({ length: count }, () => aPatient()));
  const list = () => screen.UNSAFE_getAllByType(FlatList).pop();
  expect(list().props.data).toHaveLength(PATIENTS_PER_PAGE);

  fireEvent(list(), 'endReached');
  await settle();
  expect(list().props.data).toHaveLength(count);
});

test('a failed search is not shown as nobody found', async () => {
  const app = await openList([aPatient()]);
  await app.read(db => db.rows('DROP TABLE patientTerms'));
  await search('sian');
  expect(screen.getByText('Couldn’t load this')).toBeVisible();
  expect(screen.queryByText('No current patient found')).toBeNull();
});

test('a deleted patient can be found by search and restored', async () => {
  const deleted = aPatient({
    firstName: 'Tom',
    lastName: 'Bevan',
    archived: true,
  });
  const app = await openList([deleted]);
  await search('bevan');
  expect(screen.getByText('Deleted patients')).toBeVisible();
  await press(/Tom Bevan/);
  await press('Restore patient');
  expect(await app.get('patient', deleted.id)).toMatchObject({
    archived: false,
  });
});

test('a deleted patient’s profile has no editable sections', async () => {
  await openList([aPatient({ archived: true })]);
  await search('sian');
  await press(/Siân O'Neill/);
  expect(screen.getByText('Whole record')).toBeVisible();
  for (const title of [
    'Medical alerts',
    'Consent to treatment',
    'Medication',
  ]) {
    expect(screen.queryByText(title)).toBeNull();
  }
});
