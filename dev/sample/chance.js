import { parse, v5 as nameUuid, v7 as orderedUuid } from 'uuid';

const MODULUS = 2 ** 31 - 1;

/** Choices and ids that one seed always repeats (Park and Miller's generator). */
export function createChance(seed) {
  const space = nameUuid(`footround:${seed}`, nameUuid.URL);
  let state = parseInt(space.slice(0, 7), 16) + 1;
  let ids = 0;

  function fraction() {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  }
  const between = (least, most) =>
    least + Math.floor(fraction() * (most - least + 1));

  return {
    between,
    happens: probability => fraction() < probability,
    pick: list => list[between(0, list.length - 1)],
    // In the order that they are made, as the app's are.
    id: () =>
      orderedUuid({
        msecs: ids,
        random: parse(nameUuid(String(ids++), space)),
      }),
  };
}
