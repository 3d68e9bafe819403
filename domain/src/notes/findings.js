// A foot's check is stored as a list of plain text, each entry a term with or
// without a site: `nails: ['Long', '1st nail: Thickened']`. So a note reads the
// same in any export, whatever becomes of the vocabulary. `other` is free text.
import { FEET, OBSERVATIONS, TESTS, weightOf } from './checklist.js';
import { withPhrase } from './phrases.js';

const SEPARATOR = ': ';

function entriesOf(stored) {
  if (typeof stored === 'boolean') {
    return [stored ? 'Yes' : 'No'];
  }
  return [stored ?? []].flat().filter(entry => entry.trim());
}

function parse(check, entry) {
  const site = check.sites.find(each => entry.startsWith(each + SEPARATOR));
  return site
    ? { term: entry.slice(site.length + SEPARATOR.length), site }
    : { term: entry.trim(), site: null };
}

/** One check of a foot as `{ term, site }`, in whichever form it arrived. */
export const findingsOf = (foot, check) =>
  entriesOf(foot?.[check.key]).map(entry => parse(check, entry));

/** A foot's free text, as typed. */
export const otherText = foot =>
  typeof foot.other === 'string'
    ? foot.other
    : entriesOf(foot.other).join('\n');

const holding = (foot, check, findings) => ({
  ...foot,
  [check.key]: findings.map(({ term, site }) =>
    site ? site + SEPARATOR + term : term,
  ),
});

/** With no site, a finding matches its term anywhere on the foot. */
export const matching =
  ({ term, site }) =>
  found =>
    found.term === term && (!site || found.site === site);

export const hasFinding = (foot, check, finding) =>
  findingsOf(foot, check).some(matching(finding));

/** Adds a finding, and drops those that it contradicts or makes more exact. */
function withFinding(foot, check, { term, site = null }) {
  if (hasFinding(foot, check, { term, site })) {
    return foot;
  }
  const rivals = check.rivals?.includes(term) ? check.rivals : [];
  const givesWay = found =>
    [term, found.term].includes(check.clear) ||
    (found.term === term && !found.site) ||
    (found.site === site && rivals.includes(found.term));
  const kept = findingsOf(foot, check).filter(found => !givesWay(found));
  return holding(foot, check, [...kept, { term, site }]);
}

function withoutFinding(foot, check, finding) {
  const matches = matching(finding);
  const kept = findingsOf(foot, check).filter(found => !matches(found));
  return holding(foot, check, kept);
}

export const toggleFinding = (foot, check, finding) =>
  hasFinding(foot, check, finding)
    ? withoutFinding(foot, check, finding)
    : withFinding(foot, check, finding);

/** The sites at which a term was found, in the checklist's order. */
export function sitesOf(findings, check, term) {
  return check.sites.filter(site => findings.some(matching({ term, site })));
}

/** Puts a term at just these sites, or on the foot as a whole if there are none. */
export const withSites = (foot, check, term, sites) =>
  [null, ...sites].reduce(
    (soFar, site) => withFinding(soFar, check, { term, site }),
    withoutFinding(foot, check, { term }),
  );

/** Both feet, each as `change(side)` makes it. */
export const eachFoot = change =>
  Object.fromEntries(FEET.map(({ side }) => [side, change(side)]));

export const isAssessed = (feet, check) =>
  FEET.some(({ side }) => findingsOf(feet?.[side], check).length > 0);

export const isAllFelt = (feet, test) =>
  FEET.every(({ side }) =>
    test.sites.every(site =>
      hasFinding(feet[side], test, { term: test.terms[0], site }),
    ),
  );

export const hasAbnormalResult = (feet, test) =>
  FEET.some(({ side }) =>
    findingsOf(feet[side], test).some(
      ({ term }) => weightOf(test, term) === 'worrying',
    ),
  );

export const untestedSites = (results, test) =>
  test.sites.filter(site => !results.some(result => result.site === site));

/** Records a test as normal at each site of a foot that has no result yet. */
export const withRestFelt = (foot, test) =>
  untestedSites(findingsOf(foot, test), test).reduce(
    (soFar, site) => withFinding(soFar, test, { term: test.terms[0], site }),
    foot,
  );

export const withAllFelt = (feet, test) =>
  eachFoot(side => withRestFelt(feet[side], test));

/** Puts a check back to "Not assessed" on both feet. */
export const withoutCheck = (feet, check) =>
  eachFoot(side => holding(feet[side], check, []));

function combineFoot(winner, loser = {}) {
  let foot = loser;
  for (const check of [...OBSERVATIONS, ...TESTS]) {
    for (const finding of findingsOf(winner, check)) {
      foot = withFinding(foot, check, finding);
    }
  }
  return { ...foot, other: withPhrase(otherText(winner), otherText(loser)) };
}

/** Two sets of findings as one. Where they disagree, the first wins. */
export const combineFeet = (winner, loser) =>
  eachFoot(side => combineFoot(winner[side], loser?.[side]));
