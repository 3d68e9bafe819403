import { recordTable } from './recordTable.js';

export default [
  recordTable('appointments', [
    'patientId',
    'start',
    'durationMin',
    'status',
    'seriesId',
    'noteId',
    'invoiceId',
  ]),
  'CREATE INDEX appointments_by_start ON appointments (start)',
  'CREATE INDEX appointments_by_patient ON appointments (patientId, start)',
  recordTable('timeOffs', ['start', 'end']),
  'CREATE INDEX timeOffs_by_end ON timeOffs ("end")',
];
