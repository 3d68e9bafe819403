import { otherPayerOf } from '../invoices/drafting.js';
import { isMobile, tidyPhone } from '../patients/phones.js';
import { fullName } from '../records/patient.js';
import { isTitle } from '../words.js';

// "Ann Price (daughter)" is greeted as Ann, and "Mrs Price" as that.
export function greetingOf(name) {
  const plain = name.split(/[,(]/)[0].trim() || name;
  return isTitle(plain.split(/[\s.]/)[0]) ? plain : plain.split(/\s+/)[0];
}

const recipient = ({ phone, email, ...person }) => ({
  ...person,
  phone: tidyPhone(phone),
  email: email || null,
  channels: [isMobile(phone) && 'sms', email && 'email', 'other'].filter(
    Boolean,
  ),
});

const patientOf = patient =>
  recipient({
    role: 'patient',
    name: fullName(patient),
    greeting: patient.firstName,
    phone: patient.phone,
    email: patient.email,
  });

const carerOf = ({ carerName, carerPhone, carerEmail }) =>
  recipient({
    role: 'carer',
    name: carerName || 'The carer',
    greeting: carerName ? greetingOf(carerName) : 'there',
    phone: carerPhone,
    email: carerEmail,
  });

/**
 * Who may get a message about a patient, or about their `invoice`. The usual
 * person comes first, and so does the usual one of each person's `channels`.
 */
export function recipientsFor(patient, invoice) {
  const { carerName, carerGetsMessages, carerGetsInvoices } = patient;
  const payer = invoice && otherPayerOf(invoice)?.name;
  const carerPays = Boolean(payer) && payer === carerName;

  const people = [patientOf(patient)];
  if (invoice ? carerGetsInvoices || carerPays : carerGetsMessages) {
    people.unshift(carerOf(patient));
  } else if (carerGetsMessages) {
    people.push(carerOf(patient));
  }
  if (payer && !carerPays) {
    people.unshift(recipient({ role: 'payer', name: payer, greeting: payer }));
  }
  return people;
}

/** The number or e-mail address that a channel uses. The share sheet has none. */
export const addressOf = ({ phone, email }, channel) =>
  ({ sms: phone, email })[channel] ?? null;
