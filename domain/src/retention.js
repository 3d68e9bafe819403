// How long records outlast a request to delete them. `periods` holds the
// operator's `{ graceDays, adultYears, childAge, invoiceYears }`.
import { addDays, dayIn, utcDay } from './days.js';
import { lastDayOf, periodOf } from './invoices/periods.js';
import { ageOn } from './patients/birthDate.js';

export const USUAL_PERIODS = {
  graceDays: 30,
  adultYears: 8,
  childAge: 26,
  invoiceYears: 6,
};

const ADULT_AGE = 18;

// From 29 February this reaches 1 March, which errs towards keeping.
function addYears(day, count) {
  const [year, month, date] = day.split('-').map(Number);
  return utcDay(Date.UTC(year + count, month - 1, date));
}

/** The latest of some days or instants, any of which may be missing. */
export const latest = values => values.filter(Boolean).sort().pop();

function lastVisitAt({ appointment, note, invoice }) {
  const evidenced = new Set([...note, ...invoice].map(of => of.appointmentId));
  const made = appointment.filter(
    ({ id, status }) =>
      evidenced.has(id) || ['in_progress', 'completed'].includes(status),
  );
  return latest([
    ...made.map(visit => visit.start),
    ...note.map(each => each.visitAt),
  ]);
}

const taxUntil = (day, { invoiceYears }) =>
  addYears(lastDayOf('taxYear', periodOf('taxYear', day)), invoiceYears);

/** The last day on which a deletion can be undone with nothing lost. */
export const graceUntil = ({ askedAt, timeZone, periods }) =>
  addDays(dayIn(timeZone, askedAt), periods.graceDays);

/**
 * The last day on which a patient's records must be kept, if their deletion was
 * asked for at `askedAt`. `history` lists their records by type.
 */
export function keptUntil(patient, history, request) {
  const { askedAt, timeZone, periods } = request;
  const { note, invoice, payment } = history;
  if (!note.length && !invoice.length) {
    return graceUntil(request);
  }
  const dayOf = time => time && dayIn(timeZone, time);
  const lastVisit = dayOf(lastVisitAt(history));
  const lastAccounted = latest([
    ...invoice.map(each => each.issuedAt),
    dayOf(latest(invoice.map(each => each.voidedAt))),
    dayOf(latest(payment.map(each => each.at))),
  ]);
  const lastSeen = lastVisit ?? lastAccounted ?? dayOf(askedAt);
  const wasChild = ageOn(patient.dob, lastSeen) < ADULT_AGE;
  return latest([
    graceUntil(request),
    lastVisit && addYears(lastVisit, periods.adultYears),
    wasChild && addYears(patient.dob, periods.childAge),
    invoice.length && taxUntil(lastAccounted ?? lastSeen, periods),
  ]);
}
