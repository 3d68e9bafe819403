import { identityKey, isLikelyDuplicate } from './duplicates.js';

const person = (firstName, lastName, dob = '1948-07-05') => ({
  firstName,
  lastName,
  dob,
});
const known = person('Christine', 'O’Neill');

test.each([
  [person('CHRISTINE', 'o neill'), true],
  [person('Chris', "O'Neill"), true],
  [person('Christine', 'Price-O’Neill'), true],
  [person('O’Neill', 'Christine'), true],
  [person('Margaret', 'O’Neill'), false],
  [person('Christine', 'O’Neill', '1972-07-05'), false],
])('%j is a likely duplicate: %s', (other, likely) => {
  expect(isLikelyDuplicate(known, other)).toBe(likely);
  expect(isLikelyDuplicate(other, known)).toBe(likely);
});

test('one person has one key, and names in other scripts keep theirs apart', () => {
  expect(identityKey(person('Łucja', 'Wróbel'))).toBe(
    identityKey(person('lucja', 'WROBEL')),
  );
  expect(identityKey(person('Олена', 'Коваль'))).not.toBe(
    identityKey(person('Ірина', 'Коваль')),
  );
});
