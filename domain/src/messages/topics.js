import { daysBetween, localDay } from '../days.js';
import { isOverdue, isUnpaid } from '../invoices/balance.js';
import { TEMPLATES } from './templates.js';

const REMIND_WITHIN_DAYS = 2;

/** The templates that suit a visit now, the likeliest first. */
export function templatesForVisit({ status, start }, today) {
  const daysAway = daysBetween(today, localDay(start));
  if (status !== 'booked' || daysAway < 0) {
    return [];
  }
  if (daysAway === 0) {
    return ['runningLate', 'reminder', 'confirmation'];
  }
  return daysAway <= REMIND_WITHIN_DAYS
    ? ['reminder', 'confirmation']
    : ['confirmation', 'reminder'];
}

/** The templates that suit an invoice now, the likeliest first. */
export function templatesForInvoice(invoice, today) {
  if (isOverdue(invoice, today)) {
    return ['overdue', 'invoice'];
  }
  if (isUnpaid(invoice)) {
    return ['invoice'];
  }
  // A free visit has no payment to give thanks for.
  return invoice.status === 'paid' && invoice.paidMinor !== 0
    ? ['receipt']
    : [];
}

/** What there is to write to a patient about, as `{ label, about }`. */
export function topicsFor(
  { patientId, appointment, invoices = [], recommendations = [], dueBack },
  today,
) {
  const topic = (template, ids, detail) => ({
    label: [TEMPLATES[template].label, detail].filter(Boolean).join(': '),
    about: { patientId, template, ...ids },
  });
  return [
    ...(appointment ? templatesForVisit(appointment, today) : []).map(kind =>
      topic(kind, { appointmentId: appointment.id }),
    ),
    ...invoices.flatMap(invoice =>
      templatesForInvoice(invoice, today).map(kind =>
        topic(kind, { invoiceId: invoice.id }, invoice.number),
      ),
    ),
    ...recommendations.map(({ id, title }) =>
      topic('recommendation', { recommendationId: id }, title),
    ),
    ...(dueBack ? [topic('dueBack')] : []),
  ];
}
