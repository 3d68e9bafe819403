import { layOutDay, minuteClock } from './grid.js';
import { instantAt } from './times.js';

const DAY = '2027-03-16';

const visit = (clock, durationMin = 45, status = 'booked') => ({
  start: instantAt(DAY, clock),
  durationMin,
  status,
});

const layOut = (visits, day = DAY) =>
  layOutDay(day, { visits, timeOff: [], workingHours: [] }, 30);

const slotsBetween = (from, to, { slots }) =>
  slots
    .map(slot => minuteClock(slot.minute))
    .filter(clock => clock >= from && clock <= to);

test('overlapping visits share the width, and the rest keep all of it', () => {
  const { visits } = layOut(
    ['10:00', '10:30', '11:00', '11:45'].map(clock => visit(clock)),
  );
  expect(visits.map(({ lane, lanes }) => `${lane + 1} of ${lanes}`)).toEqual([
    '1 of 2',
    '2 of 2',
    '1 of 2',
    '1 of 1',
  ]);
});

test('a visit over midnight is drawn on both days', () => {
  const late = [visit('23:30', 75)];
  expect(layOut(late).visits).toMatchObject([{ from: 1410, to: 1440 }]);
  expect(layOut(late, '2027-03-17').visits).toMatchObject([
    { from: 0, to: 45 },
  ]);
});

test('empty slots lie between the visits, and over a cancelled one', () => {
  const day = layOut([
    visit('10:00'),
    visit('11:15'),
    visit('12:30', 45, 'cancelled'),
  ]);
  expect(slotsBetween('09:00', '13:00', day)).toEqual([
    '09:00',
    '09:30',
    '10:45',
    '12:00',
    '12:30',
    '13:00',
  ]);
});
