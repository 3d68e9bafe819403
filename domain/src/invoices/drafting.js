import { shareOf } from '../money.js';
import { findTreatment } from '../notes/treatments.js';
import { invoiceTotals } from './totals.js';

export const lineFor = treatment => ({
  description: treatment.name,
  qty: 1,
  unitMinor: treatment.priceMinor,
});

/** A line for each treatment of a note. One that the catalogue lacks is free. */
export const linesFor = (treatmentsDone, catalogue) =>
  treatmentsDone.map(done =>
    lineFor(
      findTreatment(catalogue, done) ?? {
        name: done,
        priceMinor: 0,
      },
    ),
  );

/** Returns the `expectedLines` whose description is on no line of `invoice`. */
export const findMissingLines = (invoice, expectedLines) =>
  expectedLines.filter(
    expected =>
      !invoice.lines.some(line => line.description === expected.description),
  );

export const carerAsPayer = patient =>
  patient.carerName
    ? { name: patient.carerName, address: null, postcode: null }
    : null;

/**
 * The draft with its discount, VAT and total worked out. If it has VAT on, that
 * is at the practice's rate today, and only while the practice is registered.
 */
export function priced(draft, practice) {
  const vatRate =
    draft.vatRate && practice.vatRegistered ? practice.vatRate : 0;
  const { subtotalMinor } = invoiceTotals({ ...draft, discountMinor: 0 });
  const discountMinor = draft.discountRate
    ? shareOf(subtotalMinor, draft.discountRate)
    : draft.discountMinor;
  const terms = { ...draft, discountMinor, vatRate };
  const { vatMinor, totalMinor } = invoiceTotals(terms);
  return { ...terms, vatMinor, totalMinor, paidMinor: 0 };
}

/** A draft as it starts. With no `billTo` it goes to the patient. */
export const newDraft = ({
  practice,
  patient,
  appointmentId = null,
  lines = [],
}) =>
  priced(
    {
      status: 'draft',
      patientId: patient.id,
      appointmentId,
      lines,
      discountMinor: 0,
      discountRate: null,
      vatRate: practice.vatRate,
      billTo: patient.carerGetsInvoices ? carerAsPayer(patient) : null,
    },
    practice,
  );

/** Whoever an invoice is addressed to in the patient's place, or null. */
export const otherPayerOf = invoice =>
  invoice.billTo?.name === invoice.patientName ? null : invoice.billTo;

/** A draft of a void invoice. The patient's address is read afresh at issue. */
export const correctionOf = (invoice, practice) =>
  priced(
    {
      status: 'draft',
      patientId: invoice.patientId,
      appointmentId: invoice.appointmentId,
      lines: invoice.lines,
      discountMinor: invoice.discountMinor,
      discountRate: invoice.discountRate,
      vatRate: invoice.vatRate,
      billTo: otherPayerOf(invoice),
      correctsId: invoice.id,
    },
    practice,
  );
