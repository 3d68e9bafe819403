// The columns of a patient list: those that Footround writes, and the headings
// under which other people keep the same things.
import { fold } from '../patients/search.js';

const PHONE = '(tele)?phone|tel|mob(ile)?(phone|tel)?|cell(phone)?|landline';
const NUMBER = '(numbers?|num|no)?';
const CARER = '(carer|nextofkin|nok)s?';

/** What Footround writes, in order, as `[field, heading, other headings]`. */
const OWN = [
  ['firstName', 'First name', '(first|fore|given|christian|f)names?|first'],
  ['lastName', 'Last name', '(last|sur|family|second|l)name|last'],
  ['dob', 'Date of birth', 'dob|dofb|birth(date|day)|born|dateborn'],
  [
    'phone',
    'Phone',
    `(home|main|primary|contact|daytime)?(${PHONE})${NUMBER}(home|mobile|\\d)?|contact(number|no)`,
  ],
  ['email', 'E-mail', '(contact|home)?e?mail(address)?'],
  [
    'address',
    'Address',
    '(home|street|postal|full)?addr(ess)?(line)?\\d?|line\\d|street(name|\\d)?|road|flat|house(name|number|no|or)*|village|locality|(post)?town|city|town(or)?city|citytown|county',
  ],
  ['postcode', 'Postcode', '(home|address)?post(al)?code|pcode|zip(code)?'],
  ['accessNotes', 'Access notes', 'access'],
  ['gpName', 'GP', '(gp|doctor)s?(name)?|gp(surgery|practice)'],
  ['alerts', 'Alerts', '(medical)?alerts?'],
  ['alertsAskedAt', 'Alerts asked at'],
  ['medicalHistory', 'Medical history', '(medical)?conditions|pmh'],
  ['medication', 'Medication', '(current)?medications?|medicines|meds'],
  ['historyReviewedAt', 'History reviewed at'],
  ['footRisk', 'Foot risk'],
  ['recallWeeks', 'Recall weeks'],
  ['carerName', 'Carer', `${CARER}(name)?`],
  ['carerPhone', 'Carer phone', `${CARER}(${PHONE})${NUMBER}`],
  ['carerEmail', 'Carer e-mail', `${CARER}email(address)?`],
  ['carerGetsMessages', 'Carer gets messages'],
  ['carerGetsInvoices', 'Carer gets invoices'],
  // Only these headings: another list's "Consent" may be to anything.
  ['consentTreatment', 'Recorded treatment consent'],
  ['consentTreatmentAt', 'Recorded treatment consent at'],
  ['consentTreatmentBy', 'Recorded treatment consent by'],
  ['consentMessaging', 'Recorded messaging consent'],
  ['consentMessagingAt', 'Recorded messaging consent at'],
  ['consentMessagingBy', 'Recorded messaging consent by'],
];

const OTHERS = [
  ['name', 'Full name', '(full)?name|patient|client|customer'],
  ['diabetes', 'Diabetes', 'diabetic'],
  ['anticoagulants', 'Anticoagulants', 'anticoagulant|bloodthinners?'],
  ['allergies', 'Allergies', 'allergy|knownallergies'],
];

const ALL = [...OWN, ...OTHERS];

export const EXPORTED_FIELDS = OWN.map(([field]) => field);

export const HEADINGS = Object.fromEntries(ALL);

const PATTERNS = ALL.map(([field, heading, others = fold(heading)]) => [
  field,
  new RegExp(
    `^((patient|client|customer|child|pt)s?)?(${fold(heading)}|${others})$`,
  ),
]);

const LONGEST_HEADING = 80;
// "(dd/mm/yyyy)" and "(optional)" change nothing, but "(carer)" does.
const HINT = /[([]\s*(dd|mm|yy|optional|required|if |uk\b|main\b)[^)\]]*[)\]]/i;

/** The field that a column with this heading holds, or null. */
export function fieldUnder(heading) {
  if (!heading || heading.length > LONGEST_HEADING) {
    return null;
  }
  const folded = fold(heading.replace(HINT, ''));
  return PATTERNS.find(([, pattern]) => pattern.test(folded))?.[0] ?? null;
}

/** A header row as `{ header, field }` for each column. */
export function readHeader(cells) {
  const fields = cells.map(fieldUnder);
  // Beside "Surname" and with no "First name", "Name" is the first name.
  const nameIsFirst =
    fields.includes('lastName') && !fields.includes('firstName');
  return cells.map((header, index) => ({
    header,
    field:
      fields[index] === 'name' && nameIsFirst && !/full/i.test(header)
        ? 'firstName'
        : fields[index],
  }));
}
