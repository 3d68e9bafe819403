import { DAY_MS, MINUTE_MS, toInstant } from '@footround/domain/days';
import { lineFor, newDraft, priced } from '@footround/domain/invoices/drafting';
import { frozenAtIssue } from '@footround/domain/invoices/issue';
import { formatInvoiceNumber } from '@footround/domain/invoices/numbers';
import { TENDERS } from '@footround/domain/invoices/tenders';
import { messageTo } from './messages.js';
import { PRACTICE } from './practice.js';

// Only the card gateway can record a payment by `card`.
const IN_HAND = ['cash', 'cash', 'cash', 'reader', 'reader', 'cheque'];

const SENT = ['unpaid', 'partPaid', 'paidLater'];
const NOT_PAID = ['unpaid', 'invoiceUnsent'];

const draftFor = ({ id, patient, treatments }, { chance }) => ({
  ...newDraft({
    practice: PRACTICE,
    patient,
    appointmentId: id,
    lines: treatments.map(lineFor),
  }),
  id: chance.id(),
});

const issued = (draft, { day, patient }, { nextInvoiceSeq }) => ({
  ...draft,
  ...frozenAtIssue(draft, { practice: PRACTICE, patient, issuedAt: day }),
  status: 'issued',
  number: formatInvoiceNumber(PRACTICE.invoicePrefix, nextInvoiceSeq()),
});

function* paymentsOf(invoice, { outcome, end }, { chance, write }) {
  const later = outcome === 'paidLater';
  const { method, via } = TENDERS[later ? 'transfer' : chance.pick(IN_HAND)];
  const paymentAt = (time, fields) =>
    write('payment', time, {
      id: chance.id(),
      invoiceId: invoice.id,
      method,
      via,
      at: toInstant(time),
      recordedAt: toInstant(time),
      ...fields,
    });

  const amounts = { partPaid: 2000, overpaid: invoice.totalMinor + 200 };
  const payment = paymentAt(later ? end + chance.between(1, 6) * DAY_MS : end, {
    amountMinor: amounts[outcome] ?? invoice.totalMinor,
  });
  yield payment;
  if (outcome === 'partRefunded') {
    yield paymentAt(end + MINUTE_MS, {
      amountMinor: -500,
      reversesId: payment.id,
      reversalKind: 'refund',
      reason: 'The visit was shorter than booked',
    });
  }
}

/** A completed visit's invoice, and what became of it. */
export function* billingOf(visit, story) {
  const { outcome, end, patient } = visit;
  const { chance, write } = story;
  const draft = draftFor(visit, story);
  if (outcome === 'invoiceDraft') {
    yield write('invoice', end, draft);
    return;
  }

  let invoice = issued(draft, visit, story);
  if (outcome === 'corrected') {
    yield write('invoice', end, {
      ...invoice,
      status: 'void',
      voidReason: 'The agreed discount was left off',
      voidedAt: toInstant(end),
    });
    const copy = {
      ...draft,
      id: chance.id(),
      correctsId: draft.id,
      discountMinor: 500,
    };
    invoice = issued(priced(copy, PRACTICE), visit, story);
  }
  yield write('invoice', end, invoice);

  if (SENT.includes(outcome)) {
    yield* messageTo(patient, story, {
      at: end,
      template: 'invoice',
      invoiceId: invoice.id,
      facts: { invoice },
    });
  }
  if (!NOT_PAID.includes(outcome)) {
    yield* paymentsOf(invoice, visit, story);
  }
}
