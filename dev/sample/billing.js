import { addDays, MINUTE_MS, toInstant } from '@footround/domain/days';
import { formatInvoiceNumber } from '@footround/domain/invoices/numbers';
import { invoiceTotals } from '@footround/domain/invoices/totals';
import { formatMoney } from '@footround/domain/money';
import { messageTo } from './messages.js';
import { PRACTICE } from './practice.js';

// Only the card gateway can record a payment by `card`.
const WAYS_TO_PAY = [
  { method: 'cash' },
  { method: 'cash' },
  { method: 'cash' },
  { method: 'transfer' },
  { method: 'transfer', via: 'reader' },
  { method: 'transfer', via: 'reader' },
  { method: 'transfer', via: 'cheque' },
];

function draftFor({ id, patient, treatments }, { chance }, discountMinor) {
  const lines = treatments.map(({ name, priceMinor }) => ({
    description: name,
    qty: 1,
    unitMinor: priceMinor,
  }));
  const priced = { lines, discountMinor, vatRate: 0 };
  const { vatMinor, totalMinor } = invoiceTotals(priced);
  return {
    ...priced,
    id: chance.id(),
    patientId: patient.id,
    appointmentId: id,
    vatMinor,
    totalMinor,
    status: 'draft',
  };
}

const issued = (draft, { day, patient }, { nextInvoiceSeq }) => ({
  ...draft,
  status: 'issued',
  number: formatInvoiceNumber(PRACTICE.invoicePrefix, nextInvoiceSeq()),
  issuedAt: day,
  dueAt: addDays(day, PRACTICE.paymentTermsDays),
  ...(patient.carerGetsInvoices && { billTo: { name: patient.carerName } }),
});

function* paymentsOf(invoice, { outcome, end }, { chance, write }) {
  const { totalMinor } = invoice;
  const amounts = { partPaid: 2000, overpaid: totalMinor + 200 };
  const payment = {
    ...chance.pick(WAYS_TO_PAY),
    id: chance.id(),
    invoiceId: invoice.id,
    amountMinor: amounts[outcome] ?? totalMinor,
    at: toInstant(end),
  };
  yield write('payment', end, payment);
  if (outcome === 'partRefunded') {
    yield write('payment', end + MINUTE_MS, {
      ...payment,
      id: chance.id(),
      amountMinor: -500,
      at: toInstant(end + MINUTE_MS),
      reversesId: payment.id,
      reason: 'Refund for a shorter visit',
    });
  }
}

/** A completed visit's invoice, and what became of it. */
export function* billingOf(visit, story) {
  const { outcome, end, patient } = visit;
  const { write } = story;
  const draft = draftFor(visit, story, 0);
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
    const copy = { ...draftFor(visit, story, 500), correctsId: invoice.id };
    invoice = issued(copy, visit, story);
  }
  yield write('invoice', end, invoice);

  if (outcome === 'unpaid' || outcome === 'partPaid') {
    const total = formatMoney(invoice.totalMinor, PRACTICE.currency);
    yield* messageTo(patient, story, {
      at: end,
      template: 'invoice',
      invoiceId: invoice.id,
      text: `invoice ${invoice.number} for today’s visit comes to ${total}. Thank you.`,
    });
  }
  if (outcome !== 'unpaid' && outcome !== 'invoiceUnsent') {
    yield* paymentsOf(invoice, visit, story);
  }
}
