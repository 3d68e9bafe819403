import { recordTable } from './recordTable.js';
import runningTotals from './runningTotals.js';

export default [
  recordTable(
    'invoices',
    [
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
      'correctsId',
    ],
    [
      // The 7 of "FH-0007".
      "seq AS (CAST(substr(number, length(rtrim(number, '0123456789')) + 1) AS INTEGER))",
      // A draft has no date, and is listed as the newest.
      "listedAt AS (coalesce(issuedAt, '9999'))",
      `balanceMinor AS (CASE status
        WHEN 'draft' THEN 0
        WHEN 'void' THEN -paidMinor
        ELSE totalMinor - paidMinor END)`,
    ],
  ),
  'CREATE INDEX invoices_by_patient ON invoices (patientId, listedAt, seq)',
  'CREATE INDEX invoices_by_visit ON invoices (appointmentId)',
  'CREATE INDEX invoices_by_number ON invoices (number)',
  'CREATE INDEX invoices_by_seq ON invoices (seq)',
  'CREATE INDEX invoices_by_status ON invoices (status, issuedAt, seq)',
  "CREATE INDEX invoices_due ON invoices (status, dueAt, balanceMinor) WHERE status = 'issued'",
  'CREATE INDEX invoices_owing ON invoices (patientId, balanceMinor) WHERE balanceMinor > 0',
  'CREATE INDEX invoices_owed_back ON invoices (patientId, balanceMinor) WHERE balanceMinor < 0',
  'CREATE INDEX invoices_correcting ON invoices (correctsId) WHERE correctsId IS NOT NULL',
  recordTable('payments', [
    'invoiceId',
    'amountMinor',
    'method',
    'via',
    'at',
    'takenOn',
  ]),
  'CREATE INDEX payments_by_invoice ON payments (invoiceId)',
  'CREATE INDEX payments_by_day ON payments (takenOn)',
  "CREATE INDEX conflicts_renumbered ON conflicts (recordId) WHERE kind = 'renumbered'",
  ...runningTotals,
];
