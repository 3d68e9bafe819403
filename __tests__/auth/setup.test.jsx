import { STARTER_CATALOGUE } from '@footround/domain/practice/starterCatalogue';
import { screen } from '@testing-library/react-native';
import {
  fill,
  press,
  renderApp,
  signInOnScreen,
} from '../../test/renderApp.jsx';

async function openSetup() {
  const app = await renderApp({ signedIn: false });
  await signInOnScreen(app);
  await fill('Practice name', 'Heel & Toe');
  return app;
}

test('each bad field says why, and what was typed stays', async () => {
  const app = await openSetup();
  await fill('Usual visit length', '10');
  await fill('Payment terms', '');
  await fill('Invoice prefix', 'H&T');
  await fill('Nail cutting price', '2.8.0');
  await press('Save and start');

  for (const message of [
    'Enter a name',
    'Enter a whole number from 15 to 180',
    'Enter a whole number from 0 to 60',
    'Use letters, digits and - / # . only',
    'Enter an amount such as 38.50',
  ]) {
    expect(screen.getByText(message)).toBeVisible();
  }
  expect(screen.getByDisplayValue('2.8.0')).toBeVisible();
  expect(await app.all('practitioner')).toEqual([]);
});

test('the starter catalogue takes new prices and drops what is unticked, offline too', async () => {
  const app = await openSetup();
  await app.setOnline(false);
  await fill('Your name', 'Meera Shah');
  await fill('Routine foot care price', '£41.50');
  await fill('Nail cutting price', '');
  await press('Nail cutting', 'checkbox');
  await press('Save and start');
  await app.restart();

  expect(await screen.findByText('No visits today')).toBeVisible();
  const saved = await app.all('treatment');
  expect(saved).toHaveLength(STARTER_CATALOGUE.length - 1);
  expect(saved.map(each => each.name)).not.toContain('Nail cutting');
  expect(saved).toContainEqual(
    expect.objectContaining({ name: 'Routine foot care', priceMinor: 4150 }),
  );
});
