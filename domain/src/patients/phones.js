// Phone numbers are stored in E.164 ("+447700900123"). One that reached the
// server some other way may be untidy, so every reader here copes with any text.
import { parsePhoneNumberFromString } from 'libphonenumber-js';

// Pasted numbers carry zero-width spaces and direction marks.
const INVISIBLE = /[\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const UK_MOBILE = /^\+447[1-9]/;
// Ranges open faster than the library's list, so any full-length one will do.
const FULL_UK_NUMBER = /^\+44[1-357-9]\d{9}$/;

const isBritish = number => number.countryCallingCode === '44';

function parse(typed) {
  const number = parsePhoneNumberFromString(
    (typed ?? '').replace(INVISIBLE, ''),
    { defaultCountry: 'GB', extract: false },
  );
  const usable =
    number &&
    !number.ext &&
    (FULL_UK_NUMBER.test(number.number) || number.isValid());
  return usable ? number : null;
}

/** The number as it is stored and dialled, or null if the text is not one. */
export function tidyPhone(typed) {
  // Most need no parsing, which would take a third of an import's time.
  const plain = (typed ?? '').replace(INVISIBLE, '').replace(/^0/, '+44');
  return FULL_UK_NUMBER.test(plain) ? plain : (parse(typed)?.number ?? null);
}

/** The link that dials a number, or null if the text is not one. */
export function callLink(phone) {
  return parse(phone)?.getURI() ?? null;
}

/** "07700 900123", or "+353 87 123 4567" from abroad. */
export function formatPhone(phone) {
  const number = parse(phone);
  if (!number) {
    return phone ?? '';
  }
  return isBritish(number)
    ? number.formatNational()
    : number.formatInternational();
}

/** Whether it can take a text. A number from abroad is taken to be a mobile. */
export function isMobile(phone) {
  const number = parse(phone);
  return (
    number !== null && (!isBritish(number) || UK_MOBILE.test(number.number))
  );
}
