import { addDays } from '../days.js';

/** Those that still ask for something, and so show at the next visit. */
export const OPEN_STATUSES = ['suggested', 'accepted'];

export const isOpen = ({ status }) => OPEN_STATUSES.includes(status);

/** Where each status usually goes next. Any other move mends a mistake. */
export const USUAL_MOVES = {
  suggested: ['accepted', 'declined'],
  accepted: ['done'],
  declined: [],
  done: [],
};

/** When to book it from: its frequency after the day last seen, or else today. */
export function bookFrom({ frequencyWeeks }, lastSeen, today) {
  const due =
    frequencyWeeks && lastSeen ? addDays(lastSeen, frequencyWeeks * 7) : today;
  return due > today ? due : today;
}
