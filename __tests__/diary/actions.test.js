import { localClock, localDay } from '@footround/domain/days';
import { layOutDay } from '@footround/domain/diary/grid';
import { repeatStarts, shiftedStarts } from '@footround/domain/diary/repeats';
import { instantAt } from '@footround/domain/diary/times';
import {
  backToBooked,
  bookVisit,
  bookVisits,
  cancelVisit,
  markNoShow,
  moveVisit,
  moveVisits,
  startVisit,
  startVisitEarly,
} from '../../src/store/diary/actions.js';
import { nextVisitOffer } from '../../src/store/diary/slots.js';
import {
  diaryDays,
  visitById,
  visitsOnDay,
} from '../../src/store/diary/visits.js';
import { anAppointment, aNote } from '../../test/builders.js';
import { storeScene } from '../../test/storeScene.js';
import { inEachZone } from '../../test/timeZones.js';

const DAY = '2027-03-16';
let scene;
let patientId;

beforeEach(async () => {
  scene = await storeScene({
    patient: { consentTreatment: true },
    now: Date.parse('2027-03-01T12:00:30Z'),
  });
  patientId = scene.patient.id;
});
afterEach(() => scene.close());

const at = (clock, day = DAY) => instantAt(day, clock);
const when = ({ start }) => `${localDay(start)} ${localClock(start)}`;
const book = (start, durationMin) =>
  scene.act(bookVisit, { patientId, start, durationMin });
const bookFour = () =>
  scene.act(bookVisits, {
    patientId,
    starts: repeatStarts(at('10:00'), { weeks: 1, count: 4 }),
  });
const complete = visit =>
  scene.save('note', aNote(visit, { status: 'locked' }));
const stored = visit => scene.get('appointment', visit.id);
const statuses = async visits =>
  (await Promise.all(visits.map(stored))).map(visit => visit.status);

function moveTogether(visits, start) {
  const starts = shiftedStarts(visits, start);
  const changes = visits.map(({ id }, index) => ({ id, start: starts[index] }));
  return scene.act(moveVisits, changes);
}

inEachZone(() => {
  test('six weeks after 16 March at 10:00 is 27 April at 10:00', async () => {
    const { id: appointmentId } = await book(at('10:00'));
    const offer = await scene.read(nextVisitOffer, { appointmentId, weeks: 6 });
    await scene.act(bookVisit, offer);
    const visits = await scene.read(visitsOnDay, '2027-04-27');
    expect(visits.map(when)).toEqual(['2027-04-27 10:00']);
  });

  test('a visit may start as another ends, but not surround it', async () => {
    await book(at('10:00'));
    await book(at('10:45'));
    await expect(book(at('09:30'), 120)).rejects.toThrow(
      'Clashes with 10:00 visit',
    );
    expect(await scene.all('appointment')).toHaveLength(2);
  });

  test('a cancelled visit or a no-show frees its slot', async () => {
    const first = await book(at('10:00'));
    await scene.act(cancelVisit, { id: first.id, reason: 'Unwell' });
    const second = await book(at('10:00'));
    await scene.act(markNoShow, second.id);
    const third = await book(at('10:00'));
    expect(await statuses([first, second, third])).toEqual([
      'cancelled',
      'no_show',
      'booked',
    ]);
  });

  test('a moved visit does not clash with itself', async () => {
    const visit = await book(at('10:00'));
    await scene.act(moveVisit, { id: visit.id, start: at('10:15') });
    expect(when(await stored(visit))).toBe(`${DAY} 10:15`);
  });

  test('a clash is found across midnight', async () => {
    await book(at('23:30'), 60);
    await expect(book(at('00:15', '2027-03-17'))).rejects.toThrow(
      'Clashes with 23:30 visit',
    );
  });

  test('moving the third of four and the following leaves the completed two', async () => {
    const visits = await bookFour();
    await complete(visits[0]);
    await complete(visits[1]);
    const completed = await Promise.all(visits.slice(0, 2).map(stored));

    const third = await scene.read(visitById, visits[2].id);
    await moveTogether([third, ...third.following], at('14:00', '2027-03-31'));

    const after = await Promise.all(visits.map(stored));
    expect(after.slice(0, 2)).toEqual(completed);
    expect(after.slice(2).map(when)).toEqual([
      '2027-03-31 14:00',
      '2027-04-07 14:00',
    ]);
  });

  test.each(['2027-10-31', '2027-11-07', '2027-03-28', '2027-03-14'])(
    '10:00 on %s, when clocks change, is drawn in the 10:00 row',
    async day => {
      await book(at('10:00', day));
      const diary = await scene.read(diaryDays, { day, count: 1 });
      const { visits } = layOutDay(day, { ...diary, workingHours: [] }, 30);
      expect(visits).toMatchObject([{ from: 600, to: 645 }]);
    },
  );
});

