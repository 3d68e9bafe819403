import { likelyMinutesLate, nextVisitOf } from './nextVisit.js';

const at = clock => `2027-03-16T${clock}:00.000Z`;
const CLOCKS = ['09:00', '10:00', '11:00'];

test.each([
  ['the first, before the day begins', 'booked booked', '07:00', '09:00'],
  ['the one being run late for', 'booked booked', '10:10', '09:00'],
  ['the one in progress', 'in_progress booked', '09:50', '09:00'],
  ['past a note left for later', 'in_progress booked', '10:20', '10:00'],
  ['past one that was skipped', 'booked completed booked', '09:30', '11:00'],
  ['past those that are off', 'no_show cancelled booked', '09:00', '11:00'],
  ['what is left in the evening', 'booked completed', '20:00', '09:00'],
  ['none once all are done', 'completed no_show', '09:50', undefined],
])('the next visit is %s', (_case, statuses, clock, expected) => {
  const visits = statuses.split(' ').map((status, index) => ({
    id: CLOCKS[index],
    start: at(CLOCKS[index]),
    durationMin: 45,
    status,
  }));
  expect(nextVisitOf(visits, Date.parse(at(clock)))?.id).toBe(expected);
});

test.each([
  ['09:30', 15],
  ['10:20', 30],
  ['11:05', 75],
])('at %s, a 10:00 visit is said to be %i minutes late', (clock, minutes) => {
  expect(likelyMinutesLate({ start: at('10:00') }, Date.parse(at(clock)))).toBe(
    minutes,
  );
});
