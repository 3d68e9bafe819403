// These fit the domain's rules to what a form field holds.
import { LIMITS } from '@footround/domain/limits';
import { plainMoney } from '@footround/domain/money';
import { z } from 'zod';

export { blankAsNull } from '@footround/domain/fields';

/** A money field's minor units, with its limits worded as amounts. */
export const moneyInput = ({ min = 0, max = LIMITS.unitMinor } = {}) =>
  z
    .number('Enter an amount such as 38.50')
    .min(min, `Enter ${plainMoney(min)} or more`)
    .max(max, `Enter ${plainMoney(max)} or less`);
