// The payer's way to the gateway's card page and back. The gateway is never
// told the invoice's link: that waits in the payer's browser, in a cookie.
import { DAY_MS, MINUTE_MS } from '@footround/domain/days';
import cookie from 'cookie';
import { invoiceOfAttempt } from '../cards/attempts.js';
import { finishPaying, startPaying } from '../cards/paying.js';
import { localLimit } from '../rateLimits/limiters.js';
import { cardOutcomePage } from './payerPage.js';
import { openLink } from './paymentLink.js';

const CARD_CALLS_PER_INVOICE = { count: 30, perMs: MINUTE_MS };
const LINK_COOKIE = 'invoice';

function keepLink(res, token, returnUrl) {
  const { pathname, protocol } = new URL(returnUrl);
  res.cookie(LINK_COOKIE, token, {
    path: pathname,
    maxAge: DAY_MS,
    httpOnly: true,
    sameSite: 'lax',
    secure: protocol === 'https:',
  });
}

const showInvoice = (res, { url }, outcome) =>
  res.redirect(303, outcome ? `${url}?card=${outcome}` : url);

export function cardRoutes(router, policy, services) {
  const cardCalls = localLimit(CARD_CALLS_PER_INVOICE);
  const countCall = ({ practitionerId, id }) =>
    cardCalls.take(`${practitionerId}/${id}`);

  async function finish(invoice) {
    await countCall(invoice);
    return finishPaying(services, invoice);
  }

  async function finishAtInvoice(res, token) {
    const link = await openLink(services, token);
    showInvoice(res, link, (await finish(link.invoice)).outcome);
  }

  router.post('/pay/:token/card', async ({ params: { token } }, res) => {
    const link = await openLink(services, token);
    await countCall(link.invoice);
    const { cardPage, attemptId, outcome } = await startPaying(services, link);
    if (!cardPage) {
      return showInvoice(res, link, outcome);
    }
    keepLink(res, token, services.links.cardReturnUrl(attemptId));
    res.redirect(303, cardPage);
  });

  router.get('/pay/:token/return', (req, res) =>
    finishAtInvoice(res, req.params.token),
  );

  router.get('/pay/back/:attemptId', policy, async (req, res) => {
    const token = cookie.parse(req.headers.cookie ?? '')[LINK_COOKIE];
    if (token) {
      return finishAtInvoice(res, token);
    }
    // A bank's app may send the payer back in another browser.
    const invoice = await invoiceOfAttempt(services, req.params.attemptId);
    res.send(cardOutcomePage(invoice ? await finish(invoice) : {}));
  });
}
