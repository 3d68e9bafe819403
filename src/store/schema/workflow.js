import recalls from './recalls.js';
import { recordTable } from './recordTable.js';

export default [
  recordTable('snoozes', ['until']),
  // Only unfinished visits are in these, so To do never reads history.
  "CREATE INDEX appointments_booked ON appointments (start) WHERE status = 'booked'",
  "CREATE INDEX appointments_in_progress ON appointments (start) WHERE status = 'in_progress'",
  `CREATE INDEX appointments_uninvoiced ON appointments (start)
   WHERE status = 'completed' AND invoiceId IS NULL`,
  ...recalls,
];
