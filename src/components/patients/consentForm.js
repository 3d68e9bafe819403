// One consent as a form holds it, for the consent sheet and the patient form.
import { localDay, toInstant } from '@footround/domain/days';
import * as field from '@footround/domain/fields';
import { LIMITS } from '@footround/domain/limits';
import { consentFields } from '@footround/domain/patients/consent';
import { z } from 'zod';
import { formatDate, toDate } from '../../utils/dates.js';

export const CONSENT_WORDS = {
  treatment: {
    title: 'Consent to treatment',
    icon: 'clipboard-check-outline',
    meaning: 'to have their feet examined and treated',
    without: 'A visit can’t start without it.',
  },
  messaging: {
    title: 'Consent to messaging',
    icon: 'message-check-outline',
    meaning:
      'to get reminders, advice and invoices by text, e-mail or another app',
    without: 'No message can be sent without it.',
  },
};

export const consentInput = z
  .object({
    given: z.boolean(),
    day: field.day,
    byOther: z.boolean(),
    by: field.text(LIMITS.line).trim(),
  })
  .refine(({ byOther, by }) => !byOther || by, {
    path: ['by'],
    message: 'Enter who acted for the patient',
  });

/** A consent being given or withdrawn today, by the patient. */
export const freshConsent = (given, today) => ({
  given,
  day: today,
  byOther: false,
  by: '',
});

/** The patient's fields for what the form holds. */
export const consentChanges = (kind, { given, day, byOther, by }, now) =>
  consentFields(kind, {
    given,
    at: toInstant(day === localDay(now) ? now : toDate(day)),
    by: byOther ? by : null,
  });

/** "Given 16 Mar 2027 by the patient", "Withdrawn …" or "Not recorded". */
export function describeConsent({ given, withdrawn, at, by }) {
  if (!given && !withdrawn) {
    return 'Not recorded';
  }
  return [
    given ? 'Given' : 'Withdrawn',
    at && formatDate(at),
    `by ${by || 'the patient'}`,
  ]
    .filter(Boolean)
    .join(' ');
}
