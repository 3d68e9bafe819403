import { findMissingLines } from '@footround/domain/invoices/drafting';
import { defineQuery } from '../defineQuery.js';
import { bookVisit } from '../diary/actions.js';
import { lastAndNextVisit } from '../diary/visits.js';
import { workingInvoice } from './details.js';
import { getTreatmentLines } from './lookups.js';

async function getUnbilledLines(db, invoice) {
  // A draft with no `id` was just built from the note, so it omits nothing.
  if (invoice.status !== 'draft' || !invoice.id) {
    return [];
  }
  const treatmentLines = await getTreatmentLines(db, invoice.appointmentId);
  return findMissingLines(invoice, treatmentLines);
}

/**
 * Returns the working invoice of `appointmentId`, the patient's `nextVisit`, and
 * `unbilledLines`: the note's treatments that a previously saved draft omits.
 */
export const wrapUp = defineQuery(
  workingInvoice.types,
  async (db, appointmentId) => {
    const billing = await workingInvoice(db, { appointmentId });
    const { next } = await lastAndNextVisit(db, billing.patient.id);
    const unbilledLines = await getUnbilledLines(db, billing.invoice);
    return { ...billing, nextVisit: next, unbilledLines };
  },
);

/** Books the visit on offer, unless the patient has a next one by now. */
export async function bookNextVisit(tx, offer) {
  const { next } = await lastAndNextVisit(tx, offer.patientId);
  return next ?? bookVisit(tx, offer);
}

export const setRecallWeeks = (tx, { id, recallWeeks }) =>
  tx.save('patient', { id, recallWeeks });
