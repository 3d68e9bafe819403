// Letters that are not a plain letter with an accent, as far as Unicode knows.
const PLAIN = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
};
const UNPLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');
const ACCENTS = /[\u0300-\u036f]/g;
// Anything but digits and letters, of any script.
const GAPS = /[^0-9a-z\u00c0-\u02af\u0370-\u1fff\u3040-\ud7ff]+/;

const wordsOf = text =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(UNPLAIN, letter => PLAIN[letter])
    .split(GAPS)
    .filter(Boolean);

/** Text with its case, accents, spacing and punctuation removed. */
export const fold = text => wordsOf(text).join('');

const asDialledAtHome = digits => digits.replace(/^((00)?44)?0*/, '0');

// People know a number by its start, or by its end without the area code.
function phoneTerms(phone) {
  const digits = phone?.replace(/\D/g, '');
  return digits
    ? [asDialledAtHome(digits), digits.slice(-6), digits.slice(-4)]
    : [];
}

/**
 * The terms whose beginnings find a patient, with spaces between them. It
 * starts with the last and first names, so it also sorts a list by name.
 */
export function searchText(patient) {
  const { firstName, lastName, postcode, phone, carerPhone } = patient;
  const terms = new Set([
    fold(lastName),
    fold(firstName + lastName),
    ...wordsOf(firstName).slice(1),
    ...wordsOf(lastName).slice(1),
    fold(postcode),
    ...wordsOf(postcode).slice(1),
    ...phoneTerms(phone),
    ...phoneTerms(carerPhone),
  ]);
  const [last, ...others] = terms;
  return [last, fold(firstName), ...others].join(' ');
}

/**
 * The ways to read what was typed, each a list of beginnings. A patient matches
 * a reading if every beginning starts one of their terms.
 */
export function searchReadings(typed) {
  const words = wordsOf(typed);
  const joined = words.join('');
  if (/^\d+$/.test(joined)) {
    return [[asDialledAtHome(joined)], [joined]];
  }
  if (words.length > 1) {
    return [[joined], [...new Set(words)]];
  }
  return joined ? [words] : [];
}
