import { anInvoice, aPayment } from '../../../../test/builders.js';
import { mergeScene } from '../../../../test/mergeScene.js';
import { skipNumbers } from '../../invoices/numbers.js';

let scene;
beforeEach(async () => {
  scene = await mergeScene();
});
const bill = fields => anInvoice({ patientId: scene.patient.id, ...fields });
const practice = () => scene.data('practitioner', scene.practice.id);

async function issue(fields) {
  const { id } = await scene.a.save('invoice', bill(fields), 1);
  return scene.data('invoice', id);
}

describe('numbers', () => {
  test('a clash renumbers one invoice, says so, and holds when resent', async () => {
    await issue({ number: 'FH-0007' });
    const writes = ['FH-0007', 'FH-0008'].map(number =>
      scene.b.write('invoice', bill({ number }), 2),
    );
    await scene.send(writes);
    const results = await scene.send(writes);
    expect(
      results.map(({ status, record }) => [status, record.data.number]),
    ).toEqual([
      ['applied', 'FH-0009'],
      ['applied', 'FH-0008'],
    ]);
    expect(scene.conflicts()).toEqual([
      { kind: 'renumbered', lost: { number: 'FH-0007' } },
    ]);
    expect(practice().nextInvoiceSeq).toBe(10);
  });

  test('a draft has none', async () => {
    expect(
      (await issue({ status: 'draft', number: 'FH-0001' })).number,
    ).toBeNull();
    expect(practice().nextInvoiceSeq).toBe(1);
  });

  test('the sequence only rises, and the currency is fixed by the first invoice', async () => {
    await issue({ number: 'FH-0006' });
    const stale = { ...scene.practice, nextInvoiceSeq: 2, currency: 'EUR' };
    await scene.b.save('practitioner', stale, 30);
    expect(practice()).toMatchObject({ nextInvoiceSeq: 7, currency: 'GBP' });
  });

  test('a number skipped by a restore goes only to the invoice that had it', async () => {
    scene.amend(
      'practitioner',
      scene.practice.id,
      skipNumbers(practice(), 100),
    );
    expect((await issue({ number: 'FH-0003' })).number).toBe('FH-0101');
    expect(
      (await issue({ number: 'FH-0003', numberConfirmed: true })).number,
    ).toBe('FH-0003');
  });
});

describe('an invoice', () => {
  test.each([
    [{ totalMinor: 5400 }, /^totalMinor/],
    [{ vatRate: 0.175, vatMinor: 962 }, /^vatMinor: .* 963/],
    [{ discountMinor: 6001 }, /^discountMinor/],
    [
      { lines: [{ description: 'Pads', qty: 100, unitMinor: 50 }] },
      /^lines.0.qty/,
    ],
    [{ lines: [], discountMinor: 0 }, /^lines/],
  ])('with %j is rejected', async (fields, reason) => {
    expect((await scene.a.save('invoice', bill(fields), 1)).reason).toMatch(
      reason,
    );
  });

  test.each([
    [0, 1100, 0.2],
    [1100, 0, 0],
  ])(
    'sent with no rate can go from %ip of VAT to %ip',
    async (before, vatMinor, vatRate) => {
      const draft = bill({ status: 'draft', vatMinor: before });
      await scene.a.save('invoice', draft, 0);
      const totals = { vatMinor, totalMinor: 5500 + vatMinor };
      expect(await issue({ id: draft.id, ...totals })).toMatchObject({
        ...totals,
        status: 'issued',
        vatRate,
      });
    },
  );

  test('is frozen at issue, and only moves on to void', async () => {
    const { a, patient, data } = scene;
    const invoice = await issue({ issuedAt: '2027-06-16' });
    expect(invoice).toMatchObject({
      dueAt: '2027-06-30',
      billTo: { name: "Siân O'Neill" },
    });

    await a.save('patient', { ...patient, lastName: 'Price' }, 2);
    for (const edit of [{ discountMinor: 0 }, { status: 'draft' }]) {
      expect((await a.save('invoice', { ...invoice, ...edit }, 3)).status).toBe(
        'superseded',
      );
    }
    await a.save('invoice', { id: invoice.id, status: 'void' }, 4);
    await a.save('invoice', invoice, 5);
    expect(data('invoice', invoice.id)).toEqual({ ...invoice, status: 'void' });
  });

  test('is not paid on a phone’s word', async () => {
    expect(await issue({ status: 'paid', paidMinor: 5500 })).toMatchObject({
      status: 'issued',
      paidMinor: 0,
    });
  });
});

describe('payments', () => {
  test('settle the invoice once each, and a reversal reopens it', async () => {
    const { a, b, data } = scene;
    const { id: invoiceId } = await issue();
    const payment = aPayment({ invoiceId, amountMinor: 5500 });
    await a.save('payment', payment, 2);
    await a.save('payment', { ...payment, amountMinor: 1 }, 3);
    expect(data('invoice', invoiceId)).toMatchObject({
      status: 'paid',
      paidMinor: 5500,
    });

    const reversal = () =>
      aPayment({ invoiceId, amountMinor: -5500, reversesId: payment.id });
    await a.save('payment', reversal(), 4);
    expect((await b.save('payment', reversal(), 4)).code).toBe('over_reversed');
    expect(data('invoice', invoiceId)).toMatchObject({
      status: 'issued',
      paidMinor: 0,
    });
  });

  test.each([
    { method: 'card' },
    { amountMinor: 0 },
    { amountMinor: -1 },
    { amountMinor: 1.5 },
  ])('with %j are rejected', async fields => {
    const { id: invoiceId } = await issue();
    const result = await scene.a.save(
      'payment',
      aPayment({ invoiceId, ...fields }),
      2,
    );
    expect(result.status).toBe('rejected');
  });

  test('that arrive after a void are kept', async () => {
    const { id: invoiceId } = await issue({ status: 'void' });
    await scene.b.save('payment', aPayment({ invoiceId }), 2);
    expect(scene.data('invoice', invoiceId)).toMatchObject({
      status: 'void',
      paidMinor: 2000,
    });
  });
});
