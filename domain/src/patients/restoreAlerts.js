import { alertsOf } from './alerts.js';

function bothDetails(kept = '', lost) {
  if (kept.includes(lost)) {
    return kept;
  }
  return lost.includes(kept) ? lost : `${kept}; ${lost}`;
}

/** A patient's alerts with those that a conflict dropped, losing neither's detail. */
export function restoreAlerts(patient, lost) {
  const details = new Map();
  for (const { alert, detail } of [...alertsOf(patient), ...alertsOf(lost)]) {
    details.set(alert, bothDetails(details.get(alert), detail));
  }
  return {
    alerts: [...details.keys()],
    alertDetails: Object.fromEntries(
      [...details].filter(([, detail]) => detail),
    ),
  };
}
