import { z } from 'zod';
import * as field from '../fields.js';
import { LIMITS } from '../limits.js';
import { currency } from './practice.js';

const { optional, withDefault, text } = field;

export const invoiceLine = z.object({
  description: field.requiredText(LIMITS.address, 'Describe the item'),
  qty: field.wholeNumber(1, LIMITS.quantity),
  unitMinor: field.priceMinor,
});

const seller = z.object({
  practiceName: text(LIMITS.line),
  displayName: optional(text(LIMITS.line)),
  regNumber: optional(text(LIMITS.name)),
  address: optional(text(LIMITS.address)),
  phone: optional(text(LIMITS.name)),
  email: optional(field.email),
  vatNumber: optional(text(LIMITS.name)),
});

export const billTo = z.object({
  name: field.requiredText(LIMITS.line, 'Enter who pays'),
  address: optional(text(LIMITS.address)),
  postcode: optional(text(LIMITS.name)),
});

export const invoice = z.object({
  patientId: field.recordId,
  appointmentId: optional(field.recordId),
  number: optional(
    text(40).regex(/^[\x20-\x7e]*$/, 'Use plain letters, digits and signs'),
  ),
  lines: withDefault(field.list(invoiceLine, LIMITS.invoiceLines), []),
  discountMinor: withDefault(field.amountMinor, 0),
  // Kept where the discount was given as a percentage, to edit it as one.
  discountRate: optional(field.rate),
  vatRate: optional(field.rate),
  vatMinor: optional(field.amountMinor),
  totalMinor: optional(field.amountMinor),
  status: withDefault(
    field.oneOf(['draft', 'issued', 'paid', 'void']),
    'draft',
  ),
  issuedAt: optional(field.day),
  dueAt: optional(field.day),
  // Frozen at issue, and filled in then if they are null.
  currency: optional(currency),
  seller: optional(seller),
  billTo: optional(billTo),
  patientName: optional(text(LIMITS.line)),
  voidReason: optional(text(LIMITS.address)),
  voidedAt: optional(field.instant),
  // The void invoice that this one corrects.
  correctsId: optional(field.recordId),
});

export const payment = z.object({
  invoiceId: field.recordId,
  // Negative for a reversal.
  amountMinor: field.wholeNumber(-LIMITS.amountMinor, LIMITS.amountMinor),
  method: field.oneOf(['card', 'cash', 'transfer']),
  via: optional(field.oneOf(['cheque', 'reader'])),
  at: field.instant,
  // The day it counts on wherever it is shown. The merge fills it in if need be.
  takenOn: optional(field.day),
  providerRef: optional(text(LIMITS.line)),
  // Card money that came when some or all of it was no longer owed.
  late: optional(field.oneOf(['afterVoid', 'afterPayment'])),
  reversesId: optional(field.recordId),
  reversalKind: optional(field.oneOf(['refund', 'mistake', 'moved'])),
  reason: optional(text(LIMITS.address)),
  // When it was entered. `at` is when the money counts, which can be earlier.
  recordedAt: optional(field.instant),
  // For money moved to a corrected invoice: the reversal that released it. If
  // that is refused so is this, and two phones cannot move the same money.
  releasedById: optional(field.recordId),
});
