// A rule takes the stored data (`current`) and the write laid over it
// (`incoming`). It returns the data to keep, or throws a RuleError.
import { mergeAppointment } from './appointment.js';
import { mergeInvoice } from './invoice.js';
import { mergeNote } from './note.js';
import { mergePatient } from './patient.js';
import { mergePayment } from './payment.js';
import { mergePractitioner } from './practitioner.js';

const lastWriteWins = ({ current, incoming, newer }) =>
  newer ? incoming : current;

// The log keeps what was written. An entry can only be marked not sent.
const mergeMessage = merge => ({
  ...(merge.current ?? merge.incoming),
  notSentAt: lastWriteWins(merge).notSentAt,
});

const mergeConflict = ({ current, incoming }) => ({
  ...(current ?? incoming),
  resolved: incoming.resolved || Boolean(current?.resolved),
});

const RULES = {
  practitioner: mergePractitioner,
  patient: mergePatient,
  appointment: mergeAppointment,
  note: mergeNote,
  invoice: mergeInvoice,
  payment: mergePayment,
  message: mergeMessage,
  conflict: mergeConflict,
};

export const ruleFor = type => RULES[type] ?? lastWriteWins;
