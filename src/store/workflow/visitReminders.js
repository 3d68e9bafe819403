import { MINUTE_MS, toInstant } from '@footround/domain/days';
import pLimit from 'p-limit';
import { formatLongDay, formatTime } from '../../utils/dates.js';

// iOS keeps 64 notifications, and Android about 50.
const MOST_SCHEDULED = 45;

export const REMINDER_TYPES = ['appointment', 'practitioner'];

// The phone has one list of notifications, so changes to it take turns.
const inTurn = pLimit(1);

// They show on the lock screen, so they say when and never who or where.
async function wantedReminders(db) {
  const { reminderLeadMin } = await db.practice();
  if (reminderLeadMin === null) {
    return [];
  }
  const visits = await db.rows(
    `SELECT id, start FROM appointments WHERE status = 'booked' AND start > ?
     ORDER BY start LIMIT ${MOST_SCHEDULED}`,
    [toInstant(db.now())],
  );
  return visits.map(({ id, start }) => ({
    id,
    at: Date.parse(start) - reminderLeadMin * MINUTE_MS,
    title: `Visit at ${formatTime(start)}`,
    body: `${formatLongDay(start)}. Tap to open it.`,
  }));
}

/** Cancels all but the `wanted`, and gives the ids of those left scheduled. */
async function keepOnly(reminders, wanted) {
  const times = new Map(wanted.map(({ id, at }) => [id, at]));
  const kept = [];
  const stale = [];
  for (const { id, at } of await reminders.scheduled()) {
    (times.get(id) === at ? kept : stale).push(id);
  }
  if (stale.length) {
    await reminders.cancel(stale);
  }
  return kept;
}

// The phone's question makes most sense when there is first a visit to remind of.
async function mayRemind(reminders) {
  const known = await reminders.permission();
  const permission =
    known === 'undecided' ? await reminders.requestPermission() : known;
  return permission === 'granted';
}

/**
 * Makes the phone's reminders those of the soonest booked visits. `afresh` also
 * sets again the ones that it lists: Android loses their alarms in a force stop.
 */
export const updateReminders = (store, reminders, { afresh } = {}) =>
  inTurn(async () => {
    const wanted = await store.read(wantedReminders);
    // One whose time has passed is kept, since an inexact alarm comes late.
    const kept = await keepOnly(reminders, wanted);
    const missing = wanted.filter(({ id }) => afresh || !kept.includes(id));
    if (missing.length && (await mayRemind(reminders))) {
      for (const reminder of missing) {
        if (reminder.at > Date.now()) {
          await reminders.schedule(reminder);
        }
      }
    }
  });

export const clearReminders = reminders =>
  inTurn(() => keepOnly(reminders, []));
