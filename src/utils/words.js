/** "1 visit", "3 visits" */
export const countOf = (count, one, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

/** The parts that are present, as "10:00 · SY8". */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** The same text, kept on one line. */
export const unbroken = text => text.replace(/ /g, '\u00a0');

export function initialsOf(name) {
  const [first, ...rest] = name.trim().split(/\s+/);
  return [first, ...rest.slice(-1)]
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
