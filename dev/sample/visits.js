import { dateAt, DAY_MS, MINUTE_MS, toInstant } from '@footround/domain/days';
import { fullAddress } from '@footround/domain/patients/address';
import { billingOf } from './billing.js';
import { VISIT_MIN } from './calendar.js';
import { messageTo } from './messages.js';
import { draftNote, lockedNote } from './notes.js';

// Any other outcome is that of a completed visit.
const STATUSES = {
  toCome: 'booked',
  neverStarted: 'booked',
  noteUnlocked: 'in_progress',
  cancelled: 'cancelled',
  noShow: 'no_show',
};

const CANCEL_REASONS = ['Patient unwell', 'In hospital', 'Away with family'];

function treatmentCodes({ patient, complaint, first }, chance) {
  if (first) {
    return ['NEW'];
  }
  const checked = patient.alerts.includes('diabetes') && chance.happens(0.25);
  return [...complaint.treatments, ...(checked ? ['DFC'] : [])];
}

function* recommendationOf({ id, patient, complaint, end, offset }, story) {
  const { chance, write, catalogue } = story;
  const treatment = catalogue[complaint.treatments.at(-1)];
  const statuses =
    offset < -20 ? ['done', 'done', 'declined'] : ['suggested', 'accepted'];
  const recommendation = {
    id: chance.id(),
    patientId: patient.id,
    appointmentId: id,
    treatmentId: treatment.id,
    title: treatment.name,
    site: complaint.site,
    frequencyWeeks: patient.recallWeeks,
    advice: treatment.advice,
    product: complaint.product ?? null,
    status: chance.pick(statuses),
    createdAt: toInstant(end),
  };
  const shared = [
    ...messageTo(patient, story, {
      at: end,
      template: 'recommendation',
      recommendationId: recommendation.id,
      facts: { recommendation },
    }),
  ];
  yield write('recommendation', end, {
    ...recommendation,
    sharedAt: shared.length ? toInstant(end) : null,
  });
  yield* shared;
}

/** A booking's appointment, and every record that its outcome leaves. */
export function* visitOf(booking, story) {
  const { chance, write, catalogue, clockTime } = story;
  const { patient, complaint, day, start, offset, outcome, first } = booking;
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
    address: fullAddress(patient),
    reason: first ? 'First visit' : complaint.reason,
    status,
    cancelReason: status === 'cancelled' ? chance.pick(CANCEL_REASONS) : null,
  });
  if (offset === 0 || (offset < 0 && chance.happens(0.7))) {
    yield* messageTo(patient, story, {
      at: start - DAY_MS,
      template: 'reminder',
      appointmentId: visit.id,
      visitAt: toInstant(start),
      // The wording reads this computer's clock, which may be in another zone.
      facts: { appointment: { start: dateAt(day, clockTime(start)) } },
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
