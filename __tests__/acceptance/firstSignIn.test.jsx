import { screen } from '@testing-library/react-native';
import {
  fill,
  press,
  renderApp,
  signInOnScreen,
} from '../../test/renderApp.jsx';

test('acceptance check 1: a first sign-in leads through Practice Setup to an empty Today', async () => {
  const app = await renderApp({ signedIn: false });
  await signInOnScreen(app);
  expect(await screen.findByText('Practice Setup')).toBeVisible();

  await fill('Practice name', 'Heel & Toe');
  await fill('Your name', 'Meera Shah');
  await press('Save and start');
  expect(await screen.findByText('No visits today')).toBeVisible();

  await app.sync();
  expect(app.account.all('practitioner')).toMatchObject([
    {
      practiceName: 'Heel & Toe',
      displayName: 'Meera Shah',
      regNumber: null,
      currency: 'GBP',
      defaultVisitMin: 45,
      invoicePrefix: 'FH-',
      paymentTermsDays: 14,
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
  ]);
});
