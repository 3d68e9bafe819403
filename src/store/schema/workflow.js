import { recordTable } from './recordTable.js';

export default [recordTable('snoozes', ['until'])];
