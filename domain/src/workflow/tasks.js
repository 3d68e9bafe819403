import { addDays } from '../days.js';

/** Each of these has a To do line for every visit that needs it. */
export const VISIT_TASKS = ['note', 'unstarted', 'uninvoiced'];

/** Each of these is one To do line, however many patients it covers. */
export const GROUP_TASKS = ['send', 'chase', 'remind', 'dueBack'];

/** How long a message clears its task for, if it brings no payment or booking. */
export const CHASE_AGAIN_DAYS = 7;
export const INVITE_AGAIN_DAYS = 14;

/** A patient who has been due back for longer has lapsed, and leaves To do. */
export const LAPSED_AFTER_DAYS = 183;

const MESSAGES = {
  send: { template: 'invoice', field: 'invoiceId' },
  chase: { template: 'overdue', field: 'invoiceId' },
  remind: { template: 'reminder', field: 'appointmentId' },
};

/** What the message that clears a task's item is about; see composeMessage. */
export function messageFor(task, { id, patientId }) {
  const { template, field } = MESSAGES[task];
  return { patientId, template, [field]: id };
}

/** A reminder is no use after today. */
export const canBePutOff = task => task !== 'remind';

/** The snooze that hides an item for some `days`, or with none dismisses it. */
export function snoozeFor(task, { id, patientId }, { today, days }) {
  // A visit that is moved to another day needs its reminder after all.
  const lasts = canBePutOff(task) ? days : 1;
  return {
    id: `${task}:${id}`,
    patientId,
    until: lasts ? addDays(today, lasts) : null,
  };
}
