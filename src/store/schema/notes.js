import { recordTable } from './recordTable.js';

/** True of a note that may hold results of a foot test, such as `sensation`. */
export const mentioning = testKey => `instr(notes.data, '"${testKey}"')`;

export default [
  recordTable('notes', ['patientId', 'status']),
  // Years of notes can go by without this test, and need not be read to find it.
  `CREATE UNIQUE INDEX notes_with_sensation ON notes (id) WHERE ${mentioning('sensation')}`,
  recordTable('noteTemplates', ['name']),
  recordTable('phraseLists'),
];
