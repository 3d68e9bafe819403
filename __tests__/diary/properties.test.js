import { MINUTE_MS, toInstant } from '@footround/domain/days';
import { RuleError } from '@footround/domain/RuleError';
import fc from 'fast-check';
import * as diary from '../../src/store/diary/actions.js';
import { lockNote } from '../../src/store/notes/actions.js';
import { aNote } from '../../test/builders.js';
import { storeScene } from '../../test/storeScene.js';

// A few crowded hours around midnight, so that most steps meet another visit.
const quarterHour = count =>
  Date.parse('2027-03-16T21:00:00Z') + count * 15 * MINUTE_MS;

const start = fc.nat(24).map(quarterHour).map(toInstant);

async function writeNote(tx, visit) {
  if (visit.status !== 'in_progress') {
    throw new RuleError('not_started', 'The editor opens only once started');
  }
  await tx.save('note', aNote(visit));
}

const STEPS = {
  book: (tx, { patientId }, step) =>
    diary.bookVisits(tx, { ...step, patientId }),
  move: (tx, { id }, { starts, durationMin }) =>
    diary.moveVisit(tx, { id, start: starts[0], durationMin }),
  lengthen: (tx, { id }, { durationMin }) =>
    diary.moveVisit(tx, { id, durationMin }),
  moveSeveral: (tx, _visit, { starts }, visits) =>
    diary.moveVisits(
      tx,
      visits
        .filter(visit => visit.status === 'booked')
        .slice(0, starts.length)
        .map(({ id }, index) => ({ id, start: starts[index] })),
    ),
  cancel: (tx, { id }, { following }) =>
    diary.cancelVisit(tx, { id, reason: 'Unwell', following }),
  start: (tx, { id }) => diary.startVisit(tx, id),
  startEarly: (tx, { id }) => diary.startVisitEarly(tx, id),
  noShow: (tx, { id }) => diary.markNoShow(tx, id),
  backToBooked: (tx, { id }) => diary.backToBooked(tx, id),
  write: writeNote,
  async lock(tx, visit) {
    await writeNote(tx, visit);
    await lockNote(tx, visit.id);
  },
};

const steps = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(STEPS)),
    target: fc.nat(50),
    starts: fc.array(start, { minLength: 1, maxLength: 2 }),
    durationMin: fc.constantFrom(15, 30, 45, 90, 600),
    following: fc.boolean(),
  }),
  { minLength: 30, maxLength: 50 },
);

function overlapsAmong(visits) {
  const held = visits.filter(({ status }) =>
    ['booked', 'in_progress'].includes(status),
  );
  const startsDuring = (a, b) => {
    const minutesIn = (Date.parse(a.start) - Date.parse(b.start)) / MINUTE_MS;
    return a !== b && minutesIn >= 0 && minutesIn < b.durationMin;
  };
  return held.filter(a => held.some(b => startsDuring(a, b)));
}

async function lockedRecords(scene) {
  const notes = await scene.all('note');
  return Promise.all(
    notes
      .filter(note => note.status === 'locked')
      .map(async note => [note, await scene.get('appointment', note.id)]),
  );
}

async function isAccepted(attempt) {
  try {
    await attempt;
    return true;
  } catch (error) {
    if (error instanceof RuleError) {
      return false;
    }
    throw error;
  }
}

test('no sequence of booking actions makes an overlap or changes a locked note', async () => {
  const accepted = new Set();

  async function play(sequence) {
    const scene = await storeScene({
      patient: { consentTreatment: true },
      now: quarterHour(8),
    });
    await scene.act(diary.bookVisit, {
      patientId: scene.patient.id,
      start: toInstant(quarterHour(11)),
    });

    for (const step of sequence) {
      const before = await scene.all('appointment');
      const locked = await lockedRecords(scene);
      const visit = before[step.target % before.length];
      const done = await isAccepted(
        scene.act(tx => STEPS[step.name](tx, visit, step, before)),
      );

      const after = await scene.all('appointment');
      expect(overlapsAmong(after)).toEqual([]);
      expect(await lockedRecords(scene)).toEqual(
        expect.arrayContaining(locked),
      );
      if (done) {
        accepted.add(step.name);
      } else {
        expect(after).toEqual(before);
      }
    }
    await scene.close();
  }

  await fc.assert(fc.asyncProperty(steps, play), {
    seed: 316,
    numRuns: 80,
    endOnFailure: true,
  });
  expect([...accepted].sort()).toEqual(Object.keys(STEPS).sort());
});
