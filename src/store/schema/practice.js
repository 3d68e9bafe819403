import { recordTable } from './recordTable.js';

export default [
  recordTable('practitioners'),
  recordTable('treatments', ['name', 'archived']),
];
