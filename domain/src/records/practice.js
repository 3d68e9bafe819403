import { z } from 'zod';
import * as field from '../fields.js';
import { LIMITS } from '../limits.js';
import { CURRENCY_SYMBOLS } from '../money.js';

const { optional, withDefault, text, wholeNumber } = field;

export const currency = field.oneOf(Object.keys(CURRENCY_SYMBOLS));

// `weekday` counts from Sunday, which is 0.
const workingDay = z.object({
  weekday: wholeNumber(0, 6),
  from: field.clockTime,
  to: field.clockTime,
});

const USUAL_HOURS = [1, 2, 3, 4, 5].map(weekday => ({
  weekday,
  from: '09:00',
  to: '17:00',
}));

export const defaultVisitMin = wholeNumber(15, 180);

export const invoicePrefix = text(12).regex(
  /^[\w/#. -]*$/,
  'Use letters, digits and - / # . only',
);

export const paymentTermsDays = wholeNumber(0, 60);

export const TRAVEL_MINUTES = { min: 0, max: 120 };

export const USUAL_REMINDER_LEAD_MIN = 30;

export const practitioner = z.object({
  displayName: field.personName,
  practiceName: field.personName,
  regNumber: optional(text(LIMITS.name)),
  currency: withDefault(currency, 'GBP'),
  defaultVisitMin: withDefault(defaultVisitMin, 45),
  invoicePrefix: withDefault(invoicePrefix, 'FH-'),
  nextInvoiceSeq: withDefault(wholeNumber(1, LIMITS.invoiceSeq * 10), 1),
  paymentTermsDays: withDefault(paymentTermsDays, 14),
  vatRegistered: field.flag,
  vatRate: withDefault(field.rate, 0.2),
  vatNumber: optional(text(LIMITS.name)),
  timeZone: withDefault(field.timeZone, 'Europe/London'),
  address: optional(text(LIMITS.address)),
  phone: optional(text(LIMITS.name)),
  email: optional(field.email),
  bankAccountName: optional(text(LIMITS.line)),
  bankSortCode: optional(text(LIMITS.name)),
  bankAccountNumber: optional(text(LIMITS.name)),
  bankIban: optional(text(LIMITS.name)),
  workingHours: withDefault(field.list(workingDay, 7), USUAL_HOURS),
  travelMin: withDefault(
    wholeNumber(TRAVEL_MINUTES.min, TRAVEL_MINUTES.max),
    15,
  ),
  // Null turns visit reminders off.
  reminderLeadMin: wholeNumber(0, 1440)
    .nullable()
    .default(USUAL_REMINDER_LEAD_MIN),
});

export const treatment = z.object({
  code: field.freeText(LIMITS.name),
  name: field.requiredText(LIMITS.line, 'Enter a name'),
  priceMinor: field.priceMinor,
  durationMin: withDefault(wholeNumber(0, 600), 0),
  advice: optional(text(LIMITS.shortText)),
  archived: field.flag,
});
