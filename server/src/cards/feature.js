import { MINUTE_MS } from '@footround/domain/days';
import {
  gatewayAccount,
  refundRequest,
} from '@footround/domain/invoices/cards';
import { jsonBody, rawBody, readInput } from '../http/input.js';
import { localLimit, perClient } from '../rateLimits/limiters.js';
import { connect, describeConnection, disconnect } from './connection.js';
import { pollAttempts } from './poll.js';
import { recoverAfterRestore, recoverCardPayments } from './recovery.js';
import { refundPayment } from './refund.js';
import { receiveWebhook } from './webhook.js';

const WEBHOOK_BYTES = 256 * 1024;
const WEBHOOKS_PER_CLIENT = { count: 30_000, perMs: MINUTE_MS };
const KEY_CHECKS_PER_ACCOUNT = { count: 30, perMs: 10 * MINUTE_MS };

function routes({ router, signedIn }, services) {
  const keyChecks = localLimit(KEY_CHECKS_PER_ACCOUNT);
  const describe = async (req, res) =>
    res.json(await describeConnection(services, req.session.practitionerId));

  router.get('/card-gateway', signedIn, describe);

  router.put('/card-gateway', signedIn, jsonBody(), async (req, res) => {
    const account = readInput(gatewayAccount, req.body);
    await keyChecks.take(req.session.practitionerId);
    await connect(services, req.session.practitionerId, account);
    await describe(req, res);
  });

  router.delete('/card-gateway', signedIn, async (req, res) => {
    await disconnect(services, req.session.practitionerId);
    await describe(req, res);
  });

  router.post(
    '/payments/:id/refund',
    signedIn,
    jsonBody(),
    async (req, res) => {
      const status = await refundPayment(
        services,
        req.session.practitionerId,
        req.params.id,
        readInput(refundRequest, req.body),
      );
      res.json({ status });
    },
  );

  router.post(
    '/card-webhooks/:practitionerId',
    perClient(localLimit(WEBHOOKS_PER_CLIENT)),
    rawBody(WEBHOOK_BYTES),
    async ({ params, body = '', headers }, res) => {
      await receiveWebhook(services, params.practitionerId, body, headers);
      res.json({});
    },
  );
}

export const cards = {
  routes,
  jobs: [
    { name: 'poll card attempts', everyMs: 10_000, run: pollAttempts },
    {
      name: 'recover card payments',
      everyMs: MINUTE_MS,
      run: recoverCardPayments,
    },
  ],
  afterRestore: recoverAfterRestore,
};
