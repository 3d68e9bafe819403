// All that a practice holds about a patient, in words, for when they ask for it.
import { dayIn } from '../days.js';
import { invoiceStatement, longDate } from '../invoices/statement.js';
import { FEET } from '../notes/checklist.js';
import { isEnteredInError, isLocked } from '../notes/locking.js';
import { SECTIONS } from '../notes/sections.js';
import { treatmentNamesOf } from '../notes/treatments.js';
import { footInWords } from '../notes/words.js';
import { describeRecommendation } from '../recommendations/wording.js';
import { capitalised } from '../words.js';
import { fullAddress } from './address.js';
import { alertsAsked, alertsOf, describeAlert, footRiskOf } from './alerts.js';
import { consentOf, earlierConsentsOf } from './consent.js';
import { formatPhone } from './phones.js';

const CHANNELS = { sms: 'Text', email: 'E-mail', other: 'Shared' };

const joined = (parts, between = ', ') => parts.filter(Boolean).join(between);

/** "in_progress" → "In progress" */
const inWords = status => capitalised(status.replace('_', ' '));

const entry = (title, pairs) => ({
  title,
  facts: pairs
    .filter(([, value]) => value && value.trim())
    .map(([label, value]) => ({ label, value: value.trim() })),
});

const oldestFirst = (records, timeOf) =>
  [...records].sort((a, b) => (timeOf(a) ?? '').localeCompare(timeOf(b) ?? ''));

// Omits `accessNotes`, which can contain a key safe code.
function buildDetailsEntry(patient, { date }) {
  function formatAnswer({ given, withdrawn, at, by }) {
    const state = given ? 'Given' : withdrawn && 'Withdrawn';
    return state
      ? joined([state, at && `on ${date(at)}`, by && `by ${by}`], ' ')
      : 'Not recorded';
  }
  const formatConsent = kind =>
    [consentOf(patient, kind), ...earlierConsentsOf(patient, kind)]
      .map(formatAnswer)
      .join('\n');
  const alerts = joined(alertsOf(patient).map(describeAlert), '\n');
  const carer = [
    patient.carerName,
    formatPhone(patient.carerPhone),
    patient.carerEmail,
    patient.carerGetsMessages && 'gets messages',
    patient.carerGetsInvoices && 'gets invoices',
  ];
  return entry(null, [
    ['Date of birth', longDate(patient.dob)],
    ['Address', fullAddress(patient)],
    ['Phone', formatPhone(patient.phone)],
    ['E-mail', patient.email],
    ['Carer', joined(carer)],
    ['GP', patient.gpName],
    ['Medical alerts', alertsAsked(patient) ? alerts || 'None' : 'Not asked'],
    ['Medical history', patient.medicalHistory],
    ['Medication', patient.medication],
    ['History reviewed', date(patient.historyReviewedAt)],
    ['Foot risk', footRiskOf(patient)?.label],
    ['Weeks between visits', patient.recallWeeks?.toString()],
    ['Consent to treatment', formatConsent('treatment')],
    ['Consent to messages', formatConsent('messaging')],
  ]);
}

const visitEntry = (visit, { time }) =>
  entry(time(visit.start), [
    ['Status', joined([inWords(visit.status), visit.cancelReason], ': ')],
    ['Visit', joined([visit.reason, `${visit.durationMin} minutes`])],
    ['Address', visit.address],
  ]);

function noteEntry(note, { time, catalogue }) {
  const feet = FEET.map(({ side, title }) => [
    title,
    footInWords(note.footFindings[side])
      .map(line => `${line.title}: ${line.text}`)
      .join('\n'),
  ]);
  const standing = isLocked(note)
    ? isEnteredInError(note) && '(entered in error)'
    : '(unsigned draft)';
  return entry(joined([time(note.visitAt), standing], ' '), [
    ...SECTIONS.flatMap(({ key, title }) => [
      [title, note[key]],
      ...(key === 'objective' ? feet : []),
    ]),
    ['Foot risk when signed', footRiskOf(note)?.label],
    ['Treatments', joined(treatmentNamesOf(note, catalogue))],
    ['Signed', joined([note.signedBy, time(note.lockedAt)])],
    ...note.addenda.map(({ at, text }) => [`Addendum, ${time(at)}`, text]),
  ]);
}

const recommendationEntry = (advised, { date }) =>
  entry(describeRecommendation(advised), [
    ['Recommended', date(advised.createdAt)],
    ['Status', inWords(advised.status)],
    ['Advice', advised.advice],
    ['Product', advised.product],
    ['Shared', date(advised.sharedAt)],
  ]);

function invoiceEntry(invoice, { history, practice, today }) {
  const payments = history.payment.filter(of => of.invoiceId === invoice.id);
  const shown = invoiceStatement({ invoice, payments, practice, today });
  const items = shown.lines.map(
    line => `${line.qty} × ${line.description}: ${line.amount}`,
  );
  const paid = shown.payments.map(
    each => `${each.on}, ${each.label}: ${each.amount}`,
  );
  return entry(joined([shown.number ?? 'Not issued', shown.issuedOn]), [
    ['Status', joined([inWords(invoice.status), invoice.voidReason], ': ')],
    ['Billed to', shown.payer?.onBehalfOf && shown.payer.name],
    ['Items', items.join('\n')],
    ...shown.totals.map(({ label, amount }) => [label, amount]),
    ['Payments', paid.join('\n')],
    [shown.balance.label, shown.number && shown.balance.amount],
  ]);
}

const messageEntry = (message, { time }) =>
  entry(
    joined([time(message.sentAt), message.notSentAt && '(not sent)'], ' '),
    [
      ['To', joined([message.recipientName, message.recipientAddress])],
      [CHANNELS[message.channel], message.body],
    ],
  );

/**
 * `sections` is a list of `{ title, entries }`, and an entry is
 * `{ title, facts: [{ label, value }] }`. Times are in the practice's zone.
 */
export function wholeRecord(patient, history, { practice, catalogue, today }) {
  const { timeZone } = practice;
  const clock = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    timeStyle: 'short',
  });
  const date = at => at && longDate(dayIn(timeZone, at));
  const time = at => at && `${date(at)} at ${clock.format(new Date(at))}`;
  const context = { history, practice, catalogue, today, date, time };

  const starts = new Map(history.appointment.map(of => [of.id, of.start]));
  const notes = history.note.map(note => ({
    ...note,
    visitAt: note.visitAt ?? starts.get(note.appointmentId),
  }));
  const section = (title, records, timeField, toEntry) => ({
    title,
    entries: oldestFirst(records, record => record[timeField]).map(record =>
      toEntry(record, context),
    ),
  });
  const { appointment, recommendation, invoice, message } = history;
  return {
    madeOn: longDate(today),
    sections: [
      { title: 'Details', entries: [buildDetailsEntry(patient, context)] },
      section('Clinical notes', notes, 'visitAt', noteEntry),
      section(
        'Recommendations',
        recommendation,
        'createdAt',
        recommendationEntry,
      ),
      section('Appointments', appointment, 'start', visitEntry),
      section('Invoices and payments', invoice, 'issuedAt', invoiceEntry),
      section('Messages', message, 'sentAt', messageEntry),
    ],
  };
}
