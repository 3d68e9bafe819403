import { recordTable } from './recordTable.js';

export default [
  recordTable('notes', ['patientId', 'status']),
  recordTable('noteTemplates'),
  recordTable('phraseLists'),
];
