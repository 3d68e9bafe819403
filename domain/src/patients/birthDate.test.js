import fc from 'fast-check';
import { inEachZone } from '../../../test/timeZones.js';
import { addDays } from '../days.js';
import { ageOn, readBirthDate, writeBirthDate } from './birthDate.js';

const TODAY = '2027-03-16';
const read = typed => readBirthDate(typed, TODAY);

inEachZone(() => {
  test.each([
    '5/7/48',
    '05/07/1948',
    '5-7-1948',
    '5.7.48',
    ' 5 7 1948 ',
    '050748',
    '05071948',
    '19480705',
    '1948-07-05',
    '1948-07-05T00:00:00',
    '05/07/1948 00:00',
    '5 July 1948',
    '5th of July, 1948',
    'Monday 5 JULY ’48',
    '05-Jul-48',
    '5jul48',
    'July 5, 1948',
  ])('reads %j as 5 July 1948', typed => {
    expect(read(typed)).toEqual({ dob: '1948-07-05' });
  });

  test('age turns on the birthday, or on 1 March for a leap day', () => {
    expect(ageOn('1948-07-05', '2027-07-04')).toBe(78);
    expect(ageOn('1948-07-05', '2027-07-05')).toBe(79);
    expect(ageOn('1948-02-29', '2027-02-28')).toBe(78);
    expect(ageOn('1948-02-29', '2027-03-01')).toBe(79);
  });
});

test.each([
  ['03/04/55', '1955-04-03'],
  ['15/3/27', '2027-03-15'],
  ['16/3/27', '1927-03-16'],
  ['29/2/00', '2000-02-29'],
  ['19121920', '1920-12-19'],
  ['20111920', '1920-11-20'],
  ['1 Sept 1938', '1938-09-01'],
  ['1st August 1938', '1938-08-01'],
  ['16/3/1907', '1907-03-16'],
])('reads %j as %s', (typed, dob) => {
  expect(read(typed)).toEqual({ dob });
});

test.each([
  ['31/02/1991', /no such date/],
  ['0/1/1950', /no such date/],
  ['7/25/1948', /no month 25/],
  ['16/3/2027', /in the past/],
  ['15/3/1907', /over 120 years/],
  ['July 1948', /such as/],
  ['5/7/194', /such as/],
  ['5 Ju 1948', /such as/],
  ['5 Smarch 1948', /such as/],
  ['1111948', /such as/],
  ['5/7/48/2', /such as/],
  ['', /such as/],
])('refuses %j with its cause', (typed, cause) => {
  expect(read(typed)).toEqual({ problem: expect.stringMatching(cause) });
});

test('reads back every date that it writes', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 120 * 365 }), daysAgo => {
      const dob = addDays(TODAY, -daysAgo);
      const written = writeBirthDate(dob);
      for (const typed of [
        written,
        written.replaceAll('/', ''),
        dob.replaceAll('-', ''),
      ]) {
        expect(read(typed)).toEqual({ dob });
      }
    }),
    { seed: 1948, numRuns: 300 },
  );
});
