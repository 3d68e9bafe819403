import fc from 'fast-check';
import { briefMoney, formatMoney, parseMoney, shareOf } from './money.js';

test.each([
  ['19.99', 1999],
  ['£19.99', 1999],
  [' £ 38 ', 3800],
  ['1,250', 125000],
  ['1,250.5', 125050],
  ['19,99 €', 1999],
  ['.5', 50],
  ['', null],
  ['£', null],
  ['1.250', null],
  ['0,500', null],
  ['-5', null],
  ['1e3', null],
])('%j is read as %j', (typed, minor) => {
  expect(parseMoney(typed)).toBe(minor);
});

test('amounts are written with their symbol and thousands', () => {
  expect(formatMoney(125000, 'GBP')).toBe('£1,250.00');
  expect(formatMoney(-5, 'EUR')).toBe('-€0.05');
  expect(briefMoney(3800, 'GBP')).toBe('£38');
});

test('whatever is written reads back the same', () => {
  fc.assert(
    fc.property(fc.nat(1e9), minor => {
      expect(parseMoney(formatMoney(minor, 'GBP'))).toBe(minor);
    }),
    { seed: 1 },
  );
});

test('a share rounds half up, where floating point would not', () => {
  expect(shareOf(1300, 0.175)).toBe(228);
  expect(shareOf(180, 0.175)).toBe(32);
});
