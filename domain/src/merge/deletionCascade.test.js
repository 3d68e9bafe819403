import { anAppointment, anInvoice } from '../../../test/builders.js';
import { at, mergeScene } from '../../../test/mergeScene.js';
import { CANCELLED_BY_DELETION } from './deletionCascade.js';

const DELETION_MINUTE = 5;
const FROM_FIRST_VERSION = { base: at(0) };
const NEW_START = '2027-03-20T10:00:00.000Z';
const BOOKED = { status: 'booked', cancelReason: null };

let scene;

beforeEach(async () => {
  scene = await mergeScene();
});

const issueInvoice = () =>
  scene.b.save('invoice', anInvoice({ patientId: scene.patient.id }), 1);

/** Sends the deletion with the cancellation of `visit`. Returns the stored visit. */
async function sendDeletion(visit) {
  const { a, patient } = scene;
  await scene.send([
    a.write('patient', { ...patient, archived: true }, DELETION_MINUTE),
    a.write(
      'appointment',
      { ...visit, ...CANCELLED_BY_DELETION },
      DELETION_MINUTE,
      FROM_FIRST_VERSION,
    ),
  ]);
  return scene.data('appointment', visit.id);
}

test('an applied deletion cancels a visit that is past by the time it syncs', async () => {
  const pastVisit = { ...scene.visit, start: '2027-02-28T10:00:00.000Z' };
  expect(await sendDeletion(pastVisit)).toMatchObject(CANCELLED_BY_DELETION);
});

test('a rejected deletion leaves the visit booked', async () => {
  await issueInvoice();
  expect(await sendDeletion(scene.visit)).toMatchObject(BOOKED);
});

test('a superseded deletion leaves the visit booked', async () => {
  const edited = { ...scene.patient, gpName: 'Dr Rao' };
  await scene.b.save('patient', edited, DELETION_MINUTE + 1);
  expect(await sendDeletion(scene.visit)).toMatchObject(BOOKED);
});

test('a rejected deletion books a visit that the server had never received', async () => {
  await issueInvoice();
  const unsyncedVisit = anAppointment({ patientId: scene.patient.id });
  expect(await sendDeletion(unsyncedVisit)).toMatchObject(BOOKED);
});

test('a rejected deletion does not revert the cancellations of an earlier one', async () => {
  await scene.b.save(
    'appointment',
    { ...scene.visit, ...CANCELLED_BY_DELETION },
    1,
  );
  await issueInvoice();
  expect(await sendDeletion(scene.visit)).toMatchObject(CANCELLED_BY_DELETION);
});

test('a rejected deletion keeps a reschedule made on the same phone', async () => {
  await issueInvoice();
  const stored = await sendDeletion({ ...scene.visit, start: NEW_START });
  expect(stored).toMatchObject({ ...BOOKED, start: NEW_START });
});

test('a rejected deletion keeps a reschedule made on another phone', async () => {
  await issueInvoice();
  await scene.b.save('appointment', { ...scene.visit, start: NEW_START }, 2);
  expect(await sendDeletion(scene.visit)).toMatchObject({
    ...BOOKED,
    start: NEW_START,
  });
});

test('a rejected deletion does not supersede an older edit that syncs later', async () => {
  await issueInvoice();
  await sendDeletion(scene.visit);
  const cancellation = { status: 'cancelled', cancelReason: 'In hospital' };
  await scene.b.save(
    'appointment',
    { ...scene.visit, ...cancellation },
    2,
    FROM_FIRST_VERSION,
  );
  expect(scene.data('appointment', scene.visit.id)).toMatchObject(cancellation);
});
