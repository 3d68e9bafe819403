import { restoreAlerts } from './restoreAlerts.js';

const buildAllergy = detail => ({
  alerts: ['allergies'],
  alertDetails: { allergies: detail },
});

test.each([
  ['peanuts', 'nuts', 'peanuts; nuts'],
  ['nuts', 'peanuts', 'nuts; peanuts'],
  ['latex, nuts', 'latex', 'latex, nuts'],
  ['nuts', 'latex, nuts', 'latex, nuts'],
  ['', 'nuts', 'nuts'],
])(
  'the stored detail %j and the lost detail %j merge to %j',
  (stored, lost, expected) => {
    expect(restoreAlerts(buildAllergy(stored), buildAllergy(lost))).toEqual(
      buildAllergy(expected),
    );
  },
);
