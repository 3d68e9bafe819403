import { recordTable } from './recordTable.js';

export default [
  recordTable('invoices', [
    'patientId',
    'appointmentId',
    'number',
    'numberConfirmed',
    'status',
    'issuedAt',
    'dueAt',
    'totalMinor',
    'paidMinor',
    'paymentLinkUrl',
  ]),
  'CREATE INDEX invoices_by_patient ON invoices (patientId)',
  'CREATE INDEX invoices_by_visit ON invoices (appointmentId)',
  'CREATE INDEX invoices_by_number ON invoices (number)',
  'CREATE INDEX invoices_by_status ON invoices (status, issuedAt)',
  recordTable('payments', ['invoiceId', 'amountMinor', 'method', 'via', 'at']),
  'CREATE INDEX payments_by_invoice ON payments (invoiceId)',
];
