import { z } from 'zod';
import * as field from '../fields.js';
import { LIMITS } from '../limits.js';

const { optional, text } = field;

const messageText = text(LIMITS.noteText).min(1, 'Write a message');

export const message = z.object({
  patientId: field.recordId,
  channel: field.oneOf(['sms', 'email', 'other']),
  body: messageText,
  template: optional(text(LIMITS.name)),
  sentAt: field.instant,
  recipientName: optional(text(LIMITS.line)),
  recipientAddress: optional(text(LIMITS.address)),
  // What it was about, which is how To do knows that a task is done.
  appointmentId: optional(field.recordId),
  invoiceId: optional(field.recordId),
  recommendationId: optional(field.recordId),
  // The visit's start as the message gave it. A moved visit needs another.
  visitAt: optional(field.instant),
  notSentAt: optional(field.instant),
});

// Its id is the kind of message that it words.
export const messageTemplate = z.object({ body: messageText });

// A To do line that was put off until a day, or dismissed if that is null.
export const snooze = z.object({
  patientId: field.recordId,
  until: optional(field.day),
});

// Made by the merge where two phones disagreed and the user should look.
export const conflict = z.object({
  kind: field.oneOf([
    'alerts',
    'consent',
    'noteText',
    'renumbered',
    'invoiceReplaced',
    'invoicedTwice',
    'paidTwice',
    // Made by the server, when a card refund fails after it was accepted.
    'refundFailed',
  ]),
  patientId: field.recordId,
  recordId: field.recordId,
  // The losing fields as JSON text, so that no schema change can drop them.
  lost: text(LIMITS.recordChars),
  at: field.instant,
  resolved: field.flag,
});
