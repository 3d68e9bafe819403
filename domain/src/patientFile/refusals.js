import { LIMITS } from '../limits.js';
import { RuleError } from '../RuleError.js';

/** The one problem of a row whose patient the practice has already. */
export const ALREADY_LISTED = 'Already in your patients';

const tooMuch = (code, what) =>
  new RuleError(code, `This file ${what}. Split it, and import each part.`);

export const tooLarge = () =>
  tooMuch('too_large', `is over ${LIMITS.importBytes / 2 ** 20} MB`);

export const tooManyRows = () =>
  tooMuch('too_many_rows', `has over ${LIMITS.importRows / 1000},000 rows`);
