import { recordTable } from './recordTable.js';

export default [
  recordTable('messages', [
    'patientId',
    'sentAt',
    'template',
    'appointmentId',
    'visitAt',
    'invoiceId',
    'recommendationId',
    'notSentAt',
  ]),
  'CREATE INDEX messages_by_time ON messages (sentAt, patientId)',
  'CREATE INDEX messages_by_patient ON messages (patientId, sentAt)',
  `CREATE INDEX messages_by_visit ON messages (appointmentId)
   WHERE appointmentId IS NOT NULL`,
  `CREATE INDEX messages_by_invoice ON messages (invoiceId)
   WHERE invoiceId IS NOT NULL`,
  // A message waits here, on this phone only, while another app has it.
  'CREATE TABLE handovers (id TEXT PRIMARY KEY NOT NULL, data TEXT NOT NULL)',
  recordTable('messageTemplates'),
  recordTable('recommendations', [
    'patientId',
    'status',
    'frequencyWeeks',
    'createdAt',
  ]),
  'CREATE INDEX recommendations_by_patient ON recommendations (patientId, status)',
];
