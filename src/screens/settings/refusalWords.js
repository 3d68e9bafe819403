import { formatMoney } from '@footround/domain/money';
import { fullName } from '@footround/domain/records/patient';
import { capitalised } from '@footround/domain/words';
import { formatDateTime } from '../../utils/dates.js';
import { recordName } from '../../utils/recordNames.js';
import { dotted } from '../../utils/words.js';

// Where each type of record can be seen and mended, as navigate's arguments.
const ROUTES = {
  practitioner: () => ['PracticeDetails'],
  treatment: () => ['Catalogue'],
  patient: ({ id }) => ['Patient', { patientId: id }],
  appointment: ({ id }) => ['Appointment', { appointmentId: id }],
  note: ({ id }) => ['Note', { appointmentId: id }],
  recommendation: ({ patientId }) => [
    'Patient',
    { patientId, tab: 'recommendations' },
  ],
  invoice: ({ id, status }) => [
    status === 'draft' ? 'InvoiceEditor' : 'Invoice',
    { invoiceId: id },
  ],
  payment: ({ invoiceId }) => ['Invoice', { invoiceId }],
  message: ({ patientId }) => ['Thread', { patientId }],
};

// The server names a field as the API does: "lastName: …" reads "Last name: …".
const inPlainWords = reason =>
  reason.replace(/^[\w.]+(?=: )/, path =>
    capitalised(
      path
        .split('.')[0]
        .replace(/(Id|Minor)$/, '')
        .replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`),
    ),
  );

/** A refused write as `{ title, subject, reason, route?, loss }`. */
export function describeRefusal(
  { type, data, patient, reason, onServer },
  currency,
) {
  const name = data?.reversesId ? 'refund or reversal' : recordName(type);
  const deleting = !data || (type === 'patient' && data.archived);
  return {
    title: deleting ? `Deleted ${name}` : capitalised(name),
    subject: dotted(
      patient && fullName(patient),
      data?.name ?? data?.number,
      data?.amountMinor && formatMoney(Math.abs(data.amountMinor), currency),
      data?.start && formatDateTime(data.start),
    ),
    reason: inPlainWords(reason),
    route: deleting ? undefined : ROUTES[type]?.(data),
    loss: onServer
      ? `This ${name} goes back to how the server has it. Your change is lost.`
      : `This ${name} is only on this phone, and will be erased for good.`,
  };
}
