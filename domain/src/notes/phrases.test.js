import { togglePhrase } from './phrases.js';
import { isFilled } from './sections.js';

test.each([
  ['', 'No pain.', 'No pain.'],
  ['Well.', 'No pain.', 'Well. No pain.'],
  ['Well', 'No pain.', 'Well\nNo pain.'],
  ['Footwear:', 'No pain.', 'Footwear:\nNo pain.'],
  ['Stable.', 'Footwear:', 'Stable.\nFootwear:'],
  ['No pain today.', 'pain today.', 'No pain today. pain today.'],
  ['Stable angina.', 'Stable', 'Stable angina. Stable'],
])('%j with %j goes in whole, and comes out again', (text, phrase, joined) => {
  expect(togglePhrase(text, phrase)).toBe(joined);
  expect(togglePhrase(joined, phrase)).toBe(text);
});

test.each([
  ['A. B. C.', 'A. C.'],
  ['B. C.', 'C.'],
  ['A\nB.\nC', 'A\nC'],
  ['A. B.\nC', 'A.\nC'],
])('taking "B." out of %j leaves the rest', (text, rest) => {
  expect(togglePhrase(text, 'B.')).toBe(rest);
});

test.each([
  [' \n', false],
  ['Care agreed: \nNext visit:', false],
  ['Care agreed: nails\nNext visit:', true],
  ['Care agreed:\nnails', true],
  ['Nails cut. Next visit:', true],
])('a plan of %j counts as filled: %s', (plan, filled) => {
  expect(isFilled({ plan }, 'plan')).toBe(filled);
});
