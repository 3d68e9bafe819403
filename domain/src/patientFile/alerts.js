// Serializes a patient's alerts to a spreadsheet cell, and parses them back.
import { ALERT_LABELS, alertsOf } from '../patients/alerts.js';
import { fold } from '../patients/search.js';
import { NO, YES } from './cells.js';

const ALERTS_BY_LABEL = new Map([
  ...[...ALERT_LABELS].map(([alert, label]) => [fold(label), alert]),
  ['diabetic', 'diabetes'],
  ['anticoagulant', 'anticoagulants'],
  ['allergy', 'allergies'],
  ['circulation', 'circulation'],
  ['poorcirculation', 'circulation'],
]);

// Inside a detail, a comma or semicolon is a separator only before a known label.
const ALERT_SEPARATOR =
  /[;,](?= ?(?:diabetes|diabetic|anticoagulants?|allergy|allergies|circulation(?: issues)?)(?:[:;,]|$))/i;

// `Label: "detail"`, with inner quotes doubled as in CSV.
const QUOTED_LINE = /^([^:]*): ?"([^"]*(?:""[^"]*)*)"$/;

// Matches "No known allergies", but not "No latex".
const NONE_KNOWN = /^(no|none|nil)( known)?( (drug )?allergies| alerts)?\.?$/i;

const isNegativeAnswer = text => NO.test(text) || NONE_KNOWN.test(text);

const removeLineBreaks = text => text.split(/[\r\n]+/).join(' ');

function formatDetail(detail) {
  const text = removeLineBreaks(detail);
  const needsQuotes = ALERT_SEPARATOR.test(text) || text.startsWith('"');
  return needsQuotes ? `"${text.replace(/"/g, '""')}"` : text;
}

function formatAlert({ label, detail }) {
  const name = removeLineBreaks(label);
  return detail ? `${name}: ${formatDetail(detail)}` : name;
}

/** Returns one line per alert of `patient`: "Diabetes", "Allergies: latex". */
export const writeAlerts = patient =>
  alertsOf(patient).map(formatAlert).join('\n');

// `detail` belongs to the last label in `labelList`.
function parseLabels(labelList, detail) {
  const labels = labelList.split(/[;,]/).map(label => label.trim());
  return labels.map((label, index) => ({
    alert: ALERTS_BY_LABEL.get(fold(label)) ?? label,
    detail: index === labels.length - 1 ? detail.trim() : '',
  }));
}

function parseLine(line) {
  const quotedMatch = QUOTED_LINE.exec(line);
  if (quotedMatch) {
    const [, labelList, detail] = quotedMatch;
    return parseLabels(labelList, detail.replace(/""/g, '"'));
  }
  return line.split(ALERT_SEPARATOR).flatMap(segment => {
    const [labelList, ...detailParts] = segment.split(':');
    return parseLabels(labelList, detailParts.join(':'));
  });
}

/** Parses the columns that hold a single alert, such as Diabetes. */
const parseAlertColumns = cells =>
  [...ALERT_LABELS.keys()]
    .filter(alert => cells[alert] && !isNegativeAnswer(cells[alert]))
    .map(alert => ({
      alert,
      detail: YES.test(cells[alert]) ? '' : cells[alert],
    }));

/** Returns a Map from each alert in `entries` to the Set of its details. */
function groupDetailsByAlert(entries) {
  const detailsByAlert = new Map();
  for (const { alert, detail } of entries) {
    const details = detailsByAlert.get(alert) ?? new Set();
    if (detail) {
      details.add(detail);
    }
    detailsByAlert.set(alert, details);
  }
  return detailsByAlert;
}

/** Returns `{ alerts, alertDetails }`. A repeated alert keeps every detail. */
export function readAlerts(cells) {
  const entries = [
    ...(cells.alerts ?? '').split(/[\r\n]+/).flatMap(parseLine),
    ...parseAlertColumns(cells),
  ].filter(({ alert }) => alert && !isNegativeAnswer(alert));
  const detailsByAlert = groupDetailsByAlert(entries);
  return {
    alerts: [...detailsByAlert.keys()],
    alertDetails: Object.fromEntries(
      [...detailsByAlert]
        .filter(([, details]) => details.size > 0)
        .map(([alert, details]) => [alert, [...details].join('; ')]),
    ),
  };
}
