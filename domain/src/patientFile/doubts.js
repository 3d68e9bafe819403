// What a spreadsheet or a typist did to a value that leaves it open to doubt.
import { namesTwoPeople } from './names.js';

const NUMERIC_DATE = /^(\d\d?)[-/. ](\d\d?)[-/. ]\d\d/;

const leadingPair = date => NUMERIC_DATE.exec(date)?.slice(1).map(Number) ?? [];

/** Whether more of a file's dates can only be month first than only day first. */
export function looksMonthFirst(heading, dates) {
  const pairs = dates.map(leadingPair);
  const monthFirst = pairs.filter(([a, b]) => a <= 12 && b > 12 && b <= 31);
  const dayFirst = pairs.filter(([a, b]) => a > 12 && b <= 12);
  return /\(mm.?dd/i.test(heading) || monthFirst.length > dayFirst.length;
}

function birthDateDoubt(typed, monthFirst) {
  if (/^\d{4,5}(\.\d+)?$/.test(typed)) {
    return 'This is a number, not a whole date. Format the column as dates';
  }
  const [a, b] = leadingPair(typed);
  return monthFirst && a <= 12 && b <= 12 && a !== b
    ? 'This could be read two ways, as the file has dates with the month first. Put the day first in them all'
    : null;
}

const phoneDoubt = typed =>
  /^\d[.,]\d+e\+?\d+$/i.test(typed)
    ? 'The spreadsheet has shortened this number. Format the column as text and type it again'
    : null;

/** Why any text cannot be trusted, or null. */
export function damageTo(typed) {
  if (typeof typed !== 'string') {
    return null;
  }
  if (/#(REF!|VALUE!|NAME\?|DIV\/0!|NUM!|###)/.test(typed)) {
    return 'The spreadsheet saved an error in place of this. Type it again';
  }
  if (/\ufffd/.test(typed)) {
    return 'A letter was lost when the file was saved. Mend it, and save as CSV UTF-8';
  }
  return /[^\P{Cc}\n\t]/u.test(typed)
    ? 'This holds a hidden control character. Type it again'
    : null;
}

/** Why each of a row's fields cannot be trusted, where it cannot. */
export const doubtsAbout = (typed, { monthFirst }) => ({
  firstName: namesTwoPeople(`${typed.name ?? ''} ${typed.firstName ?? ''}`)
    ? 'This looks like two people. Give each a row'
    : null,
  dob: birthDateDoubt(typed.dob, monthFirst),
  phone: phoneDoubt(typed.phone),
  carerPhone: phoneDoubt(typed.carerPhone),
});
