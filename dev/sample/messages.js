import { toInstant } from '@footround/domain/days';
import { fullName } from '@footround/domain/records/patient';
import { PRACTICE } from './practice.js';

/** A logged message, if the patient has agreed to them and can get one. */
export function* messageTo(patient, { chance, write }, { at, text, ...about }) {
  const [recipientName, phone, email] = patient.carerGetsMessages
    ? [patient.carerName, patient.carerPhone, patient.carerEmail]
    : [fullName(patient), patient.phone, patient.email];
  const [channel, recipientAddress] = phone.startsWith('+447')
    ? ['sms', phone]
    : ['email', email];
  if (patient.consentMessaging && recipientAddress) {
    yield write('message', at, {
      ...about,
      id: chance.id(),
      patientId: patient.id,
      channel,
      recipientName,
      recipientAddress,
      body: `Hello ${recipientName}, ${text} ${PRACTICE.displayName}, ${PRACTICE.practiceName}`,
      sentAt: toInstant(at),
    });
  }
}
