// Why a message cannot go. Each rule gives `{ code, reason }`, or null.
import { localDay } from '../days.js';
import { isOverdue } from '../invoices/balance.js';
import { LIMITS } from '../limits.js';
import { consentOf } from '../patients/consent.js';
import { placeholdersIn } from './placeholders.js';
import { TEMPLATES } from './templates.js';

const obstacle = (code, reason) => ({ code, reason });

/** What stops every message about this patient, to anyone. */
export function patientObstacle(patient) {
  if (patient.archived) {
    return obstacle('deleted', 'This patient has been deleted.');
  }
  const { given, withdrawn } = consentOf(patient, 'messaging');
  if (given) {
    return null;
  }
  return obstacle(
    'no_consent',
    withdrawn
      ? `${patient.firstName} has withdrawn consent to messages.`
      : `${patient.firstName} has not given consent to messages.`,
  );
}

function invoiceObstacle(kind, { invoice, paymentWaiting, now }) {
  const stale = reason => obstacle('out_of_date', reason);
  const waiting = reason => obstacle('waiting', reason);
  const isReceipt = kind === 'receipt';

  if (invoice.status === 'draft') {
    return stale('Issue this invoice before sending it.');
  }
  if (invoice.status === 'void') {
    return stale('This invoice is void.');
  }
  if (isReceipt !== (invoice.status === 'paid')) {
    return stale(`This invoice is ${isReceipt ? 'not yet' : 'already'} paid.`);
  }
  if (kind === 'overdue' && !isOverdue(invoice, localDay(now))) {
    return stale('This invoice is not overdue.');
  }
  if (!invoice.numberConfirmed) {
    return waiting('It can be sent once a sync has confirmed its number.');
  }
  if (!(isReceipt ? invoice.pdfUrl : invoice.paymentLinkUrl)) {
    return waiting('It can be sent once it has its link.');
  }
  // Until then the link would show, and ask for, the old balance.
  return paymentWaiting
    ? waiting('It can be sent once the latest payment has synced.')
    : null;
}

const RECORD_OBSTACLES = {
  invoice: invoiceObstacle,
  appointment: (_kind, { appointment }) =>
    appointment.status === 'booked'
      ? null
      : obstacle('out_of_date', 'This visit is no longer booked.'),
};

/** What stops this kind of message, however it is worded or sent. */
export const messageObstacle = (kind, facts) =>
  patientObstacle(facts.patient) ??
  RECORD_OBSTACLES[TEMPLATES[kind]?.about]?.(kind, facts) ??
  null;

/** Only the share sheet is left for someone with no mobile or e-mail. */
export function addressObstacle({ name, phone, channels }) {
  if (channels[0] !== 'other') {
    return null;
  }
  return obstacle(
    'no_address',
    phone
      ? `${name} has a landline and no e-mail address.`
      : `${name} has no mobile number or e-mail address.`,
  );
}

export function textObstacle(text) {
  if (!text.trim()) {
    return obstacle('text', 'Write a message.');
  }
  if (text.length > LIMITS.noteText) {
    return obstacle('text', `Use ${LIMITS.noteText} characters or fewer.`);
  }
  const [unfilled] = placeholdersIn(text);
  return unfilled
    ? obstacle('text', `${unfilled} is not filled in. Replace or remove it.`)
    : null;
}
