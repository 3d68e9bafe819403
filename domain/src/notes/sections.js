export const SECTIONS = [
  { key: 'subjective', title: 'Subjective', required: true },
  { key: 'objective', title: 'Objective', required: true },
  { key: 'assessment', title: 'Assessment', required: true },
  { key: 'plan', title: 'Plan', required: true },
  { key: 'evaluation', title: 'Evaluation', required: false },
];

/** Whether text, a list or a set of findings holds anything at all. */
export function hasContent(value) {
  if (typeof value === 'string') {
    return value.trim() !== '';
  }
  return value === true || Object.values(value ?? {}).some(hasContent);
}

// A template's prompt, such as "Footwear:", says nothing until it is answered.
const ANSWERED_LINE = /[^:\s]\s*$|[.!?] [A-Z]/m;

export const isFilled = (note, key) =>
  ANSWERED_LINE.test(note[key] ?? '') ||
  (key === 'objective' && hasContent(note.footFindings));

/** The sections that must be filled in before the note can be locked. */
export const missingSections = note =>
  SECTIONS.filter(({ key, required }) => required && !isFilled(note, key));

// The next line is no answer if it is another prompt's.
const isUnanswered = (line, next = line) =>
  line.endsWith(':') && next.includes(':');

/** The prompts that have no answer beside or under them. */
export const unansweredPrompts = note =>
  SECTIONS.flatMap(({ key }) =>
    note[key]
      .split('\n')
      .map(line => line.trim())
      .filter(Boolean)
      .filter((line, at, lines) => isUnanswered(line, lines[at + 1]))
      .map(line => line.slice(0, -1)),
  );
