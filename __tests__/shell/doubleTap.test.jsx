import { act, fireEvent, screen } from '@testing-library/react-native';
import { press, renderApp } from '../../test/renderApp.jsx';

test('a double tap opens one sheet', async () => {
  await renderApp();
  await press('Settings');
  const row = screen.getByRole('button', { name: 'Sign out' });
  await act(async () => {
    fireEvent.press(row);
    fireEvent.press(row);
  });
  await press('Close');
  expect(screen.queryByText('Sign out of this phone?')).toBeNull();
});
