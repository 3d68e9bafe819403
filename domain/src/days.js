// Calendar days are `YYYY-MM-DD` strings: they compare as text and no time zone
// moves them. These run inside loops over records, where moment is too slow.
import { twoDigits } from './words.js';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const toInstant = time => new Date(time).toISOString();

export const utcDay = time => toInstant(time).slice(0, 10);

/** The day that a time falls on where this code runs. */
export function localDay(time) {
  const date = new Date(time);
  return utcDay(date.getTime() - date.getTimezoneOffset() * MINUTE_MS);
}

/** What the clock reads at a time where this code runs, such as "09:30". */
export function localClock(time) {
  const date = new Date(time);
  return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

/** The Date of a day at a clock time such as "09:30", where this code runs. */
export function dateAt(day, clock) {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date, ...clock.split(':').map(Number));
}

/** Counts from Sunday, which is 0. */
export const weekdayOf = day => new Date(day).getUTCDay();

const dayFormats = new Map();

/** The day that a time falls on in a named zone. Throws for an unknown zone. */
export function dayIn(timeZone, time) {
  const key = timeZone.toLowerCase();
  if (!dayFormats.has(key)) {
    dayFormats.set(key, new Intl.DateTimeFormat('en-GB', { timeZone }));
  }
  const dayFirst = dayFormats.get(key).format(new Date(time));
  return dayFirst.split('/').reverse().join('-');
}

export const addDays = (day, count) => utcDay(Date.parse(day) + count * DAY_MS);

export const daysBetween = (from, to) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;
