import { accountNumber, iban, sortCode } from './bankDetails.js';

test.each(
  [
    [sortCode, '204577', '20-45-77'],
    [sortCode, '20 45 77', '20-45-77'],
    [sortCode, '20-45-7', undefined],
    [accountNumber, '0123 4567', '01234567'],
    [accountNumber, '1234567', undefined],
    [iban, 'gb82west12345698765432', 'GB82 WEST 1234 5698 7654 32'],
    [iban, 'GB82 WEST 1234 5698 7654 23', undefined],
    [iban, '12345678', undefined],
  ].map(([rule, typed, stored]) => ({ rule, typed, stored })),
)('$typed is stored as $stored', ({ rule, typed, stored }) => {
  expect(rule.safeParse(typed).data).toBe(stored);
});
