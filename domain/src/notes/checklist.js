import {
  MONOFILAMENT_SITES,
  NAILS,
  PULSE_SITES,
  SKIN_REGIONS,
} from './sites.js';

/** Right first, as the practitioner sees them when facing the patient. */
export const FEET = [
  { side: 'right', title: 'Right foot' },
  { side: 'left', title: 'Left foot' },
];

export const footTitle = side => FEET.find(foot => foot.side === side).title;

const observed = (check, regions) => ({
  ...check,
  regions,
  sites: regions.flatMap(region => region.sites),
});

/** What is looked for. `clear` is the term for having looked and found nothing. */
export const OBSERVATIONS = [
  observed(
    {
      key: 'nails',
      title: 'Nails',
      clear: 'Healthy',
      everySite: 'all nails',
      terms: [
        'Long',
        'Thickened',
        'Fungal',
        'Involuted',
        'Ingrowing',
        'Gryphotic',
        'Brittle',
        'Discoloured',
        'Lifting',
        'Haematoma',
        'Absent',
      ],
    },
    [{ title: 'Nails', sites: NAILS }],
  ),
  observed(
    {
      key: 'skin',
      title: 'Skin',
      clear: 'Healthy',
      terms: [
        'Dry',
        'Fissure',
        'Macerated',
        'Tinea',
        'Verruca',
        'Blister',
        'Fragile',
        'Redness',
        'Oedema',
        'Ulcer',
        'Infection',
      ],
    },
    SKIN_REGIONS,
  ),
  observed(
    {
      key: 'callus',
      title: 'Callus',
      clear: 'None',
      terms: ['Light', 'Moderate', 'Heavy', 'Extravasation'],
      rivals: ['Light', 'Moderate', 'Heavy'],
    },
    SKIN_REGIONS,
  ),
  observed(
    {
      key: 'corns',
      title: 'Corns',
      clear: 'None',
      terms: ['Hard', 'Soft', 'Seed', 'Neurovascular'],
    },
    SKIN_REGIONS,
  ),
];

// Of a check's `rivals`, only one can hold at a site.
const tested = check => ({ ...check, tested: true, rivals: check.terms });

export const PULSES = tested({
  key: 'pulses',
  title: 'Pulses',
  sites: PULSE_SITES,
  terms: ['Felt', 'Weak', 'Not felt'],
});

export const SENSATION = tested({
  key: 'sensation',
  title: 'Sensation',
  longTitle: 'Sensation (monofilament)',
  sites: MONOFILAMENT_SITES,
  everySite: 'all five sites',
  terms: ['10 g felt', '10 g not felt'],
});

/** What is tested site by site. The first term of each is the normal result. */
export const TESTS = [PULSES, SENSATION];

export const OTHER = { key: 'other', title: 'Other', sites: [], terms: [] };

export const CHECKLIST = [...OBSERVATIONS, ...TESTS, OTHER];

const WORRYING = [
  'Ulcer',
  'Infection',
  'Extravasation',
  'Weak',
  'Not felt',
  '10 g not felt',
];

/** Whether a term is `normal`, `worrying`, or simply `noted`. */
export function weightOf(check, term) {
  if (term === (check.tested ? check.terms[0] : check.clear)) {
    return 'normal';
  }
  return WORRYING.includes(term) ? 'worrying' : 'noted';
}
