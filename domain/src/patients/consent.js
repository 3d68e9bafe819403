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
