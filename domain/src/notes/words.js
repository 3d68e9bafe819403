// A note in words, for the screen and for print.
import { CHECKLIST, FEET, OTHER } from './checklist.js';
import { findingsOf, sitesOf, untestedSites } from './findings.js';
import { hasContent, SECTIONS } from './sections.js';
import { treatmentNamesOf } from './treatments.js';

export const NOT_ASSESSED = 'Not assessed';

const lowerFirst = text => text[0].toLowerCase() + text.slice(1);

/** "1st nail, 2nd nail", or "all nails". */
export const sitesInWords = (check, sites) =>
  check.everySite && sites.length === check.sites.length
    ? check.everySite
    : sites.map(lowerFirst).join(', ');

/** "Long; Thickened (1st nail, 2nd nail)" */
export function findingsInWords(check, findings) {
  const terms = [...new Set(findings.map(finding => finding.term))];
  return terms
    .map(term => {
      const sites = sitesOf(findings, check, term);
      return sites.length ? `${term} (${sitesInWords(check, sites)})` : term;
    })
    .join('; ');
}

// A test that was left part done says so, or the rest would read as normal.
function checkInWords(foot, check) {
  const findings = findingsOf(foot, check);
  const partDone =
    check.tested &&
    findings.some(finding => finding.site) &&
    untestedSites(findings, check).length > 0;
  const words = findingsInWords(check, findings);
  return partDone ? `${words}; elsewhere not assessed` : words;
}

/** What was recorded of a foot, as `{ title, text }` lines. */
export const recordedLines = foot =>
  CHECKLIST.map(check => ({
    title: check.title,
    text: checkInWords(foot, check),
  })).filter(line => line.text);

/** The recorded lines, then one that names whatever was not assessed. */
export function footInWords(foot) {
  const skipped = CHECKLIST.filter(
    check => check !== OTHER && !findingsOf(foot, check).length,
  );
  const text = skipped.map(check => lowerFirst(check.title)).join(', ');
  return [
    ...recordedLines(foot),
    ...(text ? [{ title: NOT_ASSESSED, text }] : []),
  ];
}

/** Any of a note's written fields as plain text, a line each. */
export function fieldsInWords(fields, catalogue) {
  const sections = SECTIONS.map(({ key, title }) => [title, fields[key]]);
  const feet = FEET.flatMap(foot =>
    recordedLines(fields.footFindings?.[foot.side]).map(({ title, text }) => [
      `${foot.title}, ${lowerFirst(title)}`,
      text,
    ]),
  );
  const treatments = treatmentNamesOf(fields, catalogue).join(', ');
  return [...sections, ...feet, ['Treatments', treatments]]
    .filter(([, text]) => hasContent(text))
    .map(([title, text]) => `${title}: ${text.trim()}`)
    .join('\n');
}
