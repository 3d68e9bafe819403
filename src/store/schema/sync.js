import { recordTable } from './recordTable.js';

export default [
  'CREATE TABLE syncState (name TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)',
  // One entry per record with unsent changes. An edit gives it a new `seq`.
  `CREATE TABLE outbox (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    rank INTEGER NOT NULL,
    base TEXT,
    removedAt TEXT,
    serverCopy TEXT,
    refusalCode TEXT,
    refusal TEXT,
    UNIQUE (type, id)
  )`,
  'CREATE INDEX outbox_waiting ON outbox (rank, seq) WHERE refusal IS NULL',
  'CREATE TABLE linkRefusals (invoiceId TEXT PRIMARY KEY NOT NULL, reason TEXT NOT NULL)',
  recordTable('conflicts', ['kind', 'patientId', 'recordId', 'at', 'resolved']),
  'CREATE INDEX conflicts_open ON conflicts (recordId) WHERE resolved = 0',
];
