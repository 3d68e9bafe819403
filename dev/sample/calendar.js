import { addDays, dayIn, MINUTE_MS, weekdayOf } from '@footround/domain/days';

const HOUR_MS = 60 * MINUTE_MS;
const WEEKS_AHEAD = 9;

export const VISIT_MIN = 45;
// When the visits of a full day start, with a break for lunch.
export const VISIT_HOURS = [8.5, 9.5, 10.5, 11.5, 13, 14, 15, 16];

// However late it is, today's last three visits are left to try the app on.
const LAST_DONE_HOUR = VISIT_HOURS.at(-3);

/** The practice's working days, from `weeks` ago until its last booking. */
export function createCalendar({ now, weeks, timeZone }) {
  const offsets = new Intl.DateTimeFormat('en', {
    timeZone,
    timeZoneName: 'longOffset',
  });
  function midnightOf(day) {
    const [, offset] = offsets.format(new Date(`${day}T12:00Z`)).split('GMT');
    return Date.parse(`${day}T00:00${offset || 'Z'}`);
  }

  const today = dayIn(timeZone, now);
  // Today is always worked: at a weekend, in place of Wednesday.
  const weekdays = [...new Set([weekdayOf(today), 1, 2, 4, 5, 3])].slice(0, 5);

  const days = Array.from({ length: (weeks + WEEKS_AHEAD) * 7 }, (_, index) =>
    addDays(today, index - weeks * 7),
  ).filter(day => weekdays.includes(weekdayOf(day)));

  return {
    today,
    weekdays: [...weekdays].sort(),
    doneUntil: Math.min(now, midnightOf(today) + LAST_DONE_HOUR * HOUR_MS),
    // `offset` counts working days from today, and so a week is five.
    days: days.map((day, index) => {
      const midnight = midnightOf(day);
      return {
        day,
        offset: index - weeks * 5,
        starts: VISIT_HOURS.map(start => midnight + start * HOUR_MS),
      };
    }),
  };
}
