import { recordTable } from './recordTable.js';

export default [
  recordTable('patients', ['dob', 'postcode', 'archived'], ['search TEXT']),
  'CREATE INDEX patients_listed ON patients (search) WHERE archived = 0',
];
