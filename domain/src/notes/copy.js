// Copy last visit. Each function gives the fields of the draft that change.
import { OBSERVATIONS, OTHER } from './checklist.js';
import { combineFeet, eachFoot } from './findings.js';
import { withPhrase } from './phrases.js';
import { hasContent } from './sections.js';
import { findTreatment } from './treatments.js';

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
  const offered = last.treatmentsDone
    .map(done => findTreatment(catalogue, done))
    .filter(treatment => treatment && !treatment.archived)
    .map(treatment => treatment.id);
  return {
    copiedFrom: { noteId: last.id, visitAt: last.visitAt },
    copiedFindings: hasContent(findings) ? findings : null,
    assessment: withPhrase(draft.assessment, last.assessment),
    plan: withPhrase(draft.plan, last.plan),
    treatmentsDone: [...new Set([...draft.treatmentsDone, ...offered])],
  };
}

export const confirmCopied = ({ footFindings, copiedFindings }) => ({
  footFindings: combineFeet(footFindings, copiedFindings),
  copiedFindings: null,
});
