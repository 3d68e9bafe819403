import { MINUTE_MS, toInstant } from '@footround/domain/days';
import { PULSES, SENSATION } from '@footround/domain/notes/checklist';
import {
  combineFeet,
  eachFoot,
  withAllFelt,
} from '@footround/domain/notes/findings';
import {
  blankNote,
  signNote,
  withAddendum,
} from '@footround/domain/notes/locking';
import { PRACTICE } from './practice.js';

const EVALUATIONS = ['Comfortable on standing.', 'Pain eased at once.', ''];

const ADDENDUM = {
  text: 'Also advised to replace worn slippers, which are a trip risk.',
};

// By foot risk, the results that are not normal.
const ABNORMAL = {
  moderate: { left: { sensation: ['1st toe apex: 10 g not felt'] }, right: {} },
  high: {
    left: {
      pulses: ['Dorsalis pedis: Weak', 'Posterior tibial: Not felt'],
      sensation: ['1st toe apex: 10 g not felt', '1st met head: 10 g not felt'],
    },
    right: { pulses: ['Posterior tibial: Weak'] },
  },
};

const FULL_CHECKS = ['NEW', 'DFC'];

function findingsAt({ patient, complaint, treatments, offset }) {
  // Dry skin comes and goes, so that a foot's history has change to show.
  const skin = [offset % 4 === 0 ? 'Dry' : 'Healthy'];
  const seen = eachFoot(side => ({ skin, ...complaint.findings[side] }));
  const abnormal = ABNORMAL[patient.footRisk];
  const full =
    abnormal || treatments.some(({ code }) => FULL_CHECKS.includes(code));
  const usual = (full ? [PULSES, SENSATION] : [PULSES]).reduce(
    withAllFelt,
    seen,
  );
  return abnormal ? combineFeet(abnormal, usual) : usual;
}

export const draftNote = (visit, { chance }) => ({
  ...blankNote({ id: visit.id, patientId: visit.patient.id }),
  subjective: visit.first
    ? visit.complaint.atFirst
    : chance.pick(visit.complaint.subjective),
  objective: visit.complaint.objective,
  footFindings: findingsAt(visit),
  treatmentsDone: visit.treatments.map(treatment => treatment.id),
});

export function lockedNote(visit, story) {
  const { patient, complaint, treatments, start, end, outcome } = visit;
  const written = {
    ...draftNote(visit, story),
    assessment: complaint.assessment,
    plan: `${complaint.plan} Review in ${patient.recallWeeks} weeks.`,
    evaluation: story.chance.pick(EVALUATIONS),
  };
  const note = signNote(written, {
    visit: { start: toInstant(start) },
    patient,
    practice: PRACTICE,
    catalogue: treatments,
    now: end,
  });
  return outcome === 'addendum'
    ? withAddendum(note, ADDENDUM, end + 10 * MINUTE_MS)
    : note;
}
