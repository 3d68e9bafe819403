// Between a patient's record and the form that edits it.
import { toInstant } from '@footround/domain/days';
import { writeBirthDate } from '@footround/domain/patients/birthDate';
import { CONSENT_KINDS, consentOf } from '@footround/domain/patients/consent';
import { checkCarer, patientInput } from '@footround/domain/patients/input';
import { formatPhone } from '@footround/domain/patients/phones';
import { patient as patientRecord } from '@footround/domain/records/patient';
import {
  alertsChanges,
  alertsShape,
  alertsValues,
} from '../../components/patients/alertsForm.js';
import {
  consentChanges,
  consentInput,
  freshConsent,
} from '../../components/patients/consentForm.js';

export const NEW_PATIENT = {
  firstName: '',
  lastName: '',
  dob: '',
  address: '',
  postcode: '',
  alerts: [],
  alertDetails: {},
  footRisk: null,
  recallWeeks: null,
  carerGetsMessages: false,
  carerGetsInvoices: false,
};

const SHOWN_AS_STORED = [
  'firstName',
  'lastName',
  'email',
  'address',
  'postcode',
  'accessNotes',
  'gpName',
  'medicalHistory',
  'medication',
  'carerName',
  'carerEmail',
];

export function patientFormSchema(today) {
  const { recallWeeks, carerGetsMessages, carerGetsInvoices } =
    patientRecord.shape;
  return patientInput(today)
    .extend({
      ...alertsShape,
      treatment: consentInput,
      messaging: consentInput,
      recallWeeks,
      carerGetsMessages,
      carerGetsInvoices,
    })
    .superRefine(checkCarer);
}

export const patientFormValues = (patient, today) => ({
  ...Object.fromEntries(
    SHOWN_AS_STORED.map(name => [name, patient[name] ?? '']),
  ),
  dob: writeBirthDate(patient.dob),
  phone: formatPhone(patient.phone),
  carerPhone: formatPhone(patient.carerPhone),
  ...alertsValues(patient),
  treatment: freshConsent(consentOf(patient, 'treatment').given, today),
  messaging: freshConsent(consentOf(patient, 'messaging').given, today),
  recallWeeks: patient.recallWeeks,
  carerGetsMessages: patient.carerGetsMessages,
  carerGetsInvoices: patient.carerGetsInvoices,
});

/**
 * Only what differs from the patient as the form `opened`, so that saving keeps
 * whatever another phone has changed meanwhile.
 */
export function patientChanges(values, opened, now) {
  const { alerts, footRisk, treatment, messaging, ...plain } = values;
  const changes = Object.fromEntries(
    Object.entries(plain).filter(
      ([name, value]) => value !== (opened[name] ?? null),
    ),
  );
  if ('medicalHistory' in changes || 'medication' in changes) {
    changes.historyReviewedAt = toInstant(now);
  }
  for (const kind of CONSENT_KINDS) {
    if (values[kind].given !== consentOf(opened, kind).given) {
      Object.assign(changes, consentChanges(kind, values[kind], now));
    }
  }
  return { ...changes, ...alertsChanges(values, opened, now) };
}
