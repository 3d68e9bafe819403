import { keptUntil, USUAL_PERIODS } from './retention.js';

const REQUEST = {
  askedAt: '2027-06-01T12:00:00.000Z',
  timeZone: 'Europe/London',
  periods: USUAL_PERIODS,
};
const NOTHING = { appointment: [], note: [], invoice: [], payment: [] };
const ADULT = '1948-07-05';

const visit = (start, status = 'completed') => ({ id: start, start, status });
const seen = (start, ...others) => ({
  appointment: [visit(start), ...others],
  note: [{ appointmentId: start }],
});
const billed = issuedAt => ({ invoice: [{ issuedAt }] });

test.each([
  ['with no note or invoice, 30 days', ADULT, {}, '2027-07-01'],
  [
    'an adult, eight years from the visit',
    ADULT,
    seen('2027-03-16T10:00Z'),
    '2035-03-16',
  ],
  ['by the practice’s own day', ADULT, seen('2026-06-15T23:30Z'), '2034-06-16'],
  [
    'not from a visit that was cancelled',
    ADULT,
    seen('2027-03-16T10:00Z', visit('2027-05-01T10:00Z', 'cancelled')),
    '2035-03-16',
  ],
  [
    'long after the visit, still 30 days',
    ADULT,
    seen('2010-03-16T10:00Z'),
    '2027-07-01',
  ],
  [
    'a child, to their 26th birthday',
    '2020-09-09',
    seen('2027-03-16T10:00Z'),
    '2046-09-09',
  ],
  [
    'a leap day’s child, to 1 March',
    '2020-02-29',
    seen('2027-03-16T10:00Z'),
    '2046-03-01',
  ],
  [
    'a child with only an invoice, too',
    '2020-09-09',
    billed('2027-03-16'),
    '2046-09-09',
  ],
  ['an invoice of 5 April', ADULT, billed('2027-04-05'), '2033-04-05'],
  ['an invoice of 6 April', ADULT, billed('2027-04-06'), '2034-04-05'],
  [
    'an invoice paid in a later tax year',
    ADULT,
    { ...billed('2027-04-05'), payment: [{ at: '2027-04-20T10:00Z' }] },
    '2034-04-05',
  ],
])('keeps: %s', (_, dob, history, day) => {
  expect(keptUntil({ dob }, { ...NOTHING, ...history }, REQUEST)).toBe(day);
});
