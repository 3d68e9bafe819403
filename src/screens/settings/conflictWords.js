import { formatMoney } from '@footround/domain/money';
import { fieldsInWords } from '@footround/domain/notes/words';
import { alertsOf, describeAlert } from '@footround/domain/patients/alerts';
import {
  CONSENT_KINDS,
  consentFields,
  consentOf,
} from '@footround/domain/patients/consent';
import { formatDate } from '../../utils/dates.js';

const toPatient = ({ patientId }) => ({
  label: 'Open patient',
  route: ['Patient', { patientId }],
});

const toInvoice = ({ recordId }) => ({
  label: 'Open invoice',
  route: ['Invoice', { invoiceId: recordId }],
});

function answerOf(fields, kind) {
  const { given, withdrawn, at } = consentOf(fields, kind);
  if (!given && !withdrawn) {
    return 'not given';
  }
  return `${given ? 'given' : 'withdrawn'}${at ? ` on ${formatDate(at)}` : ''}`;
}

const consentKindOf = lost =>
  CONSENT_KINDS.find(kind =>
    Object.keys(consentFields(kind, {})).some(name => name in lost),
  );

const WORDS = {
  alerts: conflict => ({
    title: 'A medical alert was dropped',
    body: [
      'This patient was changed on two devices. The version that was kept lacks:',
      ...alertsOf(conflict.lost).map(describeAlert),
    ].join('\n• '),
    restore: 'Put it back',
    dismiss: 'Leave it off',
    open: toPatient(conflict),
  }),
  consent(conflict) {
    const kind = consentKindOf(conflict.lost);
    return {
      title: `Two answers for consent to ${kind}`,
      body: [
        'Two devices disagree.',
        `As it stands: ${answerOf(conflict.patient ?? {}, kind)}`,
        `The other: ${answerOf(conflict.lost, kind)}`,
      ].join('\n• '),
      restore: 'Use the other',
      dismiss: 'Keep as it stands',
      open: toPatient(conflict),
    };
  },
  noteText: (conflict, { catalogue }) =>
    conflict.hasNote
      ? {
          title: 'A note was written twice',
          body: 'One version was kept. Open the note to read what the other said, and add it if you want it.',
          open: {
            label: 'Open note',
            route: ['Note', { appointmentId: conflict.recordId }],
          },
        }
      : {
          title: 'Text from a discarded note',
          body: fieldsInWords(conflict.lost, catalogue),
          dismiss: 'Not needed',
          open: {
            label: 'Open visit',
            route: ['Appointment', { appointmentId: conflict.recordId }],
          },
        },
  renumbered: conflict => ({
    title: 'An invoice has a new number',
    body: `${conflict.lost.number} was already taken, so this invoice is ${conflict.invoice?.number ?? 'numbered afresh'}. If you wrote the old number down for anyone, tell them.`,
    dismiss: 'Got it',
    open: toInvoice(conflict),
  }),
  invoicedTwice: conflict => ({
    title: 'Invoiced twice',
    body: 'Two phones each issued an invoice for the same work. Void one of them, or it counts twice.',
    dismiss: 'Keep both',
    open: toInvoice(conflict),
  }),
  paidTwice: conflict => ({
    title: 'A payment came that wasn’t owed',
    body: `${conflict.invoice?.number ?? 'The invoice'} is void, or was already paid. Reverse a payment that was recorded twice, or give the money back.`,
    dismiss: 'Got it',
    open: toInvoice(conflict),
  }),
  refundFailed: (conflict, { currency }) => ({
    title: 'A card refund didn’t go through',
    body: `${formatMoney(conflict.lost.amountMinor, currency)} has not gone back to the card. Open the invoice to try again.`,
    dismiss: 'Got it',
    open: toInvoice(conflict),
  }),
  invoiceReplaced(conflict, { currency }) {
    const { lines, totalMinor } = conflict.lost;
    const items = lines.map(line => `${line.qty} × ${line.description}`);
    return {
      title: 'An invoice was already issued',
      body: `The issued invoice stands. The other version came to ${formatMoney(totalMinor, currency)}, for ${items.join(', ') || 'no items'}. If that was right, void the invoice and issue a corrected copy.`,
      dismiss: 'Got it',
      open: toInvoice(conflict),
    };
  },
};

/** A conflict as `{ title, body, open }`, and the labels of `restore` and `dismiss` if it has them. */
export const describeConflict = (conflict, practice) =>
  WORDS[conflict.kind](conflict, practice);
