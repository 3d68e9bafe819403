import moment from 'moment';
import { localClock, MINUTE_MS } from '../days.js';
import * as field from '../fields.js';
import { balanceOf } from '../invoices/balance.js';
import { longDate } from '../invoices/statement.js';
import { LIMITS } from '../limits.js';
import { formatMoney } from '../money.js';
import { formatPhone } from '../patients/phones.js';
import { describeRecommendation } from '../recommendations/wording.js';
import { fullName } from '../records/patient.js';
import { TEMPLATES } from './templates.js';

// A value of null leaves its placeholder unfilled. An empty one drops it.
const PEOPLE = {
  name: ({ recipient }) => recipient.greeting,
  your: ({ recipient, patient }) =>
    recipient.role === 'patient' ? 'your' : `${patient.firstName}'s`,
  patient: ({ patient }) => fullName(patient),
  'my name': ({ practice }) => practice.displayName,
  practice: ({ practice }) => practice.practiceName,
  'my phone': ({ practice }) => formatPhone(practice.phone) || null,
};

const amount =
  minorOf =>
  ({ invoice }) =>
    formatMoney(minorOf(invoice), invoice.currency);

const OF_RECORD = {
  appointment: {
    day: ({ appointment }) => moment(appointment.start).format('dddd D MMMM'),
    time: ({ appointment }) => localClock(appointment.start),
  },
  recommendation: {
    treatment: ({ recommendation }) => describeRecommendation(recommendation),
    advice: ({ recommendation }) => recommendation.advice,
    product: ({ recommendation: { product } }) =>
      product ? `Product: ${product}` : '',
  },
  invoice: {
    'invoice number': ({ invoice }) => invoice.number,
    'amount due': amount(balanceOf),
    'amount paid': amount(invoice => invoice.paidMinor),
    total: amount(invoice => invoice.totalMinor),
    'due date': ({ invoice: { dueAt } }) => longDate(dueAt),
    'pay link': ({ invoice }) => invoice.paymentLinkUrl,
    'pdf link': ({ invoice }) => invoice.pdfUrl,
  },
};

const OF_KIND = {
  runningLate: {
    'minutes late': ({ minutesLate }) => String(minutesLate),
    'new time': ({ appointment, minutesLate }) =>
      localClock(Date.parse(appointment.start) + minutesLate * MINUTE_MS),
  },
  // An invoice that was paid on the spot never gets one.
  receipt: { 'pay link': undefined },
};

const readersFor = kind =>
  new Map(
    Object.entries({
      ...OF_RECORD[TEMPLATES[kind].about],
      ...OF_KIND[kind],
      ...PEOPLE,
    }).filter(([, read]) => read),
  );

/** The names that a kind of message can fill, each written as `{name}`. */
export const placeholdersFor = kind => [...readersFor(kind).keys()];

const PLACEHOLDER = /\{[^{}\n]*\}/g;

const nameOf = placeholder => placeholder.slice(1, -1).trim().toLowerCase();

export const placeholdersIn = text => text.match(PLACEHOLDER) ?? [];

/** The wording with its placeholders filled. A line left empty by that goes. */
export function fillPlaceholders(kind, wording, facts) {
  const readers = readersFor(kind);
  const fill = found => readers.get(nameOf(found))?.(facts) ?? found;
  return wording
    .split('\n')
    .flatMap(line => {
      const filled = line.replace(PLACEHOLDER, fill);
      return line.trim() && !filled.trim() ? [] : filled;
    })
    .join('\n')
    .trim();
}

/** The rule for a template's wording. */
export const wordingRule = kind =>
  field
    .requiredText(LIMITS.shortText, 'Write the wording')
    .superRefine((wording, context) => {
      const readers = readersFor(kind);
      const unknown = placeholdersIn(wording).find(
        found => !readers.has(nameOf(found)),
      );
      if (unknown) {
        context.addIssue(
          `${unknown} is not a placeholder of this message. Remove it, or tap one to insert it.`,
        );
      } else if (/[{}]/.test(wording.replace(PLACEHOLDER, ''))) {
        context.addIssue('A placeholder has lost one of its { } brackets.');
      }
    });

/** Puts a placeholder over the selection, apart from the words beside it. */
export function insertPlaceholder(wording, name, { start, end }) {
  // A caret inside another placeholder counts as being after it.
  const rest = /^[^{}\n]*\}/.exec(wording.slice(end))?.[0].length ?? 0;
  const before = wording.slice(0, rest ? end + rest : start);
  const after = wording.slice(end + rest);
  const lead = /[^\s(]$/.test(before) ? ' ' : '';
  const trail = /^[^\s.,:;!?)]/.test(after) ? ' ' : '';
  const upToCaret = `${before}${lead}{${name}}`;
  return { wording: upToCaret + trail + after, caret: upToCaret.length };
}
