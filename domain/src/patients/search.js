const fold = text =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’\s-]/g, '');

/** What a patient can be found by, with case, accents and spacing removed. */
export const searchText = ({ firstName, lastName, postcode, phone }) =>
  [lastName, firstName, postcode, phone ?? ''].map(fold).join(' ');
