import { readAlerts, writeAlerts } from './alerts.js';

test.each([
  'Family history of gout, diabetes',
  'Says "borderline"; diabetic: mother',
  '"Brittle"',
  'latex; nuts, iodine: rash',
])('the detail %j is unchanged by export and import', detail => {
  const patient = {
    alerts: ['other', 'circulation'],
    alertDetails: { other: detail },
  };
  expect(readAlerts({ alerts: writeAlerts(patient) })).toEqual(patient);
});
