// What each task still has to do, as SQL with its parameters. An item is
// `{ id, patientId, at }`: a visit with its start, or an invoice with its due
// day and number, which is what orders it.
import {
  addDays,
  localDay,
  MINUTE_MS,
  toInstant,
} from '@footround/domain/days';
import { daySpan, instantAt } from '@footround/domain/diary/times';
import { LATE_GRACE_MIN } from '@footround/domain/workflow/nextVisit';
import {
  CHASE_AGAIN_DAYS,
  INVITE_AGAIN_DAYS,
  LAPSED_AFTER_DAYS,
} from '@footround/domain/workflow/tasks';

export const TASK_TYPES = [
  'appointment',
  'invoice',
  'message',
  'patient',
  'recommendation',
  'snooze',
];

const VISITS = 'SELECT id, patientId, start AS at FROM appointments AS item';
const INVOICES = `SELECT id, patientId, printf('%s %09d', dueAt, seq) AS at
  FROM invoices AS item`;
const MESSAGED = 'SELECT 1 FROM messages WHERE notSentAt IS NULL';
const NOT_DELETED =
  'EXISTS (SELECT 1 FROM patients WHERE id = item.patientId AND NOT archived)';

const midnight = (today, daysOn = 0) =>
  instantAt(addDays(today, daysOn), '00:00');

/** The `recalls` that are due, or else `lapsed`, with no visit booked. */
export function unbookedRecalls(today, { lapsed } = {}) {
  const lapse = daySpan(addDays(today, -LAPSED_AFTER_DAYS)).from;
  return [
    `recalls AS item WHERE dueAt >= ? AND dueAt < ? AND NOT EXISTS (
       SELECT 1 FROM appointments INDEXED BY appointments_by_patient
       WHERE patientId = item.patientId AND start >= ? AND status = 'booked')`,
    [...(lapsed ? [0, lapse] : [lapse, daySpan(today).to]), midnight(today)],
  ];
}

const UNDONE = {
  note: () => [`${VISITS} WHERE status = 'in_progress' AND ${NOT_DELETED}`, []],

  unstarted(_today, now) {
    const givenUpAt = now - LATE_GRACE_MIN * MINUTE_MS;
    return [
      `${VISITS} WHERE status = 'booked' AND start < ?
         AND (unixepoch(start) + durationMin * 60) * 1000 <= ? AND ${NOT_DELETED}`,
      [toInstant(givenUpAt), givenUpAt],
    ];
  },

  uninvoiced: () => [
    `${VISITS} WHERE status = 'completed' AND invoiceId IS NULL AND ${NOT_DELETED}
     UNION ALL
     ${VISITS} WHERE (id, invoiceId) IN
       (SELECT appointmentId, id FROM invoices WHERE status = 'draft')
       AND status = 'completed' AND ${NOT_DELETED}`,
    [],
  ],

  // A patient who owes money cannot be deleted, so these two need not check.
  send: today => [
    `${INVOICES} WHERE status = 'issued' AND dueAt >= ? AND NOT EXISTS
       (${MESSAGED} AND invoiceId = item.id AND template = 'invoice')`,
    [today],
  ],

  chase: today => [
    `${INVOICES} WHERE status = 'issued' AND dueAt < ? AND NOT EXISTS
       (${MESSAGED} AND invoiceId = item.id AND template = 'overdue' AND +sentAt >= ?)`,
    [today, midnight(today, 1 - CHASE_AGAIN_DAYS)],
  ],

  remind: today => [
    `${VISITS} WHERE status = 'booked' AND start >= ? AND start < ?
       AND ${NOT_DELETED} AND NOT EXISTS (
         ${MESSAGED} AND appointmentId = item.id AND template = 'reminder'
           AND coalesce(visitAt, item.start) = item.start)`,
    [midnight(today, 1), midnight(today, 2)],
  ],

  // Named by the last visit, so that a dismissal ends with the next one.
  dueBack(today) {
    const [recalls, params] = unbookedRecalls(today);
    return [
      `SELECT visitId AS id, patientId, dueAt AS at FROM ${recalls} AND NOT EXISTS
         (${MESSAGED} AND patientId = item.patientId AND sentAt >= ?
            AND template = 'dueBack')`,
      [...params, midnight(today, 1 - INVITE_AGAIN_DAYS)],
    ];
  },
};

function outstanding(task, now) {
  const today = localDay(now);
  const [undone, params] = UNDONE[task](today, now);
  return [
    `FROM (${undone}) AS undone WHERE NOT EXISTS (
       SELECT 1 FROM snoozes
       WHERE id = ? || ':' || undone.id AND (until IS NULL OR until > ?))`,
    [...params, task, today],
  ];
}

/** A task's items that are not done, put off or dismissed, the oldest first. */
export function taskItems(db, task, limit = -1) {
  const [from, params] = outstanding(task, db.now());
  return db.rows(`SELECT * ${from} ORDER BY at LIMIT ?`, [...params, limit]);
}

export async function taskCount(db, task, limit = -1) {
  const [from, params] = outstanding(task, db.now());
  const [{ count }] = await db.rows(
    `SELECT count(*) AS count FROM (SELECT 1 ${from} LIMIT ?)`,
    [...params, limit],
  );
  return count;
}
