import { toOutcode } from 'postcode';

/** "SY8" for the stored postcode "SY8 1AA". */
export const districtOf = postcode => toOutcode(postcode);

/** "4 Mill Lane, Ludlow, SY8 1AA" */
export const fullAddress = ({ address, postcode }) =>
  `${address.replace(/,?\s*\n\s*/g, ', ')}, ${postcode}`;
