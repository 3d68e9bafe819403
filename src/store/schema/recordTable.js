/**
 * A table for one record type. The record is JSON in `data`, and each listed
 * field is also a column of the same name, to filter and index by.
 */
export const recordTable = (name, fields = [], moreColumns = []) =>
  `CREATE TABLE ${name} (${[
    'id TEXT PRIMARY KEY NOT NULL',
    'updatedAt TEXT NOT NULL',
    ...moreColumns,
    'data TEXT NOT NULL',
    ...fields.map(field => `"${field}" AS (json_extract(data, '$.${field}'))`),
  ].join(', ')})`;
