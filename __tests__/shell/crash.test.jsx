import { screen } from '@testing-library/react-native';
import PrivacyNote from '../../src/components/practice/PrivacyNote.jsx';
import { press, renderApp } from '../../test/renderApp.jsx';

jest.mock('../../src/components/practice/PrivacyNote.jsx', () => jest.fn());

test('a crash in one screen is explained, and leaves the rest working', async () => {
  // React reports what a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  PrivacyNote.mockImplementation(() => {
    throw new TypeError('undefined is not a function');
  });
  await renderApp();
  await press('Settings');
  await press('Privacy');
  expect(
    screen.getByText('Everything that you saved is still on this phone.'),
  ).toBeVisible();
  await press('Back');
  await press('Privacy');

  PrivacyNote.mockImplementation(() => null);
  await press('Try again');
  expect(screen.getByRole('heading', { name: 'Privacy' })).toBeVisible();
});
