import { recordTable } from './recordTable.js';

export default [
  recordTable('notes', ['patientId', 'status']),
  recordTable('noteTemplates', ['name']),
  recordTable('phraseLists'),
];
