import { z } from 'zod';
import * as field from '../fields.js';
import { LIMITS } from '../limits.js';

export const VISIT_MINUTES = { min: 5, max: 600 };

export const appointment = z.object({
  patientId: field.recordId,
  start: field.instant,
  durationMin: field.wholeNumber(VISIT_MINUTES.min, VISIT_MINUTES.max),
  address: field.freeText(LIMITS.address + LIMITS.name),
  reason: field.freeText(LIMITS.address),
  status: field.withDefault(
    field.oneOf(['booked', 'in_progress', 'completed', 'cancelled', 'no_show']),
    'booked',
  ),
  cancelReason: field.optional(field.text(LIMITS.address)),
  // Shared by the visits of one repeating booking.
  seriesId: field.optional(field.recordId),
});

export const timeOff = z.object({
  start: field.instant,
  end: field.instant,
  reason: field.freeText(LIMITS.line),
});
