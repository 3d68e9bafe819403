// Dates in words, in the phone's zone, and cheap enough for long lists.
// `when` is a `YYYY-MM-DD` day, an ISO instant, milliseconds or a Date.
import {
  dateAt,
  daysBetween,
  localClock,
  localDay,
} from '@footround/domain/days';

export const WEEKDAYS =
  'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
export const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

// Noon, because a clock change can skip midnight.
export const toDate = when =>
  typeof when === 'string' && when.length === 10
    ? dateAt(when, '12:00')
    : new Date(when);

function partsOf(when) {
  const date = toDate(when);
  return {
    weekday: WEEKDAYS[date.getDay()],
    date: date.getDate(),
    month: MONTHS[date.getMonth()],
    year: date.getFullYear(),
  };
}

/** "09:30" */
export const formatTime = when => localClock(toDate(when));

/** "16 Mar 2027" */
export function formatDate(when) {
  const { date, month, year } = partsOf(when);
  return `${date} ${month.slice(0, 3)} ${year}`;
}

/** "Tue 16 Mar" */
export function formatDay(when) {
  const { weekday, date, month } = partsOf(when);
  return `${weekday.slice(0, 3)} ${date} ${month.slice(0, 3)}`;
}

/** "Tue 16 Mar 2027" */
export const formatDayAndYear = when =>
  `${formatDay(when)} ${toDate(when).getFullYear()}`;

/** "Tuesday 16 March" */
export function formatLongDay(when) {
  const { weekday, date, month } = partsOf(when);
  return `${weekday} ${date} ${month}`;
}

/** "March 2027" */
export function formatMonth(when) {
  const { month, year } = partsOf(when);
  return `${month} ${year}`;
}

/** "16 Mar 2027, 09:30" */
export const formatDateTime = when =>
  `${formatDate(when)}, ${formatTime(when)}`;

const NEAR_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Today", "Tomorrow", "Yesterday", "Tue 16 Mar", or in another year "16 Mar 2026". */
export function formatRelativeDay(when, today) {
  const day = localDay(toDate(when));
  const sameYear = day.slice(0, 4) === today.slice(0, 4);
  return (
    NEAR_DAYS[daysBetween(today, day)] ??
    (sameYear ? formatDay(day) : formatDate(day))
  );
}

/** "45 min", "1 h", "1 h 30 min" */
export function formatDuration(minutes) {
  const hours = Math.floor(minutes / 60);
  const rest = minutes % 60;
  if (!hours) {
    return `${rest} min`;
  }
  return rest ? `${hours} h ${rest} min` : `${hours} h`;
}
