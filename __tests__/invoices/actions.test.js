import { randomUUID } from 'node:crypto';
import {
  invoiceSummary,
  patientBalance,
} from '../../src/store/invoices/balances.js';
import { workingInvoice } from '../../src/store/invoices/details.js';
import {
  discardDraft,
  issueInvoice,
  makeCorrectedCopy,
  payInFull,
  saveDraft,
  voidInvoice,
} from '../../src/store/invoices/invoiceActions.js';
import {
  recordPayment,
  reversePayment,
} from '../../src/store/invoices/paymentActions.js';
import { anAppointment, aNote, aTreatment } from '../../test/builders.js';
import { invoiceScene } from '../../test/invoiceScene.js';
import { inEachZone } from '../../test/timeZones.js';

let scene;
beforeEach(async () => {
  scene = await invoiceScene();
});
afterEach(() => scene.close());

const changePractice = fields =>
  scene.save('practitioner', { ...fields, id: scene.practice.id });
const aVisit = () =>
  scene.save('appointment', anAppointment({ patientId: scene.patient.id }));
const pay = (invoice, amountMinor, more) =>
  scene.act(recordPayment, {
    invoiceId: invoice.id,
    amountMinor,
    tender: 'cash',
    ...more,
  });
const reverse = (payment, more) =>
  scene.act(reversePayment, {
    paymentId: payment.id,
    amountMinor: payment.amountMinor,
    kind: 'refund',
    reason: 'Goodwill',
    ...more,
  });

inEachZone(() => {
  test('issued at 00:30 on 16 June, it is due on 30 June and overdue from 1 July', async () => {
    scene.clock.now = new Date(2027, 5, 16, 0, 30).getTime();
    expect(await scene.issue()).toMatchObject({
      issuedAt: '2027-06-16',
      dueAt: '2027-06-30',
    });
    expect(await scene.read(invoiceSummary, '2027-06-30')).toMatchObject({
      counts: { issued: 1, overdue: 0 },
    });
    expect(await scene.read(invoiceSummary, '2027-07-01')).toMatchObject({
      counts: { overdue: 1 },
      overdueMinor: 5500,
    });
  });
});

describe('drafts', () => {
  test('take no number, and a void number is never used again', async () => {
    const draft = await scene.act(saveDraft, scene.draft());
    expect(draft.number).toBeNull();
    await scene.act(discardDraft, draft.id);
    const first = await scene.issue();
    await scene.act(voidInvoice, { invoiceId: first.id, reason: 'No charge' });
    expect([first.number, (await scene.issue()).number]).toEqual([
      'FH-0001',
      'FH-0002',
    ]);
  });

  test('cannot be saved, issued or discarded once issued', async () => {
    const draft = await scene.act(saveDraft, scene.draft());
    await scene.act(issueInvoice, draft);
    await expect(scene.act(saveDraft, draft)).rejects.toThrow('as FH-0001');
    await expect(scene.act(issueInvoice, draft)).rejects.toThrow('as FH-0001');
    await expect(scene.act(discardDraft, draft.id)).rejects.toThrow(
      'only be voided',
    );
  });

  test('are issued at today’s VAT, which later changes leave alone', async () => {
    await changePractice({ vatRegistered: true, vatRate: 0.2 });
    const draft = await scene.act(saveDraft, scene.draft({ vatRate: 0.2 }));
    await changePractice({ vatRate: 0.175 });
    await scene.act(issueInvoice, draft);
    await changePractice({ vatRegistered: false });
    expect(await scene.get('invoice', draft.id)).toMatchObject({
      vatRate: 0.175,
      vatMinor: 963,
    });
    expect(await scene.issue({ vatRate: 0.2 })).toMatchObject({ vatMinor: 0 });
  });
});

