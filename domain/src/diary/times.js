// A span is `{ from, to }` in milliseconds. It ends just before `to`, so one
// visit can start at the minute that another ends.
import moment from 'moment';
import { addDays, dateAt, MINUTE_MS, toInstant, weekdayOf } from '../days.js';

export const instantAt = (day, clock) => toInstant(dateAt(day, clock));

export const visitEnd = ({ start, durationMin }) =>
  moment(start).add(durationMin, 'minutes').toISOString();

/** The same weekday and clock time, even if the clocks change in between. */
export const addWeeks = (instant, weeks) =>
  moment(instant).add(weeks, 'weeks').toISOString();

export const mondayOf = day => addDays(day, -((weekdayOf(day) + 6) % 7));

export const daysFrom = (day, count) =>
  Array.from({ length: count }, (_, index) => addDays(day, index));

export function visitSpan({ start, durationMin }) {
  const from = Date.parse(start);
  return { from, to: from + durationMin * MINUTE_MS };
}

export const timeOffSpan = ({ start, end }) => ({
  from: Date.parse(start),
  to: Date.parse(end),
});

export const daySpan = (day, count = 1) => ({
  from: dateAt(day, '00:00').getTime(),
  to: dateAt(addDays(day, count), '00:00').getTime(),
});

export const overlap = (a, b) => a.from < b.to && b.from < a.to;

export const byStart = (a, b) => Date.parse(a.start) - Date.parse(b.start);
