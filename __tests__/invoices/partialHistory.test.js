// The first download delivers open invoices before their old visits.
import {
  issueInvoice,
  saveDraft,
  voidInvoice,
} from '../../src/store/invoices/invoiceActions.js';
import { anAppointment } from '../../test/builders.js';
import { invoiceScene } from '../../test/invoiceScene.js';

let scene;

beforeEach(async () => {
  scene = await invoiceScene();
});
afterEach(() => scene.close());

/** Stores a visit's invoice with `action`, then deletes the local visit row. */
async function storeWithoutVisit(action) {
  const visit = await scene.save(
    'appointment',
    anAppointment({ patientId: scene.patient.id }),
  );
  const invoice = await scene.act(
    action,
    scene.draft({ appointmentId: visit.id }),
  );
  await scene.driver.execute('DELETE FROM appointments WHERE id = ?', [
    visit.id,
  ]);
  return invoice;
}

test('issuing a draft is refused, with the cause, until its visit has arrived', async () => {
  const draft = await storeWithoutVisit(saveDraft);
  await expect(scene.act(issueInvoice, draft)).rejects.toThrow(
    /visit has not reached this phone/,
  );
});

test('an invoice can be voided before its visit has arrived', async () => {
  const { id } = await storeWithoutVisit(issueInvoice);
  await scene.act(voidInvoice, { invoiceId: id, reason: 'Wrong price' });
  expect((await scene.get('invoice', id)).status).toBe('void');
});

test('a corrected copy is refused, with the cause, until the visit has arrived', async () => {
  const { id } = await storeWithoutVisit(issueInvoice);
  const request = { invoiceId: id, reason: 'Wrong price', money: 'moved' };
  await expect(scene.act(voidInvoice, request)).rejects.toThrow(
    /visit has not reached this phone/,
  );
});
