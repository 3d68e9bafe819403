import { MINUTE_MS } from '@footround/domain/days';
import { refuseUnknownRoute } from '../http/handleErrors.js';
import { localLimit, perClient } from '../rateLimits/limiters.js';
import { cardStanding } from '../cards/attempts.js';
import { finishPaying, startPaying } from '../cards/paying.js';
import { invoicePdf } from './invoicePdf.js';
import { pagePolicy, payerPage, showProblem } from './payerPage.js';
import { createPaymentLink, openLink, statementOf } from './paymentLink.js';

const PAGES_PER_CLIENT = { count: 3000, perMs: MINUTE_MS };
const PDFS_PER_CLIENT = { count: 600, perMs: MINUTE_MS };
const CARD_CALLS_PER_LINK = { count: 30, perMs: MINUTE_MS };

function forbidIndexing(req, res, next) {
  res.set('X-Robots-Tag', 'noindex, nofollow');
  next();
}

function routes({ router, signedIn }, services) {
  router.post('/invoices/:id/payment-link', signedIn, async (req, res) => {
    const { practitionerId } = req.session;
    const url = await createPaymentLink(
      services,
      practitionerId,
      req.params.id,
    );
    res.json({ url });
  });

  const policy = pagePolicy(services.config);
  router.use('/pay', forbidIndexing, perClient(localLimit(PAGES_PER_CLIENT)));

  router.get('/pay/:token', policy, async (req, res) => {
    const link = await openLink(services, req.params.token);
    const card = await cardStanding(services, link.invoice);
    const statement = await statementOf(services, link);
    res.send(payerPage(statement, link, { card, outcome: req.query.card }));
  });

  const pdfLimit = perClient(localLimit(PDFS_PER_CLIENT));
  router.get('/pay/:token/invoice.pdf', pdfLimit, async (req, res) => {
    const link = await openLink(services, req.params.token);
    const takesCards = (await cardStanding(services, link.invoice)) !== 'off';
    const statement = await statementOf(services, link);
    const bytes = await invoicePdf(statement, { url: link.url, takesCards });
    const name = `${statement.title} ${statement.number}`.replace(/\W+/g, '-');
    res
      .type('pdf')
      .set('Content-Disposition', `inline; filename="${name}.pdf"`);
    res.send(bytes);
  });

  const cardCalls = localLimit(CARD_CALLS_PER_LINK);
  const cardStep = step => async (req, res) => {
    const link = await openLink(services, req.params.token);
    await cardCalls.take(req.params.token);
    const { cardPage, outcome } = await step(services, link);
    res.redirect(
      303,
      cardPage ?? link.url + (outcome ? `?card=${outcome}` : ''),
    );
  };
  router.post('/pay/:token/card', cardStep(startPaying));
  router.get('/pay/:token/return', cardStep(finishPaying));

  router.use('/pay', refuseUnknownRoute, showProblem(policy, services.logger));
}

export const invoices = { routes };
