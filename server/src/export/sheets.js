import { dayIn } from '@footround/domain/days';
import { isWithin } from '@footround/domain/downloads';
import { balanceOf } from '@footround/domain/invoices/balance';
import { formatRate } from '@footround/domain/invoices/statement';
import { tenderOf, TENDERS } from '@footround/domain/invoices/tenders';
import { invoiceTotals } from '@footround/domain/invoices/totals';
import { plainMoney } from '@footround/domain/money';
import {
  EXPORTED_FIELDS,
  HEADINGS,
} from '@footround/domain/patientFile/columns';
import { writeRow } from '@footround/domain/patientFile/row';
import { eachRecord, recordPages } from '../records/walk.js';
import { csv } from './csv.js';

const INVOICE_COLUMNS = {
  Number: invoice => invoice.number,
  Issued: invoice => invoice.issuedAt,
  Due: invoice => invoice.dueAt,
  Status: invoice => invoice.status,
  Patient: invoice => invoice.patientName,
  'Billed to': invoice => invoice.billTo.name,
  Items: ({ lines }) =>
    lines.map(line => `${line.qty} × ${line.description}`).join('; '),
  Currency: invoice => invoice.currency,
  Subtotal: invoice => plainMoney(invoiceTotals(invoice).subtotalMinor),
  Discount: invoice => plainMoney(invoice.discountMinor),
  'VAT rate': invoice => formatRate(invoice.vatRate),
  VAT: invoice => plainMoney(invoice.vatMinor),
  Total: invoice => plainMoney(invoice.totalMinor),
  Paid: invoice => plainMoney(invoice.paidMinor),
  Balance: invoice => plainMoney(balanceOf(invoice)),
  'Reason if void': invoice => invoice.voidReason,
};

const PAYMENT_COLUMNS = {
  Date: payment => payment.takenOn,
  Invoice: ({ invoice }) => invoice.number,
  Patient: ({ invoice }) => invoice.patientName,
  Method: payment => TENDERS[tenderOf(payment)].name,
  Currency: ({ invoice }) => invoice.currency,
  Amount: payment => plainMoney(payment.amountMinor),
  Kind: ({ reversesId, reversalKind }) =>
    reversesId ? (reversalKind ?? 'reversal') : 'payment',
  Reason: payment => payment.reason,
  'Card reference': payment => payment.providerRef,
};

const cellsOf = (columns, record) =>
  Object.values(columns).map(cell => cell(record));

/** Those with a visit in the range, or who were added or changed in it. */
async function* patientRows(account, range, timeZone) {
  const inRange = time => isWithin(dayIn(timeZone, time), range);
  const seen = new Set();
  if (range.from || range.to) {
    for await (const visit of eachRecord(account, 'appointment')) {
      if (visit.status !== 'cancelled' && inRange(visit.start)) {
        seen.add(visit.patientId);
      }
    }
  }
  for await (const patient of eachRecord(account, 'patient')) {
    const { id, archived, updatedAt, lastName, firstName } = patient;
    if (!archived && (seen.has(id) || inRange(updatedAt))) {
      yield { order: `${lastName} ${firstName}`, cells: writeRow(patient) };
    }
  }
}

async function* invoiceRows(account, range) {
  for await (const invoice of eachRecord(account, 'invoice')) {
    if (invoice.status !== 'draft' && isWithin(invoice.issuedAt, range)) {
      yield {
        order: `${invoice.issuedAt} ${invoice.number}`,
        cells: cellsOf(INVOICE_COLUMNS, invoice),
      };
    }
  }
}

async function* paymentRows(account, range) {
  for await (const page of recordPages(account, 'payment')) {
    const payments = page.filter(payment => isWithin(payment.takenOn, range));
    const ids = payments.map(payment => payment.invoiceId);
    const found = await account.find('invoice', 'id', ids);
    const invoices = new Map(found.map(({ id, data }) => [id, data]));
    for (const payment of payments) {
      const invoice = invoices.get(payment.invoiceId);
      yield {
        order: `${payment.takenOn} ${payment.at} ${payment.reversesId ? 1 : 0}`,
        cells: cellsOf(PAYMENT_COLUMNS, { ...payment, invoice }),
      };
    }
  }
}

const SHEETS = {
  patients: [EXPORTED_FIELDS.map(field => HEADINGS[field]), patientRows],
  invoices: [Object.keys(INVOICE_COLUMNS), invoiceRows],
  payments: [Object.keys(PAYMENT_COLUMNS), paymentRows],
};

/** The pieces of the CSV of a `kind`, for days in the practice's zone. */
export function sheet(account, { kind, from, to }, timeZone) {
  const [headings, rows] = SHEETS[kind];
  return csv(headings, rows(account, { from, to }, timeZone));
}
