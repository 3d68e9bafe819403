import { fold } from './search.js';

/** The same for two records of one person, however the name was typed. */
export const identityKey = ({ firstName, lastName, dob }) =>
  `${dob} ${fold(firstName + lastName)}`;

function alike(one, other) {
  const [a, b] = [fold(one), fold(other)];
  return a.includes(b) || b.includes(a);
}

/**
 * Born on the same day, with names that are the same, shortened (Chris and
 * Christine), double-barrelled or swapped. Twins are not duplicates.
 */
export const isLikelyDuplicate = (a, b) =>
  a.dob === b.dob &&
  ((alike(a.firstName, b.firstName) && alike(a.lastName, b.lastName)) ||
    (alike(a.firstName, b.lastName) && alike(a.lastName, b.firstName)));
