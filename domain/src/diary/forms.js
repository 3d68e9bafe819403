// What each of the diary's forms must hold before it is saved.
import { z } from 'zod';
import * as field from '../fields.js';
import { LIMITS } from '../limits.js';
import { appointment, timeOff } from '../records/diary.js';
import { practitioner } from '../records/practice.js';
import { REPEAT_LIMITS } from './repeats.js';

const within = ({ min, max }) => field.wholeNumber(min, max);

export const bookingForm = appointment
  .pick({ durationMin: true, address: true, reason: true })
  .extend({
    patientId: z.string('Choose a patient'),
    start: z.string('Choose a date and time').pipe(field.instant),
    weeks: within(REPEAT_LIMITS.weeks),
    count: within(REPEAT_LIMITS.count),
  });

export const cancellationForm = z.object({
  reason: field.requiredText(LIMITS.address, 'Give a reason for cancelling'),
  following: field.flag,
});

export const timeOffForm = timeOff.refine(({ start, end }) => start < end, {
  path: ['end'],
  error: 'Time off must end after it starts',
});

const weekdayHours = z
  .object({
    weekday: z.int(),
    works: field.flag,
    from: field.clockTime,
    to: field.clockTime,
  })
  .refine(({ works, from, to }) => !works || from < to, {
    path: ['to'],
    error: 'Finish later than you start',
  });

export const workingHoursForm = practitioner
  .pick({ travelMin: true })
  .extend({ days: z.array(weekdayHours) });
