import { guessFields } from './input.js';

test.each([
  ['ann mcKay', { firstName: 'Ann', lastName: 'McKay' }],
  ['sy81aa', { postcode: 'SY8 1AA' }],
  ['07700 900123', { phone: '07700 900123' }],
  ['0770', {}],
])('a search for %j starts a new patient as %j', (searched, fields) => {
  expect(guessFields(searched)).toEqual(fields);
});
