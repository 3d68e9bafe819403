// A diary is `{ visits, timeOff, workingHours, travelMin }`. What is found here
// is pointed out, and never stops a booking.
import { dateAt, localClock, localDay, MINUTE_MS, weekdayOf } from '../days.js';
import { isAttended } from './clashes.js';
import { sameBuilding } from './places.js';
import { overlap, timeOffSpan, visitSpan } from './times.js';

const hoursOn = (day, workingHours) =>
  workingHours.find(({ weekday }) => weekday === weekdayOf(day)) ?? null;

/** The span of a day's working hours, or null on a day off. */
export function workingSpan(day, workingHours) {
  const hours = hoursOn(day, workingHours);
  return (
    hours && {
      from: dateAt(day, hours.from).getTime(),
      to: dateAt(day, hours.to).getTime(),
    }
  );
}

export const travelBetween = (a, b, { travelMin }) =>
  sameBuilding(a.address, b.address) ? 0 : travelMin * MINUTE_MS;

export const otherVisits = (visit, { visits }) =>
  visits.filter(other => other.id !== visit.id && isAttended(other));

export function isInHours(visit, { workingHours }) {
  const { from, to } = visitSpan(visit);
  const work = workingSpan(localDay(from), workingHours);
  return Boolean(work) && from >= work.from && to <= work.to;
}

export const timeOffDuring = (visit, { timeOff }) =>
  timeOff.find(off => overlap(visitSpan(visit), timeOffSpan(off))) ?? null;

function travelWarnings(visit, diary) {
  const span = visitSpan(visit);
  return otherVisits(visit, diary).flatMap(other => {
    const { from, to } = visitSpan(other);
    const gap = Math.max(from - span.to, span.from - to);
    if (gap >= travelBetween(visit, other, diary)) {
      return [];
    }
    const named = `the ${localClock(from)} visit`;
    if (gap < 0) {
      return other.status === 'completed'
        ? `Overlaps ${named}, which is completed`
        : [];
    }
    const time = gap ? `Only ${Math.ceil(gap / MINUTE_MS)} min` : 'No time';
    return `${time} to travel ${from < span.from ? 'from' : 'to'} ${named}`;
  });
}

function timeOffWarning(visit, diary) {
  const off = timeOffDuring(visit, diary);
  return off && `During your time off${off.reason ? `: ${off.reason}` : ''}`;
}

function hoursWarning(visit, diary) {
  if (isInHours(visit, diary)) {
    return null;
  }
  const hours = hoursOn(localDay(visit.start), diary.workingHours);
  return hours
    ? `Outside your working hours, ${hours.from}–${hours.to}`
    : 'Not one of your working days';
}

export const bookingWarnings = (visit, diary) =>
  [
    timeOffWarning(visit, diary),
    hoursWarning(visit, diary),
    ...travelWarnings(visit, diary),
  ].filter(Boolean);
