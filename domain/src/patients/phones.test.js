import { callLink, formatPhone, isMobile, tidyPhone } from './phones.js';

test.each([
  ['07700 900123', '+447700900123', '07700 900123', true],
  ['7700900123', '+447700900123', '07700 900123', true],
  ['\u202a+44 (0)7700-900-123\u202c', '+447700900123', '07700 900123', true],
  ['(01632) 960123', '+441632960123', '01632 960123', false],
  ['020 7946 0123', '+442079460123', '020 7946 0123', false],
  ['001 202 555 0123', '+12025550123', '+1 202 555 0123', true],
])('%j is stored as %s', (typed, stored, shown, mobile) => {
  expect(tidyPhone(typed)).toBe(stored);
  expect(formatPhone(stored)).toBe(shown);
  expect(isMobile(stored)).toBe(mobile);
  expect(callLink(typed)).toBe(`tel:${stored}`);
});

test.each([
  '07700 90012',
  '960123',
  '01632 960123 ext 4',
  'ask her daughter',
  '*21*07700900123#',
  '',
])('%j is shown as it is, and never dialled', typed => {
  expect(tidyPhone(typed)).toBeNull();
  expect(formatPhone(typed)).toBe(typed);
  expect(isMobile(typed)).toBe(false);
  expect(callLink(typed)).toBeNull();
});
