import { confirmCopied, copyVisit } from './copy.js';
import { blankNote } from './locking.js';
import { missingSections } from './sections.js';

const blank = blankNote({ id: 'today', patientId: 'p' });
const catalogue = [
  { id: 'care', code: 'RC' },
  { id: 'old', archived: true },
];
const last = {
  ...blankNote({ id: 'last', patientId: 'p' }),
  visitAt: '2027-02-02T10:00:00.000Z',
  subjective: 'Sore.',
  objective: 'Red.',
  assessment: 'Stable.',
  plan: 'Review.',
  treatmentsDone: ['RC', 'old'],
  footFindings: {
    left: { corns: ['Heel: Seed'], nails: ['Long'], other: 'Bunion.' },
    right: { pulses: ['Dorsalis pedis: Felt'], sensation: 'Intact' },
  },
};
const copied = (draft = blank) => ({
  ...draft,
  ...copyVisit(draft, last, catalogue),
});
const missing = draft => missingSections(draft).map(section => section.key);

test('a copy fills neither Subjective nor Objective, and brings no test result', () => {
  const draft = copied();
  expect(missing(draft)).toEqual(['subjective', 'objective']);
  expect(draft.copiedFindings).toEqual({
    left: last.footFindings.left,
    right: {},
  });
  expect(missing({ ...draft, ...confirmCopied(draft) })).toEqual([
    'subjective',
  ]);
});

test('it keeps what was written, and leaves out treatments no longer offered', () => {
  expect(copied({ ...blank, plan: 'Refer.' })).toMatchObject({
    plan: 'Refer. Review.',
    treatmentsDone: ['care'],
  });
});

test('what was found today wins over what is confirmed', () => {
  const footFindings = { left: { corns: ['None'], other: 'Warm.' }, right: {} };
  expect(
    confirmCopied(copied({ ...blank, footFindings })).footFindings.left,
  ).toEqual({
    corns: ['None'],
    nails: ['Long'],
    other: 'Warm. Bunion.',
  });
});
