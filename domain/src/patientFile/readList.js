import { LIMITS } from '../limits.js';
import { identityKey } from '../patients/duplicates.js';
import { RuleError } from '../RuleError.js';
import { readCell } from './cells.js';
import { fieldUnder, readHeader } from './columns.js';
import { looksMonthFirst } from './doubts.js';
import { ALREADY_LISTED, tooManyRows } from './refusals.js';
import { rowReader } from './row.js';

/** How far down a file its header is looked for. */
export const HEADER_WITHIN_ROWS = 50;
const MOST_COLUMNS = 1000;
const INSTRUCTION = /^(required|optional)\b/i;

/** The row that names the most fields: its `index`, and that `count`. */
export function findHeader(table) {
  const counts = table.slice(0, HEADER_WITHIN_ROWS).map(cells => {
    const fields = cells.slice(0, MOST_COLUMNS).map(readCell).map(fieldUnder);
    return new Set(fields.filter(Boolean)).size;
  });
  const count = Math.max(0, ...counts);
  return { index: counts.indexOf(count), count };
}

function filledCells(row) {
  const cells = row.map(readCell);
  while (cells[cells.length - 1] === '') {
    cells.pop();
  }
  return cells;
}

function readColumns(cells) {
  if (cells.length > MOST_COLUMNS) {
    throw new RuleError(
      'too_many_columns',
      `This file has over ${MOST_COLUMNS} columns. Remove those that you don’t need.`,
    );
  }
  const columns = readHeader(cells);
  const names = ['name', 'firstName', 'lastName'];
  if (!columns.some(column => names.includes(column.field))) {
    throw new RuleError(
      'no_header',
      'No column of names was found. Put a header row above the patients, such as: First name, Last name, Date of birth, Address, Postcode.',
    );
  }
  return columns;
}

// Not an empty row, a template's instructions, or the header over again.
const holdsPatient = (cells, columns) =>
  cells.some(
    (cell, at) =>
      cell && cell !== columns[at]?.header && !INSTRUCTION.test(cell),
  );

function markRepeats(rows, listedKeys) {
  const firstLines = new Map();
  for (const { line, patient, problems } of rows) {
    if (patient.firstName && patient.lastName && patient.dob) {
      const key = identityKey(patient);
      if (listedKeys.has(key)) {
        problems.splice(0, problems.length, ALREADY_LISTED);
      } else if (firstLines.has(key)) {
        problems.push(
          `A duplicate: row ${firstLines.get(key)} has the same name and date of birth`,
        );
      } else if (!problems.length) {
        firstLines.set(key, line);
      }
    }
  }
  return rows;
}

/**
 * Reads a table of text as `{ columns, rows: [{ line, patient, problems }] }`.
 * `line` is the row's number in a spreadsheet. `listedKeys` is the set of the
 * `identityKey`s of the practice's patients.
 */
export function readList(table, { today, listedKeys = new Set() }) {
  const { index } = findHeader(table);
  const header = table[index] ?? [];
  const columns = readColumns(filledCells(header));

  const rows = [];
  for (let at = index + 1; at < table.length; at++) {
    const cells = filledCells(table[at]);
    if (holdsPatient(cells, columns)) {
      rows.push({ line: at + 1, cells });
    }
    if (rows.length > LIMITS.importRows) {
      throw tooManyRows();
    }
  }

  const born = columns.findIndex(column => column.field === 'dob');
  const readRow = rowReader(columns, {
    today,
    monthFirst: looksMonthFirst(
      columns[born]?.header,
      rows.map(row => row.cells[born]),
    ),
  });
  const read = rows.map(({ line, cells }) => {
    const { patient, problems } = readRow(cells);
    if (cells.length > header.length) {
      problems.unshift(
        'This row has more cells than the header. Put quotes round any text that holds the separator, such as an address with commas',
      );
    }
    return { line, patient, problems };
  });
  return { columns, rows: markRepeats(read, listedKeys) };
}
