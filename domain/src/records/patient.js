import { z } from 'zod';
import * as field from '../fields.js';
import { LIMITS } from '../limits.js';
import { FOOT_RISKS } from '../patients/alerts.js';
import { CONSENT_KINDS } from '../patients/consent.js';

const { optional, withDefault, text } = field;

const emailOrBlank = z.preprocess(
  given => (given === '' ? null : given),
  field.email.nullable(),
);

export const LONGEST_RECALL_WEEKS = 104;

export const footRisk = optional(
  field.oneOf(FOOT_RISKS.map(risk => risk.value)),
);

const earlierConsent = z.object({
  kind: field.oneOf(CONSENT_KINDS),
  given: field.flag,
  at: optional(field.instant),
  by: optional(text(LIMITS.line)),
});

export const patient = z.object({
  firstName: field.personName,
  lastName: field.personName,
  dob: field.day,
  phone: optional(text(LIMITS.name)),
  email: optional(emailOrBlank),
  address: field.requiredText(LIMITS.address, 'Enter an address'),
  postcode: field.postcode,
  gpName: optional(text(LIMITS.line)),
  alerts: withDefault(field.list(text(LIMITS.line)), []),
  // Keyed by alert: which allergy, which anticoagulant.
  alertDetails: withDefault(
    field.keyed(text(LIMITS.line), text(LIMITS.address)),
    {},
  ),
  // No alerts and no date here means "Not asked", never "None".
  alertsAskedAt: optional(field.instant),
  medicalHistory: optional(text(LIMITS.noteText)),
  medication: optional(text(LIMITS.noteText)),
  historyReviewedAt: optional(field.instant),
  footRisk,
  // Each consent's date is that of its last change, given or withdrawn. Its
  // `By` names someone acting for the patient, and is null for the patient.
  consentTreatment: field.flag,
  consentTreatmentAt: optional(field.instant),
  consentTreatmentBy: optional(text(LIMITS.line)),
  consentMessaging: field.flag,
  consentMessagingAt: optional(field.instant),
  consentMessagingBy: optional(text(LIMITS.line)),
  // The answers that those replaced, oldest first. The merge adds to it.
  earlierConsents: withDefault(field.list(earlierConsent), []),
  carerName: optional(text(LIMITS.line)),
  carerPhone: optional(text(LIMITS.name)),
  carerEmail: optional(emailOrBlank),
  carerGetsMessages: field.flag,
  carerGetsInvoices: field.flag,
  accessNotes: optional(text(LIMITS.shortText)),
  recallWeeks: optional(field.wholeNumber(1, LONGEST_RECALL_WEEKS)),
  archived: field.flag,
});

export const earliestBirthDate = today =>
  `${Number(today.slice(0, 4)) - 120}${today.slice(4)}`;

/** Why a date of birth cannot be right, or null if it can. */
export function birthDateProblem(dob, today) {
  if (dob >= today) {
    return 'The date of birth must be in the past';
  }
  return dob < earliestBirthDate(today)
    ? 'The date of birth is over 120 years ago'
    : null;
}

export const fullName = person => `${person.firstName} ${person.lastName}`;
