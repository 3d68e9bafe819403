import { createHash } from 'node:crypto';
import helmet from 'helmet';
import Mustache from 'mustache';
import { readAsset } from '../assets.js';
import { toHttpError } from '../http/handleErrors.js';
import { standingOf } from './standing.js';

const read = name => readAsset(`pay/${name}`, 'utf8');
const STYLE = read('style.css');
const LAYOUT = read('layout.mustache');
const INVOICE = read('invoice.mustache');
const NOTICE = read('notice.mustache');

// Mustache escapes slashes too, which would leave the links unreadable.
const escape = value => String(value).split('/').map(Mustache.escape).join('/');

const render = (content, view) =>
  Mustache.render(LAYOUT, { ...view, style: STYLE }, { content }, { escape });

/** Middleware for a page that runs no script and loads nothing. */
export const pagePolicy = ({ cardGatewayUrl }) =>
  helmet.contentSecurityPolicy({
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      styleSrc: [
        `'sha256-${createHash('sha256').update(STYLE).digest('base64')}'`,
      ],
      imgSrc: ['data:'],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
      // This covers the form's redirect too, and a gateway may serve each
      // merchant's card page from a domain of their own.
      formAction: cardGatewayUrl
        ? ["'self'", 'https:', new URL(cardGatewayUrl).origin]
        : ["'none'"],
    },
  });

// How the last try at paying by card ended, named in the address.
const CARD_NOTICES = new Map(
  Object.entries({
    declined:
      'Your card was declined, and no money was taken. You can try again, or use another card.',
    unfinished: 'Your card payment was not finished. You can try again.',
    unavailable:
      'Card payments are not working just now, and no money was taken. Please try again later.',
    unconfirmed:
      'We can’t check your card payment just now. If it went through, it will show on your invoice soon. Please look again later before paying a second time.',
  }),
);

const PROCESSING = {
  label: 'Going through',
  tone: 'info',
  summary: 'Your card payment is going through. There is no need to pay again.',
  payable: false,
};

// More characters than this would break across lines on a small phone.
const LONG_AMOUNT = 9;

/** `card` is off, ready or processing. `outcome` is a key of CARD_NOTICES. */
export function payerPage(statement, { url, pdfUrl }, { card, outcome }) {
  const { title, number, seller, bank, payments, totals } = statement;
  const standing = standingOf(statement);
  const processing = standing.payable && card === 'processing';
  return render(INVOICE, {
    ...statement,
    pageTitle: `${title} ${number} from ${seller.name}`,
    standing: processing ? PROCESSING : standing,
    url,
    pdfUrl,
    documentName: title.toLowerCase(),
    lines: statement.lines.map(line => ({ ...line, several: line.qty > 1 })),
    total: totals.at(-1).amount,
    isPaid: statement.state === 'paid',
    isLong: totals.at(-1).amount.length > LONG_AMOUNT,
    hasBank: bank.length > 0 && !processing,
    hasPayments: payments.length > 0,
    cardReady: card === 'ready',
    processing,
    cardNotice: CARD_NOTICES.get(outcome),
    noWayToPay: card === 'off' && !bank.length,
    emailParts: seller.email?.split(/(?=@)/),
  });
}

/** How a card payment ended, with nothing of the invoice, for one who lacks its link. */
export const cardOutcomePage = ({ taken, outcome = 'unconfirmed' }) =>
  render(NOTICE, {
    pageTitle: taken ? 'Thank you' : 'Your card payment',
    advice: [
      taken ? 'There is no need to pay again.' : CARD_NOTICES.get(outcome),
      'To see your invoice or receipt, open its link or scan its code again.',
    ],
  });

const PROBLEMS = {
  badLink: {
    pageTitle: 'This link doesn’t open an invoice',
    advice:
      'Part of it may be missing, or it may no longer be in use. Please ask the person who sent it.',
  },
  other: {
    pageTitle: 'We can’t show your invoice just now',
    advice: 'Please try again in a few minutes.',
  },
};

/** Error middleware: a payer gets a page, where the app would get JSON. */
export const showProblem = (policy, logger) => (error, req, res, _next) => {
  const { status, code, headers, cause } = toHttpError(error);
  if (status >= 500) {
    logger.error({ err: cause, route: req.route?.path }, code);
  }
  const problem = PROBLEMS[[400, 404].includes(status) ? 'badLink' : 'other'];
  res.status(status).set(headers).type('html');
  policy(req, res, () => res.send(render(NOTICE, problem)));
};
