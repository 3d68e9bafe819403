// One patient as a row of a spreadsheet, and back.
import { z } from 'zod';
import { FOOT_RISKS } from '../patients/alerts.js';
import { patientInput } from '../patients/input.js';
import { formatPhone, isMobile } from '../patients/phones.js';
import { fold } from '../patients/search.js';
import { patient as record } from '../records/patient.js';
import { joinAddress, placeInAddress, withPostcodeApart } from './address.js';
import { readAlerts, writeAlerts } from './alerts.js';
import { NO, NOTHING, YES } from './cells.js';
import { EXPORTED_FIELDS, HEADINGS } from './columns.js';
import { doubtsAbout, damageTo } from './doubts.js';
import { splitName } from './names.js';

const QUOTED_CHARS = 40;
// Kept as typed, since "N/A" in one of these is an answer.
const FREE_TEXT = [
  'accessNotes',
  'gpName',
  'medicalHistory',
  'medication',
  'carerName',
];
const NO_CONTACT = /^(none|na|null|unknown|no (e-?mail|phone))$/i;

/** A patient's cells, under the headings of EXPORTED_FIELDS. */
export function writeRow(patient) {
  const cells = {
    ...patient,
    phone: formatPhone(patient.phone),
    carerPhone: formatPhone(patient.carerPhone),
    alerts: writeAlerts(patient),
  };
  const inWords = flag => (flag ? 'Yes' : 'No');
  return EXPORTED_FIELDS.map(name => cells[name]).map(cell =>
    typeof cell === 'boolean' ? inWords(cell) : cell,
  );
}

const yesOrNo = z
  .string()
  .refine(typed => YES.test(typed) || NO.test(typed), 'Answer Yes or No')
  .transform(typed => YES.test(typed))
  .default(false);

const riskNamed = typed =>
  typed &&
  (FOOT_RISKS.find(risk => fold(risk.label) === fold(typed))?.value ??
    fold(typed));

/** The rule for each field of a row: the form's, or else the record's. */
function rowRules(today) {
  const { archived, footRisk, recallWeeks, ...stored } = record.shape;
  return {
    ...stored,
    ...patientInput(today).shape,
    footRisk: z.preprocess(riskNamed, footRisk),
    recallWeeks: z.preprocess(typed => typed && Number(typed), recallWeeks),
    carerGetsMessages: yesOrNo,
    carerGetsInvoices: yesOrNo,
    consentTreatment: yesOrNo,
    consentMessaging: yesOrNo,
  };
}

const contacts = values => values.filter(value => !NO_CONTACT.test(value));

function bestPhone(values) {
  const phones = contacts(values);
  return (phones.length > 1 && phones.find(isMobile)) || phones[0];
}

const COMBINE = {
  address: joinAddress,
  phone: bestPhone,
  carerPhone: bestPhone,
  email: values => contacts(values)[0],
  carerEmail: values => contacts(values)[0],
  gpName: values => values.join(', '),
  accessNotes: values => values.join('\n'),
  alerts: values => values.join('\n'),
  medicalHistory: values => values.join('\n'),
  medication: values => values.join('\n'),
};

/** A row's text by field, and the fields whose columns disagree. */
function gather(columns, cells) {
  const found = {};
  for (const { field: name, index } of columns) {
    const cell = cells[index];
    if (cell && (FREE_TEXT.includes(name) || !NOTHING.test(cell))) {
      (found[name] ??= new Set()).add(cell);
    }
  }
  const typed = {};
  const clashes = {};
  for (const [name, [...values]] of Object.entries(found)) {
    typed[name] = COMBINE[name] ? COMBINE[name](values) : values[0];
    if (!COMBINE[name] && values.length > 1) {
      clashes[name] = 'Two columns give this, and they differ. Keep one';
    }
  }
  return { typed, clashes };
}

function describe(name, typed, cause) {
  const heading = HEADINGS[name] ?? HEADINGS.alerts;
  if (typeof typed !== 'string' || !typed) {
    return `${heading}: ${cause}`;
  }
  const cut = typed.length > QUOTED_CHARS ? '…' : '';
  return `${heading} “${typed.slice(0, QUOTED_CHARS)}${cut}”: ${cause}`;
}

function readRow(cells, { columns, rules, whenBlank, monthFirst }) {
  const { typed: given, clashes } = gather(columns, cells);
  const typed = {
    ...(given.name && splitName(given.name)),
    ...given,
    ...withPostcodeApart(given),
    ...readAlerts(given),
  };
  const doubts = { ...doubtsAbout(typed, { monthFirst }), ...clashes };

  const patient = {};
  const problems = clashes.name ? [describe('name', null, clashes.name)] : [];
  for (const name in rules) {
    const { data, error } =
      name in typed ? rules[name].safeParse(typed[name]) : whenBlank[name];
    const cause =
      doubts[name] ?? damageTo(typed[name]) ?? error?.issues[0].message;
    if (cause) {
      problems.push(describe(name, typed[name], cause));
    } else if (data !== null) {
      patient[name] = data;
    }
  }
  return { patient, problems };
}

/**
 * Gives a function from a row's cells to its `patient`, as far as that can be
 * read, and its `problems` in words.
 */
export function rowReader(allColumns, { today, monthFirst }) {
  const place = ({ field, header }) =>
    field === 'address' ? placeInAddress(header) : 0;
  const columns = allColumns
    .map((column, index) => ({ ...column, index }))
    .filter(column => column.field)
    .sort((a, b) => place(a) - place(b) || a.index - b.index);
  const rules = rowRules(today);
  const whenBlank = Object.fromEntries(
    Object.entries(rules).map(([name, rule]) => [
      name,
      rule.safeParse(undefined),
    ]),
  );
  return cells => readRow(cells, { columns, rules, whenBlank, monthFirst });
}
