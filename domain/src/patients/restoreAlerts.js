import { alertsOf, containsDetail } from './alerts.js';

function mergeDetails(kept = '', lost) {
  if (containsDetail(kept, lost)) {
    return kept;
  }
  return containsDetail(lost, kept) ? lost : `${kept}; ${lost}`;
}

/** A patient's alerts with those that a conflict dropped, losing neither's detail. */
export function restoreAlerts(patient, lost) {
  const details = new Map();
  for (const { alert, detail } of [...alertsOf(patient), ...alertsOf(lost)]) {
    details.set(alert, mergeDetails(details.get(alert), detail));
  }
  return {
    alerts: [...details.keys()],
    alertDetails: Object.fromEntries(
      [...details].filter(([, detail]) => detail),
    ),
  };
}
