#!/usr/bin/env node
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { readPatientFile } from '../../server/src/import/readPatientFile.js';
import { sharedPath } from '../../test/sharedCases.js';

const NO_ADDRESS = 'Address: Enter an address';

const who = ({ patient: { firstName, lastName, dob, postcode } }) =>
  `${firstName} ${lastName}, ${dob}, ${postcode}`;

function lacksOnlyAddress(rows, person) {
  assert.deepEqual(rows.map(who), [person]);
  assert.deepEqual(rows[0].problems, [NO_ADDRESS]);
}

const CHECKS = {
  'malformed.csv': read => assert.throws(read, /Row 3 has a quote/),
  'valid.csv'(read) {
    const rows = read();
    assert.deepEqual(rows.map(who), [
      'Jennifer Clarke, 2010-01-01, SW1A 1AA',
      'Jimmy Smith, 2010-01-02, SW1A 1AA',
      'Mark Doe, 2010-01-03, SW1A 1AA',
    ]);
    for (const { patient, problems } of rows) {
      assert.deepEqual(problems, []);
      assert.match(patient.address, /^1[01] Downing Street, London$/);
      // The only phones and e-mail addresses in the file are the parents'.
      assert.equal(patient.phone ?? patient.email, undefined);
    }
  },
  'valid_instruction_row.csv': read =>
    lacksOnlyAddress(read(), 'Jennifer Clarke, 2010-01-01, SW1A 1AA'),
  'valid_iso_8859_1_encoding.csv'(read) {
    const rows = read();
    assert.equal(rows.length, 16);
    assert.equal(who(rows[14]), 'Roland Jalapeño-Pérez, 2011-03-11, LS11 7EZ');
    for (const { line, problems } of rows) {
      // Row 15's postcode has a letter O for its nought.
      assert.equal(problems.length, line === 15 ? 2 : 1);
      assert.equal(problems[0], NO_ADDRESS);
    }
  },
  'valid_with_bom.csv': read =>
    lacksOnlyAddress(read(), 'Lena Rath, 2012-01-15, B99 3EZ'),
};

const files = readdirSync(sharedPath('cases/csv')).sort();
assert.deepEqual(files, Object.keys(CHECKS));
for (const file of files) {
  const bytes = readFileSync(sharedPath(`cases/csv/${file}`));
  CHECKS[file](() => readPatientFile(bytes, { today: '2027-03-16' }).rows);
}
console.log(`csv: all ${files.length} files pass`);
