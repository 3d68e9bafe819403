import { tidyPostcode } from '../fields.js';

// What a column's heading may say, in the order of an envelope.
const PARTS = [
  /flat/i,
  /house/i,
  /addr|line|street|road/i,
  /village|locality/i,
  /town|city/i,
  /county/i,
];

const HOUSE_NUMBER = /^\d+[a-z]?$/i;
const LAST_POSTCODE = /[\s,]([a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2})\.?$/i;

/** Sorts an address's columns: "Address 1", "Address 2", "Town". */
export const placeInAddress = heading =>
  PARTS.findIndex(part => part.test(heading)) * 10 +
  Number(/\d/.exec(heading)?.[0] ?? 0);

/** One line from several. A house number runs on into its street. */
export const joinAddress = parts =>
  parts
    .map(part => part.replace(/,$/, ''))
    .map(part => (HOUSE_NUMBER.test(part) ? part : `${part},`))
    .join(' ')
    .replace(/,$/, '');

/** The two fields, where the address ends in the row's only postcode. */
export function withPostcodeApart({ address = '', postcode }) {
  const ending = LAST_POSTCODE.exec(address);
  return ending && !postcode && tidyPostcode(ending[1])
    ? {
        address: address.slice(0, ending.index).trim().replace(/,$/, ''),
        postcode: ending[1],
      }
    : {};
}
