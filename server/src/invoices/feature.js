import { MINUTE_MS } from '@footround/domain/days';
import { refuseUnknownRoute } from '../http/handleErrors.js';
import { localLimit, perClient } from '../rateLimits/limiters.js';
import { cardStanding } from '../cards/attempts.js';
import { cardRoutes } from './cardRoutes.js';
import { invoicePdf } from './invoicePdf.js';
import { pagePolicy, payerPage, showProblem } from './payerPage.js';
import { createPaymentLink, openLink, statementOf } from './paymentLink.js';

const PAGES_PER_CLIENT = { count: 3000, perMs: MINUTE_MS };
const PDFS_PER_CLIENT = { count: 600, perMs: MINUTE_MS };
// Drawing costs by the letter, so one link could otherwise keep a core busy.
const LONG_PDF_LETTERS_PER_PRACTICE = { count: 200_000, perMs: MINUTE_MS };
const MOST_LETTERS_UNCOUNTED = 10_000;

const lettersIn = ({ lines }) =>
  lines.map(line => line.description).join('').length;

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
  const longPdfs = localLimit(LONG_PDF_LETTERS_PER_PRACTICE);
  router.get('/pay/:token/invoice.pdf', pdfLimit, async (req, res) => {
    const link = await openLink(services, req.params.token);
    const letters = lettersIn(link.invoice);
    if (letters > MOST_LETTERS_UNCOUNTED) {
      await longPdfs.take(link.practice.id, letters);
    }
    const takesCards = (await cardStanding(services, link.invoice)) !== 'off';
    const statement = await statementOf(services, link);
    const bytes = await invoicePdf(statement, { url: link.url, takesCards });
    const name = `${statement.title} ${statement.number}`.replace(/\W+/g, '-');
    res
      .type('pdf')
      .set('Content-Disposition', `inline; filename="${name}.pdf"`);
    res.send(bytes);
  });

  cardRoutes(router, policy, services);

  router.use('/pay', refuseUnknownRoute, showProblem(policy, services.logger));
}

export const invoices = { routes };
