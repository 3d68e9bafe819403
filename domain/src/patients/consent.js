import { LIMITS } from '../limits.js';

const FIELDS = { treatment: 'consentTreatment', messaging: 'consentMessaging' };

export const CONSENT_KINDS = Object.keys(FIELDS);

/**
 * Where a consent stands. `at` is when it was given or withdrawn, and `by` names
 * someone who acted for the patient.
 */
export function consentOf(patient, kind) {
  const name = FIELDS[kind];
  const given = Boolean(patient[name]);
  const at = patient[`${name}At`] ?? null;
  const by = patient[`${name}By`] ?? null;
  return { given, withdrawn: !given && at !== null, at, by };
}

/** The patient's fields that record a consent as given or withdrawn. */
export function consentFields(kind, { given, at, by }) {
  const name = FIELDS[kind];
  return { [name]: given, [`${name}At`]: at, [`${name}By`]: by };
}

/** The answers that came before the one that stands, newest first, as consentOf gives them. */
export const earlierConsentsOf = ({ earlierConsents = [] }, kind) =>
  earlierConsents
    .filter(answer => answer.kind === kind)
    .map(answer => ({ ...answer, withdrawn: !answer.given }))
    .reverse();

const standingAnswers = patient =>
  CONSENT_KINDS.flatMap(kind => {
    const { withdrawn, ...answer } = consentOf(patient, kind);
    return answer.given || withdrawn ? { kind, ...answer } : [];
  });

const keyOf = ({ at, kind, given, by }) => [at, kind, !given, by].join(' ');

/** Every answer that either version of a patient holds, but for those that stand `after`. */
export function consentsReplaced(before, after) {
  const answers = new Map(
    [
      ...(before.earlierConsents ?? []),
      ...standingAnswers(before),
      ...after.earlierConsents,
    ].map(answer => [keyOf(answer), answer]),
  );
  standingAnswers(after).forEach(answer => answers.delete(keyOf(answer)));
  return [...answers.keys()]
    .sort()
    .slice(-LIMITS.listItems)
    .map(key => answers.get(key));
}
