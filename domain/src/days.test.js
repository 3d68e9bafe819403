import { addDays, dayIn, daysBetween, localDay } from './days.js';

test('half past midnight in a London summer is already the next day', () => {
  expect(dayIn('Europe/London', '2027-06-15T23:30:00Z')).toBe('2027-06-16');
  expect(dayIn('UTC', '2027-06-15T23:30:00Z')).toBe('2027-06-15');
});

test('the local day runs from midnight to midnight', () => {
  expect(localDay(new Date(2027, 5, 16, 0, 0))).toBe('2027-06-16');
  expect(localDay(new Date(2027, 5, 16, 23, 59))).toBe('2027-06-16');
});

test('days add up across a change of the clocks', () => {
  expect(addDays('2027-03-16', 42)).toBe('2027-04-27');
  expect(daysBetween('2027-03-16', '2027-04-27')).toBe(42);
});
