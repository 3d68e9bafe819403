import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderDiary, today } from '../../test/diarySteps.js';
import { press, renderApp, settle } from '../../test/renderApp.jsx';

// However slow the machine, every tap here comes within a double tap's time.
jest.mock('../../src/hooks/useAfterDoubleTap.js', () => ({
  ...jest.requireActual('../../src/hooks/useAfterDoubleTap.js'),
  useAfterDoubleTap: () => false,
}));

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

test.each([
  ['Start visit', 'Record consent and start', 'booked'],
  ['Put back to booked', 'Discard draft', 'in_progress'],
  ['Rebook', 'Book visit', 'no_show'],
])(
  'a double tap on “%s” neither presses “%s” nor greys it out',
  async (first, name, status) => {
    const app = await renderDiary({
      day: today(),
      visits: [{ clock: '10:00', status }],
      harold: { consentTreatment: false },
    });
    await press(/^Harold Pugh/);
    await press(first);
    const risen = await screen.findByRole('button', { name });
    fireEvent.press(risen);
    await settle();
    expect(await app.all('appointment')).toEqual(app.seeded);
    expect(risen).not.toHaveStyle({ opacity: 0.5 });
  },
);
