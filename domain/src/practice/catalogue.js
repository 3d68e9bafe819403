import { RuleError } from '../RuleError.js';

const same = (a, b) =>
  Boolean(a) && a.trim().toLowerCase() === b.trim().toLowerCase();

/** Two treatments on offer with one name or code could not be told apart in a note. */
export function assertDistinct(treatment, offered) {
  const others = treatment.archived
    ? []
    : offered.filter(each => each.id !== treatment.id);
  for (const field of ['name', 'code']) {
    if (others.some(each => same(treatment[field], each[field]))) {
      throw new RuleError(
        'duplicate',
        `Another treatment already has this ${field}`,
        { field },
      );
    }
  }
}
