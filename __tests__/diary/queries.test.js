import { instantAt } from '@footround/domain/diary/times';
import {
  bookingChecks,
  nextVisitOffer,
  slotSuggestions,
} from '../../src/store/diary/slots.js';
import {
  diaryDays,
  lastAndNextVisit,
  patientVisits,
  visitById,
  visitsOnDay,
} from '../../src/store/diary/visits.js';
import { anAppointment } from '../../test/builders.js';
import { queryPlan } from '../../test/queryPlan.js';
import { storeScene } from '../../test/storeScene.js';

const DAY = '2027-03-16';
let scene;
let patientId;

beforeEach(async () => {
  scene = await storeScene({ now: new Date(2027, 2, 1, 12).getTime() });
  patientId = scene.patient.id;
});
afterEach(() => scene.close());

const add = (day, fields) =>
  scene.save(
    'appointment',
    anAppointment({ patientId, start: instantAt(day, '10:00'), ...fields }),
  );

describe('the next visit at an interval', () => {
  const offerAfter = visit =>
    scene.read(nextVisitOffer, { appointmentId: visit.id, weeks: 6 });

  test('moves to the nearest free slot when its own is taken', async () => {
    await add('2027-04-27', { address: 'Day centre' });
    expect(await offerAfter(await add(DAY))).toMatchObject({
      start: instantAt('2027-04-27', '11:00'),
      moved: true,
    });
  });

  test('steps round a fortnight away', async () => {
    await scene.save('timeOff', {
      start: instantAt('2027-04-17', '00:00'),
      end: instantAt('2027-05-02', '00:00'),
    });
    const { start } = await offerAfter(await add(DAY));
    expect(start).toBe(instantAt('2027-05-03', '09:00'));
  });

  test('is never in the past', async () => {
    const { start } = await offerAfter(await add('2026-12-01'));
    expect(start).toBe(instantAt('2027-03-02', '10:00'));
  });
});

test('a planned visit is checked against the next day’s', async () => {
  await add(DAY, { start: instantAt(DAY, '00:15') });
  const start = instantAt('2027-03-15', '23:30');
  const checks = await scene.read(bookingChecks, [
    { id: 'late', start, durationMin: 60 },
  ]);
  expect(checks.late.clash).toBe('Clashes with 00:15 visit');
});

test('a patient’s last and next visits pass over those that did not happen', async () => {
  const last = await add('2027-01-05', { status: 'completed' });
  const missed = await add('2027-02-16', { status: 'no_show' });
  const cancelled = await add('2027-03-09', {
    status: 'cancelled',
    cancelReason: 'Unwell',
  });
  const later = await add('2027-04-27');
  const next = await add(DAY);

  expect(await scene.read(lastAndNextVisit, patientId)).toEqual({ last, next });
  expect(await scene.read(patientVisits, { patientId, limit: 2 })).toEqual({
    upcoming: [next, later],
    earlier: [cancelled, missed],
    more: true,
  });
});

test('no query reads a whole table', async () => {
  const visit = await add(DAY, { seriesId: 'series' });
  const plan = await queryPlan(scene.driver, async () => {
    await scene.read(visitsOnDay, DAY);
    await scene.read(diaryDays, { day: DAY, count: 7 });
    await scene.read(visitById, visit.id);
    await scene.read(patientVisits, { patientId, limit: 15 });
    await scene.read(lastAndNextVisit, patientId);
    await scene.read(nextVisitOffer, { appointmentId: visit.id, weeks: 1 });
    await scene.read(slotSuggestions, { ...visit, day: DAY });
    await scene.read(bookingChecks, [{ ...visit, id: 'new' }]);
  });
  expect(plan).toMatch(/appointments_by_start \(start>\? AND start<\?\)/);
  expect(plan).not.toMatch(/SCAN (appointments|patients|timeOffs)/);
});
