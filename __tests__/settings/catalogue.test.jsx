import { screen } from '@testing-library/react-native';
import { treatments } from '../../src/store/practice/treatments.js';
import { aTreatment } from '../../test/builders.js';
import { fill, press, renderApp } from '../../test/renderApp.jsx';

async function openCatalogue() {
  const app = await renderApp({
    seed: tx => tx.save('treatment', aTreatment()),
  });
  await press('Settings');
  await press('Treatment catalogue');
  return app;
}

test('a treatment is added with its usual advice, and edited', async () => {
  const app = await openCatalogue();
  await press('Add a treatment');
  await fill('Name', 'Verruca care');
  await fill('Price', '19.99');
  await fill('Usual advice', 'Keep it covered.');
  await press('Save');
  await press(/Verruca care.*£19\.99/);
  await fill('Duration', '20');
  await press('Save');

  expect(screen.getByText('20 min')).toBeVisible();
  expect(await app.read(treatments)).toMatchObject([
    { name: 'Routine foot care' },
    {
      name: 'Verruca care',
      priceMinor: 1999,
      durationMin: 20,
      advice: 'Keep it covered.',
    },
  ]);
});

test('it needs a price, and a name and code of its own', async () => {
  const app = await openCatalogue();
  await press('Add a treatment');
  await fill('Name', 'routine foot care');
  await press('Save');
  expect(screen.getByText('Enter an amount such as 38.50')).toBeVisible();
  await fill('Price', '40');
  await press('Save');
  expect(
    screen.getByText('Another treatment already has this name'),
  ).toBeVisible();
  await fill('Name', 'Rough callus');
  await fill('Code', 'rc');
  await press('Save');
  expect(
    screen.getByText('Another treatment already has this code'),
  ).toBeVisible();
  expect(await app.all('treatment')).toHaveLength(1);
});

test('an archived treatment is no longer offered, and can be restored', async () => {
  const app = await openCatalogue();
  await press(/^Routine foot care/);
  await press('Archive');
  expect(screen.getByRole('heading', { name: 'Archived' })).toBeVisible();
  expect(await app.read(treatments)).toEqual([]);

  await press(/^Routine foot care/);
  await press('Restore');
  expect(await app.read(treatments)).toHaveLength(1);
});
