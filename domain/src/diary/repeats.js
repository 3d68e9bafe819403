import { addDays, daysBetween, localClock, localDay } from '../days.js';
import { addWeeks, instantAt } from './times.js';

export const REPEAT_LIMITS = {
  weeks: { min: 1, max: 104 },
  count: { min: 2, max: 26 },
};

/** The starts of `count` visits, the first at `start` and then every few weeks. */
export const repeatStarts = (start, { weeks, count }) =>
  Array.from({ length: count }, (_, index) => addWeeks(start, index * weeks));

/**
 * Where a run of visits goes when its first moves to `start`: each by the same
 * number of days, and to the new time of day.
 */
export function shiftedStarts(visits, start) {
  const days = daysBetween(localDay(visits[0].start), localDay(start));
  const clock = localClock(start);
  const keepsClock = clock === localClock(visits[0].start);
  return visits.map(visit =>
    instantAt(
      addDays(localDay(visit.start), days),
      keepsClock ? localClock(visit.start) : clock,
    ),
  );
}
