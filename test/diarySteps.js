// What the tests of booking share.
import { addDays, dateAt, localDay } from '@footround/domain/days';
import { mondayOf } from '@footround/domain/diary/times';
import { pickDate, press } from './renderApp.jsx';

export const today = () => localDay(Date.now());

/** A working day that is always ahead: the Tuesday of the week after next. */
export const comingTuesday = () => addDays(mondayOf(today()), 15);

export async function choosePatient(name) {
  await press(/^Patient, /);
  await press(new RegExp(name));
}

export async function chooseStart(day, clock) {
  await pickDate('Date', dateAt(day, clock));
  await pickDate('Time', dateAt(day, clock));
}
