// Read from the running totals; see schema/runningTotals.js.
import { sumOf } from '@footround/domain/invoices/balance';
import {
  addPeriods,
  firstDayOf,
  lastDayOf,
  periodOf,
} from '@footround/domain/invoices/periods';
import { defineQuery } from '../defineQuery.js';

const MONTHS_CHARTED = 12;
const MOST_PAYMENTS_LISTED = 200;

const totalsBetween = (db, span, from, to) =>
  db.rows(
    `SELECT period, sum(amountMinor) AS amountMinor FROM takings
     WHERE span = ? AND period BETWEEN ? AND ? GROUP BY period ORDER BY period`,
    [span, from, to],
  );

async function monthsUpTo(db, last, count) {
  const months = Array.from({ length: count }, (_, index) =>
    addPeriods('month', last, index + 1 - count),
  );
  const totals = await totalsBetween(db, 'month', months[0], last);
  const taken = new Map(totals.map(total => [total.period, total]));
  return months.map(period => taken.get(period) ?? { period, amountMinor: 0 });
}

// It starts and ends in mid-April, so its months are two parts and eleven wholes.
async function monthsOfTaxYear(db, year) {
  const [from, to] = [firstDayOf('taxYear', year), lastDayOf('taxYear', year)];
  const [first, last] = [periodOf('month', from), periodOf('month', to)];
  const part = async (period, days) => ({
    period,
    days,
    amountMinor: sumOf(await totalsBetween(db, 'day', ...days)),
  });
  return [
    await part(first, [from, lastDayOf('month', first)]),
    ...(await monthsUpTo(db, addPeriods('month', last, -1), 11)),
    await part(last, [firstDayOf('month', last), to]),
  ];
}

async function paymentsOn(db, day) {
  const payments = await db.records(
    'SELECT data FROM payments WHERE takenOn = ? ORDER BY at, rowid LIMIT ?',
    [day, MOST_PAYMENTS_LISTED],
  );
  const invoices = await db.byId(
    'invoice',
    payments.map(payment => payment.invoiceId),
  );
  return payments.map(payment => {
    const { number, patientName } = invoices[payment.invoiceId] ?? {};
    return { ...payment, number, patientName };
  });
}

const BREAKDOWNS = {
  day: async (db, day) => ({ payments: await paymentsOn(db, day) }),
  month: async (db, month) => ({
    months: await monthsUpTo(db, month, MONTHS_CHARTED),
    days: await totalsBetween(
      db,
      'day',
      firstDayOf('month', month),
      lastDayOf('month', month),
    ),
  }),
  taxYear: async (db, year) => ({ months: await monthsOfTaxYear(db, year) }),
};

/** Money in less money back for one period; see domain's periods.js. */
export const takings = defineQuery(
  ['payment', 'invoice'],
  async (db, { span, period }) => {
    const tenders = await db.rows(
      `SELECT tender, amountMinor FROM takings
       WHERE span = ? AND period = ? AND amountMinor <> 0
       ORDER BY amountMinor DESC`,
      [span, period],
    );
    return {
      span,
      period,
      totalMinor: sumOf(tenders),
      tenders,
      ...(await BREAKDOWNS[span](db, period)),
    };
  },
);
