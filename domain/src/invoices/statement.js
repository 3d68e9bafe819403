// What an invoice shows, worked out once for the screen, the PDF and the page.
import moment from 'moment';
import { formatMoney } from '../money.js';
import { callLink, formatPhone } from '../patients/phones.js';
import { balanceOf, isOverdue, isUnpaid } from './balance.js';
import { paymentName } from './tenders.js';
import { invoiceTotals } from './totals.js';

/** 0.175 → "17.5%". */
export const formatRate = rate => `${Number((rate * 100).toFixed(2))}%`;

export const longDate = day => day && moment.utc(day).format('D MMMM YYYY');

const filled = values => values.map(value => value?.trim()).filter(Boolean);

const facts = byLabel =>
  Object.entries(byLabel)
    .filter(([, value]) => value?.trim())
    .map(([label, value]) => ({ label, value }));

const figure = (currency, key, label, amountMinor) => ({
  key,
  label,
  amountMinor,
  amount: formatMoney(amountMinor, currency),
});

/** The rows from Subtotal to Total. Total stands alone if nothing adjusts it. */
export function totalRows(invoice, currency) {
  const { discountMinor, vatRate } = invoice;
  const { subtotalMinor, vatMinor, totalMinor } = invoiceTotals(invoice);
  const netMinor = subtotalMinor - discountMinor;
  return [
    (discountMinor || vatRate) && ['subtotal', 'Subtotal', subtotalMinor],
    discountMinor && ['discount', 'Discount', -discountMinor],
    discountMinor && vatRate && ['net', 'Total before VAT', netMinor],
    vatRate && ['vat', `VAT at ${formatRate(vatRate)}`, vatMinor],
    ['total', 'Total', totalMinor],
  ]
    .filter(Boolean)
    .map(row => figure(currency, ...row));
}

const oldestFirst = (a, b) =>
  Date.parse(a.at) - Date.parse(b.at) || b.amountMinor - a.amountMinor;

function stateOf(invoice) {
  if (!isUnpaid(invoice)) {
    return invoice.status;
  }
  return invoice.paidMinor > 0 ? 'partPaid' : 'due';
}

const sellerOf = seller => ({
  name: seller.practiceName,
  lines: filled([seller.displayName, seller.address]),
  phone: formatPhone(seller.phone),
  callLink: callLink(seller.phone),
  email: seller.email,
  registrations: facts({
    'Registration number': seller.regNumber,
    'VAT number': seller.vatNumber,
  }),
});

const payerOf = ({ billTo, patientName }) => ({
  name: billTo.name,
  lines: filled([billTo.address, billTo.postcode]),
  onBehalfOf: patientName === billTo.name ? null : patientName,
});

/** How to pay by transfer, as `{ label, value }`. Empty with no bank account. */
export function bankDetails(practice, reference) {
  if (!filled([practice.bankAccountNumber, practice.bankIban]).length) {
    return [];
  }
  return facts({
    'Account name': practice.bankAccountName,
    'Sort code': practice.bankSortCode,
    'Account number': practice.bankAccountNumber,
    IBAN: practice.bankIban,
    Reference: reference,
  });
}

/**
 * `corrected` is the void invoice that this one replaces, if there is one.
 * `state` is draft, due, partPaid, paid or void. Each of `totals`, `payments`
 * and `balance` has `{ key, label, amountMinor, amount }`. It holds nothing that
 * a payer may not see: the reasons for a void or a reversal stay out.
 */
export function invoiceStatement({
  invoice,
  payments,
  practice,
  today,
  visitDay,
  corrected,
}) {
  const currency = invoice.currency ?? practice.currency;
  const owedMinor = balanceOf(invoice);
  const balanceLabel = owedMinor < 0 ? 'Owed back' : 'Balance due';
  return {
    state: stateOf(invoice),
    overdue: isOverdue(invoice, today),
    title: invoice.status === 'paid' ? 'Receipt' : 'Invoice',
    number: invoice.number,
    issuedOn: longDate(invoice.issuedAt),
    dueOn: longDate(invoice.dueAt),
    about: facts({
      'Date of visit': longDate(visitDay),
      Replaces: corrected?.number,
    }),
    seller: invoice.seller && sellerOf(invoice.seller),
    payer: invoice.billTo && payerOf(invoice),
    lines: invoice.lines.map(({ description, qty, unitMinor }) => ({
      description,
      qty,
      unit: formatMoney(unitMinor, currency),
      amount: formatMoney(qty * unitMinor, currency),
    })),
    totals: totalRows(invoice, currency),
    payments: [...payments].sort(oldestFirst).map(each => ({
      ...figure(currency, each.id, paymentName(each), each.amountMinor),
      on: longDate(each.takenOn),
    })),
    balance: figure(currency, 'balance', balanceLabel, Math.abs(owedMinor)),
    owedBack: owedMinor < 0,
    // Today's account, not the one at issue, which may have been closed since.
    bank: isUnpaid(invoice) ? bankDetails(practice, invoice.number) : [],
  };
}
