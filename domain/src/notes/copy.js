// Copy last visit. Each function gives the fields of the draft that change.
import { OBSERVATIONS, OTHER } from './checklist.js';
import { eachFoot, findingsOf, otherText, withFinding } from './findings.js';
import { withPhrase } from './phrases.js';
import { hasContent } from './sections.js';

// Pulses and sensation stay behind: they count only on the day they are tested.
const copiable = foot =>
  Object.fromEntries(
    [...OBSERVATIONS, OTHER]
      .map(({ key }) => [key, foot[key]])
      .filter(([, value]) => hasContent(value)),
  );

/** The findings wait in `copiedFindings`, outside the record, until confirmed. */
export function copyVisit(draft, last, catalogue) {
  const findings = eachFoot(side => copiable(last.footFindings[side]));
  const offered = last.treatmentsDone.filter(id =>
    catalogue.some(treatment => treatment.id === id && !treatment.archived),
  );
  return {
    copiedFrom: { noteId: last.id, visitAt: last.visitAt },
    copiedFindings: hasContent(findings) ? findings : null,
    assessment: withPhrase(draft.assessment, last.assessment),
    plan: withPhrase(draft.plan, last.plan),
    treatmentsDone: [...new Set([...draft.treatmentsDone, ...offered])],
  };
}

// Today's findings go on last, so they win where the two disagree.
function confirmFoot(today, copied) {
  let foot = { ...today, ...copiable(copied) };
  for (const check of OBSERVATIONS) {
    for (const finding of findingsOf(today, check)) {
      foot = withFinding(foot, check, finding);
    }
  }
  return { ...foot, other: withPhrase(otherText(today), otherText(copied)) };
}

export const confirmCopied = ({ footFindings, copiedFindings }) => ({
  footFindings: eachFoot(side =>
    confirmFoot(footFindings[side], copiedFindings?.[side] ?? {}),
  ),
  copiedFindings: null,
});
