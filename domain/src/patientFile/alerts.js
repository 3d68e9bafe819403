// A patient's alerts as the text of a cell, and back.
import { ALERT_LABELS, alertsOf } from '../patients/alerts.js';
import { fold } from '../patients/search.js';
import { NO, YES } from './cells.js';

const KNOWN = new Map([
  ...[...ALERT_LABELS].map(([alert, label]) => [fold(label), alert]),
  ['diabetic', 'diabetes'],
  ['anticoagulant', 'anticoagulants'],
  ['allergy', 'allergies'],
  ['circulation', 'circulation'],
  ['poorcirculation', 'circulation'],
]);

// A new line, or a known alert that follows another's detail on the same one.
const NEXT_ALERT =
  /\n|[;,](?= ?(?:diabetes|diabetic|anticoagulants?|allergy|allergies|circulation(?: issues)?)(?:[:;,]|$))/im;

// "No known allergies" says that there are none, and "No latex" does not.
const NONE_KNOWN = /^(no|none|nil)( known)?( (drug )?allergies| alerts)?\.?$/i;

const saysNone = text => NO.test(text) || NONE_KNOWN.test(text);

const oneLine = text => text.split(/[\r\n]+/).join(' ');

/** A line for each alert: "Diabetes", "Allergies: latex". */
export const writeAlerts = patient =>
  alertsOf(patient)
    .map(({ label, detail }) => oneLine(detail ? `${label}: ${detail}` : label))
    .join('\n');

// All that follows a colon is the detail of the alert just before it.
function alertsOnLine(line) {
  const [listed, ...detail] = line.split(':');
  const labels = listed.split(/[;,]/).map(label => label.trim());
  return labels.map((label, at) => [
    KNOWN.get(fold(label)) ?? label,
    at === labels.length - 1 ? detail.join(':').trim() : '',
  ]);
}

/** From the Alerts cell, and from cells such as Diabetes that hold just one. */
export function readAlerts(cells) {
  const listed = (cells.alerts ?? '').split(NEXT_ALERT).flatMap(alertsOnLine);
  const single = [...ALERT_LABELS.keys()]
    .filter(alert => cells[alert] && !saysNone(cells[alert]))
    .map(alert => [alert, YES.test(cells[alert]) ? '' : cells[alert]]);
  const found = [...listed, ...single].filter(
    ([alert]) => alert && !saysNone(alert),
  );
  return {
    alerts: [...new Set(found.map(([alert]) => alert))],
    alertDetails: Object.fromEntries(found.filter(([, detail]) => detail)),
  };
}
