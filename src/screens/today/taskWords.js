import { countOf } from '../../utils/words.js';

const onVisit =
  route =>
  ({ item }) => [route, { appointmentId: item.id }];
const inRound = ({ task }) => ['MessageRound', { task }];

/**
 * How each task is shown, and the route that its To do line `opens`. A group
 * task has a `summary` of its count, and a round of messages says when it is `done`.
 */
export const TASKS = {
  note: {
    title: 'Note not locked',
    icon: 'lock-open-variant-outline',
    tone: 'warning',
    opens: onVisit('Note'),
  },
  unstarted: {
    title: 'Visit never started',
    icon: 'calendar-question-outline',
    tone: 'warning',
    opens: onVisit('Appointment'),
  },
  uninvoiced: {
    title: 'Visit not invoiced',
    icon: 'receipt-text-plus-outline',
    tone: 'warning',
    opens: onVisit('WrapUp'),
  },
  send: {
    title: 'Send invoices',
    icon: 'send-outline',
    tone: 'info',
    opens: inRound,
    summary: count => `${countOf(count, 'unpaid invoice')} not sent`,
    done: 'No invoices left to send',
  },
  chase: {
    title: 'Chase overdue',
    icon: 'cash-clock',
    tone: 'danger',
    opens: inRound,
    summary: count => `${countOf(count, 'invoice')} to chase`,
    done: 'Nobody left to chase',
  },
  remind: {
    title: 'Remind tomorrow',
    icon: 'bell-ring-outline',
    tone: 'info',
    opens: inRound,
    summary: count => `${countOf(count, 'patient')} not reminded`,
    done: 'Nobody left to remind',
  },
  dueBack: {
    title: 'Due back',
    icon: 'account-clock-outline',
    tone: 'good',
    opens: () => ['DueBack'],
    summary: count => `${countOf(count, 'patient')} to book`,
  },
};
