// Whatever a practitioner does, the books agree with a till kept beside them.
import { addDays, localDay } from '@footround/domain/days';
import { balanceOf, sumOf } from '@footround/domain/invoices/balance';
import { periodOf } from '@footround/domain/invoices/periods';
import { MANUAL_TENDERS } from '@footround/domain/invoices/tenders';
import fc from 'fast-check';
import {
  invoiceSummary,
  patientBalance,
} from '../../src/store/invoices/balances.js';
import {
  issueInvoice,
  voidInvoice,
} from '../../src/store/invoices/invoiceActions.js';
import {
  recordPayment,
  reversePayment,
} from '../../src/store/invoices/paymentActions.js';
import { takings } from '../../src/store/invoices/takings.js';
import { invoiceScene } from '../../test/invoiceScene.js';

// Payments are backdated across a month's end, a clock change and a tax year's.
const TODAY = '2027-04-09';
const DAYS = Array.from({ length: 16 }, (_, back) => addDays(TODAY, -back));

const choose = (items, { pick }) => items[pick % items.length];
const leftOf = (payment, payments) =>
  payment.amountMinor +
  sumOf(payments.filter(each => each.reversesId === payment.id));
const takenBack = (payment, amountMinor, kind) => ({
  day: kind === 'refund' ? TODAY : localDay(payment.at),
  tender: payment.via ?? payment.method,
  amountMinor: -amountMinor,
});

// Each move acts on the store, and gives what it put in or took from the till.
const MOVES = {
  async issue({ scene }, { amountMinor }) {
    await scene.issue({ discountMinor: amountMinor });
    return [];
  },
  async pay({ scene, standing }, move) {
    const { day, tender, amountMinor } = move;
    await scene.act(recordPayment, {
      invoiceId: standing.id,
      day,
      tender,
      amountMinor,
    });
    return [{ day, tender, amountMinor }];
  },
  async reverse({ scene, payments }, move) {
    const payment = choose(
      payments.filter(each => leftOf(each, payments) > 0),
      move,
    );
    if (!payment) {
      return [];
    }
    const amountMinor = Math.min(move.amountMinor, leftOf(payment, payments));
    await scene.act(reversePayment, {
      paymentId: payment.id,
      amountMinor,
      kind: move.kind,
    });
    return [takenBack(payment, amountMinor, move.kind)];
  },
  async void({ scene, standing, payments }, { kind }) {
    await scene.act(voidInvoice, {
      invoiceId: standing.id,
      reason: 'No charge',
      money: kind,
    });
    return payments
      .filter(each => each.invoiceId === standing.id && !each.reversesId)
      .map(each => takenBack(each, leftOf(each, payments), kind));
  },
  async correct({ scene, standing }, { amountMinor, pick }) {
    const copy = await scene.act(voidInvoice, {
      invoiceId: standing.id,
      reason: 'Wrong amount',
      money: 'moved',
    });
    if (pick % 4) {
      await scene.act(issueInvoice, { ...copy, discountMinor: amountMinor });
    }
    return [];
  },
};

const aMove = fc.record({
  name: fc.constantFrom(...Object.keys(MOVES), 'pay', 'pay'),
  pick: fc.nat(100),
  amountMinor: fc.integer({ min: 1, max: 6000 }),
  day: fc.constantFrom(...DAYS),
  tender: fc.constantFrom(...MANUAL_TENDERS),
  kind: fc.constantFrom('refund', 'mistake'),
});

async function expectBalancesToFollowPayments(scene) {
  const invoices = await scene.all('invoice');
  const payments = await scene.all('payment');
  const counts = { draft: 0, issued: 0, paid: 0, void: 0 };
  const owed = { outstandingMinor: 0, owedBackMinor: 0 };
  for (const invoice of invoices) {
    const { id, status, paidMinor, totalMinor } = invoice;
    expect(paidMinor).toBe(
      sumOf(payments.filter(each => each.invoiceId === id)),
    );
    expect([
      'draft',
      'void',
      paidMinor >= totalMinor ? 'paid' : 'issued',
    ]).toContain(status);
    const balance = status === 'draft' ? 0 : balanceOf(invoice);
    owed[balance > 0 ? 'outstandingMinor' : 'owedBackMinor'] +=
      Math.abs(balance);
    counts[status]++;
  }
  expect(await scene.read(invoiceSummary, TODAY)).toMatchObject({
    counts,
    ...owed,
  });
  expect(await scene.read(patientBalance, scene.patient.id)).toEqual({
    unpaidCount: counts.issued,
    ...owed,
  });
}

async function expectTakingsToMatch(scene, till) {
  for (const span of ['day', 'month', 'taxYear']) {
    for (const period of new Set(DAYS.map(day => periodOf(span, day)))) {
      const report = await scene.read(takings, { span, period });
      const entries = till.filter(({ day }) => periodOf(span, day) === period);
      expect(report.totalMinor).toBe(sumOf(entries));
      expect(sumOf(report.payments ?? report.days ?? report.months)).toBe(
        report.totalMinor,
      );
      for (const tender of MANUAL_TENDERS) {
        const ofTender = rows =>
          sumOf(rows.filter(row => row.tender === tender));
        expect(ofTender(report.tenders)).toBe(ofTender(entries));
      }
    }
  }
}

test('paidMinor is always the sum of the payments, and takings count money once', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(aMove, { minLength: 5, maxLength: 25 }),
      async moves => {
        const scene = await invoiceScene();
        scene.clock.now = new Date(2027, 3, 9, 15, 0).getTime();
        const till = [];
        for (const move of moves) {
          const live = (await scene.all('invoice')).filter(({ status }) =>
            ['issued', 'paid'].includes(status),
          );
          const standing = choose(live, move) ?? (await scene.issue());
          const payments = await scene.all('payment');
          till.push(
            ...(await MOVES[move.name]({ scene, standing, payments }, move)),
          );
          await expectBalancesToFollowPayments(scene);
        }
        await expectTakingsToMatch(scene, till);
        await scene.close();
      },
    ),
    { seed: 2027, numRuns: 60 },
  );
});
