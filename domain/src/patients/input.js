// A patient's details as someone types them, in the form or in a spreadsheet.
import { z } from 'zod';
import * as field from '../fields.js';
import { LIMITS } from '../limits.js';
import { capitalised } from '../words.js';
import { readBirthDate } from './birthDate.js';
import { tidyPhone } from './phones.js';

const ifGiven = rule => field.blankAsNull(rule).prefault(null);
const textIfGiven = max => ifGiven(field.text(max));

const PHONE_PROMPT = 'Enter a full phone number such as 07700 900123';
export const phoneInput = z
  .string(PHONE_PROMPT)
  .max(LIMITS.name, PHONE_PROMPT)
  .transform(tidyPhone)
  .pipe(z.string(PHONE_PROMPT));

const nameInput = prompt =>
  field
    .requiredText(LIMITS.name, prompt)
    .transform(name => name.replace(/\s+/g, ' '));

const birthDateInput = today =>
  field
    .requiredText(LIMITS.name, 'Enter a date of birth')
    .transform((typed, context) => {
      const { dob, problem } = readBirthDate(typed, today);
      if (problem) {
        context.addIssue(problem);
      }
      return dob;
    });

/** Takes text, and gives a patient's fields tidied. `.shape` has each rule alone. */
export const patientInput = today =>
  z.object({
    firstName: nameInput('Enter a first name'),
    lastName: nameInput('Enter a last name'),
    dob: birthDateInput(today),
    phone: ifGiven(phoneInput),
    email: ifGiven(field.email),
    address: field.requiredText(LIMITS.address, 'Enter an address'),
    postcode: field.postcode,
    accessNotes: textIfGiven(LIMITS.shortText),
    gpName: textIfGiven(LIMITS.line),
    medicalHistory: textIfGiven(LIMITS.noteText),
    medication: textIfGiven(LIMITS.noteText),
    carerName: textIfGiven(LIMITS.line),
    carerPhone: ifGiven(phoneInput),
    carerEmail: ifGiven(field.email),
  });

/** For `superRefine`: a carer who gets things must have a name, and be reachable. */
export function checkCarer(patient, context) {
  const { carerGetsMessages, carerGetsInvoices } = patient;
  if ((carerGetsMessages || carerGetsInvoices) && !patient.carerName) {
    context.addIssue({
      path: ['carerName'],
      message: 'Enter who gets the messages or invoices',
    });
  }
  if (carerGetsMessages && !patient.carerPhone && !patient.carerEmail) {
    context.addIssue({
      path: ['carerPhone'],
      message: 'Enter a phone number or e-mail address for their messages',
    });
  }
}

/** The fields that a search which found nobody can fill in for a new patient. */
export function guessFields(searched) {
  const typed = searched.trim();
  if (!/\d/.test(typed)) {
    const [firstName, ...others] = typed.split(/\s+/).map(capitalised);
    return { firstName, lastName: others.join(' ') };
  }
  const postcode = field.tidyPostcode(typed);
  if (postcode) {
    return { postcode };
  }
  return tidyPhone(typed) ? { phone: typed } : {};
}
