// A free slot has no clash and draws no warning.
import { localDay, MINUTE_MS, toInstant } from '../days.js';
import { findClash } from './clashes.js';
import { sameBuilding } from './places.js';
import { byStart, daySpan, overlap, timeOffSpan, visitSpan } from './times.js';
import {
  isInHours,
  otherVisits,
  timeOffDuring,
  travelBetween,
  workingSpan,
} from './warnings.js';

const STEP_MS = 5 * MINUTE_MS;
const NEAREST_OFFERED = 3;
const NEARBY_OFFERED = 3;
const SLOTS_OFFERED = 6;

/** The free runs in a window, each as its earliest and latest start. */
function freeRuns(window, visit, diary) {
  const blocks = otherVisits(visit, diary)
    .map(other => {
      const { from, to } = visitSpan(other);
      const travel = travelBetween(visit, other, diary);
      return { from: from - travel, to: to + travel };
    })
    .concat(diary.timeOff.map(timeOffSpan))
    .filter(block => overlap(block, window))
    .sort((a, b) => a.from - b.from);

  const runs = [];
  let freeFrom = window.from;
  for (const block of [...blocks, { from: window.to, to: window.to }]) {
    const latest = block.from - visit.durationMin * MINUTE_MS;
    const first = Math.ceil(freeFrom / STEP_MS) * STEP_MS;
    const last = Math.floor(latest / STEP_MS) * STEP_MS;
    if (first <= last) {
      runs.push({ first, last });
    }
    freeFrom = Math.max(freeFrom, block.to);
  }
  return runs;
}

/** Gives the diary of any one day: the visits on it, or a journey away from it. */
function dayByDay(diary) {
  const spans = diary.visits.map(visitSpan);
  const travel = diary.travelMin * MINUTE_MS;
  return day => {
    const { from, to } = daySpan(day);
    const around = { from: from - travel, to: to + travel };
    const visits = diary.visits.filter((_, at) => overlap(spans[at], around));
    return { ...diary, visits };
  };
}

const notBefore = (earliest, { from, to }) => ({
  from: Math.max(from, earliest),
  to,
});

/**
 * The free starts on these days that are closest to the visit's own, nearest
 * first. Someone who asks for a time out of hours is offered that whole day.
 */
export function nearestFreeStarts(visit, diary, { days, earliest }) {
  const wanted = Date.parse(visit.start);
  const windowOn = day =>
    day === localDay(wanted) && !isInHours(visit, diary)
      ? daySpan(day)
      : workingSpan(day, diary.workingHours);
  const diaryOn = dayByDay(diary);
  return days
    .filter(windowOn)
    .flatMap(day =>
      freeRuns(notBefore(earliest, windowOn(day)), visit, diaryOn(day)),
    )
    .map(({ first, last }) => Math.min(Math.max(wanted, first), last))
    .sort((a, b) => Math.abs(a - wanted) - Math.abs(b - wanted) || b - a)
    .slice(0, NEAREST_OFFERED)
    .map(toInstant);
}

/** The visit's own start if it can be kept, else the nearest free one, or null. */
export function keptOrNearestStart(visit, diary, search) {
  const keeps =
    Date.parse(visit.start) >= search.earliest &&
    !findClash(visit, diary.visits) &&
    !timeOffDuring(visit, diary);
  return keeps
    ? visit.start
    : (nearestFreeStarts(visit, diary, search)[0] ?? null);
}

function startClosestTo(others, starts, { durationMin }) {
  const gaps = starts.flatMap(start =>
    others.map(visitSpan).map(({ from, to }) => ({
      start,
      gap: Math.max(start - to, from - start - durationMin * MINUTE_MS),
    })),
  );
  return gaps.sort((a, b) => a.gap - b.gap || b.start - a.start)[0];
}

function bestSlotOn(day, visit, diary, earliest) {
  const work = workingSpan(day, diary.workingHours);
  const runs = work ? freeRuns(notBefore(earliest, work), visit, diary) : [];
  if (!runs.length) {
    return [];
  }
  const starts = runs.flatMap(({ first, last }) => [first, last]);
  const wholeDay = daySpan(day);
  const thatDay = otherVisits(visit, diary).filter(
    other =>
      other.patientId !== visit.patientId &&
      overlap(visitSpan(other), wholeDay),
  );
  const closestTo = test => startClosestTo(thatDay.filter(test), starts, visit);

  const atAddress = closestTo(each =>
    sameBuilding(each.address, visit.address),
  );
  if (atAddress?.gap < STEP_MS) {
    return { start: toInstant(atAddress.start), near: 'address' };
  }
  const inDistrict = closestTo(each => each.district === visit.district);
  return inDistrict
    ? { start: toInstant(inDistrict.start), near: 'district' }
    : { start: toInstant(starts[0]), near: null };
}

/**
 * Slots to offer, one a day, as `{ start, near }`: first those back to back at
 * the same `address`, then those beside another patient in the same `district`,
 * then the soonest of the rest.
 */
export function suggestSlots(visit, diary, { days, earliest }) {
  const diaryOn = dayByDay(diary);
  const slots = days.flatMap(day =>
    bestSlotOn(day, visit, diaryOn(day), earliest),
  );
  const those = near => slots.filter(slot => slot.near === near);
  const nearby = [...those('address'), ...those('district')].slice(
    0,
    NEARBY_OFFERED,
  );
  const rest = slots.filter(slot => !nearby.includes(slot)).sort(byStart);
  return [...nearby, ...rest].slice(0, SLOTS_OFFERED);
}
