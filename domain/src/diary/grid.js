// A day as the diary draws it. Places are minutes on the clock's face, not time
// since midnight, so 10:00 is in the 10:00 row on the day that the clocks change.
import { twoDigits } from '../words.js';
import { daySpan, overlap, timeOffSpan, visitSpan } from './times.js';
import { workingSpan } from './warnings.js';

export const DAY_MINUTES = 24 * 60;

// Anything shorter is drawn this long, so that it can be read and tapped.
const LEAST_DRAWN = 30;

export function clockMinute(time) {
  const date = new Date(time);
  return date.getHours() * 60 + date.getMinutes();
}

/** "09:30" for 570. */
export const minuteClock = minute =>
  [Math.floor(minute / 60), minute % 60].map(twoDigits).join(':');

function placed(items, spanOf, day) {
  const whole = daySpan(day);
  return items.flatMap(item => {
    const span = spanOf(item);
    if (!overlap(span, whole)) {
      return [];
    }
    const start = span.from < whole.from ? 0 : clockMinute(span.from);
    const end = span.to < whole.to ? clockMinute(span.to) : DAY_MINUTES;
    const from = Math.min(start, DAY_MINUTES - LEAST_DRAWN);
    return { item, from, to: Math.max(end, from + LEAST_DRAWN) };
  });
}

/** Puts blocks that overlap side by side: each gets a `lane`, out of `lanes`. */
function inLanes(blocks) {
  const groups = [];
  for (const block of blocks) {
    if (!groups[0]?.laneEnds.some(end => end > block.from)) {
      groups.unshift({ laneEnds: [], members: [] });
    }
    const { laneEnds, members } = groups[0];
    const free = laneEnds.findIndex(end => end <= block.from);
    const lane = free < 0 ? laneEnds.length : free;
    laneEnds[lane] = block.to;
    members.push({ ...block, lane });
  }
  return groups
    .reverse()
    .flatMap(({ laneEnds, members }) =>
      members.map(block => ({ ...block, lanes: laneEnds.length })),
    );
}

// A part row beside a visit is too thin to tap, so the whole row next to it takes it.
function slotsInGap(from, to, step) {
  const first = Math.ceil(from / step) * step;
  const rows = Math.floor((to - first) / step);
  if (rows < 1) {
    return to - from >= LEAST_DRAWN ? [{ minute: from, from, to }] : [];
  }
  return Array.from({ length: rows }, (_, row) => {
    const minute = first + row * step;
    return {
      minute,
      from: row === 0 ? from : minute,
      to: row === rows - 1 ? to : minute + step,
    };
  });
}

function emptySlots(taken, step) {
  const slots = [];
  let freeFrom = 0;
  for (const { from, to } of [...taken].sort((a, b) => a.from - b.from)) {
    slots.push(...slotsInGap(freeFrom, from, step));
    freeFrom = Math.max(freeFrom, to);
  }
  return [...slots, ...slotsInGap(freeFrom, DAY_MINUTES, step)];
}

/**
 * A diary's day as blocks with `from` and `to`: its `work` hours if any, its
 * `visits` and `timeOff` (each an `item`), and its empty `slots` of `step` minutes.
 */
export function layOutDay(day, diary, step) {
  const shown = diary.visits.filter(visit => visit.status !== 'cancelled');
  const visits = inLanes(placed(shown, visitSpan, day));
  const timeOff = placed(diary.timeOff, timeOffSpan, day);
  const hours = workingSpan(day, diary.workingHours);
  return {
    day,
    work: hours && { from: clockMinute(hours.from), to: clockMinute(hours.to) },
    visits,
    timeOff,
    slots: emptySlots([...visits, ...timeOff], step),
  };
}
