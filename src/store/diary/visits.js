import { localDay } from '@footround/domain/days';
import { holdsSlot } from '@footround/domain/diary/clashes';
import { daySpan, timeOffSpan, visitSpan } from '@footround/domain/diary/times';
import { defineQuery } from '../defineQuery.js';
import {
  describeVisits,
  startOfToday,
  timeOffIn,
  visitsDuring,
  visitsFollowing,
} from './reads.js';

const SHOWN = ['appointment', 'patient'];

// A deleted patient's visit stays in sight only while it could refuse a booking.
async function listedVisits(db, span) {
  const visits = await describeVisits(db, await visitsDuring(db, span));
  return visits.filter(visit => !visit.patient.archived || holdsSlot(visit));
}

/** The visits that start on a day, in time order, as describeVisits gives them. */
export const visitsOnDay = defineQuery(SHOWN, async (db, day) => {
  const visits = await listedVisits(db, daySpan(day));
  return visits.filter(visit => localDay(visit.start) === day);
});

/** The `visits` and `timeOff` that touch `count` days from `day`. */
export const diaryDays = defineQuery(
  [...SHOWN, 'timeOff'],
  async (db, { day, count }) => {
    const span = daySpan(day, count);
    const [visits, timeOff] = await Promise.all([
      listedVisits(db, span),
      timeOffIn(db, span),
    ]);
    return { visits, timeOff };
  },
);

/** One described visit, with the booked ones `following` it in its series. */
export const visitById = defineQuery(SHOWN, async (db, id) => {
  const stored = await db.get('appointment', id);
  if (!stored) {
    return null;
  }
  const neighbours = await visitsDuring(db, visitSpan(stored));
  const [visit] = await describeVisits(db, [stored], neighbours);
  return visit && { ...visit, following: await visitsFollowing(db, stored) };
});

/** How many booked visits fall in some time off, `{ start, end }`. */
export const bookedDuring = defineQuery(
  ['appointment'],
  async (db, timeOff) => {
    const visits = await visitsDuring(db, timeOffSpan(timeOff));
    return visits.filter(holdsSlot).length;
  },
);

const upcomingVisits = (db, patientId) =>
  db.records(
    `SELECT data FROM appointments
     WHERE patientId = ? AND start >= ? AND status = 'booked' ORDER BY start`,
    [patientId, startOfToday(db)],
  );

/**
 * A patient's `upcoming` visits, then up to `limit` of their others as `earlier`,
 * newest first, and whether there are `more`.
 */
export const patientVisits = defineQuery(
  ['appointment'],
  async (db, { patientId, limit }) => {
    const earlier = await db.records(
      `SELECT data FROM appointments
       WHERE patientId = ? AND (start < ? OR status <> 'booked')
       ORDER BY start DESC LIMIT ?`,
      [patientId, startOfToday(db), limit + 1],
    );
    return {
      upcoming: await upcomingVisits(db, patientId),
      earlier: earlier.slice(0, limit),
      more: earlier.length > limit,
    };
  },
);

/** A patient's `last` completed visit, and their `next` booked one from today. */
export const lastAndNextVisit = defineQuery(
  ['appointment'],
  async (db, patientId) => {
    const [last = null] = await db.records(
      `SELECT data FROM appointments WHERE patientId = ? AND status = 'completed'
       ORDER BY start DESC LIMIT 1`,
      [patientId],
    );
    const [next = null] = await upcomingVisits(db, patientId);
    return { last, next };
  },
);
