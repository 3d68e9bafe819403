const FIRST_VISIT = 'First visit';

export const VISIT_REASONS = [
  'Routine care',
  FIRST_VISIT,
  'Diabetic foot check',
  'Follow-up',
];

/** The reason that a visit hands on to the next, which cannot be the first too. */
export const reasonAfter = ({ reason }) =>
  reason === FIRST_VISIT ? '' : reason;
