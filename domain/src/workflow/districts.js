import { districtOf } from '../patients/address.js';

// So that SY8 comes before SY10.
const sortKey = district =>
  district.replace(/\d+/, digits => digits.padStart(2, '0'));

/** Groups items that each have a `patient`, as `{ district, items }` in postcode order. */
export function groupByDistrict(items) {
  const groups = {};
  for (const item of items) {
    (groups[districtOf(item.patient.postcode)] ??= []).push(item);
  }
  return Object.keys(groups)
    .sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1))
    .map(district => ({ district, items: groups[district] }));
}
