// Reading across a patient's locked notes, which come newest first.
import { CHECKLIST } from './checklist.js';
import { findingsOf, matching } from './findings.js';
import { findingsInWords } from './words.js';

function stateOf(check, { term, site }, findings) {
  if (findings.some(matching({ term, site }))) {
    return 'found';
  }
  const looked = findings.some(found => !check.tested || found.site === site);
  return looked ? 'notFound' : 'notAssessed';
}

// Sites where a term came and went together share a row.
function rowsOf(check, visits) {
  const rows = new Map();
  for (const finding of visits.flat()) {
    const states = visits.map(findings => stateOf(check, finding, findings));
    const key = `${finding.term} ${states}`;
    const findings = [...(rows.get(key)?.findings ?? []), finding];
    rows.set(key, { term: finding.term, states, findings });
  }
  return [...rows.values()].map(({ findings, ...row }) => ({
    ...row,
    text: findingsInWords(check, findings),
  }));
}

/**
 * One foot as a table: for each check, `rows` of `{ term, text, states }`, with
 * a state for each note of `found`, `notFound` or `notAssessed`.
 */
export const footHistory = (notes, side) =>
  CHECKLIST.map(check => ({
    check,
    rows: rowsOf(
      check,
      notes.map(note => findingsOf(note.footFindings[side], check)),
    ),
  })).filter(({ rows }) => rows.length);
