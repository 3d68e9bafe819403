import { addDays, dateAt } from '@footround/domain/days';
import { byStart, instantAt } from '@footround/domain/diary/times';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  choosePatient,
  chooseStart,
  comingTuesday,
  renderDiary,
  today,
} from '../../test/diarySteps.js';
import { fill, press, pressBack, settle } from '../../test/renderApp.jsx';

const DAY = comingTuesday();
const weeksOn = weeks => addDays(DAY, weeks * 7);

async function newVisits(app) {
  const seeded = app.seeded.map(visit => visit.id);
  const visits = await app.all('appointment');
  return visits.filter(visit => !seeded.includes(visit.id)).sort(byStart);
}

test('a known patient is booked from the Diary in four taps', async () => {
  const app = await renderDiary();

  await press(/^Book 14:30, /);
  await press(/^Patient, /);
  await press(/Siân O'Neill/);
  await press('Book visit');

  expect(await newVisits(app)).toMatchObject([
    {
      start: instantAt(DAY, '14:30'),
      durationMin: 45,
      address: '4 Mill Lane, Ludlow, SY8 1AA',
      status: 'booked',
    },
  ]);
  expect(screen.getByLabelText(/^Siân O'Neill, .* 14:30/)).toBeVisible();
});

test('a patient is asked for, and can be created without losing what was typed', async () => {
  const app = await renderDiary();
  await press(/^Book 14:30, /);
  await fill('Reason', 'Sore heel');
  await fill('Visit address', 'Day centre');
  await press('Book visit');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose a patient');

  await press(/^Patient, /);
  await press('New patient');
  await fill('First name', 'Tom');
  await fill('Last name', 'Bevan');
  await fill('Date of birth', '3/4/1955');
  await fill('Address', '1 Broad Street');
  await fill('Postcode', 'sy81ng');
  await press('Save patient');
  await press('Book visit');

  const [visit] = await newVisits(app);
  expect(visit).toMatchObject({ reason: 'Sore heel', address: 'Day centre' });
  expect((await app.get('patient', visit.patientId)).lastName).toBe('Bevan');
});

test('the address follows a change of patient', async () => {
  await renderDiary();
  await press(/^Book 14:30, /);
  await choosePatient('Siân');
  await choosePatient('Harold');
  expect(screen.getByLabelText('Visit address')).toHaveDisplayValue(
    /^9 Corve Street/,
  );

  await fill('Visit address', 'Annexe, 9 Corve Street');
  await choosePatient('Siân');
  expect(screen.getByLabelText('Visit address')).toHaveDisplayValue(
    /^4 Mill Lane/,
  );
});

test('a day with a visit in the same district is offered first', async () => {
  const thursday = addDays(DAY, 2);
  const app = await renderDiary({
    visits: [{ day: thursday, clock: '11:00' }],
  });
  await press('New appointment');
  await choosePatient('Siân');
  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(
    /12:00, Also in SY8/,
  );

  await press(/Also in SY8/, 'radio');
  await press('Book visit');

  expect(await newVisits(app)).toMatchObject([
    { start: instantAt(thursday, '12:00') },
  ]);
  expect(
    screen.getByRole('tab', { name: /^Thursday.*2 visits/ }),
  ).toBeSelected();
});

test('one tap moves a clash to the nearest free time', async () => {
  const app = await renderDiary({ visits: [{ clock: '10:00' }] });
  await press(/^Book 09:30, /);
  await choosePatient('Siân');
  expect(screen.getByText('Clashes with 10:00 visit')).toBeVisible();
  await press('Move to 11:00');
  await press('Book visit');
  expect(await newVisits(app)).toMatchObject([
    { start: instantAt(DAY, '11:00') },
  ]);
});

test('warnings do not refuse, and a double tap books once', async () => {
  const app = await renderDiary({ visits: [{ clock: '15:45' }] });
  await press(/^Book 16:30, /);
  await choosePatient('Siân');
  expect(screen.getByText(/Outside your working hours/)).toHaveTextContent(
    /No time to travel from the 15:45 visit/,
  );

  const book = await screen.findByRole('button', {
    name: 'Book visit',
    disabled: false,
  });
  fireEvent.press(book);
  fireEvent.press(book);
  await settle();

  expect(await newVisits(app)).toHaveLength(1);
  expect(screen.getByRole('status')).toHaveTextContent(/Booked/);
});

test('each clash in a repeat is moved or skipped before anything is saved', async () => {
  const app = await renderDiary({
    visits: [6, 12].map(weeks => ({ day: weeksOn(weeks), clock: '10:00' })),
  });
  await press(/^Book 10:00, /);
  await choosePatient('Siân');
  await press('Repeat', 'switch');
  await press('Book 4 visits');
  expect(screen.getAllByText('Clashes with 10:00 visit')).toHaveLength(2);
  expect(await newVisits(app)).toEqual([]);

  fireEvent.press(screen.getAllByRole('button', { name: /^Skip / })[0]);
  await settle();
  await press('Move to 11:00');
  await press('Book 3 visits');

  const visits = await newVisits(app);
  const seriesId = expect.stringMatching(visits[0].seriesId);
  expect(visits).toMatchObject([
    { seriesId, start: instantAt(DAY, '10:00') },
    { seriesId, start: instantAt(weeksOn(12), '11:00') },
    { seriesId, start: instantAt(weeksOn(18), '10:00') },
  ]);
});

test('a repeat that falls in a holiday can go to any day and time', async () => {
  const app = await renderDiary();
  await app.act(tx =>
    tx.save('timeOff', {
      start: instantAt(weeksOn(6), '00:00'),
      end: instantAt(weeksOn(8), '00:00'),
    }),
  );
  await press(/^Book 10:00, /);
  await choosePatient('Siân');
  await press('Repeat', 'switch');
  await press(/^Another time for /);
  for (const mode of ['date', 'time']) {
    const [picker] = screen.UNSAFE_getAllByProps({
      mode,
      themeVariant: 'light',
    });
    act(() => picker.props.onValueChange({}, dateAt(weeksOn(9), '14:00')));
    await press('Done');
  }
  await press('Book 4 visits');
  expect((await newVisits(app))[1].start).toBe(instantAt(weeksOn(9), '14:00'));
});

test.each([
  ['this visit', false, '10:00'],
  ['this and the following', true, '14:00'],
])('rescheduling moves %s', async (_name, following, laterClock) => {
  const app = await renderDiary({
    visits: [-1, 0, 1].map(weeks => ({
      day: weeksOn(weeks),
      clock: '10:00',
      seriesId: 'series',
      reason: `Dressing ${weeks + 2}`,
    })),
  });
  await press(/^Harold Pugh/);
  await press('Reschedule');
  await chooseStart(DAY, '14:00');
  if (following) {
    await press('Change the following visits too', 'switch');
  }
  await press('Save changes');

  expect(screen.getByText('14:00–14:45')).toBeVisible();
  expect((await app.all('appointment')).sort(byStart)).toMatchObject([
    { start: instantAt(weeksOn(-1), '10:00') },
    { start: instantAt(DAY, '14:00') },
    { start: instantAt(weeksOn(1), laterClock), reason: 'Dressing 3' },
  ]);
});

test('a visit entered after the fact keeps its time when it is started', async () => {
  const day = addDays(today(), -3);
  const app = await renderDiary({ day });
  await press(/^Book 10:00, /);
  await choosePatient('Harold');
  expect(screen.getByText(/This time has passed/)).toBeVisible();
  await press('Book visit');
  await press(/^Harold Pugh/);
  await press('Start visit');
  expect(await newVisits(app)).toMatchObject([
    { start: instantAt(day, '10:00'), status: 'in_progress' },
  ]);
});

test('the sheet asks before closing only once something was entered', async () => {
  await renderDiary({ visits: [{ clock: '10:00', status: 'no_show' }] });
  await press(/^Harold Pugh/);
  await press('Rebook');
  await pressBack();
  expect(screen.queryByText('Discard your changes?')).toBeNull();

  await press('Rebook');
  await fill('Reason', 'Sore heel');
  await pressBack();
  await press('Keep editing');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Sore heel');
});