describe('a visit', () => {
  test('is drafted from its treatments, archived ones too, for whoever pays', async () => {
    const visit = await aVisit();
    const { id } = await scene.save(
      'treatment',
      aTreatment({ archived: true }),
    );
    await scene.save('note', aNote(visit, { treatmentsDone: [id, 'Padding'] }));
    await scene.save('patient', {
      id: scene.patient.id,
      carerName: 'Huw O’Neill',
      carerGetsInvoices: true,
    });
    expect(
      await scene.read(workingInvoice, { appointmentId: visit.id }),
    ).toMatchObject({
      dueMinor: 3800,
      invoice: {
        billTo: { name: 'Huw O’Neill' },
        lines: [
          { description: 'Routine foot care', unitMinor: 3800 },
          { description: 'Padding', unitMinor: 0 },
        ],
      },
    });
  });

  test('is invoiced again only after a void', async () => {
    const { id: appointmentId } = await aVisit();
    const first = await scene.issue({ appointmentId });
    await expect(scene.issue({ appointmentId })).rejects.toThrow(
      'already has an invoice',
    );
    await scene.act(voidInvoice, {
      invoiceId: first.id,
      reason: 'Wrong amount',
    });
    expect(await scene.issue({ appointmentId })).toMatchObject({
      number: 'FH-0002',
    });
  });
});

describe('payments', () => {
  test('a double tap on £20 cash is one payment', async () => {
    const invoice = await scene.issue();
    const id = randomUUID();
    await pay(invoice, 2000, { id });
    scene.clock.now += 150;
    await pay(invoice, 2000, { id });
    expect(await scene.all('payment')).toHaveLength(1);
  });

  test.each(['cheque', 'reader'])(
    'a %s is a transfer with a via',
    async tender => {
      expect(await pay(await scene.issue(), 100, { tender })).toMatchObject({
        method: 'transfer',
        via: tender,
      });
    },
  );

  test('reversing the payment of a £55 invoice leaves it issued, with £55 outstanding', async () => {
    const invoice = await scene.issue();
    await reverse(await pay(invoice, 5500));
    expect(await scene.get('invoice', invoice.id)).toMatchObject({
      status: 'issued',
      paidMinor: 0,
    });
    expect(await scene.read(patientBalance, scene.patient.id)).toEqual({
      unpaidCount: 1,
      outstandingMinor: 5500,
      owedBackMinor: 0,
    });
  });

  test('reversals never total more than their payment', async () => {
    const payment = await pay(await scene.issue(), 2000);
    await reverse(payment, { amountMinor: 1500 });
    await expect(reverse(payment, { amountMinor: 501 })).rejects.toThrow(
      'more than is left',
    );
  });

  test('"paid in full" records nothing if the balance has moved', async () => {
    const invoice = await scene.issue();
    await pay(invoice, 2000);
    await expect(
      scene.act(payInFull, { invoice, tender: 'cash', amountMinor: 5500 }),
    ).rejects.toThrow('has just changed');
    expect(await scene.all('payment')).toHaveLength(1);
  });

  test('a void invoice takes none', async () => {
    const invoice = await scene.issue();
    await scene.act(voidInvoice, {
      invoiceId: invoice.id,
      reason: 'No charge',
    });
    await expect(pay(invoice, 100)).rejects.toThrow('is void');
  });
});

describe('a corrected copy', () => {
  test('is made once, and takes the patient’s address as it now is', async () => {
    const { id: invoiceId } = await scene.issue();
    await scene.act(voidInvoice, { invoiceId, reason: 'Wrong details' });
    await scene.save('patient', {
      id: scene.patient.id,
      address: '9 Broad Street',
    });
    const copy = await scene.act(makeCorrectedCopy, invoiceId);
    expect((await scene.act(makeCorrectedCopy, invoiceId)).id).toBe(copy.id);
    expect(await scene.act(issueInvoice, copy)).toMatchObject({
      totalMinor: 5500,
      correctsId: invoiceId,
      billTo: { address: '9 Broad Street' },
    });
  });

  test('takes what is left of each payment, on that payment’s date', async () => {
    const invoice = await scene.issue();
    const cheque = await pay(invoice, 3000, {
      tender: 'cheque',
      day: '2027-02-01',
    });
    await reverse(cheque, { amountMinor: 500 });
    const draft = await scene.act(voidInvoice, {
      invoiceId: invoice.id,
      reason: 'Wrong amount',
      money: 'moved',
    });
    expect(
      await scene.read(workingInvoice, { invoiceId: draft.id }),
    ).toMatchObject({ movingMinor: 2500, dueMinor: 3000 });

    await scene.act(issueInvoice, draft);
    expect((await scene.get('invoice', invoice.id)).paidMinor).toBe(0);
    expect(
      (await scene.all('payment')).filter(each => each.invoiceId === draft.id),
    ).toMatchObject([
      {
        amountMinor: 2500,
        via: 'cheque',
        at: cheque.at,
        releasedById: expect.any(String),
      },
    ]);
  });
});
