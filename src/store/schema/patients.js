import { recordTable } from './recordTable.js';

const termsOf = row =>
  `json_each('[' || replace(json_quote(${row}.search), ' ', '","') || ']')`;

const LIST_NEW = `INSERT INTO patientTerms
  SELECT DISTINCT value, new.search, new.id FROM ${termsOf('new')}
  WHERE new.archived = 0;
  UPDATE patientCount SET count = count + 1 WHERE new.archived = 0;`;

const UNLIST_OLD = `DELETE FROM patientTerms
  WHERE term IN (SELECT value FROM ${termsOf('old')})
    AND search = old.search AND patientId = old.id;
  UPDATE patientCount SET count = count - 1 WHERE old.archived = 0;`;

export default [
  recordTable('patients', ['dob', 'postcode', 'archived'], ['search TEXT']),
  'CREATE INDEX patients_listed ON patients (search) WHERE archived = 0',
  'CREATE INDEX patients_deleted ON patients (search, id) WHERE archived = 1',
  'CREATE INDEX patients_by_birth ON patients (dob) WHERE archived = 0',
  'CREATE INDEX patients_by_change ON patients (updatedAt) WHERE archived = 0',
  // A row for each word of a listed patient's `search`, so that a search reads
  // one short range, already in order.
  `CREATE TABLE patientTerms (
    term TEXT NOT NULL,
    search TEXT NOT NULL,
    patientId TEXT NOT NULL,
    PRIMARY KEY (term, search, patientId)
  ) WITHOUT ROWID`,
  'CREATE TABLE patientCount (count INTEGER NOT NULL)',
  'INSERT INTO patientCount VALUES (0)',
  `CREATE TRIGGER patient_added AFTER INSERT ON patients BEGIN ${LIST_NEW} END`,
  `CREATE TRIGGER patient_changed AFTER UPDATE ON patients BEGIN ${UNLIST_OLD} ${LIST_NEW} END`,
  `CREATE TRIGGER patient_erased AFTER DELETE ON patients BEGIN ${UNLIST_OLD} END`,
];
