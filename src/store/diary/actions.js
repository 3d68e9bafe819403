import { MINUTE_MS, toInstant } from '@footround/domain/days';
import { assertNoClash } from '@footround/domain/diary/clashes';
import {
  assertConsentToTreat,
  statusAfter,
} from '@footround/domain/diary/moves';
import { visitAddress } from '@footround/domain/diary/places';
import { reasonAfter } from '@footround/domain/diary/reasons';
import { visitSpan } from '@footround/domain/diary/times';
import { RuleError } from '@footround/domain/RuleError';
import { storedVisit, visitsDuring, visitsFollowing } from './reads.js';

// Checked after the write, so that visits saved together are checked against
// each other too. A clash rolls the whole action back.
async function assertSlotsFree(tx, visits) {
  for (const visit of visits) {
    assertNoClash(visit, await visitsDuring(tx, visitSpan(visit)));
  }
}

/** Books a visit at each of `starts`, or none if any would clash. */
export async function bookVisits(tx, { patientId, starts, ...details }) {
  const patient = await tx.get('patient', patientId);
  if (!patient || patient.archived) {
    throw new RuleError('missing', 'This patient has been deleted.');
  }
  const shared = {
    patientId,
    durationMin: details.durationMin ?? (await tx.practice()).defaultVisitMin,
    address: visitAddress(details, patient),
    status: 'booked',
    seriesId: starts.length > 1 ? tx.newId() : null,
  };
  const visits = await tx.saveAll(
    'appointment',
    starts.map((start, index) => ({
      ...shared,
      start,
      reason: index ? reasonAfter(details) : details.reason,
    })),
  );
  await assertSlotsFree(tx, visits);
  return visits;
}

/** Books `{ patientId, start, durationMin?, address?, reason? }`. */
export async function bookVisit(tx, { start, ...details }) {
  const [visit] = await bookVisits(tx, { ...details, starts: [start] });
  return visit;
}

/** Changes each `{ id, start?, durationMin?, address?, reason? }`, or none. */
export async function moveVisits(tx, changes, move = 'edit') {
  const visits = [];
  const retimed = [];
  for (const { id, start, durationMin, address, reason } of changes) {
    const before = await storedVisit(tx, id);
    const status = statusAfter(before, move);
    const fields = { id, start, durationMin, address, reason, status };
    const visit = await tx.save('appointment', fields);
    visits.push(visit);
    if (
      visit.start !== before.start ||
      visit.durationMin !== before.durationMin
    ) {
      retimed.push(visit);
    }
  }
  await assertSlotsFree(tx, retimed);
  return visits;
}

export const moveVisit = async (tx, change, move) =>
  (await moveVisits(tx, [change], move))[0];

/** Cancels a visit, and with `following` the rest of its series. */
export async function cancelVisit(tx, { id, reason, following }) {
  const first = await storedVisit(tx, id);
  const later = following ? await visitsFollowing(tx, first) : [];
  return tx.saveAll(
    'appointment',
    [first, ...later].map(visit => ({
      id: visit.id,
      status: statusAfter(visit, 'cancel'),
      cancelReason: reason,
    })),
  );
}

export async function startVisit(tx, id) {
  const visit = await storedVisit(tx, id);
  const status = statusAfter(visit, 'start');
  assertConsentToTreat(await tx.get('patient', visit.patientId));
  return tx.save('appointment', { id, status });
}

/** For a visit started on another day than its own, so that the note bears the true date. */
export function moveVisitToNow(tx, id) {
  const start = toInstant(tx.now() - (tx.now() % MINUTE_MS));
  return moveVisit(tx, { id, start }, 'moveToNow');
}

export async function startVisitEarly(tx, id) {
  await startVisit(tx, id);
  return moveVisitToNow(tx, id);
}

export async function markNoShow(tx, id) {
  const status = statusAfter(await storedVisit(tx, id), 'noShow');
  return tx.save('appointment', { id, status });
}

/** Undoes a start, with its draft note, or a no-show, if the slot is still free. */
export async function backToBooked(tx, id) {
  const visit = await storedVisit(tx, id);
  const status = statusAfter(visit, 'backToBooked');
  await assertSlotsFree(tx, [visit]);
  if (visit.status === 'in_progress' && visit.noteId) {
    await tx.remove('note', id);
  }
  return tx.save('appointment', { id, status });
}

export const saveTimeOff = (tx, fields) => tx.save('timeOff', fields);

export const removeTimeOff = (tx, id) => tx.remove('timeOff', id);
