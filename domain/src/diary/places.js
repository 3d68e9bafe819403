import { match, toOutcode } from 'postcode';
import { fullAddress } from '../patients/address.js';

export const visitAddress = (visit, patient) =>
  visit.address?.trim() || fullAddress(patient);

/** The postcode district of a visit's address, or failing that the patient's. */
export function visitDistrict(visit, patient) {
  const postcode = match(visitAddress(visit, patient)).pop();
  return toOutcode(postcode ?? patient.postcode);
}

const plain = address => address.toLowerCase().replace(/[^a-z0-9]/g, '');

export const sameAddress = (a, b) => Boolean(a && b) && plain(a) === plain(b);

const PART_OF_BUILDING = /^\s*(room|bed|flat|apartment)\b\W*\w+\W*/i;

// The first line, less any room or flat, and the postcode.
function buildingOf(address) {
  const postcode = match(address).pop();
  const [line] = /^\s*(\d+\w?,)?[^,\n]*/.exec(
    address.replace(PART_OF_BUILDING, ''),
  );
  return postcode && line + postcode;
}

/** Whether there is no journey between two addresses, as for two rooms of a care home. */
export const sameBuilding = (a = '', b = '') =>
  sameAddress(a, b) || sameAddress(buildingOf(a), buildingOf(b));

/** A link that opens an address in the phone's own maps app. */
export function mapsLink(address, platform) {
  const place = encodeURIComponent(address.replace(/\s*\n\s*/g, ', '));
  // Android reads text in brackets as a label for the pin.
  return platform === 'android'
    ? `geo:0,0?q=${place.replace(/[()]/g, '')}`
    : `maps://?daddr=${place}`;
}
