import { screen } from '@testing-library/react-native';
import { renderApp } from '../test/renderApp.jsx';

test('the offline banner comes and goes with the signal', async () => {
  const app = await renderApp();
  await app.setOnline(false);
  expect(screen.getByText('Offline – changes saved on phone')).toBeVisible();
  await app.setOnline(true);
  expect(screen.queryByText(/^Offline/)).toBeNull();
});
