import { shareOf } from '../money.js';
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
      catalogue.find(each => each.id === done) ??
        catalogue.find(each => [each.code, each.name].includes(done)) ?? {
          name: done,
          priceMinor: 0,
        },
    ),
  );

export const carerAsPayer = patient =>
  patient.carerName
    ? { name: patient.carerName, address: null, postcode: null }
    : null;

/** The rate to charge today, if VAT is wanted. */
export const vatRateFor = (practice, wanted = true) =>
  wanted && practice.vatRegistered ? practice.vatRate : 0;

/** The draft with its discount, VAT and total worked out from its lines. */
export function priced(draft) {
  const { subtotalMinor } = invoiceTotals({ ...draft, discountMinor: 0 });
  const discountMinor = draft.discountRate
    ? shareOf(subtotalMinor, draft.discountRate)
    : draft.discountMinor;
  const { vatMinor, totalMinor } = invoiceTotals({ ...draft, discountMinor });
  return { ...draft, discountMinor, vatMinor, totalMinor };
}

/** A draft as it starts. With no `billTo` it goes to the patient. */
export const newDraft = ({
  practice,
  patient,
  appointmentId = null,
  lines = [],
}) =>
  priced({
    status: 'draft',
    patientId: patient.id,
    appointmentId,
    lines,
    discountMinor: 0,
    discountRate: null,
    vatRate: vatRateFor(practice),
    billTo: patient.carerGetsInvoices ? carerAsPayer(patient) : null,
  });

/** Whoever an invoice is addressed to in the patient's place, or null. */
export const otherPayerOf = invoice =>
  invoice.billTo?.name === invoice.patientName ? null : invoice.billTo;

/** A draft of a void invoice. The patient's address is read afresh at issue. */
export const correctionOf = (invoice, practice) =>
  priced({
    status: 'draft',
    patientId: invoice.patientId,
    appointmentId: invoice.appointmentId,
    lines: invoice.lines,
    discountMinor: invoice.discountMinor,
    discountRate: invoice.discountRate,
    vatRate: practice.vatRegistered ? invoice.vatRate : 0,
    billTo: otherPayerOf(invoice),
    correctsId: invoice.id,
  });
