import { screen } from '@testing-library/react-native';
import { fill, press, pressBack, renderApp } from '../../test/renderApp.jsx';

const QUESTION = 'Discard your changes?';

async function open(row) {
  await renderApp();
  await press('Settings');
  await press(row);
}

test('Android’s back button closes an untouched sheet, and then the screen', async () => {
  await open('Treatment catalogue');
  await press('Add a treatment');
  await pressBack();
  expect(screen.queryByText('New treatment')).toBeNull();
  expect(screen.getByText('No treatments yet')).toBeVisible();
  await pressBack();
  expect(screen.queryByText('No treatments yet')).toBeNull();
});

test('it closes only the top sheet, and loses no typing', async () => {
  await open('Treatment catalogue');
  await press('Add a treatment');
  await fill('Name', 'Verruca care');
  await pressBack();
  expect(screen.getByText(QUESTION)).toBeVisible();
  await pressBack();
  expect(screen.queryByText(QUESTION)).toBeNull();
  expect(screen.getByDisplayValue('Verruca care')).toBeVisible();

  await pressBack();
  await press('Discard');
  expect(screen.getByText('No treatments yet')).toBeVisible();
});

test('it asks before leaving a screen with typing in it', async () => {
  await open('Practice details');
  await fill('Practice name', 'Sole Mates');
  await press(/^Currency/);
  await pressBack();
  expect(screen.getByDisplayValue('Sole Mates')).toBeVisible();
  await pressBack();
  await press('Keep editing');
  expect(screen.getByDisplayValue('Sole Mates')).toBeVisible();
});
