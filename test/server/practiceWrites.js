import {
  anAppointment,
  anInvoice,
  aNote,
  aPatient,
  aPayment,
  aPractice,
  aWrite,
} from '../builders.js';

export const practiceWrite = ({ practitionerId }, fields) =>
  aWrite('practitioner', aPractice({ id: practitionerId, ...fields }));

/**
 * The core job as writes, by type: a patient, a visit, its locked note, a £55
 * invoice and a payment (£20 unless given).
 */
export function visitWrites({
  number = null,
  paidMinor = 2000,
  ...visit
} = {}) {
  const patient = aPatient({ consentTreatment: true });
  const patientId = patient.id;
  const appointment = anAppointment({ patientId, ...visit });
  const invoice = anInvoice({
    patientId,
    appointmentId: appointment.id,
    number,
  });
  return {
    patient: aWrite('patient', patient),
    appointment: aWrite('appointment', appointment),
    note: aWrite('note', aNote(appointment, { status: 'locked' })),
    invoice: aWrite('invoice', invoice),
    payment: aWrite(
      'payment',
      aPayment({ invoiceId: invoice.id, amountMinor: paidMinor }),
    ),
  };
}

export const keyOf = ({ type, id }) => `${type}/${id}`;
