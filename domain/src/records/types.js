import { invoice, payment } from './billing.js';
import { note, noteTemplate, phraseList, recommendation } from './clinical.js';
import { appointment, timeOff } from './diary.js';
import { patient } from './patient.js';
import { practitioner, treatment } from './practice.js';
import { conflict, message, messageTemplate, snooze } from './workflow.js';

const ofPatient = { patientId: 'patient' };
const ofVisit = { ...ofPatient, appointmentId: 'appointment' };

/**
 * Every record type, parents before children.
 * - `parents`: fields that must name an existing record, and its type.
 * - `owned`: fields that no write can set, with the values that they start at.
 * - `removable`: a phone may remove it (a note or invoice only as a draft).
 * - `namesPractitioner`: its data carries `practitionerId`.
 */
export const RECORD_TYPES = {
  practitioner: {
    schema: practitioner,
    owned: {
      authSubject: null,
      createdAt: null,
      deletionRequestedAt: null,
      currencyFixed: false,
      numberFloor: 0,
    },
  },
  treatment: { schema: treatment, namesPractitioner: true },
  messageTemplate: { schema: messageTemplate, removable: true },
  noteTemplate: { schema: noteTemplate, removable: true },
  phraseList: { schema: phraseList, removable: true },
  timeOff: { schema: timeOff, removable: true },
  patient: {
    schema: patient,
    owned: { archivedAt: null },
    namesPractitioner: true,
  },
  appointment: {
    schema: appointment,
    parents: ofPatient,
    owned: { noteId: null, invoiceId: null },
    namesPractitioner: true,
  },
  note: { schema: note, parents: ofVisit, removable: true },
  recommendation: { schema: recommendation, parents: ofVisit },
  invoice: {
    schema: invoice,
    parents: ofVisit,
    owned: {
      paidMinor: 0,
      // Card refunds that the gateway has yet to finish.
      refundingMinor: 0,
      numberConfirmed: false,
      paymentLinkUrl: null,
      paymentRef: null,
      pdfUrl: null,
    },
    removable: true,
    namesPractitioner: true,
  },
  payment: {
    schema: payment,
    parents: {
      invoiceId: 'invoice',
      reversesId: 'payment',
      releasedById: 'payment',
    },
  },
  message: { schema: message, parents: ofPatient },
  snooze: { schema: snooze, parents: ofPatient, removable: true },
  conflict: { schema: conflict, parents: ofPatient },
};

export const TYPE_NAMES = Object.keys(RECORD_TYPES);

/** The records that this data points at, as `{ field, type, id }`. */
export const parentsOf = (type, data) =>
  Object.entries(RECORD_TYPES[type].parents ?? {})
    .filter(([field]) => data[field])
    .map(([field, parentType]) => ({
      field,
      type: parentType,
      id: data[field],
    }));
