export class Killed extends Error {}

export const wasKilled = error =>
  error instanceof Killed || Boolean(error?.cause && wasKilled(error.cause));

/** Lets a set number of writes through, then kills each one until it is reset. */
export function createFuse() {
  let left = Infinity;
  return {
    set(writes = Infinity) {
      left = writes;
    },
    burn() {
      left -= 1;
      if (left < 0) {
        throw new Killed();
      }
    },
    get blown() {
      return left < 0;
    },
  };
}
