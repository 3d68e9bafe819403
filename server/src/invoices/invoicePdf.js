import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  box,
  columns,
  linked,
  nothing,
  qrCode,
  stack,
  text,
} from '../pdf/blocks.js';
import { createDocument } from '../pdf/document.js';
import { COLORS, TONES, TYPE } from '../pdf/style.js';
import { standingOf } from './standing.js';

const SECTION = { gap: 24 };
const PAD_X = 10;
const AMOUNT_WIDTH = 90;
const SUMS_WIDTH = 300;
const QR_WIDTH = 92;
const MOST_ADDRESS_LINES = 8;

const factList = (facts, labelWidth) =>
  stack(
    facts.map(({ label, value }) =>
      columns([[text(label, TYPE.quiet), labelWidth], [text(value)]], 8),
    ),
    1,
  );

// A block is never split, so an address must not be able to outgrow the page.
function address(lines) {
  const parts = lines.flatMap(line => line.split(/\s*\n\s*/));
  return text(parts.join(parts.length > MOST_ADDRESS_LINES ? ', ' : '\n'));
}

function letterhead({ seller, title }, { label, tone }) {
  const stamp = { ...TYPE.strong, color: TONES[tone].ink };
  const from = [
    text(seller.name, TYPE.heading),
    stack([
      address(seller.lines),
      seller.phone && text(seller.phone),
      seller.email && text(seller.email),
      ...seller.registrations.map(each =>
        text(`${each.label}: ${each.value}`, TYPE.quiet),
      ),
    ]),
  ];
  const badge = box(text(label.toUpperCase(), stamp, 'center'), {
    padY: 4,
    tint: TONES[tone].tint,
  });
  const what = [
    text(title, TYPE.title, 'right'),
    columns([[nothing], [badge, 88]]),
  ];
  return columns([[stack(from, 4)], [stack(what, 4), 150]]);
}

function parties({ payer, number, issuedOn, dueOn, about }) {
  const to = stack([
    text('BILLED TO', TYPE.label),
    text(payer.name, TYPE.strong),
    address(payer.lines),
    payer.onBehalfOf && text(`For ${payer.onBehalfOf}`, TYPE.quiet),
  ]);
  const facts = [
    { label: 'Invoice number', value: number },
    { label: 'Date of issue', value: issuedOn },
    { label: 'Due date', value: dueOn },
    ...about,
  ];
  return columns([[to], [factList(facts, 86), 200]], 32);
}

async function addLines(pdf, lines) {
  const row = (face, description, qty, unit, amount) =>
    columns(
      [
        [text(description, face)],
        [text(qty, face, 'right'), 28],
        [text(unit, face, 'right'), 72],
        [text(amount, face, 'right'), AMOUNT_WIDTH],
      ],
      8,
    );
  const header = box(
    row(TYPE.label, 'DESCRIPTION', 'QTY', 'UNIT PRICE', 'AMOUNT'),
    { padX: PAD_X, padY: 7, tint: TONES.info.tint },
  );
  const [first, ...rest] = lines.map(({ description, qty, unit, amount }) =>
    box(row(TYPE.body, description.replace(/\s+/g, ' '), qty, unit, amount), {
      padX: PAD_X,
      padY: 7,
      ruled: true,
    }),
  );
  pdf.add(stack([header, first]), SECTION);
  for (const line of rest) {
    // The longest invoices take seconds, which other requests must not wait for.
    await nextTurn();
    pdf.add(line, { header });
  }
}

function sumRow(label, amount, face, look = { padY: 3 }) {
  const row = columns(
    [[text(label, face)], [text(amount, face, 'right'), 110]],
    0,
  );
  return columns([[nothing], [box(row, { padX: PAD_X, ...look }), SUMS_WIDTH]]);
}

function addSums(pdf, { totals, payments, balance }, { tone }) {
  const rows = totals.map(({ key, label, amount }) =>
    sumRow(label, amount, key === 'total' ? TYPE.strong : TYPE.body),
  );
  pdf.add(stack(rows), { gap: 8 });

  const header = box(text('PAYMENTS', TYPE.label), {
    padX: PAD_X,
    padY: 5,
    ruled: true,
  });
  const [first, ...rest] = payments.map(({ on, label, amount }) =>
    box(
      columns([
        [text(on), 120],
        [text(label)],
        [text(amount, TYPE.body, 'right'), AMOUNT_WIDTH],
      ]),
      { padX: PAD_X, padY: 5, ruled: true },
    ),
  );
  if (first) {
    pdf.add(stack([header, first]), { gap: 8 });
    rest.forEach(payment => pdf.add(payment, { header }));
  }

  const look = { padY: 8, tint: TONES[tone].tint };
  pdf.add(sumRow(balance.label, balance.amount, TYPE.large, look), { gap: 10 });
}

function closing({ bank, seller }, { summary, payable }, { url, takesCards }) {
  const online =
    payable && takesCards ? 'Pay by card' : 'See this invoice online';
  const advice = [
    text(summary, TYPE.strong),
    bank.length &&
      stack([text('PAY BY BANK TRANSFER', TYPE.label), factList(bank, 90)], 2),
    payable &&
      !bank.length &&
      !takesCards &&
      text(`Please contact ${seller.name} to arrange payment.`),
    stack(
      [
        text(online.toUpperCase(), TYPE.label),
        text('Point your phone’s camera at the code, or go to'),
        linked(text(url, { ...TYPE.body, color: COLORS.primary }), url),
      ],
      2,
    ),
  ];
  return columns(
    [[stack(advice, 12)], [linked(qrCode(url), url), QR_WIDTH]],
    20,
  );
}

/** Resolves to the bytes of an invoice, or of its receipt once it is paid. */
export async function invoicePdf(statement, link) {
  const { title, number, seller, state } = statement;
  const standing = standingOf(statement);
  const name = `${title} ${number}${state === 'void' ? ' (void)' : ''}`;
  const pdf = createDocument({
    title: name,
    author: seller.name,
    footer: `${seller.name} · ${name}`,
  });
  pdf.add(letterhead(statement, standing));
  pdf.add(parties(statement), SECTION);
  await addLines(pdf, statement.lines);
  addSums(pdf, statement, standing);
  pdf.add(closing(statement, standing, link), SECTION);
  return pdf.finish();
}
