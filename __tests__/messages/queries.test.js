import { dateAt, toInstant } from '@footround/domain/days';
import { readyMessages } from '../../src/store/messages/readyMessages.js';
import {
  invoiceMessages,
  thread,
  threads,
} from '../../src/store/messages/threads.js';
import { messageTopics } from '../../src/store/messages/topics.js';
import {
  bookingFor,
  patientRecommendations,
} from '../../src/store/recommendations/recommendations.js';
import {
  aMessage,
  anAppointment,
  anInvoice,
  aNote,
  aPatient,
  aRecommendation,
} from '../../test/builders.js';
import { queryPlan } from '../../test/queryPlan.js';
import { storeScene } from '../../test/storeScene.js';

let scene;
let patientId;

beforeEach(async () => {
  scene = await storeScene();
  patientId = scene.patient.id;
});

afterEach(() => scene.close());

const visitOn = day =>
  scene.save(
    'appointment',
    anAppointment({ patientId, start: toInstant(dateAt(day, '10:00')) }),
  );

async function seenOn(day) {
  const visit = await visitOn(day);
  const locked = { status: 'locked', lockedAt: visit.start };
  await scene.save('note', aNote(visit, locked));
}

test('threads come once each, newest first, in pages, without deleted patients', async () => {
  const tom = await scene.save('patient', aPatient({ firstName: 'Tom' }));
  const gone = await scene.save('patient', aPatient({ archived: true }));
  await scene.save('patient', aPatient({ firstName: 'Una' }));
  for (const [day, id] of [patientId, tom.id, patientId, gone.id].entries()) {
    const sentAt = `2027-03-1${day}T10:00:00.000Z`;
    await scene.save(
      'message',
      aMessage({ patientId: id, sentAt, body: `${day}` }),
    );
  }

  expect(await scene.read(threads, { limit: 5 })).toMatchObject({
    more: false,
    threads: [{ latest: { body: '2' } }, { latest: { body: '1' } }],
  });
  expect((await scene.read(threads, { limit: 1 })).more).toBe(true);
  expect(await scene.read(thread, { patientId, limit: 1 })).toMatchObject({
    more: true,
    messages: [{ body: '2' }],
  });
  expect(await scene.read(threads, { text: 'una', limit: 5 })).toMatchObject({
    threads: [{ name: "Una O'Neill", latest: null }],
  });
});

test('the topics are what is open for the patient', async () => {
  const labels = async () =>
    (await scene.read(messageTopics, { patientId })).map(each => each.label);
  expect(await labels()).toEqual([]);
  await seenOn('2027-02-02');
  expect(await labels()).toEqual(['Due back']);

  await visitOn('2027-03-17');
  await scene.save('invoice', anInvoice({ patientId, issuedAt: '2027-02-02' }));
  await scene.save('recommendation', aRecommendation({ patientId }));
  await scene.save(
    'recommendation',
    aRecommendation({ patientId, status: 'done' }),
  );
  expect(await labels()).toEqual([
    'Reminder',
    'Confirmation',
    'Overdue: FH-0001',
    'Invoice: FH-0001',
    'Recommendation: Verruca treatment',
  ]);
});

test.each([
  [4, '2027-03-30'],
  [1, '2027-03-16'],
  [null, '2027-03-16'],
])('a frequency of %s weeks is booked from %s', async (frequencyWeeks, day) => {
  await seenOn('2027-03-02');
  const recommendation = aRecommendation({ patientId, frequencyWeeks });
  expect(await scene.read(bookingFor, recommendation)).toMatchObject({ day });
});

test('no query reads through history', async () => {
  const { id: invoiceId } = await scene.save(
    'invoice',
    anInvoice({ patientId }),
  );
  const plan = await queryPlan(scene.driver, async () => {
    await scene.read(threads, { limit: 5 });
    await scene.read(threads, { text: 'sian', limit: 5 });
    await scene.read(thread, { patientId, limit: 5 });
    await scene.read(invoiceMessages, invoiceId);
    await scene.read(messageTopics, { patientId });
    await scene.read(patientRecommendations, { patientId, limit: 5 });
    await scene.read(readyMessages, [{ patientId, invoiceId }]);
  });
  // That one runs from the newest message and stops at its limit.
  expect(plan.match(/^SCAN (?!.*VIRTUAL TABLE).*/gm)).toEqual([
    'SCAN message USING INDEX messages_by_time',
  ]);
  expect(plan).not.toMatch(/_by_status|_by_start/);
});
