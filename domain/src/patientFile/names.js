import { isTitle } from '../words.js';

const SUFFIX = /^(jr|jnr|sr|snr|[omc]be)\.?$/i;
const PARTICLE =
  /^(van|von|de|del|della|di|da|du|dos|la|le|ap|ni|ní|ó|st\.?)$/i;

function wordsOf(text) {
  const words = text.split(/[\s,]+/).filter(Boolean);
  return isTitle(words[0]) ? words.slice(1) : words;
}

export const namesTwoPeople = name => /\s(&|\+|and)\s/i.test(name);

/** "Mrs Anna van Dijk" or "van Dijk, Anna" as `{ firstName, lastName }`. */
export function splitName(name) {
  const [beforeComma, ...rest] = name.split(',');
  const afterComma = wordsOf(rest.join(' ')).join(' ');
  if (afterComma && !SUFFIX.test(afterComma)) {
    return { firstName: afterComma, lastName: wordsOf(beforeComma).join(' ') };
  }
  const words = wordsOf(`${beforeComma} ${afterComma}`);
  const particle = words.findIndex((word, at) => at > 0 && PARTICLE.test(word));
  const ending = SUFFIX.test(words[words.length - 1]) ? -2 : -1;
  const surnameAt = particle > 0 ? particle : ending;
  return {
    firstName: words.slice(0, surnameAt).join(' '),
    lastName: words.slice(surnameAt).join(' '),
  };
}
