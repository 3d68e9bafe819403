import { countOf } from './words.js';

// Where the practitioner's word for a record differs from its type's name.
const NAMES = {
  practitioner: ['set of practice details'],
  messageTemplate: ['message template'],
  noteTemplate: ['note template'],
  phraseList: ['list of phrases', 'lists of phrases'],
  timeOff: ['spell of time off', 'spells of time off'],
  appointment: ['visit'],
  noteDraft: ['note draft'],
  snooze: ['To do line'],
  conflict: ['settled conflict'],
};

export const recordName = type => NAMES[type]?.[0] ?? type;

/** "3 visits" */
export const countRecords = (type, count) =>
  countOf(count, ...(NAMES[type] ?? [type]));
