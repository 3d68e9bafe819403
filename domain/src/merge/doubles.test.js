import { anInvoice, aPayment } from '../../../test/builders.js';
import { at, mergeScene } from '../../../test/mergeScene.js';

let scene;
beforeEach(async () => {
  scene = await mergeScene();
});
const bill = fields => anInvoice({ patientId: scene.patient.id, ...fields });
const forVisit = fields => bill({ appointmentId: scene.visit.id, ...fields });
const inFull = (invoiceId, fields) =>
  aPayment({ invoiceId, amountMinor: 5500, ...fields });
const reported = () => scene.conflicts().map(({ kind }) => kind);

test('a visit invoiced on two phones is reported once, however often it is sent', async () => {
  await scene.a.save('invoice', forVisit(), 1);
  const second = scene.b.write('invoice', forVisit(), 2);
  await scene.send([second]);
  await scene.send([second]);
  expect(reported()).toEqual(['invoicedTwice']);
});

test('so are two corrected copies of an invoice that has no visit', async () => {
  const { id } = await scene.a.save('invoice', bill({ status: 'void' }), 1);
  await scene.a.save('invoice', bill({ correctsId: id }), 2);
  await scene.b.save('invoice', bill({ correctsId: id }), 3);
  expect(reported()).toEqual(['invoicedTwice']);
});

test('drafts, void invoices, those with no visit and those put back are not', async () => {
  await scene.a.save('invoice', forVisit({ status: 'void' }), 1);
  await scene.a.save('invoice', forVisit({ status: 'draft' }), 1);
  await scene.b.save('invoice', forVisit(), 2);
  await scene.send(
    [bill(), bill()].map(one => scene.b.write('invoice', one, 3)),
  );
  await scene.a.save('invoice', forVisit(), 4, { base: at(4) });
  expect(reported()).toEqual([]);
});

test('a payment recorded on two phones is kept, and reported once', async () => {
  const { id } = await scene.a.save('invoice', bill(), 1);
  await scene.a.save('payment', inFull(id), 2);
  const second = scene.b.write('payment', inFull(id), 3);
  await scene.send([second]);
  await scene.send([second]);
  expect(scene.data('invoice', id).paidMinor).toBe(11000);
  expect(reported()).toEqual(['paidTwice']);
});

test('so is card money for a void invoice', async () => {
  const { id } = await scene.a.save('invoice', bill({ status: 'void' }), 1);
  const card = scene.b.write('payment', inFull(id, { method: 'card' }), 2);
  await scene.send([card], { fromGateway: true });
  expect(reported()).toEqual(['paidTwice']);
});

test.each([
  [0, ['paidTwice']],
  [5500, []],
])(
  'a void by a phone that knew of %ip of the money reports %j',
  async (paidMinor, kinds) => {
    const { id } = await scene.a.save('invoice', bill(), 1);
    await scene.b.save('payment', inFull(id), 2);
    await scene.a.save('invoice', { id, status: 'void', paidMinor }, 3);
    expect(reported()).toEqual(kinds);
  },
);

test('part payments on two phones, and too much taken on one, are not', async () => {
  const shared = await scene.a.save('invoice', bill(), 1);
  await scene.a.save('payment', inFull(shared.id, { amountMinor: 2000 }), 2);
  await scene.b.save('payment', inFull(shared.id, { amountMinor: 3500 }), 3);
  const overpaid = await scene.a.save('invoice', bill(), 4);
  await scene.b.save('payment', inFull(overpaid.id, { amountMinor: 6000 }), 5);
  expect(reported()).toEqual([]);
});
