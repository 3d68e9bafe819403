// Putting ready-made wording into a section, and taking it out again.
import { SECTIONS } from './sections.js';

const endsSentence = text => /[.!?]/.test(text.slice(-1));

// Only as whole sentences or lines: "pain today." is not in "No pain today."
function positionOf(text, phrase) {
  let at = phrase ? text.indexOf(phrase) : -1;
  while (at >= 0) {
    const next = text[at + phrase.length] ?? '\n';
    const opens = /(^|\n|[.!?] )$/.test(text.slice(Math.max(at - 2, 0), at));
    if (opens && (next === '\n' || (next === ' ' && endsSentence(phrase)))) {
      break;
    }
    at = text.indexOf(phrase, at + 1);
  }
  return at;
}

export const hasPhrase = (text, phrase) => positionOf(text, phrase) >= 0;

/** Adds wording after what is there, unless it is there already. */
export function withPhrase(text, wording) {
  const phrase = wording.trim();
  if (!phrase || hasPhrase(text, phrase)) {
    return text;
  }
  const before = text.trimEnd();
  // Lists and prompts keep to lines of their own.
  const runsOn = endsSentence(before) && !/\n|:$/.test(before + phrase);
  return before ? before + (runsOn ? ' ' : '\n') + phrase : phrase;
}

function withoutPhrase(text, phrase) {
  const at = positionOf(text, phrase);
  if (at < 0) {
    return text;
  }
  const [before, after] = [text.slice(0, at), text.slice(at + phrase.length)];
  return before.endsWith(' ')
    ? before.slice(0, -1) + after
    : (before + after.slice(1)).trimEnd();
}

export const togglePhrase = (text, phrase) =>
  hasPhrase(text, phrase)
    ? withoutPhrase(text, phrase)
    : withPhrase(text, phrase);

/** A draft's sections with a template's, or any others, added to them. */
export const withWording = (draft, sections) =>
  Object.fromEntries(
    SECTIONS.map(({ key }) => [
      key,
      withPhrase(draft[key], sections[key] ?? ''),
    ]),
  );
