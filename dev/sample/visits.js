import { DAY_MS, MINUTE_MS, toInstant } from '@footround/domain/days';
import { PULSES, SENSATION } from '@footround/domain/notes/checklist';
import { eachFoot, withAllFelt } from '@footround/domain/notes/findings';
import { billingOf } from './billing.js';
import { VISIT_MIN } from './calendar.js';
import { messageTo } from './messages.js';
import { PRACTICE } from './practice.js';

// Any other outcome is that of a completed visit.
const STATUSES = {
  toCome: 'booked',
  neverStarted: 'booked',
  noteUnlocked: 'in_progress',
  cancelled: 'cancelled',
  noShow: 'no_show',
};

const CANCEL_REASONS = ['Patient unwell', 'In hospital', 'Away with family'];
const EVALUATIONS = ['Comfortable on standing.', 'Pain eased at once.', ''];

const FULL_CHECKS = ['NEW', 'DFC'];

// Dry skin comes and goes, so that a foot's history has change to show.
function findingsAt({ complaint, treatments, offset }) {
  const skin = [offset % 4 === 0 ? 'Dry' : 'Healthy'];
  const seen = eachFoot(side => ({ skin, ...complaint.findings[side] }));
  const full = treatments.some(({ code }) => FULL_CHECKS.includes(code));
  return (full ? [PULSES, SENSATION] : [PULSES]).reduce(withAllFelt, seen);
}

function treatmentCodes({ patient, complaint, first }, chance) {
  if (first) {
    return ['NEW'];
  }
  const checked = patient.alerts.includes('diabetes') && chance.happens(0.25);
  return [...complaint.treatments, ...(checked ? ['DFC'] : [])];
}

const draftNote = (
  { id, patient, complaint, treatments, offset },
  { chance },
) => ({
  id,
  appointmentId: id,
  patientId: patient.id,
  subjective: chance.pick(complaint.subjective),
  objective: complaint.objective,
  footFindings: findingsAt({ complaint, treatments, offset }),
  treatmentsDone: treatments.map(treatment => treatment.id),
  status: 'draft',
});

const lockedNote = (visit, story) => ({
  ...draftNote(visit, story),
  assessment: visit.complaint.assessment,
  plan: `${visit.complaint.plan} Review in ${visit.patient.recallWeeks} weeks.`,
  evaluation: story.chance.pick(EVALUATIONS),
  treatmentNames: visit.treatments.map(treatment => treatment.name),
  status: 'locked',
  lockedAt: toInstant(visit.end),
  signedBy: PRACTICE.displayName,
  visitAt: toInstant(visit.start),
});

function* recommendationOf({ id, patient, complaint, end, offset }, story) {
  const { chance, write, catalogue } = story;
  const treatment = catalogue[complaint.treatments.at(-1)];
  const recommendationId = chance.id();
  const statuses =
    offset < -20 ? ['done', 'done', 'declined'] : ['suggested', 'accepted'];
  const shared = [
    ...messageTo(patient, story, {
      at: end,
      template: 'recommendation',
      recommendationId,
      text: `here is today’s advice. ${treatment.advice}`,
    }),
  ];
  yield write('recommendation', end, {
    id: recommendationId,
    patientId: patient.id,
    appointmentId: id,
    treatmentId: treatment.id,
    title: treatment.name,
    site: complaint.site,
    frequencyWeeks: patient.recallWeeks,
    advice: treatment.advice,
    status: chance.pick(statuses),
    createdAt: toInstant(end),
    sharedAt: shared.length ? toInstant(end) : null,
  });
  yield* shared;
}

/** A booking's appointment, and every record that its outcome leaves. */
export function* visitOf(booking, story) {
  const { chance, write, catalogue, clockTime } = story;
  const { patient, complaint, start, offset, outcome, first } = booking;
  const status = STATUSES[outcome] ?? 'completed';
  const visit = {
    ...booking,
    id: chance.id(),
    end: start + VISIT_MIN * MINUTE_MS,
    treatments: treatmentCodes(booking, chance).map(code => catalogue[code]),
  };

  yield write('appointment', start, {
    id: visit.id,
    patientId: patient.id,
    start: toInstant(start),
    durationMin: VISIT_MIN,
    address: `${patient.address}, ${patient.postcode}`,
    reason: first ? 'First visit' : complaint.reason,
    status,
    cancelReason: status === 'cancelled' ? chance.pick(CANCEL_REASONS) : null,
  });
  if (offset <= 0) {
    yield* messageTo(patient, story, {
      at: start - DAY_MS,
      template: 'reminder',
      appointmentId: visit.id,
      text: `a reminder of the foot care visit tomorrow at ${clockTime(start)}.`,
    });
  }
  if (status === 'in_progress') {
    yield write('note', visit.end, draftNote(visit, story));
  }
  if (status === 'completed') {
    yield write('note', visit.end, lockedNote(visit, story));
    if (chance.happens(0.1)) {
      yield* recommendationOf(visit, story);
    }
    if (outcome !== 'notInvoiced') {
      yield* billingOf(visit, story);
    }
  }
}
