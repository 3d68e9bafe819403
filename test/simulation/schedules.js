import { DAY_MS, MINUTE_MS } from '@footround/domain/days';
import fc from 'fast-check';
import { ACTIONS } from './actions.js';
import { MISHAPS } from './network.js';

const phone = fc.nat(5);
const choice = fc.nat(11);

const step = (weight, kind, fields) => ({
  weight,
  arbitrary: fc.record(
    { kind: fc.constant(kind), ...fields },
    { noNullPrototype: true },
  ),
});

const fate = fc.record(
  { mishap: fc.constantFrom(null, null, ...MISHAPS), writes: fc.nat(4) },
  { noNullPrototype: true },
);

// Losing a note or a payment is the worst fault, so these get extra weight.
const CRITICAL_ACTIONS = [
  'writeNote',
  'lockNote',
  'addAddendum',
  'issue',
  'pay',
];

const action = fc.oneof(
  { weight: 2, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) },
  { weight: 1, arbitrary: fc.constantFrom(...CRITICAL_ACTIONS) },
);

const anyStep = fc.oneof(
  step(22, 'act', { phone, action, choice }),
  step(12, 'sync', { phone, fates: fc.array(fate, { maxLength: 3 }) }),
  step(1, 'discardRefusedWrite', { phone }),
  step(3, 'deliverLate', { choice }),
  step(2, 'kill', { phone, writes: fc.nat(14) }),
  step(1, 'wrongClock', {
    phone,
    ms: fc.constantFrom(
      0,
      -5 * MINUTE_MS,
      5 * MINUTE_MS,
      -DAY_MS,
      400 * DAY_MS,
    ),
  }),
  // Twenty minutes is long enough for every session token to expire.
  step(1, 'wait', { ms: fc.constantFrom(20 * MINUTE_MS, DAY_MS) }),
  step(1, 'backUp'),
  step(1, 'restore'),
);

export const schedules = fc.record({
  phoneCount: fc.integer({ min: 2, max: 3 }),
  steps: fc.array(anyStep, { maxLength: 60, size: 'max' }),
});
