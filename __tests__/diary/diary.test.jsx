import { addDays, dateAt } from '@footround/domain/days';
import { instantAt } from '@footround/domain/diary/times';
import { screen } from '@testing-library/react-native';
import { bookVisit } from '../../src/store/diary/actions.js';
import { formatLongDay } from '../../src/utils/dates.js';
import { comingTuesday, renderDiary, today } from '../../test/diarySteps.js';
import { pickDate, press, signedInRuntime } from '../../test/renderApp.jsx';

const DAY = comingTuesday();

const dayTab = day => new RegExp(`^${formatLongDay(day)},`);
const visitsDrawn = () => screen.queryAllByLabelText(/^Harold Pugh, /);

test('the week shows every day’s visits, a day off’s among them', async () => {
  const sunday = addDays(DAY, 5);
  await renderDiary({
    visits: [DAY, sunday, addDays(DAY, 6)].map(day => ({
      day,
      clock: '10:00',
    })),
  });
  expect(visitsDrawn()).toHaveLength(1);
  await press('Week', 'tab');
  expect(visitsDrawn()).toHaveLength(2);
  await press('Next week');
  expect(visitsDrawn()).toHaveLength(1);

  await press('Previous week');
  await press(dayTab(sunday), 'tab');
  expect(screen.getByRole('tab', { name: 'Day' })).toBeSelected();
  expect(screen.getByLabelText(/^Harold Pugh, Sun/)).toBeVisible();
});

test('an empty day says what to do, and only today has the line for now', async () => {
  await renderDiary();
  expect(screen.getByText(/Tap a time to book/)).toBeVisible();
  expect(screen.queryByTestId('now-line')).toBeNull();
  await press('Go to today');
  expect(screen.getByRole('tab', { name: dayTab(today()) })).toBeSelected();
  expect(screen.getByTestId('now-line')).toBeVisible();
});

test('a slot booked on two phones is marked until one visit is moved', async () => {
  const app = await renderDiary({ visits: [{ clock: '15:00' }] });
  const [{ patientId }] = app.seeded;
  const at = clock => ({ patientId, start: instantAt(DAY, clock) });
  await app.setOnline(false);
  await app.act(bookVisit, at('10:00'));
  const other = await signedInRuntime({ backend: app.backend });
  await other.store.act(bookVisit, at('10:15'));
  await other.syncNow();
  await other.stop();
  await app.setOnline(true);
  await app.sync();
  expect(screen.getAllByLabelText(/Clashes with/)).toHaveLength(2);

  await press(/Clashes with 10:00 visit/);
  await press('Move this one');
  await press('Move to 10:45');
  await press('Save changes');
  await press('Back');

  expect(visitsDrawn()).toHaveLength(3);
  expect(screen.queryByLabelText(/Clashes with/)).toBeNull();
});

test('time off is drawn, warns of bookings, and can be removed', async () => {
  const app = await renderDiary({ visits: [{ clock: '10:00' }] });
  await press('Time off and hours');
  await press(/Add time off/);
  await pickDate('Last day', dateAt(addDays(DAY, -1), '12:00'));
  await press('Save time off');
  expect(screen.getByText('Time off must end after it starts')).toBeVisible();

  await pickDate('Last day', dateAt(addDays(DAY, 1), '12:00'));
  expect(screen.getByText('1 visit is booked in this time')).toBeVisible();
  await press('Holiday', 'radio');
  await press('Save time off');
  expect(await app.all('timeOff')).toMatchObject([
    {
      start: instantAt(DAY, '00:00'),
      end: instantAt(addDays(DAY, 2), '00:00'),
    },
  ]);

  await press('Time off · Holiday');
  await press('All day', 'switch');
  await pickDate('Until', dateAt(DAY, '12:00'));
  await pickDate('Start time', dateAt(DAY, '14:00'));
  await press('Save time off');
  expect(await app.all('timeOff')).toMatchObject([
    { start: instantAt(DAY, '14:00'), end: instantAt(DAY, '15:00') },
  ]);

  await press('Time off · Holiday');
  await press('Remove time off');
  expect(await app.all('timeOff')).toEqual([]);
});

test('working hours and travel time are set in Settings', async () => {
  const app = await renderDiary();
  await press('Settings');
  await press(/Working hours/);
  await press('Monday', 'switch');
  await press('Saturday', 'switch');
  await press('Increase travel time');
  await pickDate('Finish on Saturday', dateAt(DAY, '08:00'));
  await press('Save');
  expect(screen.getByText('Finish later than you start')).toBeVisible();

  await pickDate('Finish on Saturday', dateAt(DAY, '12:30'));
  await press('Save');

  const { workingHours, travelMin } = await app.read(db => db.practice());
  expect(travelMin).toBe(20);
  expect(workingHours.map(day => day.weekday)).toEqual([2, 3, 4, 5, 6]);
  expect(workingHours[4]).toEqual({ weekday: 6, from: '09:00', to: '12:30' });
});
