// The reads that the diary's queries and actions share.
import { localDay, MINUTE_MS, toInstant } from '@footround/domain/days';
import { findClash, holdsSlot } from '@footround/domain/diary/clashes';
import { visitAddress, visitDistrict } from '@footround/domain/diary/places';
import { instantAt, overlap, visitSpan } from '@footround/domain/diary/times';
import { VISIT_MINUTES } from '@footround/domain/records/diary';
import { RuleError } from '@footround/domain/RuleError';

export const startOfToday = db => instantAt(localDay(db.now()), '00:00');

export async function storedVisit(db, id) {
  const visit = await db.get('appointment', id);
  if (!visit) {
    throw new RuleError('missing', 'This visit is no longer on this phone.');
  }
  return visit;
}

/** The visits of any status that overlap a span, in time order. */
export async function visitsDuring(db, span) {
  const visits = await db.records(
    'SELECT data FROM appointments WHERE start > ? AND start < ? ORDER BY start',
    [toInstant(span.from - VISIT_MINUTES.max * MINUTE_MS), toInstant(span.to)],
  );
  return visits.filter(visit => overlap(visitSpan(visit), span));
}

export const timeOffIn = (db, { from, to }) =>
  db.records('SELECT data FROM timeOffs WHERE "end" > ? AND start < ?', [
    toInstant(from),
    toInstant(to),
  ]);

/** The later booked visits of a visit's series, in time order. */
export const visitsFollowing = (db, visit) =>
  db.records(
    `SELECT data FROM appointments
     WHERE patientId = ? AND start > ? AND seriesId = ? AND status = 'booked'
     ORDER BY start`,
    [visit.patientId, visit.start, visit.seriesId],
  );

export const placeOf = (visit, patient) => ({
  address: visitAddress(visit, patient),
  district: visitDistrict(visit, patient),
});

/**
 * Visits as they are shown: each with its `patient`, `address`, `district`, and
 * the `clash` that it has with one of `neighbours`, if two phones made one.
 */
export async function describeVisits(db, visits, neighbours = visits) {
  const ids = new Set(visits.map(visit => visit.patientId));
  const patients = await db.byId('patient', [...ids]);
  const holding = neighbours.filter(holdsSlot);
  return visits
    .filter(visit => patients[visit.patientId])
    .map(visit => ({
      ...visit,
      ...placeOf(visit, patients[visit.patientId]),
      patient: patients[visit.patientId],
      clash: holdsSlot(visit) ? findClash(visit, holding) : null,
    }));
}

/** What the rules for slots and warnings need to know about a span. */
export async function diaryDuring(db, span) {
  const { workingHours, travelMin } = await db.practice();
  return {
    visits: await describeVisits(db, await visitsDuring(db, span), []),
    timeOff: await timeOffIn(db, span),
    workingHours,
    travelMin,
  };
}
