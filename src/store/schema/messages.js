import { recordTable } from './recordTable.js';

export default [
  recordTable('messages', ['patientId', 'sentAt']),
  recordTable('messageTemplates'),
  recordTable('recommendations', ['patientId', 'status']),
];
