import {
  invoiceSummary,
  patientBalance,
} from '../../src/store/invoices/balances.js';
import { invoiceDetails } from '../../src/store/invoices/details.js';
import {
  saveDraft,
  voidInvoice,
} from '../../src/store/invoices/invoiceActions.js';
import {
  listedInvoices,
  patientInvoices,
} from '../../src/store/invoices/lists.js';
import {
  recordPayment,
  reversePayment,
} from '../../src/store/invoices/paymentActions.js';
import { takings } from '../../src/store/invoices/takings.js';
import { aPatient, aPayment } from '../../test/builders.js';
import { invoiceScene } from '../../test/invoiceScene.js';
import { queryPlan } from '../../test/queryPlan.js';
import { inEachZone, setZone } from '../../test/timeZones.js';

let scene;
let invoice;
beforeEach(async () => {
  scene = await invoiceScene();
  invoice = await scene.issue();
});
afterEach(() => scene.close());

const pay = (amountMinor, more) =>
  scene.act(recordPayment, {
    invoiceId: invoice.id,
    amountMinor,
    tender: 'cash',
    ...more,
  });
const taken = async (span, period) =>
  (await scene.read(takings, { span, period })).totalMinor;
const list = options =>
  scene.read(listedInvoices, { limit: 25, today: '2027-03-16', ...options });

test.each([
  ['FH-0002', ['FH-0002']],
  ['fh 2', ['FH-0002']],
  ['1', ['FH-0001']],
  ['XY-0002', []],
  ['sian', [null, 'FH-0001']],
  ['O’Neill', [null, 'FH-0001']],
  ['tom bev', ['FH-0002']],
  ['%', []],
  ["';\n--", []],
])('searching for %j finds %j', async (text, numbers) => {
  const tom = await scene.act(tx =>
    tx.save('patient', aPatient({ firstName: 'Tom', lastName: 'Bevan' })),
  );
  await scene.issue({ patientId: tom.id });
  await scene.act(saveDraft, scene.draft());
  const { invoices } = await list({ text });
  expect(invoices.map(each => each.number)).toEqual(numbers);
});

test('a name finds the invoices of all who share it, deleted or not', async () => {
  const joneses = await scene.act(tx =>
    tx.saveAll(
      'patient',
      Array.from({ length: 60 }, (_, at) =>
        aPatient({ firstName: `Ann ${100 + at}`, lastName: 'Jones' }),
      ),
    ),
  );
  await scene.issue({ patientId: joneses.at(-1).id });
  await scene.issue({ patientId: joneses[0].id, discountMinor: 6000 });
  await scene.save('patient', { id: joneses[0].id, archived: true });
  const { invoices } = await list({ text: 'jones' });
  expect(invoices.map(each => each.number)).toEqual(['FH-0003', 'FH-0002']);
});

test('a list comes a page at a time, newest first', async () => {
  await scene.issue();
  await scene.issue();
  expect(await list({ filter: 'issued', limit: 2 })).toMatchObject({
    invoices: [{ number: 'FH-0003' }, { number: 'FH-0002' }],
    more: true,
  });
  expect((await list({ filter: 'issued', limit: 3 })).more).toBe(false);
});

describe('takings', () => {
  inEachZone(() => {
    test('the tax year turns at midnight on 5 April', async () => {
      scene.clock.now = new Date(2027, 3, 5, 23, 30).getTime();
      await pay(1000);
      scene.clock.now = new Date(2027, 3, 6, 0, 30).getTime();
      await pay(200);
      const [before, after] = await Promise.all(
        ['2026', '2027'].map(period =>
          scene.read(takings, { span: 'taxYear', period }),
        ),
      );
      expect([before.totalMinor, before.months[12].amountMinor]).toEqual([
        1000, 1000,
      ]);
      expect([after.totalMinor, after.months[0].amountMinor]).toEqual([
        200, 200,
      ]);
      expect(await taken('month', '2027-04')).toBe(1200);
    });

    test('a payment from elsewhere counts on its day in the practice’s zone', async () => {
      const at = '2027-04-05T23:30:00Z';
      await scene.save('payment', aPayment({ invoiceId: invoice.id, at }));
      expect(await taken('day', '2027-04-06')).toBe(2000);
      expect(await taken('taxYear', '2027')).toBe(2000);
    });

    test('a payment erased in another time zone comes off the day it went on', async () => {
      scene.clock.now = new Date(2027, 2, 16, 23, 0).getTime();
      const { id } = await pay(1000);
      setZone('Pacific/Auckland');
      await scene.driver.execute('DELETE FROM payments WHERE id = ?', [id]);
      expect([
        await taken('day', '2027-03-16'),
        await taken('day', '2027-03-17'),
      ]).toEqual([0, 0]);
    });
  });

  test('a refund comes off its own day, and a mistake off the payment’s', async () => {
    const { id: paymentId } = await pay(5000, { day: '2027-02-10' });
    await scene.act(reversePayment, {
      paymentId,
      kind: 'mistake',
      amountMinor: 1000,
    });
    await scene.act(reversePayment, {
      paymentId,
      kind: 'refund',
      amountMinor: 300,
    });
    expect([
      await taken('day', '2027-02-10'),
      await taken('day', '2027-03-16'),
    ]).toEqual([4000, -300]);
  });
});

test('no query reads through history', async () => {
  const { id: patientId } = scene.patient;
  const { id: invoiceId } = await scene.issue();
  await scene.act(voidInvoice, { invoiceId, reason: 'No charge' });
  const plan = await queryPlan(scene.driver, async () => {
    await scene.read(invoiceDetails, invoice.id);
    await scene.read(invoiceDetails, invoiceId);
    await scene.read(invoiceSummary, '2027-03-16');
    await scene.read(patientBalance, patientId);
    await scene.read(patientInvoices, { patientId, limit: 10 });
    await list({ text: 'sian' });
    await list({ filter: 'owedBack' });
    await taken('day', '2027-03-16');
    await taken('month', '2027-03');
    await taken('taxYear', '2026');
  });
  expect(plan).toMatch(/SEARCH takings/);
  // That one index holds only the few invoices with money owed back.
  expect(plan).not.toMatch(
    /SCAN (invoices|payments|takings|conflicts)\b(?!.*invoices_owed_back)/,
  );
});

test.each(['draft', 'issued', 'overdue', 'paid', 'void'])(
  'the %s list comes ready sorted from an index',
  async filter => {
    const plan = await queryPlan(scene.driver, () => list({ filter }));
    expect(plan).toMatch(/SEARCH invoices/);
    expect(plan).not.toMatch(/TEMP B-TREE/);
  },
);
