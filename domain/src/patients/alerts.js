/** The alerts that are asked about, by the value kept in a patient's `alerts`. */
export const ALERT_LABELS = new Map([
  ['diabetes', 'Diabetes'],
  ['anticoagulants', 'Anticoagulants'],
  ['allergies', 'Allergies'],
  ['circulation', 'Circulation issues'],
  ['other', 'Other'],
]);

export const FOOT_RISKS = [
  { value: 'low', label: 'Low', summary: 'Low foot risk' },
  { value: 'moderate', label: 'Moderate', summary: 'Moderate foot risk' },
  { value: 'high', label: 'High', summary: 'High foot risk' },
  { value: 'active', label: 'Active problem', summary: 'Active foot problem' },
];

/** The entry of FOOT_RISKS for a patient, or for a locked note, if one is set. */
export const footRiskOf = ({ footRisk }) =>
  FOOT_RISKS.find(({ value }) => value === footRisk);

/** Any other text in `alerts` is its own label. */
export const alertLabel = alert => ALERT_LABELS.get(alert) ?? alert;

/** A patient's alerts as `{ alert, label, detail }`. */
export function alertsOf({ alerts, alertDetails }) {
  const details = new Map(Object.entries(alertDetails));
  return [...new Set(alerts)].map(alert => ({
    alert,
    label: alertLabel(alert),
    detail: details.get(alert) ?? '',
  }));
}

/** "Diabetes", "Allergies: latex" */
export function describeAlert({ alert, label, detail }) {
  if (!detail) {
    return label;
  }
  return alert === 'other' ? detail : `${label}: ${detail}`;
}

const padWords = text => ` ${text.replace(/[,;:.()/\n]/g, ' $& ')} `;

/** True if `text` contains `detail` as whole words: "peanuts" does not contain "nuts". */
export const containsDetail = (text, detail) =>
  detail === '' || padWords(text).includes(padWords(detail));

/** Until this is so, no alerts means "Not asked", never "None". */
export const alertsAsked = patient =>
  patient.alerts.length > 0 || Boolean(patient.alertsAskedAt);

/** An edit's alerts, plus any that reached the stored patient after those `seen`. */
export function withUnseenAlerts(edit, seen, stored) {
  const isUnseen = alert => !seen.includes(alert);
  const unseenDetails = Object.entries(stored.alertDetails).filter(([alert]) =>
    isUnseen(alert),
  );
  return {
    alerts: [...new Set([...edit.alerts, ...stored.alerts.filter(isUnseen)])],
    alertDetails: {
      ...Object.fromEntries(unseenDetails),
      ...edit.alertDetails,
    },
  };
}
