import moment from 'moment';
import { day as realDay } from '../fields.js';
import { birthDateProblem } from '../records/patient.js';
import { twoDigits } from '../words.js';

const MONTHS = moment.months().map(name => name.toLowerCase());
const CLOCK_TIME = /[t ]\d\d?:\d\d.*$/;
const FILLER = /^(st|nd|rd|th|of|(mon|tue|wed|thu|fri|sat|sun)[a-z]*)$/;
// Digits with nothing between them. No month is 19 or 20, so only one can fit.
const RUN_TOGETHER = [
  /^(\d\d)(\d\d)((?:19|20)?\d\d)$/,
  /^((?:19|20)\d\d)(\d\d)(\d\d)$/,
];

const PROMPT = 'Enter a date of birth such as 5/7/1948';

function partsOf(typed) {
  const text = typed.trim().toLowerCase().replace(CLOCK_TIME, '');
  const digits = RUN_TOGETHER.map(shape => shape.exec(text)).find(Boolean);
  return digits
    ? digits.slice(1)
    : (text.match(/\d+|[a-z]+/g) ?? []).filter(part => !FILLER.test(part));
}

function dayFirst([first, second, third]) {
  if (/^\d{4}$/.test(first)) {
    return [third, second, first];
  }
  return /^\d/.test(first) ? [first, second, third] : [second, first, third];
}

const monthNumber = month =>
  /^[a-z]{3,}$/.test(month)
    ? MONTHS.findIndex(name => name.startsWith(month)) + 1 || null
    : month;

/**
 * Reads a date of birth as people in the UK write it: 5/7/48, 05071948,
 * 5th July 1948, 1948-07-05. A two-digit year is the latest one in the past.
 * Gives `{ dob }`, or `{ problem }` in words.
 */
export function readBirthDate(typed, today) {
  const parts = partsOf(typed);
  const [first, second, third] = dayFirst(parts);
  const [, date, month, year] =
    /^(\d\d?) (\d\d?) (\d\d|\d{4})$/.exec(
      `${first} ${monthNumber(second)} ${third}`,
    ) ?? [];
  if (parts.length !== 3 || !year) {
    return { problem: PROMPT };
  }
  if (Number(month) > 12) {
    return { problem: `There is no month ${month}. Put the day first` };
  }

  let dob = `${year}-${twoDigits(month)}-${twoDigits(date)}`;
  if (year.length === 2) {
    const century = Number(today.slice(0, 2));
    dob = `${dob < today.slice(2) ? century : century - 1}${dob}`;
  }
  const problem = realDay.safeParse(dob).success
    ? birthDateProblem(dob, today)
    : `There is no such date as ${date}/${month}/${year}`;
  return problem ? { problem } : { dob };
}

/** "05/07/1948", which `readBirthDate` reads back. */
export const writeBirthDate = dob => dob.split('-').reverse().join('/');

/** Whole years lived by a day. */
export function ageOn(dob, day) {
  const years = Number(day.slice(0, 4)) - Number(dob.slice(0, 4));
  return day.slice(5) < dob.slice(5) ? years - 1 : years;
}
