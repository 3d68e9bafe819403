import { defineQuery } from '../defineQuery.js';
import { bookVisit } from '../diary/actions.js';
import { lastAndNextVisit } from '../diary/visits.js';
import { workingInvoice } from './details.js';

/** A visit's working invoice, and its patient's `nextVisit` if one is booked. */
export const wrapUp = defineQuery(
  workingInvoice.types,
  async (db, appointmentId) => {
    const billing = await workingInvoice(db, { appointmentId });
    const { next } = await lastAndNextVisit(db, billing.patient.id);
    return { ...billing, nextVisit: next };
  },
);

/** Books the visit on offer, unless the patient has a next one by now. */
export async function bookNextVisit(tx, offer) {
  const { next } = await lastAndNextVisit(tx, offer.patientId);
  return next ?? bookVisit(tx, offer);
}

export const setRecallWeeks = (tx, { id, recallWeeks }) =>
  tx.save('patient', { id, recallWeeks });
