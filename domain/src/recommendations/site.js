// A record has one `site`, which the form shows as a foot and a place on it.
export const FEET = ['Left foot', 'Right foot', 'Both feet'];

export const joinSite = ({ foot, place }) =>
  [foot, place].filter(Boolean).join(', ');

export function splitSite(site) {
  const [first, ...rest] = site.split(', ');
  return FEET.includes(first)
    ? { foot: first, place: rest.join(', ') }
    : { foot: null, place: site };
}