test('one clash keeps a whole series from being booked', async () => {
  await book(at('10:30', '2027-03-30'));
  await expect(bookFour()).rejects.toThrow('Clashes with 10:30 visit');
  expect(await scene.all('appointment')).toHaveLength(1);
});

test('a series can move into its own slots', async () => {
  const visits = await bookFour();
  await moveTogether(visits, visits[1].start);
  expect(when(await stored(visits[3]))).toBe('2027-04-13 10:00');
});

test('two bookings of one slot at once save one visit', async () => {
  await Promise.allSettled([book(at('10:00')), book(at('10:00'))]);
  expect(await scene.all('appointment')).toHaveLength(1);
});

test('cancelling needs a reason, and can take the following visits', async () => {
  const visits = await bookFour();
  const { id } = visits[2];
  await expect(scene.act(cancelVisit, { id, reason: ' ' })).rejects.toThrow(
    'Give a reason',
  );
  await scene.act(cancelVisit, { id, reason: 'Moved away', following: true });
  expect(await statuses(visits)).toEqual([
    'booked',
    'booked',
    'cancelled',
    'cancelled',
  ]);
});

test('a completed visit takes no move', async () => {
  const visit = await book(at('10:00'));
  const { id } = visit;
  await complete(visit);
  for (const [action, argument] of [
    [cancelVisit, { id, reason: 'Unwell' }],
    [moveVisit, { id, start: at('12:00') }],
    [startVisit, id],
    [markNoShow, id],
    [backToBooked, id],
  ]) {
    await expect(scene.act(action, argument)).rejects.toThrow(
      'This visit is completed',
    );
  }
});

test('a visit cannot start without consent to treatment', async () => {
  const visit = await book(at('10:00'));
  await scene.save('patient', { id: patientId, consentTreatment: false });
  await expect(scene.act(startVisit, visit.id)).rejects.toThrow('consent');
  await expect(scene.act(startVisitEarly, visit.id)).rejects.toThrow('consent');
  expect(await stored(visit)).toEqual(visit);
});

test('a no-show goes back to booked only while its slot is free', async () => {
  const missed = await book(at('10:00'));
  await scene.act(markNoShow, missed.id);
  const other = await book(at('10:30'));
  await expect(scene.act(backToBooked, missed.id)).rejects.toThrow(
    'Clashes with 10:30 visit',
  );
  await scene.act(moveVisit, { id: other.id, start: at('11:00') });
  expect(await scene.act(backToBooked, missed.id)).toEqual(missed);
});

test('a clash from two phones is marked, and either visit can still go ahead', async () => {
  const own = await book(at('10:00'));
  const other = await scene.save(
    'appointment',
    anAppointment({ patientId, start: at('10:15') }),
  );
  const visits = await scene.read(visitsOnDay, DAY);
  expect(visits.map(visit => visit.clash.id)).toEqual([other.id, own.id]);

  await scene.act(moveVisit, { id: own.id, reason: 'Sore heel' });
  await scene.act(startVisit, own.id);
  expect(await stored(own)).toMatchObject({
    reason: 'Sore heel',
    status: 'in_progress',
  });
});

test('a deleted patient cannot be booked', async () => {
  await scene.save('patient', { id: patientId, archived: true });
  await expect(book(at('10:00'))).rejects.toThrow('has been deleted');
});

test('only the first visit is a “First visit”', async () => {
  const visits = await scene.act(bookVisits, {
    patientId,
    starts: repeatStarts(at('10:00'), { weeks: 1, count: 2 }),
    reason: 'First visit',
  });
  const offer = await scene.read(nextVisitOffer, {
    appointmentId: visits[0].id,
    weeks: 6,
  });
  expect([...visits, offer].map(visit => visit.reason)).toEqual([
    'First visit',
    '',
    '',
  ]);
});
