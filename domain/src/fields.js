// Each input's rule, declared once for forms, the phone's store and the server.
import { toNormalised } from 'postcode';
import { z } from 'zod';
import { dayIn, toInstant } from './days.js';
import { LIMITS } from './limits.js';

export const text = max =>
  z.string('Enter this as text').max(max, `Use ${max} characters or fewer`);

export const requiredText = (max, prompt = 'Fill this in') =>
  z
    .string(prompt)
    .trim()
    .min(1, prompt)
    .max(max, `Use ${max} characters or fewer`);

export const wholeNumber = (min, max) => {
  const message = `Enter a whole number from ${min} to ${max}`;
  return z.int(message).min(min, message).max(max, message);
};

export const oneOf = values =>
  z.enum(values, `Choose one of ${values.join(', ')}`);

export const list = (item, max = LIMITS.listItems) =>
  z
    .array(z.unknown(), 'Give a list')
    .max(max, `Use ${max} items or fewer`)
    .pipe(z.array(item));

const countKeys = given =>
  given && typeof given === 'object' && !Array.isArray(given)
    ? Object.keys(given).length
    : 0;

/** An object used as a map. Like a list, it is counted before it is read. */
export const keyed = (key, value, max = LIMITS.listItems) =>
  z
    .custom(given => countKeys(given) <= max, `Use ${max} items or fewer`)
    .pipe(z.record(key, value, 'Give an object'));

/** May be left out or cleared; either way it is stored as null. */
export const optional = field => field.nullable().default(null);

/** May be left out or cleared; either way it takes the given value. */
export const withDefault = (field, value) =>
  z.preprocess(given => given ?? value, field).prefault(value);

/** An optional text input: trimmed, and null when it is left empty. */
export const blankAsNull = rule =>
  z.preprocess(
    typed =>
      typeof typed === 'string' ? typed.trim() || null : (typed ?? null),
    rule.nullable(),
  );

export const freeText = max => withDefault(text(max), '');

export const flag = withDefault(z.boolean('Answer true or false'), false);

export const recordId = z
  .string('Give an id')
  .regex(/^[A-Za-z0-9][\w:-]{0,99}$/, 'Give an id such as a UUID');

export const personName = requiredText(LIMITS.name, 'Enter a name');

export const day = z.iso.date('Give a real date as YYYY-MM-DD');

export const instant = z.iso
  .datetime({ offset: true, error: 'Give a time such as 2027-03-16T10:00:00Z' })
  .regex(/^(19|2\d)/, 'Give a time between the years 1900 and 2999')
  .transform(toInstant);

export const clockTime = z
  .string('Give a time such as 09:30')
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Give a time such as 09:30');

const EMAIL_PROMPT = 'Enter an e-mail address such as name@example.com';
export const email = z
  .string(EMAIL_PROMPT)
  .trim()
  .max(254, EMAIL_PROMPT)
  .pipe(z.email(EMAIL_PROMPT));

export const tidyPostcode = typed => toNormalised(typed.replace(/\s/g, ''));

const POSTCODE_PROMPT = 'Enter a UK postcode such as SW1A 1AA';
export const postcode = z
  .string(POSTCODE_PROMPT)
  .max(LIMITS.name, POSTCODE_PROMPT)
  .transform(tidyPostcode)
  .pipe(z.string(POSTCODE_PROMPT));

export const priceMinor = wholeNumber(0, LIMITS.unitMinor);

export const amountMinor = wholeNumber(0, LIMITS.amountMinor);

const RATE_PROMPT = 'Give a rate from 0% to 100%, to two decimal places';
export const rate = z
  .number(RATE_PROMPT)
  .min(0, RATE_PROMPT)
  .max(1, RATE_PROMPT)
  .refine(value => Number(value.toFixed(4)) === value, RATE_PROMPT);

function isTimeZone(name) {
  try {
    return Boolean(dayIn(name, 0));
  } catch {
    return false;
  }
}

export const timeZone = text(LIMITS.name).refine(
  isTimeZone,
  'Give a time zone such as Europe/London',
);

/** One line that names the field and the cause of a failed parse. */
export function describeProblem(error) {
  const [{ path, message }] = error.issues;
  return path.length ? `${path.join('.')}: ${message}` : message;
}
