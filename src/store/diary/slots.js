import { addDays, localDay, MINUTE_MS } from '@footround/domain/days';
import { clashMessage, findClash } from '@footround/domain/diary/clashes';
import { reasonAfter } from '@footround/domain/diary/reasons';
import {
  keptOrNearestStart,
  nearestFreeStarts,
  suggestSlots,
} from '@footround/domain/diary/slots';
import {
  addWeeks,
  daysFrom,
  daySpan,
  visitSpan,
} from '@footround/domain/diary/times';
import {
  bookingWarnings,
  timeOffDuring,
} from '@footround/domain/diary/warnings';
import { defineQuery } from '../defineQuery.js';
import { diaryDuring, placeOf } from './reads.js';

const DIARY = ['appointment', 'patient', 'timeOff', 'practitioner'];
const DAYS_EITHER_SIDE = [3, 21];
const DAYS_AHEAD = [14, 56];
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** Searches the days around a visit, and further only if those have no answer. */
async function searchAround(db, visit, search) {
  for (const reach of DAYS_EITHER_SIDE) {
    const days = daysFrom(
      addDays(localDay(visit.start), -reach),
      reach * 2 + 1,
    );
    const found = search(
      await diaryDuring(db, daySpan(days[0], days.length)),
      days,
    );
    if (found?.length) {
      return found;
    }
  }
  return null;
}

/**
 * The visit to offer `weeks` after another: on the same weekday and time, or
 * `moved` to the nearest free slot. Pass it to bookVisit. Null if none is free.
 */
export const nextVisitOffer = defineQuery(
  DIARY,
  async (db, { appointmentId, weeks }) => {
    const last = await db.get('appointment', appointmentId);
    const { patientId, durationMin } = last;
    const { address } = placeOf(last, await db.get('patient', patientId));
    const visit = {
      patientId,
      durationMin,
      reason: reasonAfter(last),
      address,
    };
    // A visit that was written up late may be due again already.
    let due = addWeeks(last.start, weeks);
    while (Date.parse(due) < db.now()) {
      due = addWeeks(due, 1);
    }
    const wanted = { ...visit, start: due };
    const start = await searchAround(db, wanted, (diary, days) =>
      keptOrNearestStart(wanted, diary, { days, earliest: db.now() }),
    );
    return start && { ...visit, start, moved: start !== due };
  },
);

/** The next free slots from `day` for a visit; see suggestSlots. */
export const slotSuggestions = defineQuery(
  DIARY,
  async (db, { day, ...visit }) => {
    const patient = await db.get('patient', visit.patientId);
    const placed = { ...visit, ...(patient && placeOf(visit, patient)) };
    const earliest = Math.ceil(db.now() / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
    for (const count of DAYS_AHEAD) {
      const diary = await diaryDuring(db, daySpan(day, count));
      const days = daysFrom(day, count);
      const slots = suggestSlots(placed, diary, { days, earliest });
      if (slots.length) {
        return slots.map(slot => ({ ...slot, district: placed.district }));
      }
    }
    return [];
  },
);

/**
 * What would come of saving these visits together. By id: the `clash` message
 * or any `warnings`, and for a clash or time off the `nearest` free starts.
 */
export const bookingChecks = defineQuery(DIARY, async (db, planned) => {
  const ids = new Set(planned.map(visit => visit.id));
  const asPlanned = diary => ({
    ...diary,
    visits: [
      ...diary.visits.filter(visit => !ids.has(visit.id)),
      ...planned.map(visit => ({ ...visit, status: 'booked' })),
    ],
  });

  function nearestTo(visit) {
    const afterTheFact = Date.parse(visit.start) < db.now();
    const earliest = afterTheFact ? 0 : db.now();
    return searchAround(db, visit, (diary, days) =>
      nearestFreeStarts(visit, asPlanned(diary), { days, earliest }),
    );
  }

  const travel = (await db.practice()).travelMin * MINUTE_MS;
  const checks = {};
  for (const visit of planned) {
    const { from, to } = visitSpan(visit);
    const around = { from: from - travel, to: to + travel };
    const diary = asPlanned(await diaryDuring(db, around));
    const clash = findClash(visit, diary.visits);
    const blocked = clash ?? timeOffDuring(visit, diary);
    checks[visit.id] = {
      clash: clash && clashMessage(clash),
      nearest: (blocked && (await nearestTo(visit)))?.sort() ?? [],
      warnings: clash ? [] : bookingWarnings(visit, diary),
    };
  }
  return checks;
});
