// Valid data for each record type, with only the required fields set.
import { randomUUID } from 'node:crypto';

const builder = defaults => fields => ({
  id: randomUUID(),
  ...defaults,
  ...fields,
});

export const aPractice = builder({
  displayName: 'Meera Shah',
  practiceName: 'Heel & Toe',
});

export const aTreatment = builder({
  code: 'RC',
  name: 'Routine foot care',
  priceMinor: 3800,
  durationMin: 45,
});

export const aPatient = builder({
  firstName: 'Siân',
  lastName: "O'Neill",
  dob: '1948-07-05',
  address: '4 Mill Lane, Ludlow',
  postcode: 'SY8 1AA',
});

export const aTextablePatient = fields =>
  aPatient({ phone: '+447700900123', consentMessaging: true, ...fields });

export const anAppointment = builder({
  start: '2027-03-16T10:00:00.000Z',
  durationMin: 45,
  status: 'booked',
});

export const aNote = (appointment, fields) => ({
  id: appointment.id,
  appointmentId: appointment.id,
  patientId: appointment.patientId,
  subjective: 'No new concerns.',
  objective: 'Nails long and thickened.',
  assessment: 'Routine care needed.',
  plan: 'Review in six weeks.',
  status: 'draft',
  ...fields,
});

export const anInvoice = builder({
  lines: [{ description: 'Home visit', qty: 2, unitMinor: 3000 }],
  discountMinor: 500,
  status: 'issued',
});

export const aPayment = builder({
  amountMinor: 2000,
  method: 'cash',
  at: '2027-03-16T10:50:00.000Z',
});

export const aRecommendation = builder({
  title: 'Verruca treatment',
  site: 'Left foot, heel',
  advice: 'Keep it covered when swimming.',
});

export const aMessage = builder({
  channel: 'sms',
  body: 'See you on Tuesday.',
  sentAt: '2027-03-15T18:00:00.000Z',
});

/** The data as a write on the wire. */
export const aWrite = (type, data, more) => ({
  type,
  id: data.id,
  updatedAt: new Date().toISOString(),
  data,
  ...more,
});
