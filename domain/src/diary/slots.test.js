import fc from 'fast-check';
import { inEachZone } from '../../../test/timeZones.js';
import { localClock, localDay } from '../days.js';
import { findClash } from './clashes.js';
import { minuteClock } from './grid.js';
import { mapsLink, sameBuilding, visitDistrict } from './places.js';
import { nearestFreeStarts, suggestSlots } from './slots.js';
import { daysFrom, instantAt } from './times.js';
import { bookingWarnings } from './warnings.js';

const WEEK = daysFrom('2027-03-15', 7);
const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY] = WEEK;
const HOME = { address: '4 Mill Lane, SY8 1AA', district: 'SY8' };

const wanted = (day, clock) => ({
  id: 'new',
  patientId: 'sian',
  start: instantAt(day, clock),
  durationMin: 45,
  ...HOME,
});

const booked = (day, clock, fields) => ({
  ...wanted(day, clock),
  id: `${day} ${clock}`,
  patientId: 'other',
  status: 'booked',
  address: '9 High Street, HR6 8AA',
  district: 'HR6',
  ...fields,
});

const diaryOf = (visits, timeOff = []) => ({
  visits,
  timeOff,
  travelMin: 15,
  workingHours: [1, 2, 3, 4, 5].map(weekday => ({
    weekday,
    from: '09:00',
    to: '17:00',
  })),
});

const lunch = day => ({
  start: instantAt(day, '12:00'),
  end: instantAt(day, '13:00'),
  reason: 'Lunch',
});

const suggested = (diary, earliest = 0) =>
  suggestSlots(wanted(MONDAY, '09:00'), diary, { days: WEEK, earliest }).map(
    ({ start, near }) => [localDay(start), localClock(start), near],
  );

inEachZone(() => {
  test('slots at the same address come first, then the same district, then the soonest', () => {
    const diary = diaryOf([
      booked(MONDAY, '09:00'),
      booked(WEDNESDAY, '11:00', { district: 'SY8' }),
      booked(FRIDAY, '14:00', { address: '4 mill lane SY81AA' }),
      booked(THURSDAY, '11:00', { ...HOME, status: 'cancelled' }),
      booked(TUESDAY, '15:00', { ...HOME, patientId: 'sian' }),
    ]);
    expect(suggested(diary)).toEqual([
      [FRIDAY, '14:45', 'address'],
      [WEDNESDAY, '12:00', 'district'],
      [MONDAY, '10:00', null],
      [TUESDAY, '09:00', null],
      [THURSDAY, '09:00', null],
    ]);
  });

  test('no slot is offered in the past', () => {
    const now = Date.parse(instantAt(THURSDAY, '16:12'));
    expect(suggested(diaryOf([]), now)).toEqual([
      [THURSDAY, '16:15', null],
      [FRIDAY, '09:00', null],
    ]);
  });

  test.each([
    [TUESDAY, '10:00', '10:30', ['11:00', '09:00']],
    [SATURDAY, '19:00', '18:45', ['18:00', '20:00']],
  ])(
    'the nearest free times on %s lie either side of %s',
    (day, taken, asked, free) => {
      const starts = nearestFreeStarts(
        wanted(day, asked),
        diaryOf([booked(day, taken)]),
        { days: [day], earliest: 0 },
      );
      expect(starts.map(localClock)).toEqual(free);
    },
  );

  test.each([
    [TUESDAY, '11:00', []],
    [TUESDAY, '10:45', ['No time to travel from the 10:00 visit']],
    [TUESDAY, '09:10', ['Only 5 min to travel to the 10:00 visit']],
    [TUESDAY, '14:45', []],
    [TUESDAY, '11:30', ['During your time off: Lunch']],
    [TUESDAY, '16:30', ['Outside your working hours, 09:00–17:00']],
    [SATURDAY, '10:00', ['Not one of your working days']],
    [MONDAY, '10:30', ['Overlaps the 10:00 visit, which is completed']],
  ])('%s at %s warns of %j', (day, clock, warnings) => {
    const visits = [
      booked(MONDAY, '10:00', { status: 'completed' }),
      booked(TUESDAY, '10:00'),
      booked(TUESDAY, '14:00', HOME),
    ];
    expect(
      bookingWarnings(wanted(day, clock), diaryOf(visits, [lunch(TUESDAY)])),
    ).toEqual(warnings);
  });
});

test('whatever is booked, an offered slot has no clash and no warning', () => {
  const visits = fc.array(
    fc
      .tuple(
        fc.constantFrom(MONDAY, TUESDAY),
        fc.integer({ min: 480, max: 1080 }).map(minuteClock),
        fc.integer({ min: 5, max: 120 }),
        fc.constantFrom(HOME, { district: 'SY8' }, {}),
      )
      .map(([day, clock, durationMin, place]) =>
        booked(day, clock, { durationMin, ...place }),
      ),
  );
  const visit = wanted(MONDAY, '10:00');
  const search = { days: WEEK, earliest: 0 };
  fc.assert(
    fc.property(visits, others => {
      const diary = diaryOf(others, [lunch(MONDAY)]);
      const starts = [
        ...suggestSlots(visit, diary, search).map(slot => slot.start),
        ...nearestFreeStarts(visit, diary, search),
      ];
      expect(starts.length).toBeGreaterThanOrEqual(6);
      for (const start of starts) {
        expect(findClash({ ...visit, start }, others)).toBeNull();
        expect(bookingWarnings({ ...visit, start }, diary)).toEqual([]);
      }
    }),
    { seed: 316 },
  );
});

test('a visit away from home takes the district of its own address', () => {
  const patient = { address: '4 Mill Lane', postcode: 'SY8 1AA' };
  expect(visitDistrict({ address: 'Ward 2, hr6 8jh' }, patient)).toBe('HR6');
  expect(visitDistrict({ address: 'Next door' }, patient)).toBe('SY8');
});

test('an address stays text in a maps link', () => {
  const address = 'Rose & Crown (rear)\nFlat #2?';
  expect(mapsLink(address, 'ios')).toBe(
    'maps://?daddr=Rose%20%26%20Crown%20(rear)%2C%20Flat%20%232%3F',
  );
  expect(mapsLink(address, 'android')).toBe(
    'geo:0,0?q=Rose%20%26%20Crown%20rear%2C%20Flat%20%232%3F',
  );
});

test.each([
  ['Room 2, Teme Lodge, SY8 2ZH', 'Room 14, Teme Lodge, Ludlow, SY8 2ZH', true],
  ['Flat 1, 4 Mill Lane, SY8 1AA', 'flat 2b 4 mill lane, sy81aa', true],
  ['4, Mill Lane, SY8 1AA', '4 Mill Lane, Ludlow, SY8 1AA', true],
  ['4, Mill Lane, SY8 1AA', '4, Mill Court, SY8 1AA', false],
  ['4 Mill Lane, SY8 1AA', '14 Mill Lane, SY8 1AA', false],
  ['4 Mill Lane, SY8 1AA', '4 Mill Lane, HR6 8AA', false],
  ['Day centre, Ludlow', 'Day centre, Tenbury', false],
])('“%s” is in one building with “%s”: %s', (one, other, same) => {
  expect(sameBuilding(one, other)).toBe(same);
});
